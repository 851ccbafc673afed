// Runs in the website's pages and stands in for the browser vendor's push
// service, so that the website's own adapter runs unchanged.
import { PUSH_TAP_MESSAGE } from '../../src/platform/push-messages.ts'
import { showPushBanner } from './push-banner.ts'
import { createPushInbox } from './push-inbox.ts'
import type { PushTapMessage } from '../../src/platform/push-messages.ts'

const openInbox = createPushInbox('', 'https://push.invalid/', (message) =>
  showPushBanner(message, () => {
    const data: PushTapMessage = { type: PUSH_TAP_MESSAGE, target: message }
    navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data }))
  }),
)

const subscription: Pick<PushSubscription, 'toJSON'> = {
  toJSON: () => ({
    endpoint: openInbox(),
    keys: { p256dh: 'A'.repeat(87), auth: 'A'.repeat(22) },
  }),
}

if ('PushManager' in window) {
  PushManager.prototype.subscribe = async () => subscription as PushSubscription
}
