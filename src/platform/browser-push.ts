import { PUSH_TAP_MESSAGE } from './push-messages.ts'
import type {
  PushPermission,
  PushReceiver,
} from '@kardhara/core/ports/push-channel.ts'
import type { PushTapMessage } from './push-messages.ts'

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
}

async function subscribeToPush(applicationServerKey: string) {
  const { pushManager } = await navigator.serviceWorker.ready
  const options = { userVisibleOnly: true, applicationServerKey }
  try {
    return await pushManager.subscribe(options)
  } catch (error) {
    // InvalidStateError means that a subscription made with an earlier server key exists.
    if (!(error instanceof DOMException) || error.name !== 'InvalidStateError')
      throw error
    await (await pushManager.getSubscription())?.unsubscribe()
    return pushManager.subscribe(options)
  }
}

export const browserPush: PushReceiver = {
  // Safari on iOS has no Push API until the site is added to the Home Screen.
  getPermission: async () =>
    'PushManager' in window
      ? PERMISSIONS[Notification.permission]
      : 'unsupported',

  requestPermission: async () =>
    PERMISSIONS[await Notification.requestPermission()],

  async getToken(webPushKey) {
    if (!webPushKey) return null
    const { endpoint, keys } = (await subscribeToPush(webPushKey)).toJSON()
    if (!endpoint || !keys?.p256dh || !keys.auth) return null
    return {
      transport: 'web',
      address: endpoint,
      keys: { p256dh: keys.p256dh, auth: keys.auth },
    }
  },

  addMessageHandler(handler) {
    const controller = new AbortController()
    // Service workers are absent on plain-HTTP origins other than localhost.
    if ('serviceWorker' in navigator) {
      navigator.serviceWorker.addEventListener(
        'message',
        ({ data }: MessageEvent<Partial<PushTapMessage> | null>) => {
          if (data?.type === PUSH_TAP_MESSAGE && data.target)
            handler(data.target)
        },
        { signal: controller.signal },
      )
    }
    return () => controller.abort()
  },
}
