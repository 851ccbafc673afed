import type { PushTarget } from '@kardhara/core/ports/push-channel.ts'

export const PUSH_TAP_MESSAGE = 'push-tap'

/** What the service worker posts to an open page when a push is tapped. */
export interface PushTapMessage {
  type: typeof PUSH_TAP_MESSAGE
  target: PushTarget
}
