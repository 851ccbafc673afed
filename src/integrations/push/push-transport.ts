import type { PushToken } from '@kardhara/core/alerts/alert-inputs.ts'
import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'

export const PUSH_TIMEOUT_MS = 10_000

export type PushOutcome =
  | { status: 'sent' }
  /** The token is dead. APNs reports since when; the others mean now. */
  | { status: 'gone'; since?: Date }
  | { status: 'retry'; reason: string; retryAfterSeconds?: number }
  /** Resending this message would fail again, but the token may still be valid. */
  | { status: 'rejected'; reason: string }

export interface PushTransport {
  accepts: (token: PushToken) => boolean
  /** Rejects on a network failure, which the caller treats as `retry`. */
  send: (token: PushToken, message: PushMessage) => Promise<PushOutcome>
  close: () => Promise<void> | void
}

export function getTimeToLiveSeconds(message: PushMessage, now: Date): number {
  return Math.max(
    0,
    Math.floor((Date.parse(message.expiresAt) - now.getTime()) / 1000),
  )
}

/** Parses a Retry-After header, which holds either seconds or an HTTP date. */
export function parseRetryAfter(header: unknown, now: Date): number {
  if (typeof header !== 'string') return 0
  const seconds = /^\d+$/.test(header)
    ? Number(header)
    : Math.ceil((Date.parse(header) - now.getTime()) / 1000)
  return seconds > 0 ? seconds : 0
}

export function isTransientStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500
}
