import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { beforeEach, expect, test, vi } from 'vitest'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { buildPushToken } from '../../../test/support/push-tokens.ts'
import { buildCircular } from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { enqueuePush } from './push-queue-service.ts'

const content = {
  topic: 'news',
  title: 'News',
  body: 'Council meets',
  resourceId: null,
  path: '/news',
}

let backend

beforeEach(async () => {
  backend = await createTestBackend({ environment: { LOG_LEVEL: 'silent' } })
  // Retries are scheduled from this clock, and must not be due by PostgreSQL's.
  backend.clock.setTime('2100-01-01T00:00:00Z')
})

async function subscribeDevice(topic = 'news') {
  const deviceId = randomUUID()
  await backend
    .createCaller({ deviceId })
    .alerts.register({ token: buildPushToken('fcm'), topics: [topic] })
  return deviceId
}

async function sendPush(fields = {}) {
  await enqueuePush(backend.database, { ...content, ...fields })
  await backend.runJobs()
}

async function runRetries() {
  await backend.database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
  )
  await backend.runJobs()
}

async function getRetryDelaySeconds() {
  const { rows } = await backend.dependencies.pool.query(
    'select run_at from graphile_worker.jobs',
  )
  return (rows[0].run_at - backend.clock.now()) / 1000
}

function failNextPublish(retryDeviceIds, retryAfterSeconds = 0) {
  vi.spyOn(backend.pushChannel, 'publish').mockResolvedValueOnce({
    retryDeviceIds,
    retryAfterSeconds,
  })
}

const getReachedDeviceIds = () =>
  backend.pushChannel.deliveries.map((delivery) => delivery.deviceId)

test('reaches only the subscribers of the topic', async () => {
  const subscriberId = await subscribeDevice('news')
  await subscribeDevice('rates')
  await sendPush()
  expect(backend.pushChannel.deliveries).toMatchObject([
    { deviceId: subscriberId, message: content },
  ])
})

test('reaches each device once across several batches', async () => {
  const deviceIds = await Promise.all(
    Array.from({ length: 601 }, () => subscribeDevice()),
  )
  await sendPush()
  expect(getReachedDeviceIds().sort()).toEqual(deviceIds.sort())
})

test('sends nothing when the publishing transaction rolls back', async () => {
  await subscribeDevice()
  const publication = backend.database.transaction(async (transaction) => {
    await enqueuePush(transaction, content)
    transaction.rollback()
  })
  await expect(publication).rejects.toThrow('Rollback')
  await backend.runJobs()
  expect(getReachedDeviceIds()).toEqual([])
})

test('sends nothing about a resource that is a draft by delivery time', async () => {
  await subscribeDevice()
  const [draft] = await saveResources(
    backend.dependencies,
    [buildCircular(1)],
    { publish: false },
  )
  await sendPush({ resourceId: draft.id })
  expect(getReachedDeviceIds()).toEqual([])
})

test('retries only the devices that failed', async () => {
  await subscribeDevice()
  const failedDeviceId = await subscribeDevice()
  failNextPublish([failedDeviceId])
  await sendPush()
  await runRetries()
  expect(getReachedDeviceIds()).toEqual([failedDeviceId])
})

test('doubles the delay after each failure', async () => {
  const deviceId = await subscribeDevice()
  failNextPublish([deviceId])
  await sendPush()
  expect(await getRetryDelaySeconds()).toBe(10)
  failNextPublish([deviceId])
  await runRetries()
  expect(await getRetryDelaySeconds()).toBe(20)
})

test('waits for a longer Retry-After', async () => {
  failNextPublish([await subscribeDevice()], 300)
  await sendPush()
  expect(await getRetryDelaySeconds()).toBe(300)
})

test('stops retrying after three days', async () => {
  failNextPublish([await subscribeDevice()])
  await sendPush()
  backend.clock.setTime('2100-01-04T00:00:00Z')
  await runRetries()
  expect(getReachedDeviceIds()).toEqual([])
})

test('truncates long text to fit the smallest payload limit', async () => {
  await subscribeDevice()
  await sendPush({
    title: '😀'.repeat(5000),
    body: '😀'.repeat(5000),
    path: `/${'a'.repeat(299)}`,
  })
  const [{ message }] = backend.pushChannel.deliveries
  expect(message.body.endsWith('😀…')).toBe(true)
  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(3993)
})
