import { ECDH } from 'node:crypto'
import { Agent } from 'node:https'
import { LRUCache } from 'lru-cache'
import { WebPushError, getVapidHeaders, sendNotification } from 'web-push'
import {
  PUSH_TIMEOUT_MS,
  getTimeToLiveSeconds,
  isTransientStatus,
  parseRetryAfter,
} from './push-transport.ts'
import type { PushToken } from '@kardhara/core/alerts/alert-inputs.ts'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { PushOutcome, PushTransport } from './push-transport.ts'

// A VAPID token lasts 12 hours, and Apple asks for at most one renewal an hour.
const VAPID_TOKEN_TTL_MS = 6 * 3_600_000

export interface WebPushOptions {
  subject: string
  publicKey: string
  privateKey: string
  /** Allowed endpoint hosts. "*.example.com" matches any subdomain. */
  hosts: Array<string>
  /** Replaces Node's trusted root certificates. */
  ca?: Array<string>
}

type WebPushToken = Extract<PushToken, { transport: 'web' }>

export function createWebPushTransport(
  { subject, publicKey, privateKey, hosts, ca }: WebPushOptions,
  clock: Clock,
): PushTransport {
  const agent = new Agent({ keepAlive: true, ca })
  const authorizationsByOrigin = new LRUCache<string, string>({
    max: 500,
    ttl: VAPID_TOKEN_TTL_MS,
    memoMethod: (origin) =>
      getVapidHeaders(origin, subject, publicKey, privateKey, 'aes128gcm')
        .Authorization,
  })

  // The client supplies the endpoint, so an unlisted host must never be called.
  function hasAllowedHost(token: PushToken): token is WebPushToken {
    if (token.transport !== 'web') return false
    const { host } = new URL(token.address)
    return hosts.some((pattern) =>
      pattern.startsWith('*.')
        ? host.endsWith(pattern.slice(1))
        : host === pattern,
    )
  }

  return {
    accepts: hasAllowedHost,
    async send(token, message) {
      if (!hasAllowedHost(token)) return { status: 'gone' }
      const { origin } = new URL(token.address)
      try {
        await sendNotification(
          { endpoint: token.address, keys: token.keys },
          JSON.stringify(message),
          {
            agent,
            timeout: PUSH_TIMEOUT_MS,
            TTL: getTimeToLiveSeconds(message, clock.now()),
            headers: { Authorization: authorizationsByOrigin.memo(origin) },
          },
        )
        return { status: 'sent' }
      } catch (error) {
        if (error instanceof WebPushError) {
          return classifyError(error, clock.now())
        }
        if (!isCurvePoint(token.keys.p256dh)) return { status: 'gone' }
        throw error
      }
    },
    close: () => agent.destroy(),
  }
}

function classifyError(
  { statusCode, headers }: WebPushError,
  now: Date,
): PushOutcome {
  if (statusCode === 404 || statusCode === 410) return { status: 'gone' }

  const reason = `Web Push ${statusCode}`
  if (!isTransientStatus(statusCode)) return { status: 'rejected', reason }
  const retryAfterSeconds = parseRetryAfter(headers['retry-after'], now)
  return { status: 'retry', reason, retryAfterSeconds }
}

function isCurvePoint(publicKey: string): boolean {
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url')
    return true
  } catch {
    return false
  }
}
