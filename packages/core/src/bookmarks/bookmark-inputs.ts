import { z } from 'zod'
import { MAX_CHANGES_PER_SYNC } from './bookmark-entries.ts'

const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(
    (timestamp) => timestamp >= '1970',
    'Timestamp must not be before 1970.',
  )

export const bookmarkSyncInput = z.object({
  changes: z
    .array(
      z.object({
        resourceId: z.uuid().toLowerCase(),
        isRemoved: z.boolean(),
        createdAt: timestampSchema,
        changedAt: timestampSchema,
      }),
    )
    .max(MAX_CHANGES_PER_SYNC)
    .refine(
      (changes) =>
        new Set(changes.map((change) => change.resourceId)).size ===
        changes.length,
      'Each resourceId must appear once.',
    ),
})
