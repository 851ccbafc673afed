import {
  pushTargetSchema,
  pushTokenSchema,
} from '@kardhara/core/alerts/alert-inputs.ts'
import { ANDROID_CHANNEL_ID } from '@kardhara/core/alerts/android-channel.ts'
import { alertsStrings } from '@kardhara/client/strings/alerts.ts'
import { openSettings } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import type { PushReceiver } from '@kardhara/core/ports/push-channel.ts'

/** Does nothing on iOS. Android 13 and later show no permission prompt until a channel exists. */
function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: alertsStrings.channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

export function createPushReceiver(): PushReceiver {
  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    async getPermission() {
      // `status` is no guide: Android 13 and later report "denied" before the first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (granted) return 'granted'
      return canAskAgain ? 'undetermined' : 'denied'
    },

    async requestPermission() {
      await createAndroidChannel()
      const { granted } = await Notifications.requestPermissionsAsync()
      return granted ? 'granted' : 'denied'
    },

    async getToken() {
      await createAndroidChannel()
      const { type, data } = await Notifications.getDevicePushTokenAsync()
      return pushTokenSchema.parse({
        transport: type === 'ios' ? 'apns' : 'fcm',
        address: data,
      })
    },

    addMessageHandler(handler) {
      function handleResponse({
        notification,
      }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse()
        const target = pushTargetSchema.safeParse(
          notification.request.content.data,
        )
        if (target.success) handler(target.data)
      }

      // The listener does not fire for the tap that launched a closed app.
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    },

    openSystemSettings: openSettings,
  }
}
