import { ANDROID_CHANNEL_ID } from '@kardhara/core/alerts/android-channel.ts'
import { scheduleNotificationAsync } from 'expo-notifications'
import { createPushReceiver } from '@/platform/push-receiver.ts'
import { browserPush } from '../../src/platform/browser-push.ts'
import { showPushBanner } from '../stand-ins/push-banner.ts'
import { createPushInbox } from '../stand-ins/push-inbox.ts'
import type {
  PushHandler,
  PushMessage,
  PushReceiver,
} from '@kardhara/core/ports/push-channel.ts'

function createTokenSource(
  serverUrl: string,
  showPush: (message: PushMessage) => void,
): PushReceiver['getToken'] {
  const openInbox = createPushInbox(serverUrl, 'development-token-', showPush)
  return async () => ({ transport: 'fcm', address: openInbox() })
}

/** On a phone, pushes become local notifications, so permission and taps are the real ones. */
export function createDevicePushStandIn(serverUrl: string): PushReceiver {
  return {
    ...createPushReceiver(),
    getToken: createTokenSource(
      serverUrl,
      ({ title, body, resourceId, path }) => {
        void scheduleNotificationAsync({
          content: { title, body, data: { resourceId, path } },
          trigger: { channelId: ANDROID_CHANNEL_ID },
        })
      },
    ),
  }
}

/** In the browser preview, the browser's permission stands in for the system's. */
export function createPreviewPushStandIn(serverUrl: string): PushReceiver {
  const handlers = new Set<PushHandler>()
  return {
    ...browserPush,
    getToken: createTokenSource(serverUrl, (message) =>
      showPushBanner(message, () =>
        handlers.forEach((handler) => handler(message)),
      ),
    ),
    addMessageHandler(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
    openSystemSettings: async () =>
      alert('A phone opens its system settings here.'),
  }
}
