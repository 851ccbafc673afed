import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'

const POLL_INTERVAL_MS = 1500

/**
 * The device's end of the in-memory `PushChannel`. The returned function issues
 * the token address, and from its first call on, pushes are passed to `showPush`.
 */
export function createPushInbox(
  serverUrl: string,
  addressPrefix: string,
  showPush: (message: PushMessage) => void,
): () => string {
  const address = addressPrefix + Math.random().toString(36).slice(2)
  let pollTimer: ReturnType<typeof setInterval> | undefined

  async function pollInbox() {
    const response = await fetch(
      `${serverUrl}/dev/push/inbox/${encodeURIComponent(address)}`,
      { method: 'POST' },
    )
    const messages: Array<PushMessage> = await response.json()
    for (const message of messages) showPush(message)
  }

  return function openInbox() {
    // While the device is offline, pushes wait on the server.
    pollTimer ??= setInterval(
      () => void pollInbox().catch(() => undefined),
      POLL_INTERVAL_MS,
    )
    return address
  }
}
