import type { Member } from '#/features/account/session-service.ts'

export interface RequestContext {
  /** Null when `x-device-id` is absent or not a UUID. */
  deviceId: string | null
  clientAddress: string
  /** Verifies the bearer token on first use, so public reads do not pay for it. */
  getUser: () => Promise<Member | null>
}
