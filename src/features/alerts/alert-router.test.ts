import { beforeEach, expect, test } from 'vitest'
import { buildPushToken } from '../../../test/support/push-tokens.ts'
import { signInMember } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let backend, phone, laptop

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await signInMember(backend)
  laptop = await signInMember(backend, { email: phone.email })
  await phone.caller.alerts.register({
    token: buildPushToken('apns'),
    topics: ['news'],
  })
})

test("applies a topic chosen on one device to the member's other devices", async () => {
  await laptop.caller.alerts.changeTopics({
    topics: ['rates'],
    isEnabled: true,
  })
  expect(await backend.pushChannel.listSubscribers('rates')).toEqual([
    phone.deviceId,
  ])
})

test('keeps concurrent changes from two devices', async () => {
  await Promise.all([
    phone.caller.alerts.changeTopics({ topics: ['faqs'], isEnabled: true }),
    laptop.caller.alerts.changeTopics({ topics: ['rates'], isEnabled: true }),
  ])
  expect((await phone.caller.account.profile()).topics).toEqual([
    'rates',
    'faqs',
  ])
})

test('unsubscribes only the device that signs out', async () => {
  await laptop.caller.alerts.register({
    token: buildPushToken('web'),
    topics: ['news'],
  })
  await phone.caller.account.signOut()
  expect(await backend.pushChannel.listSubscribers('news')).toEqual([
    laptop.deviceId,
  ])
})

test('unsubscribes every device of a deleted account', async () => {
  await laptop.caller.account.delete()
  expect(await backend.pushChannel.listSubscribers('news')).toEqual([])
})

test.each([
  [
    'an APNs token that is not hexadecimal',
    { transport: 'apns', address: 'not/hexadecimal/'.repeat(4) },
  ],
  [
    'a Web Push endpoint without TLS',
    buildPushToken('web', 'http://127.0.0.1'),
  ],
  [
    'Web Push keys of the wrong length',
    { ...buildPushToken('web'), keys: { p256dh: 'AAAA', auth: 'AAAA' } },
  ],
])('refuses %s', async (_name, token) => {
  await expect(
    phone.caller.alerts.register({ token, topics: ['news'] }),
  ).rejects.toMatchObject({ code: 'BAD_REQUEST' })
})
