import { z } from 'zod'
import { FILER_TYPES, STATE_GROUPS } from './deadline.ts'
import { STATES } from './states.ts'

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'deadlines:validation.tooLong')
}

function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'deadlines:validation.required')
}

const dueDateSchema = z.iso
  .date('deadlines:validation.date')
  .refine(
    (date) => date >= '2017-07-01' && date < '2100',
    'deadlines:validation.date',
  )

export const deadlineFieldsSchema = z.object({
  title: createRequiredTextSchema(120),
  form: createRequiredTextSchema(40),
  period: createRequiredTextSchema(60),
  originalDueOn: dueDateSchema,
  appliesTo: createRequiredTextSchema(500),
  filerTypes: z
    .array(z.enum(FILER_TYPES))
    .min(1, 'deadlines:validation.filerTypes')
    .max(FILER_TYPES.length),
  stateGroup: z.enum(STATE_GROUPS),
  note: createTextSchema(500),
  source: createRequiredTextSchema(300),
})
export type DeadlineFields = z.infer<typeof deadlineFieldsSchema>

export const extensionSchema = z.object({
  dueOn: dueDateSchema,
  appliesTo: createTextSchema(500),
  source: createRequiredTextSchema(300),
})

export const deadlineIdInput = z.object({ id: z.uuid() })

/** `revision` is the one that the editor saw. */
export const deadlineRevisionInput = deadlineIdInput.extend({
  revision: z.int32(),
})
export type DeadlineRevision = z.infer<typeof deadlineRevisionInput>

export const updateDeadlineInput = deadlineRevisionInput.extend({
  fields: deadlineFieldsSchema,
})
export const extendDeadlineInput = deadlineRevisionInput.extend({
  extension: extensionSchema,
})
export const removeExtensionInput = deadlineRevisionInput.extend({
  extensionIndex: z.int32().min(0),
})
export const restoreDeadlineInput = deadlineRevisionInput.extend({
  restoredRevision: z.int32(),
})

export const filerProfileSchema = z.object({
  filerType: z.enum(FILER_TYPES).nullable(),
  state: z.enum(STATES).nullable(),
})
