import { z } from 'zod'

export const watcherSettingsShape = {
  CBIC_PORTAL_URL: z.url({ protocol: /^https?$/ }).optional(),
  CBIC_POLL_MINUTES: z.coerce.number().int().min(15).default(60),
  CBIC_REQUEST_DELAY_MS: z.coerce
    .number()
    .int()
    .min(0)
    .max(60_000)
    .default(2000),
}
