import { SERIES_NAMES } from '@kardhara/core/citations/series-names.ts'
import {
  EDITABLE_STATUSES,
  EMPTY_AMENDMENT_NOTE,
  EMPTY_LOWER_DECISION,
  RELATIONS_BY_STATUS,
  isProvisionType,
} from '@kardhara/core/editorial/resource-form.ts'
import { NOTE_ACTIONS } from '@kardhara/core/library/amendment-notes.ts'
import {
  APPEAL_OUTCOMES,
  CASE_CATEGORIES,
} from '@kardhara/core/library/cases.ts'
import { LINK_RELATIONS } from '@kardhara/core/library/links.ts'
import {
  CIRCULAR_SERIES,
  NOTIFICATION_SERIES,
} from '@kardhara/core/library/resource.ts'
import { STATUTES } from '@kardhara/core/library/statutes.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { TFunction } from 'i18next'
import type { editorialStrings } from '../strings/editorial.ts'

type Translate = TFunction<['editorial', 'common']>

export const EDITOR_STEPS = ['details', 'text', 'links', 'review'] as const
export type EditorStep = (typeof EDITOR_STEPS)[number]

export interface FieldSpec {
  name: keyof typeof editorialStrings.fields
  kind:
    | 'text'
    | 'url'
    | 'paragraph'
    | 'document'
    | 'date'
    | 'select'
    | 'switch'
    | 'resource'
  hint?: string
  options?: Array<{ value: string; label: string }>
}

type ListName = 'statusCauses' | 'links' | 'amendmentNotes' | 'appealedFrom'

/** Rows that an editor adds and removes, each with the same fields. */
export interface ListSpec {
  name: ListName
  emptyItem: ResourceForm[ListName][number]
  fields: Array<FieldSpec>
}

export interface StepSpec {
  fields: Array<FieldSpec>
  lists: Array<ListSpec>
}

function defineSelect<TValue extends string>(
  name: FieldSpec['name'],
  values: ReadonlyArray<TValue>,
  getLabel: (value: TValue) => string,
): FieldSpec {
  return {
    name,
    kind: 'select',
    options: values.map((value) => ({ value, label: getLabel(value) })),
  }
}

/** The fields that the path is derived from, other than the number. They are fixed once it is saved. */
function listIdentityFields(
  { type, path }: ResourceForm,
  t: Translate,
): Array<FieldSpec> {
  if (path) return []
  if (type === 'notification')
    return [
      defineSelect(
        'series',
        NOTIFICATION_SERIES,
        (series) => SERIES_NAMES[series],
      ),
    ]
  if (type === 'circular')
    return [
      defineSelect('series', CIRCULAR_SERIES, (series) =>
        t(`circularSeries.${series}`),
      ),
    ]
  if (type !== 'act_section') return []
  const acts = STATUTES.filter((statute) => statute.provisionType === type)
  return [
    {
      name: 'statutePath',
      kind: 'select',
      options: acts.map((act) => ({ value: act.path, label: act.shortTitle })),
    },
  ]
}

function listTypeFields(
  { type }: ResourceForm,
  t: Translate,
): Array<FieldSpec> {
  switch (type) {
    case 'act_section':
    case 'rule':
      return [
        { name: 'chapterLabel', kind: 'text', hint: t('hints.chapterLabel') },
        { name: 'chapterTitle', kind: 'text' },
        { name: 'editionDate', kind: 'date' },
        defineSelect('textLoss', ['none', 'partial', 'total'], (textLoss) =>
          t(`textLoss.${textLoss}`),
        ),
        { name: 'isOmitted', kind: 'switch' },
        { name: 'isNotInForce', kind: 'switch' },
      ]
    case 'case_law':
      return [
        defineSelect('category', CASE_CATEGORIES, (category) =>
          t(`common:caseCategory.${category}`),
        ),
        { name: 'forum', kind: 'text' },
        { name: 'issuedOn', kind: 'date', hint: t('hints.decidedOn') },
        {
          name: 'partiesLabel',
          kind: 'paragraph',
          hint: t('hints.partiesLabel'),
        },
      ]
    case 'notification':
    case 'circular':
    case 'order':
      return [
        { name: 'issuedOn', kind: 'date' },
        { name: 'issuer', kind: 'text' },
        { name: 'effectiveFrom', kind: 'date', hint: t('hints.effectiveFrom') },
        { name: 'effectiveTo', kind: 'date', hint: t('hints.effectiveTo') },
      ]
    case 'faq':
    case 'news':
      return [
        { name: 'issuedOn', kind: 'date' },
        { name: 'issuer', kind: 'text' },
      ]
    case 'hsn_sac':
    case 'rate_entry':
      return []
  }
}

function defineDetailsStep(form: ResourceForm, t: Translate): StepSpec {
  const { type } = form
  const numberFields: Array<FieldSpec> =
    type === 'faq' || type === 'news' || type === 'rate_entry'
      ? []
      : [{ name: 'number', kind: 'text', hint: t(`numberHints.${type}`) }]
  return {
    fields: [
      { name: 'title', kind: 'paragraph' },
      ...listIdentityFields(form, t),
      ...numberFields,
      ...listTypeFields(form, t),
      { name: 'officialUrl', kind: 'url' },
    ],
    lists: [],
  }
}

function defineTextStep({ type }: ResourceForm, t: Translate): StepSpec {
  const noteList: ListSpec = {
    name: 'amendmentNotes',
    emptyItem: EMPTY_AMENDMENT_NOTE,
    fields: [
      { name: 'clauseRef', kind: 'text', hint: t('hints.clauseRef') },
      defineSelect('action', NOTE_ACTIONS, (action) =>
        t(`noteAction.${action}`),
      ),
      { name: 'text', kind: 'paragraph' },
      { name: 'effectiveFrom', kind: 'date' },
      { name: 'madeOn', kind: 'date' },
      { name: 'sourceLabel', kind: 'text' },
      { name: 'sourcePath', kind: 'resource' },
      { name: 'formerWording', kind: 'paragraph' },
      { name: 'isNotInForce', kind: 'switch' },
    ],
  }
  return {
    fields: [
      { name: 'body', kind: 'document', hint: t('hints.body') },
      { name: 'isMachineRead', kind: 'switch', hint: t('hints.isMachineRead') },
      {
        name: 'isReferenceOnly',
        kind: 'switch',
        hint: t('hints.isReferenceOnly'),
      },
    ],
    lists: isProvisionType(type) ? [noteList] : [],
  }
}

function defineLinksStep(
  { type, status }: ResourceForm,
  t: Translate,
): StepSpec {
  const target: FieldSpec = { name: 'path', kind: 'resource' }
  const lists: Array<ListSpec> = []
  const causeRelations = RELATIONS_BY_STATUS[status]
  const mainRelation = causeRelations.at(-1)
  if (mainRelation) {
    const relationField = defineSelect('relation', causeRelations, (relation) =>
      t(`common:relation.incoming.${relation}`),
    )
    lists.push({
      name: 'statusCauses',
      emptyItem: { relation: mainRelation, path: '' },
      fields: [relationField, target],
    })
  }
  lists.push({
    name: 'links',
    emptyItem: {
      relation: type === 'case_law' ? 'interprets' : 'related',
      path: '',
    },
    fields: [
      defineSelect('relation', LINK_RELATIONS, (relation) =>
        t(`common:relation.outgoing.${relation}`),
      ),
      target,
    ],
  })
  if (type === 'case_law') {
    const outcomeField = defineSelect(
      'outcome',
      ['', ...APPEAL_OUTCOMES],
      (outcome) =>
        outcome ? t(`common:appealOutcome.${outcome}`) : t('unknownOutcome'),
    )
    lists.push({
      name: 'appealedFrom',
      emptyItem: EMPTY_LOWER_DECISION,
      fields: [
        { name: 'forum', kind: 'text' },
        { name: 'number', kind: 'text' },
        { name: 'decidedOn', kind: 'date' },
        outcomeField,
        { ...target, hint: t('hints.lowerDecision') },
      ],
    })
  }
  return {
    fields: [
      defineSelect('status', EDITABLE_STATUSES, (value) =>
        t(`common:status.${value}`),
      ),
    ],
    lists,
  }
}

/** Says which fields each step shows for the resource's type. Both platforms draw this one description. */
export function defineEditorSteps(
  form: ResourceForm,
  t: Translate,
): Record<EditorStep, StepSpec> {
  return {
    details: defineDetailsStep(form, t),
    text: defineTextStep(form, t),
    links: defineLinksStep(form, t),
    review: { fields: [], lists: [] },
  }
}
