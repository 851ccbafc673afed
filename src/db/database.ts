import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { StartupError } from '#/startup-error.ts'
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import type { Logger } from 'pino'

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>

const POOL_SIZE = 20
const CONNECTION_TIMEOUT_MS = 5_000

export function createUnreachableError(databaseUrl: string, cause: unknown) {
  const { host, pathname } = new URL(databaseUrl)
  const reason =
    (cause instanceof Error && cause.message) || 'connection refused'
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}${pathname}: ${reason}.\n` +
      'Start a PostgreSQL server that has pgvector, and set DATABASE_URL to its address.',
  )
}

function createDatabase(pool: pg.Pool): Database {
  const config = { casing: 'snake_case' } as const
  const database: Database = drizzle(pool, config)
  // Drizzle never returns a connection to the pool if BEGIN fails, so each outage could shrink the pool.
  database.transaction = async (action, transactionConfig) => {
    const client = await pool.connect()
    try {
      return await drizzle(client, config).transaction(
        action,
        transactionConfig,
      )
    } finally {
      client.release()
    }
  }
  return database
}

export async function connectDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than any of our statements takes to run.
    // The default page cost assumes spinning disks, and prefers sorting a whole list to paging through its index.
    options: '-c jit=off -c random_page_cost=1.1',
  })
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', (error) =>
    logger.warn({ err: error }, 'Idle database connection lost'),
  )
  pool.on('connect', (client) => client.on('error', () => undefined))

  try {
    await pool.query('select 1')
  } catch (error) {
    await pool.end()
    throw createUnreachableError(databaseUrl, error)
  }
  return { pool, database: createDatabase(pool) }
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`)
}

/** Waits for an exclusive lock on `name`, held until the transaction ends. */
export async function acquireTransactionLock(
  transaction: Database,
  name: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  )
}

class RollbackSignal<TResult> extends Error {
  constructor(readonly result: TResult) {
    super('Rolled back on purpose')
  }
}

/** Returns the result of `action` and undoes its writes. */
export async function runAndRollBack<TResult>(
  database: Database,
  action: (transaction: Database) => Promise<TResult>,
): Promise<TResult> {
  try {
    return await database.transaction(async (transaction) => {
      // Repeated calls would otherwise fill the pool while a long import holds a lock.
      await transaction.execute(sql`set local lock_timeout = '4s'`)
      throw new RollbackSignal(await action(transaction))
    })
  } catch (error) {
    if (error instanceof RollbackSignal) return error.result as TResult
    throw error
  }
}
