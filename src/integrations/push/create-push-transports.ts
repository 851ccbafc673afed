import { readFileSync } from 'node:fs'
import { createApnsTransport } from './apns-transport.ts'
import { createFcmTransport, serviceAccountSchema } from './fcm-transport.ts'
import { createWebPushTransport } from './web-push-transport.ts'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { PushSettings } from './push-settings.ts'
import type { PushTransport } from './push-transport.ts'

/** Creates the transports whose settings are given. Throws if a key file is unreadable. */
export function createPushTransports(
  settings: PushSettings,
  clock: Clock,
): Array<PushTransport> {
  const transports: Array<PushTransport> = []

  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = settings
  if (APNS_KEY_FILE && APNS_KEY_ID && APNS_TEAM_ID && APNS_BUNDLE_ID) {
    transports.push(
      createApnsTransport({
        url: settings.APNS_URL,
        key: readFileSync(APNS_KEY_FILE, 'utf8'),
        keyId: APNS_KEY_ID,
        teamId: APNS_TEAM_ID,
        bundleId: APNS_BUNDLE_ID,
      }),
    )
  }

  if (settings.FCM_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = serviceAccountSchema.parse(
      JSON.parse(readFileSync(settings.FCM_SERVICE_ACCOUNT_FILE, 'utf8')),
    )
    transports.push(
      createFcmTransport({ url: settings.FCM_URL, serviceAccount }, clock),
    )
  }

  const {
    WEB_PUSH_SUBJECT: subject,
    WEB_PUSH_PUBLIC_KEY: publicKey,
    WEB_PUSH_PRIVATE_KEY: privateKey,
    WEB_PUSH_HOSTS: hosts,
  } = settings
  if (subject && publicKey && privateKey) {
    transports.push(
      createWebPushTransport({ subject, publicKey, privateKey, hosts }, clock),
    )
  }

  return transports
}
