import { z } from 'zod'
import { pageSchema, pathSchema } from '../library/library-inputs.ts'
import { parseCodeCell } from './code-coverage.ts'
import { parseTypedCode } from './rate-inputs.ts'
import { GST_START_DATE } from './rate-version.ts'
import type { CodeCoverage } from './rate-version.ts'

export const EDITABLE_TREATMENTS = ['taxable', 'exempt', 'outside'] as const
export const RESTATEMENT_ACTIONS = ['set', 'omit'] as const
export const MAX_RESTATEMENT_COUNT = 100

const PERCENTAGE = /^\d{1,3}(?:\.\d{1,3})?$/
const MAX_GST_PCT = 100

const getMessageKey = (name: string) => `rateEditor:validation.${name}`
const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, getMessageKey('tooLong'))

const dateSchema = z.iso
  .date(getMessageKey('date'))
  .refine((date) => date >= GST_START_DATE, getMessageKey('beforeGst'))
const percentageSchema = createTextSchema(12)
  .overwrite((text) => text.replace(/ ?%$/, ''))
  .refine(
    (text) => text === '' || PERCENTAGE.test(text),
    getMessageKey('percentage'),
  )

const entryNumberFields = {
  schedule: createTextSchema(8)
    .toUpperCase()
    .regex(/^[IVX]*$/, getMessageKey('schedule')),
  serial: createTextSchema(12)
    .overwrite((text) => text.toUpperCase().replace(/[\s.-]/g, ''))
    .regex(/^(?:\d[\dA-Z]*)?$/, getMessageKey('serial')),
  item: createTextSchema(20)
    .toLowerCase()
    .regex(/^(?:\([a-z]+\))*$/, getMessageKey('item')),
}

/** A version needs one code of 4 to 8 digits. One that comes from an entry may have any code cell. */
export function parseVersionCodes({
  codeText,
  serial,
}: {
  codeText: string
  serial: string
}): CodeCoverage | undefined {
  const code = parseTypedCode(codeText)
  if (code && /^(?:(?:\d\d){2,4}|99\d{3})$/.test(code))
    return { codes: [code], excludedCodes: [], codeScope: 'listed' }
  return serial ? parseCodeCell(codeText) : undefined
}

/** An empty string stands for an absent value. */
export const versionFieldsSchema = z
  .object({
    codeText: createTextSchema(500),
    description: createTextSchema(5000).min(1, getMessageKey('description')),
    condition: createTextSchema(5000),
    treatment: z.enum(EDITABLE_TREATMENTS),
    ratePct: percentageSchema,
    cessPct: percentageSchema,
    effectiveFrom: dateSchema,
    effectiveTo: z.union([z.literal(''), dateSchema], getMessageKey('date')),
    /** As cited: "9/2025-Central Tax (Rate)". */
    notification: createTextSchema(200).min(1, getMessageKey('notification')),
    /** The notification whose table holds the entry, where that is another one. */
    principalNotification: createTextSchema(200),
    ...entryNumberFields,
  })
  .superRefine((fields, context) => {
    const addIssue = (field: keyof typeof fields, name: string) =>
      context.addIssue({
        code: 'custom',
        path: [field],
        message: getMessageKey(name),
      })
    const { treatment, ratePct, effectiveFrom, effectiveTo } = fields
    if (!parseVersionCodes(fields)) addIssue('codeText', 'code')
    if (
      treatment === 'taxable' &&
      (ratePct === '' || Number(ratePct) > MAX_GST_PCT)
    )
      addIssue('ratePct', 'percentage')
    if (effectiveTo !== '' && effectiveTo < effectiveFrom)
      addIssue('effectiveTo', 'period')
    if (
      !fields.serial &&
      (fields.schedule || fields.item || fields.principalNotification)
    )
      addIssue('serial', 'serial')
  })
export type VersionFields = z.output<typeof versionFieldsSchema>

export const EMPTY_VERSION_FIELDS: VersionFields = {
  codeText: '',
  description: '',
  condition: '',
  treatment: 'taxable',
  ratePct: '',
  cessPct: '',
  effectiveFrom: '',
  effectiveTo: '',
  notification: '',
  principalNotification: '',
  schedule: '',
  serial: '',
  item: '',
}

const restatementFieldsSchema = z
  .object({
    action: z.enum(RESTATEMENT_ACTIONS),
    ...entryNumberFields,
    serial: entryNumberFields.serial.min(1, getMessageKey('serial')),
    codeText: createTextSchema(500),
    description: createTextSchema(20_000),
    printedRate: createTextSchema(500),
    condition: createTextSchema(20_000),
  })
  .refine(
    ({ action, description }) => action === 'omit' || description !== '',
    {
      path: ['description'],
      message: getMessageKey('description'),
    },
  )
export type RestatementFields = z.output<typeof restatementFieldsSchema>

export const settlementFieldsSchema = z.object({
  effectiveFrom: dateSchema,
  restatements: z.array(restatementFieldsSchema).max(MAX_RESTATEMENT_COUNT),
})
export type SettlementFields = z.output<typeof settlementFieldsSchema>

export const versionIdInput = z.object({ id: z.uuid() })
export const saveVersionInput = z.object({
  id: z.uuid().optional(),
  fields: versionFieldsSchema,
})
export const versionListInput = z.object({
  query: createTextSchema(300).default(''),
  page: pageSchema,
})
export const instructionKeyInput = z.object({
  sourcePath: pathSchema,
  targetPath: pathSchema,
  clause: z.string().max(100),
})
export const settleInstructionInput = z.object({
  key: instructionKeyInput,
  fields: settlementFieldsSchema,
})
export const changePreviewInput = z.object({
  path: pathSchema,
  page: pageSchema,
})
export const checkedDateInput = z.object({ date: dateSchema })
