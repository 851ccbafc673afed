import {
  buildAmendmentNote,
  buildCase,
  buildNotification,
  buildSection,
} from '../support/resource-builders.ts'

function buildSubsections(secondText: string) {
  const texts = [
    'Credit is taken in the manner given in sub-section (2) of section 49.',
    secondText,
    ...Array.from(
      { length: 58 },
      (_, index) =>
        `Condition number ${index + 3} applies to every registered person who claims it.`,
    ),
  ]
  texts[49] = 'A refund is claimed under section 49.'
  return texts.map((text, index) => ({
    kind: 'clause' as const,
    label: `(${index + 1})`,
    clauseRef: `(${index + 1})`,
    anchor: `${index + 1}`,
    text,
  }))
}

export const AMENDING_NOTIFICATION = buildNotification(7, {
  title: 'Longer time to claim credit',
  blocks: [
    {
      kind: 'table',
      headerRowCount: 1,
      rows: [
        ['Serial', 'Period'],
        ['1', 'Sixty days'],
      ],
    },
  ],
})

const CREDIT_CHAPTER = {
  chapterLabel: 'Chapter V',
  chapterTitle: 'Input tax credit',
}

export const SECTION = buildSection(
  16,
  {
    title: 'Conditions for taking credit',
    blocks: buildSubsections('A claim for a refund lapses after sixty days.'),
    amendmentNotes: [
      buildAmendmentNote({
        clauseRef: '(2)',
        anchors: ['2'],
        formerWording: 'thirty days',
        sourceLabel: 'Notification 7/2024-Central Tax',
        sourcePath: AMENDING_NOTIFICATION.path,
      }),
    ],
  },
  CREDIT_CHAPTER,
)

export const CITED_SECTION = buildSection(
  49,
  {
    title: 'Payment of tax',
    blocks: [
      {
        kind: 'clause',
        label: '(1)',
        clauseRef: '(1)',
        anchor: '1',
        text: 'Deposits go to the cash ledger.',
      },
      {
        kind: 'clause',
        label: '(2)',
        clauseRef: '(2)',
        anchor: '2',
        text: 'Credit goes to the credit ledger.',
      },
    ],
  },
  { chapterLabel: 'Chapter X', chapterTitle: 'Payments' },
)

export const LOWER_CASE = buildCase(
  'lower',
  { title: 'Trader v. Commissioner' },
  {
    appealedFrom: [
      {
        path: '/cases/first',
        forum: 'Appellate Authority',
        number: '4/2022',
        decidedOn: '2022-03-01',
        outcome: 'affirmed',
      },
    ],
  },
)

export const HIGHER_CASE = buildCase(
  'higher',
  { title: 'Commissioner v. Trader', issuedOn: '2025-02-03' },
  {
    forum: 'Supreme Court',
    category: 'supreme_court',
    appealedFrom: [
      {
        path: LOWER_CASE.path,
        forum: 'Delhi High Court',
        number: null,
        decidedOn: null,
        outcome: 'reversed',
      },
    ],
  },
)

export const EARLIER_EDITION = buildSection(
  16,
  {
    title: SECTION.title,
    blocks: buildSubsections('A claim for a refund lapses after thirty days.'),
  },
  { ...CREDIT_CHAPTER, editionDate: '2021-01-01' },
)

export const READER_LIBRARY = [
  AMENDING_NOTIFICATION,
  SECTION,
  CITED_SECTION,
  LOWER_CASE,
  HIGHER_CASE,
]
