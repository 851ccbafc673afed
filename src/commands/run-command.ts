import { systemClock } from '@kardhara/core/ports/clock.ts'
import { connectDatabase } from '#/db/database.ts'
import { migrateDatabase } from '#/db/migrate.ts'
import { parseCommandSettings } from '#/env.ts'
import { createLogger } from '#/integrations/logging/logger.ts'
import type { Dependencies } from '#/dependencies.ts'

export type CommandDependencies = Pick<
  Dependencies,
  'database' | 'pool' | 'clock' | 'logger'
> & {
  settings: ReturnType<typeof parseCommandSettings>
}

/** Runs `command` against the migrated database at DATABASE_URL, then disconnects. */
export async function runWithDatabase(
  command: (dependencies: CommandDependencies) => Promise<void>,
): Promise<void> {
  const settings = parseCommandSettings(process.env)
  const logger = createLogger(settings.LOG_LEVEL)
  const { pool, database } = await connectDatabase(
    settings.DATABASE_URL,
    logger,
  )
  try {
    await migrateDatabase(pool)
    await command({ database, pool, clock: systemClock, logger, settings })
  } finally {
    await pool.end()
  }
}
