/** The notification channel that the phone app creates and FCM messages name. */
export const ANDROID_CHANNEL_ID = 'updates'
