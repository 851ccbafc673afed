import { z } from 'zod'

const optionalText = z.string().min(1).optional()
const httpsUrl = z.url({ protocol: /^https$/ })

const SETTINGS_BY_TRANSPORT = {
  APNs: ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
  'Web Push': [
    'WEB_PUSH_PUBLIC_KEY',
    'WEB_PUSH_PRIVATE_KEY',
    'WEB_PUSH_SUBJECT',
  ],
} as const

/** A transport is off until its settings are given, and then needs all of them. */
export const pushSettingsSchema = z
  .object({
    APNS_KEY_FILE: optionalText,
    APNS_KEY_ID: optionalText,
    APNS_TEAM_ID: optionalText,
    APNS_BUNDLE_ID: optionalText,
    APNS_URL: httpsUrl.default('https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT_FILE: optionalText,
    FCM_URL: httpsUrl.default('https://fcm.googleapis.com'),
    WEB_PUSH_PUBLIC_KEY: z.base64url().length(87).optional(),
    WEB_PUSH_PRIVATE_KEY: z.base64url().length(43).optional(),
    WEB_PUSH_SUBJECT: z.url({ protocol: /^(mailto|https)$/ }).optional(),
    WEB_PUSH_HOSTS: z
      .string()
      .default(
        'fcm.googleapis.com,*.push.services.mozilla.com,*.push.apple.com,*.notify.windows.com',
      )
      .transform((hosts) => hosts.split(',').map((host) => host.trim())),
  })
  .superRefine((settings, context) => {
    for (const [transport, names] of Object.entries(SETTINGS_BY_TRANSPORT)) {
      const missingNames = names.filter((name) => !settings[name])
      if (missingNames.length === names.length) continue
      for (const name of missingNames) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `Required because other ${transport} settings are given`,
        })
      }
    }
  })

export type PushSettings = z.infer<typeof pushSettingsSchema>
