import { Logger, runOnce } from 'graphile-worker'
import { onTestFinished } from 'vitest'
import { createLocalBackend } from '../../dev/local-backend.ts'
import { createCallerFactory } from './test-caller.ts'
import { createTestClock } from './test-clock.ts'
import { clearDatabase } from './test-database.ts'
import { getWorkerDatabaseName } from './worker-databases.ts'
import type { LocalBackendOptions } from '../../dev/local-backend.ts'

export interface TestBackendOptions extends Omit<
  LocalBackendOptions,
  'databaseName'
> {
  /** Keeps the rows written so far, which makes this a second copy of the server. */
  keepData?: boolean
}

/** Call inside a test or `beforeEach`. Gives the real backend on an empty database, and disconnects after the test. */
export async function createTestBackend({
  keepData = false,
  environment,
  overrides,
}: TestBackendOptions = {}) {
  const clock = createTestClock()
  const backend = await createLocalBackend({
    databaseName: getWorkerDatabaseName(),
    environment,
    overrides: { clock, ...overrides },
  })
  const { pool, database } = backend.dependencies
  onTestFinished(() => pool.end())
  if (!keepData) await clearDatabase(pool)

  const createCaller = createCallerFactory(backend)

  /** Runs queued jobs until none is due, and rethrows the first failure. */
  async function runJobs() {
    const errors: Array<unknown> = []
    const tasks = Object.entries(backend.jobs).map(([name, job]) => [
      name,
      async (payload: unknown) => {
        await job.run(payload).catch((error: unknown) => errors.push(error))
      },
    ])
    await runOnce({
      pgPool: pool,
      taskList: Object.fromEntries(tasks),
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
    })
    if (errors.length > 0) throw errors[0]
  }

  return { ...backend, database, clock, createCaller, runJobs }
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>
