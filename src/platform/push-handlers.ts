/// <reference lib="webworker" />
import { PUSH_TAP_MESSAGE } from './push-messages.ts'
import type {
  PushMessage,
  PushTarget,
} from '@kardhara/core/ports/push-channel.ts'
import type { PushTapMessage } from './push-messages.ts'

/** Makes the service worker show each push, and open its target on a tap. */
export function addPushHandlers(worker: ServiceWorkerGlobalScope): void {
  async function openTarget(target: PushTarget) {
    const [page] = await worker.clients.matchAll({ type: 'window' })
    if (!page) return worker.clients.openWindow(target.path)
    // Navigating through the page's router lets an unsaved form ask first.
    page.postMessage({
      type: PUSH_TAP_MESSAGE,
      target,
    } satisfies PushTapMessage)
    return page.focus()
  }

  worker.addEventListener('push', (event) => {
    if (!event.data) return
    const { id, title, body, resourceId, path }: PushMessage = event.data.json()
    const data: PushTarget = { resourceId, path }
    event.waitUntil(
      worker.registration.showNotification(title, {
        body,
        data,
        tag: id,
        icon: '/apple-touch-icon.png',
      }),
    )
  })

  worker.addEventListener('notificationclick', (event) => {
    event.notification.close()
    event.waitUntil(openTarget(event.notification.data))
  })
}
