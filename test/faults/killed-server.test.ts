import { expect, it, onTestFinished, vi } from 'vitest'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { startJobRunner } from '#/integrations/jobs/job-runner.ts'
import { buildNotification } from '../support/resource-builders.ts'
import { signInEditor } from '../support/test-accounts.ts'
import { createTestBackend } from '../support/test-backend.ts'
import { startTestProcess } from '../support/test-process.ts'
import { getWorkerDatabaseName } from '../support/worker-databases.ts'
import { lockTable } from './table-lock.ts'

const DEVICE_ID = '00000000-0000-4000-8000-000000000001'
const notifications = Array.from({ length: 12 }, (_value, index) =>
  buildNotification(index + 1),
)

async function startServerWithDrafts() {
  const backend = await createTestBackend()
  await saveResources(backend.dependencies, notifications, { publish: false })
  const { caller, token } = await signInEditor(backend)
  const { items } = await caller.editorial.queue({ view: 'drafts' })
  const server = startTestProcess([
    'test/faults/server-process.ts',
    getWorkerDatabaseName(),
    DEVICE_ID,
  ])
  const url = await server.waitForLine(/^http/)

  const publishDrafts = (push = 'each') =>
    fetch(`${url}/api/trpc/editorial.publish`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}` },
      body: JSON.stringify({ items, push }),
    })
  return { backend, caller, server, publishDrafts }
}

it('publishes nothing when killed inside the transaction', async () => {
  const { backend, caller, server, publishDrafts } =
    await startServerWithDrafts()
  const lock = await lockTable(backend.dependencies.pool, 'updates')
  const failedRequest = expect(publishDrafts()).rejects.toThrow()
  await lock.waitForBlockedWriter()

  await server.sendSignal('SIGKILL')
  await Promise.all([lock.release(), failedRequest])

  expect([
    (await caller.editorial.counts()).drafts,
    (await caller.library.updates({})).totalCount,
  ]).toEqual([12, 0])
})

it('delivers the rest of a batch from another server when killed while pushing', async () => {
  const { backend, caller, server, publishDrafts } =
    await startServerWithDrafts()
  await backend.pushChannel.register(
    DEVICE_ID,
    { transport: 'fcm', address: 'device-token' },
    ['notifications_circulars'],
  )
  await publishDrafts()
  await server.waitForLine(/^stalled/)
  await server.sendSignal('SIGKILL')

  await backend.dependencies.pool.query(
    `update worker_heartbeats set seen_at = now() - interval '1 minute'`,
  )
  const jobRunner = await startJobRunner(backend.dependencies, backend.jobs)
  onTestFinished(jobRunner.stop)

  const pathsBeforeKill = server.lines.flatMap(
    (line) => /^pushed (.+)/.exec(line)?.[1] ?? [],
  )
  await vi.waitFor(() => {
    const deliveredPaths = [
      ...pathsBeforeKill,
      ...backend.pushChannel.deliveries.map(
        (delivery) => delivery.message.path,
      ),
    ]
    expect(new Set(deliveredPaths)).toEqual(
      new Set(notifications.map((notification) => notification.path)),
    )
  }, 30_000)
  expect((await caller.library.updates({})).totalCount).toBe(12)
})

it('finishes a request in progress before exiting on SIGTERM', async () => {
  const { backend, server, publishDrafts } = await startServerWithDrafts()
  const lock = await lockTable(backend.dependencies.pool, 'updates')
  const response = publishDrafts('none')
  await lock.waitForBlockedWriter()

  const exitCode = server.sendSignal('SIGTERM')
  await lock.release()

  expect([(await response).status, await exitCode]).toEqual([200, 0])
})
