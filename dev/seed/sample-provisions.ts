import {
  buildClauseAnchor,
  buildProvisionPath,
} from '@kardhara/core/citations/paths.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { buildSample } from './sample-content.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'

interface SampleProvision {
  statutePath: StatutePath
  number: string
  chapter: [label: string, title: string]
  title: string
  paragraphs: Array<string>
  note?: Pick<
    AmendmentNote,
    'clauseRef' | 'action' | 'text' | 'effectiveFrom' | 'madeOn' | 'sourceLabel'
  >
}

const EDITION_DATE = '2026-07-10'
const CREDIT_CHAPTER: SampleProvision['chapter'] = [
  'Chapter V',
  'Input Tax Credit',
]

const PROVISIONS: Array<SampleProvision> = [
  {
    statutePath: '/acts/cgst',
    number: '9',
    chapter: ['Chapter III', 'Levy and Collection of Tax'],
    title: 'Levy and collection',
    paragraphs: [
      '(1) Central tax is charged on supplies made within a State, at notified rates of up to twenty per cent. Liquor for drinking is outside the levy.',
      '(2) Crude oil, diesel, petrol, natural gas and aviation fuel come under the levy only from a date to be notified.',
      '(3) The Government may notify supplies on which the recipient pays the tax under reverse charge.',
    ],
  },
  {
    statutePath: '/acts/cgst',
    number: '16',
    chapter: CREDIT_CHAPTER,
    title: 'Eligibility and conditions for taking input tax credit',
    paragraphs: [
      '(1) A registered person may take credit of the tax charged on supplies that are used in the business.',
      '(2) The credit is available only if—',
      '(a) the person holds a tax invoice or debit note;',
      '(aa) the supplier has reported that document under section 37;',
      '(b) the goods or services have been received;',
      '(c) the tax has reached the Government; and',
      '(d) the person has filed the return under section 39:',
      'Provided that a recipient who has not paid the supplier within one hundred and eighty days of the invoice pays the credit back with interest, and may take it again on paying.',
      '(4) Credit for an invoice cannot be taken after 30 November following its financial year, or after the annual return is filed if that is earlier.',
    ],
    note: {
      clauseRef: '(2)(aa)',
      action: 'inserted',
      text: 'The Finance Act, 2021 added this condition from 1 January 2022.',
      effectiveFrom: '2022-01-01',
      madeOn: '2021-03-28',
      sourceLabel: 'Finance Act, 2021',
    },
  },
  {
    statutePath: '/acts/cgst',
    number: '17',
    chapter: CREDIT_CHAPTER,
    title: 'Apportionment of credit and blocked credits',
    paragraphs: [
      '(1) Where a purchase is only partly for business, credit is limited to that part.',
      '(5) Despite section 16, there is no credit for—',
      '(a) passenger vehicles of up to thirteen seats, unless they are resold, used to carry passengers or used to teach driving;',
      "(d) building immovable property on one's own account, other than plant and machinery;",
      '(h) goods that are lost, stolen, destroyed, written off or given away.',
    ],
    note: {
      clauseRef: '(5)(d)',
      action: 'substituted',
      text: 'The Finance Act, 2025 changed "or" to "and" between plant and machinery, back to 1 July 2017.',
      effectiveFrom: '2017-07-01',
      madeOn: '2025-03-29',
      sourceLabel: 'Finance Act, 2025',
    },
  },
  {
    statutePath: '/acts/cgst',
    number: '22',
    chapter: ['Chapter VI', 'Registration'],
    title: 'Persons liable for registration',
    paragraphs: [
      '(1) A supplier must register once turnover in a financial year passes twenty lakh rupees, or ten lakh rupees in a special category State.',
    ],
  },
  {
    statutePath: '/acts/cgst',
    number: '107',
    chapter: ['Chapter XVIII', 'Appeals and Revision'],
    title: 'Appeals to Appellate Authority',
    paragraphs: [
      '(1) A person may appeal against an order within three months of being told of it.',
      '(4) The Appellate Authority may allow one more month where there was good cause for the delay.',
    ],
  },
  {
    statutePath: '/acts/igst',
    number: '16',
    chapter: ['Chapter VII', 'Zero Rated Supply'],
    title: 'Zero rated supply',
    paragraphs: [
      "(1) Exports, and supplies for a Special Economic Zone's authorised operations, are zero rated.",
      '(3) The supplier may supply under a letter of undertaking and claim a refund of unused credit.',
    ],
  },
  {
    statutePath: '/acts/utgst',
    number: '7',
    chapter: ['Chapter III', 'Levy and Collection of Tax'],
    title: 'Levy and collection',
    paragraphs: [
      '(1) Union territory tax is charged on supplies made within a Union territory, at notified rates of up to twenty per cent.',
    ],
  },
  {
    statutePath: '/acts/compensation',
    number: '8',
    chapter: ['Sections', ''],
    title: 'Levy and collection of cess',
    paragraphs: [
      '(1) A cess may be charged on listed supplies, to compensate the States for revenue lost on the move to GST.',
    ],
  },
  {
    statutePath: '/rules/cgst',
    number: '37',
    chapter: CREDIT_CHAPTER,
    title:
      'Reversal of input tax credit in the case of non-payment of consideration',
    paragraphs: [
      '(1) Credit on an invoice left unpaid for one hundred and eighty days, as in section 16, is reversed in FORM GSTR-3B in proportion to the unpaid amount.',
      '(2) The credit may be taken again once the supplier is paid.',
    ],
  },
  {
    statutePath: '/rules/cgst',
    number: '138',
    chapter: ['Chapter XVI', 'E-way Rules'],
    title: 'Information to be furnished before goods move, and the e-way bill',
    paragraphs: [
      '(1) An e-way bill is needed before moving a consignment worth more than fifty thousand rupees.',
    ],
  },
]

export const sampleProvisions = PROVISIONS.map(
  ({ statutePath, number, chapter, title, paragraphs, note }, sortOrder) => {
    const isRule = statutePath === '/rules/cgst'
    return buildSample({
      path: buildProvisionPath(statutePath, number),
      type: isRule ? 'rule' : 'act_section',
      number: `${isRule ? 'Rule' : 'Section'} ${number}`,
      title,
      paragraphs,
      issuer: findStatute(statutePath)?.shortTitle ?? null,
      parentPath: statutePath,
      sortOrder,
      provision: {
        editionDate: EDITION_DATE,
        chapterLabel: chapter[0],
        chapterTitle: chapter[1],
        isOmitted: false,
        isNotInForce: false,
        textLoss: 'none',
      },
      amendmentNotes: note
        ? [
            {
              ...note,
              anchors: [buildClauseAnchor(note.clauseRef)],
              isNotInForce: false,
              formerWording: null,
              sourcePath: null,
            },
          ]
        : [],
    })
  },
)
