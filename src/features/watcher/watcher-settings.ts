import { z } from 'zod'

export const watcherSettingsShape = {
  CBIC_PORTAL_URL: z.url({ protocol: /^https?$/ }).optional(),
}
