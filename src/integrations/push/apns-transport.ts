import apn from '@parse/node-apn'
import { PUSH_TIMEOUT_MS, isTransientStatus } from './push-transport.ts'
import type { ResponseFailure } from '@parse/node-apn'
import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'
import type { PushOutcome, PushTransport } from './push-transport.ts'

export interface ApnsOptions {
  url: string
  /** The contents of the .p8 signing key. */
  key: string
  keyId: string
  teamId: string
  bundleId: string
  /** Replaces Node's trusted root certificates. */
  ca?: Array<string>
}

export function createApnsTransport(options: ApnsOptions): PushTransport {
  const { hostname, port } = new URL(options.url)
  const provider = new apn.Provider({
    token: { key: options.key, keyId: options.keyId, teamId: options.teamId },
    address: hostname,
    port: Number(port || 443),
    ca: options.ca,
    requestTimeout: PUSH_TIMEOUT_MS,
    // The library retries without a delay; the job queue retries with back-off.
    connectionRetryLimit: 0,
  })

  return {
    accepts: (token) => token.transport === 'apns',
    async send(token, message) {
      const notification = buildNotification(message, options.bundleId)
      const { failed } = await provider.send(notification, token.address)
      return failed[0] ? classifyFailure(failed[0]) : { status: 'sent' }
    },
    close: () => provider.shutdown(),
  }
}

function buildNotification(message: PushMessage, bundleId: string) {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: message.id,
    expiry: Math.floor(Date.parse(message.expiresAt) / 1000),
    alert: { title: message.title, body: message.body },
    sound: 'default',
    threadId: message.topic,
    // expo-notifications reads tap data only from a top-level `body` object.
    payload: { body: { resourceId: message.resourceId, path: message.path } },
  })
}

function classifyFailure(failure: ResponseFailure): PushOutcome {
  const { status, response, error } = failure
  if (status === 410) {
    const timestamp = Number(response?.timestamp)
    return {
      status: 'gone',
      since: timestamp ? new Date(timestamp) : undefined,
    }
  }

  const reason = `APNs ${status ?? 'network'}: ${response?.reason ?? error?.message}`
  // A 403 concerns the provider token, which the library renews once it has expired.
  const isTransient =
    typeof status !== 'number' || status === 403 || isTransientStatus(status)
  return { status: isTransient ? 'retry' : 'rejected', reason }
}
