import { z } from 'zod'
import { pageSchema, resourceTypeSchema } from '../library/library-inputs.ts'
import { resourceFormSchema } from './resource-form.ts'

export const QUEUE_VIEWS = ['drafts', 'review', 'published'] as const
export type QueueView = (typeof QUEUE_VIEWS)[number]

export const PUSH_MODES = ['each', 'summary', 'none'] as const
export type PushMode = (typeof PUSH_MODES)[number]

export const idInput = z.object({ id: z.guid() })

/** `version` is the one that the editor last saw. A change by anyone else since then fails the call. */
export const versionedIdInput = idInput.extend({ version: z.string().max(100) })

export const queueInput = z.object({
  view: z.enum(QUEUE_VIEWS),
  type: resourceTypeSchema.optional(),
  query: z.string().trim().max(300).optional(),
  page: pageSchema,
})

export const saveInput = z.object({
  /** Absent for a new resource. */
  target: versionedIdInput.optional(),
  form: resourceFormSchema,
  publish: z.boolean().default(false),
})
export type SaveInput = z.output<typeof saveInput>

export const restoreInput = versionedIdInput.extend({ changeId: z.int32() })

export const publishBatchInput = z.object({
  items: z
    .array(idInput.extend({ revision: z.int32() }))
    .min(1)
    .max(200),
  push: z.enum(PUSH_MODES),
})

export const publishUploadInput = idInput.extend({
  push: z.enum(['summary', 'none']),
})
