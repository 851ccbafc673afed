import { randomUUID } from 'node:crypto'
import { beforeEach, expect, onTestFinished, test } from 'vitest'
import { createApnsTransport } from '#/integrations/push/apns-transport.ts'
import { createFcmTransport } from '#/integrations/push/fcm-transport.ts'
import { createWebPushTransport } from '#/integrations/push/web-push-transport.ts'
import { startPushServer } from '../../../test/support/push-server.ts'
import { buildPushToken } from '../../../test/support/push-tokens.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { createPushChannel } from './push-channel-service.ts'

const message = {
  id: randomUUID(),
  topic: 'news',
  title: 'News',
  body: 'Council meets',
  resourceId: null,
  path: '/news',
  expiresAt: '2027-02-01T00:00:00Z',
}

let backend, server, channel, reachedAddresses

beforeEach(async () => {
  backend = await createTestBackend({ environment: { LOG_LEVEL: 'silent' } })
  reachedAddresses = []
  server = await startPushServer((push) => reachedAddresses.push(push.address))
  const transports = [
    createApnsTransport(server.apns),
    createFcmTransport(server.fcm, backend.clock),
    createWebPushTransport(server.webPush, backend.clock),
  ]
  channel = createPushChannel(backend.dependencies, transports)
  onTestFinished(async () => {
    await Promise.all(transports.map((transport) => transport.close()))
    server.close()
  })
})

async function registerDevice(
  transport,
  token = buildPushToken(transport, server.url),
) {
  const id = randomUUID()
  await channel.register(id, token, ['news'])
  return { id, token, address: token.address }
}

const registerEachKind = () =>
  Promise.all(
    ['apns', 'fcm', 'web'].map((transport) => registerDevice(transport)),
  )
const publishNews = async () =>
  channel.publish(message, await channel.listSubscribers('news'))

test('sends each device through its own transport', async () => {
  const devices = await registerEachKind()
  expect(await publishNews()).toEqual({
    retryDeviceIds: [],
    retryAfterSeconds: 0,
  })
  expect(reachedAddresses.sort()).toEqual(
    devices.map((device) => device.address).sort(),
  )
})

test('skips a device that left the topic after the push was queued', async () => {
  const device = await registerDevice('fcm')
  await channel.updateTopics([device.id], ['rates'])
  await channel.publish(message, [device.id])
  expect(reachedAddresses).toEqual([])
})

test('forgets an unregistered device', async () => {
  await channel.unregister((await registerDevice('fcm')).id)
  expect(await channel.listSubscribers('news')).toEqual([])
})

test('moves a token to the new device id of a reinstalled app', async () => {
  const { token } = await registerDevice('apns')
  const reinstalled = await registerDevice('apns', token)
  expect(await channel.listSubscribers('news')).toEqual([reinstalled.id])
})

test('deletes only the dead token', async () => {
  const [liveDevice, deadDevice] = [
    await registerDevice('web'),
    await registerDevice('web'),
  ]
  server.failures.set(deadDevice.address, { status: 410 })
  await publishNews()
  expect(await channel.listSubscribers('news')).toEqual([liveDevice.id])
})

test('keeps an APNs token that was registered again after it died', async () => {
  const device = await registerDevice('apns')
  const timestamp = backend.clock.now().getTime() - 1000
  server.failures.set(device.address, {
    status: 410,
    json: { reason: 'Unregistered', timestamp },
  })
  await publishNews()
  expect(await channel.listSubscribers('news')).toEqual([device.id])
})

test('returns only the throttled device for retry', async () => {
  const [, , browser] = await registerEachKind()
  server.failures.set(browser.address, {
    status: 429,
    headers: { 'retry-after': '90' },
  })
  expect(await publishNews()).toEqual({
    retryDeviceIds: [browser.id],
    retryAfterSeconds: 90,
  })
})

test('returns every device for retry when the push host is down', async () => {
  await registerEachKind()
  server.close()
  expect((await publishNews()).retryDeviceIds).toHaveLength(3)
})

test('refuses a token that no configured transport accepts', async () => {
  const registration = createPushChannel(backend.dependencies, []).register(
    randomUUID(),
    buildPushToken('fcm'),
    ['news'],
  )
  await expect(registration).rejects.toMatchObject({
    code: 'alerts.unsupportedToken',
  })
})
