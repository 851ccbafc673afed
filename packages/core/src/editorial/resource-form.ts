import { z } from 'zod'
import { NOTE_ACTIONS } from '../library/amendment-notes.ts'
import { APPEAL_OUTCOMES, CASE_CATEGORIES } from '../library/cases.ts'
import { LINK_RELATIONS } from '../library/links.ts'
import { RESOURCE_TYPES } from '../library/resource.ts'
import { STATUTE_PATHS } from '../library/statutes.ts'
import { deriveResourcePath } from './resource-path.ts'
import type { ResourceType } from '../library/resource.ts'

export const MAX_BODY_LENGTH = 4_000_000
export const EDITABLE_STATUSES = [
  'in_force',
  'amended',
  'superseded',
  'withdrawn',
] as const
export const STATUS_RELATIONS = ['amends', 'supersedes', 'rescinds'] as const

export type EditableStatus = (typeof EDITABLE_STATUSES)[number]
export type StatusRelation = (typeof STATUS_RELATIONS)[number]

/** The documents that a resource may name under each status. The last one is what causes the status. */
export const RELATIONS_BY_STATUS: Record<
  EditableStatus,
  ReadonlyArray<StatusRelation>
> = {
  in_force: [],
  amended: ['amends'],
  withdrawn: ['amends', 'rescinds'],
  superseded: ['amends', 'rescinds', 'supersedes'],
}

// Forms hold "" for a value that is not given.
const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, 'editorial:validation.tooLong')
const createOptionalSchema = (schema: z.ZodType, message: string) =>
  z
    .string()
    .trim()
    .refine((value) => value === '' || schema.safeParse(value).success, message)

const targetPathSchema = z
  .string()
  .max(300)
  .regex(/^\/[a-z0-9][a-z0-9/.-]*$/, 'editorial:validation.target')
const optionalDate = createOptionalSchema(
  z.iso.date().regex(/^(19|20)/),
  'editorial:validation.date',
)

const amendmentNoteSchema = z.object({
  clauseRef: createTextSchema(100).regex(
    /^(\([^()]+\))*$/,
    'editorial:validation.clauseRef',
  ),
  action: z.enum(NOTE_ACTIONS),
  text: createTextSchema(100_000).min(1, 'editorial:validation.required'),
  effectiveFrom: optionalDate,
  madeOn: optionalDate,
  isNotInForce: z.boolean(),
  formerWording: createTextSchema(100_000),
  sourceLabel: createTextSchema(300),
  sourcePath: createOptionalSchema(
    targetPathSchema,
    'editorial:validation.target',
  ),
})

const lowerDecisionSchema = z.object({
  /** "" for a decision known only by citation. */
  path: createOptionalSchema(targetPathSchema, 'editorial:validation.target'),
  forum: createTextSchema(200).min(1, 'editorial:validation.required'),
  number: createTextSchema(300),
  decidedOn: optionalDate,
  outcome: z.enum(['', ...APPEAL_OUTCOMES]),
})

export function isProvisionType(type: ResourceType): boolean {
  return type === 'act_section' || type === 'rule'
}

export const resourceFormSchema = z
  .object({
    /** "" until the first save derives it. It never changes afterwards. */
    path: z.string().max(300),
    type: z.enum(RESOURCE_TYPES),
    number: createTextSchema(500),
    title: createTextSchema(2000).min(1, 'editorial:validation.required'),
    body: z.string().max(MAX_BODY_LENGTH, 'editorial:validation.tooLong'),
    issuedOn: optionalDate,
    issuer: createTextSchema(200),
    series: createTextSchema(200),
    effectiveFrom: optionalDate,
    effectiveTo: optionalDate,
    officialUrl: createOptionalSchema(
      z.url({ protocol: /^https?$/ }).max(1000),
      'editorial:validation.url',
    ),
    isReferenceOnly: z.boolean(),
    isMachineRead: z.boolean(),
    status: z.enum(EDITABLE_STATUSES),
    statusCauses: z
      .array(
        z.object({
          relation: z.enum(STATUS_RELATIONS),
          path: targetPathSchema,
        }),
      )
      .max(500),
    links: z
      .array(
        z.object({ relation: z.enum(LINK_RELATIONS), path: targetPathSchema }),
      )
      .max(2000),
    amendmentNotes: z.array(amendmentNoteSchema).max(500),
    statutePath: z.enum(STATUTE_PATHS),
    chapterLabel: createTextSchema(100),
    chapterTitle: createTextSchema(300),
    editionDate: optionalDate,
    isOmitted: z.boolean(),
    isNotInForce: z.boolean(),
    textLoss: z.enum(['none', 'partial', 'total']),
    category: z.enum(CASE_CATEGORIES),
    forum: createTextSchema(200),
    partiesLabel: createTextSchema(2000),
    appealedFrom: z.array(lowerDecisionSchema).max(100),
  })
  .superRefine((form, context) => {
    function requireField(
      isValid: unknown,
      field: keyof typeof form,
      messageName = 'required',
    ) {
      if (!isValid)
        context.addIssue({
          code: 'custom',
          path: [field],
          message: `editorial:validation.${messageName}`,
        })
    }
    const hasCause = (relation: StatusRelation) =>
      form.statusCauses.some((cause) => cause.relation === relation)

    if (form.status === 'superseded')
      requireField(hasCause('supersedes'), 'status', 'supersededBy')
    if (form.status === 'amended')
      requireField(hasCause('amends'), 'status', 'amendedBy')
    requireField(
      form.statusCauses.every((cause) => cause.path !== form.path),
      'status',
      'ownCause',
    )
    if (form.type === 'case_law') requireField(form.forum, 'forum')
    if (isProvisionType(form.type) && !form.isReferenceOnly)
      requireField(form.editionDate, 'editionDate')
    if (form.effectiveTo)
      requireField(
        form.effectiveFrom <= form.effectiveTo,
        'effectiveTo',
        'period',
      )
    if (form.path || !form.title) return
    const isNumbered = !['case_law', 'faq', 'news', 'order'].includes(form.type)
    requireField(
      deriveResourcePath(form),
      isNumbered ? 'number' : 'title',
      isNumbered ? 'number' : 'latinTitle',
    )
  })

export type ResourceForm = z.infer<typeof resourceFormSchema>

export const EMPTY_AMENDMENT_NOTE: ResourceForm['amendmentNotes'][number] = {
  clauseRef: '',
  action: 'substituted',
  text: '',
  effectiveFrom: '',
  madeOn: '',
  isNotInForce: false,
  formerWording: '',
  sourceLabel: '',
  sourcePath: '',
}

export const EMPTY_LOWER_DECISION: ResourceForm['appealedFrom'][number] = {
  path: '',
  forum: '',
  number: '',
  decidedOn: '',
  outcome: '',
}

const DEFAULT_SERIES: Partial<Record<ResourceType, string>> = {
  notification: 'central-tax',
  circular: 'cgst',
}

export function createEmptyResourceForm(type: ResourceType): ResourceForm {
  return {
    path: '',
    type,
    number: '',
    title: '',
    body: '',
    issuedOn: '',
    issuer: '',
    series: DEFAULT_SERIES[type] ?? '',
    effectiveFrom: '',
    effectiveTo: '',
    officialUrl: '',
    isReferenceOnly: false,
    isMachineRead: false,
    status: 'in_force',
    statusCauses: [],
    links: [],
    amendmentNotes: [],
    statutePath: type === 'rule' ? '/rules/cgst' : '/acts/cgst',
    chapterLabel: '',
    chapterTitle: '',
    editionDate: '',
    isOmitted: false,
    isNotInForce: false,
    textLoss: 'none',
    category: 'advance_ruling',
    forum: '',
    partiesLabel: '',
    appealedFrom: [],
  }
}
