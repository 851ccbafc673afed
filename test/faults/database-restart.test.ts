import { setTimeout } from 'node:timers/promises'
import { expect, it, onTestFinished, vi } from 'vitest'
import { enqueueJob } from '#/db/job-queue.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { startJobRunner } from '#/integrations/jobs/job-runner.ts'
import { runOnServer } from '../../dev/database-server.ts'
import { buildCircular } from '../support/resource-builders.ts'
import { startTestHttpApp } from '../support/test-http-app.ts'
import { getWorkerDatabaseName } from '../support/worker-databases.ts'

/** Does to one database what a restart does to all, since other tests share the server: ends its sessions and refuses new ones. */
function setDatabaseRunning(isRunning: boolean) {
  const databaseName = getWorkerDatabaseName()
  return runOnServer(async (client) => {
    await client.query(
      `alter database ${databaseName} allow_connections ${isRunning}`,
    )
    if (!isRunning)
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [databaseName],
      )
  })
}

it('answers 503 while PostgreSQL restarts under load, then serves and runs jobs again unaided', async () => {
  const { backend, sendQuery } = await startTestHttpApp({
    environment: { LOG_LEVEL: 'silent' },
  })
  const jobRunner = await startJobRunner(backend.dependencies, backend.jobs)
  onTestFinished(jobRunner.stop)
  onTestFinished(() => setDatabaseRunning(true))
  async function sendBurst() {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => sendQuery('library.home')),
    )
    return [...new Set(responses.map((response) => response.status))]
  }

  const [statusesWhileStopping] = await Promise.all([
    sendBurst(),
    setDatabaseRunning(false),
  ])
  const statusesWhileDown = await sendBurst()
  // Long enough for the job runner to poll and fail.
  await setTimeout(3000)
  await setDatabaseRunning(true)

  expect([200, 503]).toEqual(expect.arrayContaining(statusesWhileStopping))
  expect([statusesWhileDown, await sendBurst()]).toEqual([[503], [200]])
  await saveResources(
    backend.dependencies,
    [buildCircular(1, { text: 'Warehousing of pulses.' })],
    { publish: true },
  )
  await expect
    .poll(
      async () =>
        (await backend.createCaller().search.query({ query: 'pulses' }))
          .results,
      { timeout: 30_000 },
    )
    .toHaveLength(1)
})

it('runs a job again when PostgreSQL stops before its result is recorded', async () => {
  const { backend } = await startTestHttpApp({
    environment: { LOG_LEVEL: 'silent' },
  })
  const run = vi.fn().mockImplementationOnce(() => setDatabaseRunning(false))
  const jobRunner = await startJobRunner(backend.dependencies, {
    interrupted: { run },
  })
  onTestFinished(jobRunner.stop)
  onTestFinished(() => setDatabaseRunning(true))
  const { pool } = backend.dependencies
  await vi.waitUntil(
    async () => (await pool.query('select from worker_heartbeats')).rowCount,
    10_000,
  )

  await enqueueJob(backend.database, 'interrupted')
  await vi.waitFor(() => expect(run).toHaveResolved(), 10_000)
  await setTimeout(1000)
  await setDatabaseRunning(true)
  await pool.query(
    `update worker_heartbeats set seen_at = now() - interval '1 minute'`,
  )

  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2), 40_000)
})
