import { saveResources } from '#/features/library/resource-save-service.ts'
import { indexPendingResources } from '#/features/search/index-service.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { CaseDetail } from '@kardhara/core/library/cases.ts'
import type {
  ProvisionDetail,
  ResourceContent,
} from '@kardhara/core/library/resource-content.ts'
import type { Dependencies } from '#/dependencies.ts'

/** `text` is shorthand for one paragraph block. */
type ContentFields = Partial<ResourceContent> & { text?: string }

export function buildResource({
  text = 'Sample text.',
  ...fields
}: ContentFields & Pick<ResourceContent, 'path' | 'type'>): ResourceContent {
  return {
    number: null,
    title: `Title of ${fields.path}`,
    blocks: [{ kind: 'paragraph', text }],
    issuedOn: '2024-01-15',
    issuer: 'CBIC',
    links: [],
    amendmentNotes: [],
    ...fields,
  }
}

export function buildSection(
  number: number,
  fields: ContentFields = {},
  provision: Partial<ProvisionDetail> = {},
) {
  return buildResource({
    path: `/acts/cgst/${number}`,
    type: 'act_section',
    number: `Section ${number}`,
    issuedOn: null,
    issuer: 'CGST Act',
    parentPath: '/acts/cgst',
    sortOrder: number,
    provision: {
      editionDate: '2026-07-10',
      chapterLabel: 'Chapter I',
      chapterTitle: 'Preliminary',
      isOmitted: false,
      isNotInForce: false,
      textLoss: 'none',
      ...provision,
    },
    ...fields,
  })
}

export function buildNotification(number: number, fields: ContentFields = {}) {
  return buildResource({
    path: `/notifications/central-tax/2024/${number}`,
    type: 'notification',
    number: `${number}/2024-Central Tax`,
    series: 'central-tax',
    ...fields,
  })
}

export function buildCircular(number: number, fields: ContentFields = {}) {
  return buildResource({
    path: `/circulars/cgst/${number}`,
    type: 'circular',
    number: `${number}/1/2024-GST`,
    series: 'cgst',
    ...fields,
  })
}

export function buildFaq(slug: string, fields: ContentFields = {}) {
  return buildResource({ path: `/faqs/${slug}`, type: 'faq', ...fields })
}

export function buildCase(
  slug: string,
  fields: ContentFields = {},
  caseDetail: Partial<CaseDetail> = {},
) {
  const forum = caseDetail.forum ?? 'Delhi High Court'
  return buildResource({
    path: `/cases/${slug}`,
    type: 'case_law',
    issuer: forum,
    caseDetail: {
      category: 'writ_petition',
      forum,
      partiesLabel: fields.title ?? 'Taxpayer v. Union of India',
      appealedFrom: [],
      ...caseDetail,
    },
    ...fields,
  })
}

export function buildAmendmentNote(
  fields: Partial<AmendmentNote> = {},
): AmendmentNote {
  return {
    clauseRef: '',
    anchors: [],
    action: 'substituted',
    text: 'Substituted by an amending Act.',
    effectiveFrom: '2022-01-01',
    madeOn: '2021-03-28',
    isNotInForce: false,
    formerWording: null,
    sourceLabel: 'Finance Act, 2021',
    sourcePath: null,
    ...fields,
  }
}

/** Publishes `contents` without a push and makes them searchable. */
export async function publishResources(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'embedder'>,
  contents: Array<ResourceContent>,
) {
  const savedResources = await saveResources(dependencies, contents, {
    publish: true,
  })
  await indexPendingResources(dependencies)
  return savedResources
}
