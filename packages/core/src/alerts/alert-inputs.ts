import { z } from 'zod'
import { TOPICS } from '../library/topics.ts'

const topicsSchema = z
  .array(z.enum(TOPICS))
  .max(TOPICS.length * 2)
  .overwrite((topics) => TOPICS.filter((topic) => topics.includes(topic)))

export const pushTokenSchema = z.discriminatedUnion('transport', [
  z.object({
    transport: z.literal('apns'),
    // The token becomes a segment of the APNs request path.
    address: z.hex().min(32).max(400),
  }),
  z.object({
    transport: z.literal('fcm'),
    address: z.string().regex(/^[\w:.-]{16,1024}$/),
  }),
  z.object({
    transport: z.literal('web'),
    address: z.url({ protocol: /^https$/, normalize: true }).max(2000),
    // RFC 8291: a 65-byte P-256 point and a 16-byte secret.
    keys: z.object({
      p256dh: z.base64url().length(87),
      auth: z.base64url().length(22),
    }),
  }),
])

/** `address` is the native device token, or the browser's Web Push endpoint. */
export type PushToken = z.infer<typeof pushTokenSchema>
export type PushTransportName = PushToken['transport']

/** Validates the data of a tapped push. `path` must stay inside the app. */
export const pushTargetSchema = z.object({
  resourceId: z.uuid().nullable().catch(null),
  path: z.string().regex(/^\/(?:[a-z0-9]\S*)?$/),
})

export const registerInput = z.object({
  token: pushTokenSchema,
  topics: topicsSchema,
})

/** A change rather than the whole set, so that two devices cannot undo each other. */
export const topicChangeInput = z.object({
  topics: topicsSchema,
  isEnabled: z.boolean(),
})
export type TopicChange = z.infer<typeof topicChangeInput>
