import { dropDatabase, runOnServer } from '../../dev/database-server.ts'
import { createTestDatabaseName } from './test-database.ts'

/** Each Vitest worker reuses one database, because migrating one for every test would be slow. */
export function getWorkerDatabaseName(): string {
  return `${process.env.TEST_DATABASE_PREFIX}_${process.env.VITEST_POOL_ID}`
}

/** Vitest's global setup. Returns the teardown, which drops this run's databases. */
export function setup() {
  const prefix = createTestDatabaseName()
  process.env.TEST_DATABASE_PREFIX = prefix

  return async () => {
    const { rows } = await runOnServer((client) =>
      client.query<{ datname: string }>(
        'select datname from pg_database where starts_with(datname, $1)',
        [prefix],
      ),
    )
    await Promise.all(rows.map((row) => dropDatabase(row.datname)))
  }
}
