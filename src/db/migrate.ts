import { fileURLToPath } from 'node:url'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import { StartupError } from '#/startup-error.ts'
import type { Pool } from 'pg'

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
)

export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect()
  try {
    const extensions = await client.query(
      `select 1 from pg_available_extensions where name = 'vector'`,
    )
    if (extensions.rowCount === 0) {
      throw new StartupError(
        'The PostgreSQL server at DATABASE_URL lacks pgvector. Install the extension there and start again.',
      )
    }
    // Two servers that start together must not both apply a migration.
    await client.query(
      `select pg_advisory_lock(hashtextextended('migrations', 0))`,
    )
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
    await runMigrations({
      pgPool: pool,
      logger: new Logger(() => () => undefined),
    })
  } finally {
    // Closing the connection releases the session lock.
    client.release(true)
  }
}
