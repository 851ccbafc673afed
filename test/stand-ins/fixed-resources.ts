import { pickSummary } from '@kardhara/core/library/pick-summary.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

type DetailFields = Partial<ResourceDetail> &
  Pick<ResourceDetail, 'path' | 'type' | 'title'>

function buildDetail(
  serialNumber: number,
  text: string,
  fields: DetailFields,
): ResourceDetail {
  return {
    id: `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`,
    number: null,
    issuedOn: '2024-03-01',
    issuer: 'CBIC',
    status: 'in_force',
    displayStatus: 'dated',
    blocks: [{ kind: 'paragraph', text }],
    amendmentNotes: [],
    contextHeadings: [],
    series: null,
    effectiveFrom: null,
    officialUrl: null,
    officialCopyUrl: null,
    isReferenceOnly: false,
    isMachineRead: false,
    provision: null,
    editionDates: [],
    caseDetail: null,
    appealTree: null,
    statusCauses: [],
    laterAmendments: [],
    unconsolidatedAmendments: [],
    relatedCounts: {},
    previous: null,
    next: null,
    updatedAt: '2026-07-10T00:00:00.000Z',
    ...fields,
  }
}

export const FIXED_SECTION = buildDetail(
  1,
  'Credit may be taken on supplies used in business.',
  {
    path: '/acts/cgst/16',
    type: 'act_section',
    number: 'Section 16',
    title: 'Conditions for taking input tax credit',
    displayStatus: 'in_force',
    provision: {
      editionDate: '2026-07-10',
      chapterLabel: 'Chapter V',
      chapterTitle: 'Input tax credit',
      isOmitted: false,
      isNotInForce: false,
      textLoss: 'none',
    },
  },
)

export const FIXED_NOTIFICATION = buildDetail(2, 'The late fee is waived.', {
  path: '/notifications/central-tax/2024/2',
  type: 'notification',
  number: '2/2024-Central Tax',
  title: 'Waiver of late fee',
  displayStatus: 'in_force',
})

export const FIXED_SUPERSEDED_NOTIFICATION = buildDetail(
  3,
  'The late fee is reduced.',
  {
    path: '/notifications/central-tax/2023/1',
    type: 'notification',
    number: '1/2023-Central Tax',
    title: 'Reduction of late fee',
    issuedOn: '2023-01-04',
    status: 'superseded',
    displayStatus: 'superseded',
    statusCauses: [
      {
        relation: 'supersedes',
        effectiveFrom: '2024-03-01',
        resource: pickSummary(FIXED_NOTIFICATION),
      },
    ],
  },
)

export const FIXED_CASE = buildDetail(
  4,
  'Credit cannot be denied without an inquiry.',
  {
    path: '/cases/sample-traders',
    type: 'case_law',
    title: 'Sample Traders v. Union of India',
    issuer: 'Delhi High Court',
    caseDetail: {
      category: 'writ_petition',
      forum: 'Delhi High Court',
      partiesLabel: 'Sample Traders v. Union of India',
    },
  },
)

export const FIXED_FAQ = buildDetail(
  5,
  'The business that receives the service pays the tax.',
  {
    path: '/faqs/legal-services',
    type: 'faq',
    title: 'Reverse charge on legal services',
  },
)

export const FIXED_NEWS = buildDetail(6, 'The Council met in New Delhi.', {
  path: '/news/council-meeting',
  type: 'news',
  title: 'The GST Council meets',
})

export const FIXED_RESOURCES = [
  FIXED_SECTION,
  FIXED_NOTIFICATION,
  FIXED_SUPERSEDED_NOTIFICATION,
  FIXED_CASE,
  FIXED_FAQ,
  FIXED_NEWS,
]
