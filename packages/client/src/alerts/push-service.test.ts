import { beforeEach, expect, test, vi } from 'vitest'
import { createMemoryPlatform } from '../../../../test/stand-ins/memory-platform.ts'
import { buildPushToken } from '../../../../test/support/push-tokens.ts'
import { createTestBackend } from '../../../../test/support/test-backend.ts'
import { createTestDevice } from '../../../../test/support/test-device.ts'
import { getPushService } from './push-service.ts'

let backend, device, service, push

beforeEach(async () => {
  backend = await createTestBackend()
  push = {
    getPermission: vi.fn().mockResolvedValue('granted'),
    getToken: vi.fn().mockResolvedValue(buildPushToken('fcm')),
    async requestPermission() {
      push.getPermission.mockResolvedValue('granted')
      return 'granted'
    },
  }
  device = createTestDevice(backend, createMemoryPlatform({ push }))
  service = getPushService(device.client)
})

const setTopic = (topic, isEnabled = true) =>
  service.changeTopics({ topics: [topic], isEnabled })
const listSubscriptions = () => [...backend.pushChannel.subscriptions.values()]

test('asks for permission when the first topic is enabled, and then registers', async () => {
  push.getPermission.mockResolvedValue('undetermined')
  await service.syncDevice()
  await setTopic('rates')
  await expect.poll(listSubscriptions).toMatchObject([{ topics: ['rates'] }])
})

test('registers once permission is granted in the system settings', async () => {
  push.getPermission.mockResolvedValue('denied')
  await setTopic('rates')
  expect(listSubscriptions()).toEqual([])

  push.getPermission.mockResolvedValue('granted')
  await service.syncDevice()
  expect(listSubscriptions()).toMatchObject([{ topics: ['rates'] }])
})

test('applies quick toggles in order', async () => {
  await Promise.all([
    setTopic('rates'),
    setTopic('news'),
    setTopic('rates', false),
    setTopic('faqs'),
  ])
  expect(listSubscriptions()).toMatchObject([{ topics: ['news', 'faqs'] }])
})

test('registers a rotated token after a restart', async () => {
  await setTopic('rates')
  const token = buildPushToken('fcm')
  push.getToken.mockResolvedValue(token)
  await getPushService(
    createTestDevice(backend, device.platform).client,
  ).syncDevice()
  expect(listSubscriptions()).toEqual([{ token, topics: ['rates'] }])
})

test('unregisters on reconnection after topics were cleared offline', async () => {
  await setTopic('rates')
  device.connection.state = 'offline'
  await service.clearTopics()
  await service.syncDevice()

  device.connection.state = 'online'
  await service.syncDevice()
  expect(listSubscriptions()).toEqual([])
})

test('undoes a registration whose reply was lost', async () => {
  await setTopic('rates')
  device.connection.state = 'repliesLost'
  await expect(setTopic('news')).rejects.toThrow('timeout')

  device.connection.state = 'online'
  await service.syncDevice()
  expect(listSubscriptions()).toMatchObject([{ topics: ['rates'] }])
})

test('keeps the topics when the server cannot push to this device', async () => {
  push.getToken.mockResolvedValue(null)
  await setTopic('rates')
  expect(service.store.getState()).toMatchObject({
    topics: ['rates'],
    registration: 'unavailable',
  })
})
