import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest'
import { startPushServer } from '../../../test/support/push-server.ts'
import {
  buildPushToken,
  decryptWebPush,
} from '../../../test/support/push-tokens.ts'
import { createTestClock } from '../../../test/support/test-clock.ts'
import { createApnsTransport } from './apns-transport.ts'
import { createFcmTransport } from './fcm-transport.ts'
import { createWebPushTransport } from './web-push-transport.ts'

const clock = createTestClock('2027-01-07T06:00:00Z')
const message = {
  id: 'c1f0b6a2-55d5-4a0c-9a55-0f6f1d3f7a01',
  topic: 'notifications_circulars',
  title: 'Circular 250/7/2025-GST',
  body: 'इनपुट टैक्स क्रेडिट on demo vehicles',
  resourceId: '7b0c7c0e-3b0a-4d7e-8d0b-6a1f6f0e2b02',
  path: '/circulars/cgst/250',
  expiresAt: '2027-01-07T07:00:00Z',
}
const target = { resourceId: message.resourceId, path: message.path }

let server, pushes, transport, token

beforeAll(async () => {
  server = await startPushServer((push) => pushes.push(push))
})
afterAll(() => server.close())

function setUpTransport(name, createTransport) {
  beforeEach(() => {
    pushes = []
    token = buildPushToken(name, server.url)
    transport = createTransport()
    onTestFinished(() => transport.close())
  })
}

function sendWithFailure(reply) {
  server.failures.set(token.address, reply)
  return transport.send(token, message)
}

describe('APNs', () => {
  setUpTransport('apns', () => createApnsTransport(server.apns))

  test('sends the alert with its tap data in a top-level body object', async () => {
    expect(await transport.send(token, message)).toEqual({ status: 'sent' })
    expect(JSON.parse(pushes[0].body)).toMatchObject({
      aps: { alert: { title: message.title, body: message.body } },
      body: target,
    })
  })

  test('sets the topic, collapse id and expiration headers', async () => {
    await transport.send(token, message)
    expect(pushes[0].headers).toMatchObject({
      'apns-topic': 'org.example.app',
      'apns-push-type': 'alert',
      'apns-collapse-id': message.id,
      'apns-expiration': String(Date.parse(message.expiresAt) / 1000),
    })
  })

  test('reports since when an unregistered token has been dead', async () => {
    const outcome = await sendWithFailure({
      status: 410,
      json: { reason: 'Unregistered', timestamp: 1_790_000_000_000 },
    })
    expect(outcome).toEqual({
      status: 'gone',
      since: new Date(1_790_000_000_000),
    })
  })

  test.each([
    [400, 'BadDeviceToken', 'rejected'],
    [403, 'ExpiredProviderToken', 'retry'],
    [403, 'InvalidProviderToken', 'retry'],
    [429, 'TooManyRequests', 'retry'],
    [500, 'InternalServerError', 'retry'],
    [503, 'ServiceUnavailable', 'retry'],
  ])('maps %i %s to %s', async (status, reason, expected) => {
    expect(await sendWithFailure({ status, json: { reason } })).toMatchObject({
      status: expected,
    })
  })
})

describe('FCM', () => {
  setUpTransport('fcm', () => createFcmTransport(server.fcm, clock))

  const buildError = (status, errorCode) => ({
    status,
    json: {
      error: {
        code: status,
        details: [
          {
            '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
            errorCode,
          },
        ],
      },
    },
  })

  test('sends a notification together with its tap data', async () => {
    expect(await transport.send(token, message)).toEqual({ status: 'sent' })
    expect(JSON.parse(pushes[0].body).message).toEqual({
      token: token.address,
      notification: { title: message.title, body: message.body },
      data: target,
      android: {
        priority: 'HIGH',
        ttl: '3600s',
        notification: { channel_id: 'updates', tag: message.id },
      },
    })
  })

  test('sends an empty string for a null resource id', async () => {
    await transport.send(token, { ...message, resourceId: null })
    expect(JSON.parse(pushes[0].body).message.data.resourceId).toBe('')
  })

  test('requests one access token for concurrent sends', async () => {
    server.accessTokens.clear()
    await Promise.all([1, 2, 3].map(() => transport.send(token, message)))
    expect(server.accessTokens.size).toBe(1)
  })

  test('replaces a revoked access token', async () => {
    await transport.send(token, message)
    server.accessTokens.clear()
    expect(await transport.send(token, message)).toMatchObject({
      status: 'retry',
    })
    expect(await transport.send(token, message)).toEqual({ status: 'sent' })
  })

  test.each([
    [404, 'UNREGISTERED', { status: 'gone' }],
    [404, undefined, { status: 'rejected' }],
    [400, 'INVALID_ARGUMENT', { status: 'rejected' }],
    [403, 'SENDER_ID_MISMATCH', { status: 'rejected' }],
    [429, 'QUOTA_EXCEEDED', { status: 'retry', retryAfterSeconds: 60 }],
    [500, 'INTERNAL', { status: 'retry' }],
    [503, 'UNAVAILABLE', { status: 'retry' }],
  ])('maps %i %s to %o', async (status, errorCode, expected) => {
    expect(await sendWithFailure(buildError(status, errorCode))).toMatchObject(
      expected,
    )
  })
})

describe('Web Push', () => {
  setUpTransport('web', () => createWebPushTransport(server.webPush, clock))

  test("encrypts the message for the browser's keys", async () => {
    expect(await transport.send(token, message)).toEqual({ status: 'sent' })
    expect(pushes[0].headers).toMatchObject({
      ttl: '3600',
      'content-encoding': 'aes128gcm',
    })
    expect(decryptWebPush(pushes[0].body)).toEqual(message)
  })

  test.each([
    [404, 'gone'],
    [410, 'gone'],
    [403, 'rejected'],
    [429, 'retry'],
    [502, 'retry'],
  ])('maps %i to %s', async (status, expected) => {
    expect(await sendWithFailure({ status })).toMatchObject({
      status: expected,
    })
  })

  test.each([
    ['120', 120],
    ['Thu, 07 Jan 2027 06:05:00 GMT', 300],
    ['soon', 0],
  ])('reads Retry-After "%s" as %i seconds', async (header, expected) => {
    const outcome = await sendWithFailure({
      status: 429,
      headers: { 'retry-after': header },
    })
    expect(outcome.retryAfterSeconds).toBe(expected)
  })

  test('drops a token whose key is not a point on the curve', async () => {
    const keys = { ...token.keys, p256dh: 'A'.repeat(87) }
    expect(await transport.send({ ...token, keys }, message)).toEqual({
      status: 'gone',
    })
  })

  test('never calls an endpoint on an unlisted host', async () => {
    await createWebPushTransport({ ...server.webPush, hosts: [] }, clock).send(
      token,
      message,
    )
    expect(pushes).toEqual([])
  })

  test.each([
    ['https://push.invalid/1', true],
    ['https://eu.relay.invalid/1', true],
    ['https://push.invalid:8443/1', false],
    ['https://push.invalid.other.invalid/1', false],
    ['https://push.invalid@other.invalid/1', false],
    ['https://otherrelay.invalid/1', false],
  ])('matches %s against the host list: %s', (address, expected) => {
    const { accepts } = createWebPushTransport(
      { ...server.webPush, hosts: ['push.invalid', '*.relay.invalid'] },
      clock,
    )
    expect(accepts({ ...token, address })).toBe(expected)
  })
})
