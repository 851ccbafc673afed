import { expect, it } from 'vitest'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import {
  listLinks,
  readAllFromText,
} from '../../../../../test/support/document-reading.ts'
import { createTextPdfDocument } from '../../../../../test/support/document-samples.ts'
import { decodeSourceFile } from '../../source/source-decoder.ts'
import { readDocuments } from '../document-reader.ts'

const COVER =
  'CENTRAL BOARD OF INDIRECT TAXES\nFREQUENTLY ASKED QUESTIONS ON KITES\n2nd Edition: 15th December, 2025\n'

it('keeps apart questions whose numbers restart in each chapter', async () => {
  const question =
    '\n\nQ 1. Is a kite taxable\nwhen it is flown?\nAns. No, only when sold.'
  const document = await createTextPdfDocument(
    COVER,
    question,
    `${'\n'.repeat(12)}${question}`,
  )
  document.getPage(1).drawText('1. Levy', { x: 60, y: 800, size: 16 })
  document.getPage(2).drawText('2. Exports', { x: 60, y: 800, size: 16 })

  expect(
    readDocuments(await decodeSourceFile(await document.save())),
  ).toMatchObject([
    {
      path: '/faqs/kites-2025/1-1-is-a-kite-taxable-when-it-is-flown',
      title: 'Is a kite taxable when it is flown?',
      blocks: [{ text: 'No, only when sold.' }],
      issuedOn: '2025-12-15',
      contextHeadings: ['Levy'],
    },
    {
      path: '/faqs/kites-2025/2-1-is-a-kite-taxable-when-it-is-flown',
      contextHeadings: ['Exports'],
    },
  ])
})

it('leaves a numbered list inside its answer', () => {
  const faqs = readAllFromText(
    `${COVER}\n1. Which kites are exempt?\nThese:\n1. Paper kites.\n3. Cloth kites.\n2. Is string exempt?\nNo.`,
  )
  expect(faqs.map(({ title, blocks }) => [title, formatBody(blocks)])).toEqual([
    ['Which kites are exempt?', 'These:\n\n1. Paper kites.\n\n3. Cloth kites.'],
    ['Is string exempt?', 'No.'],
  ])
})

it.each([
  ['See section 54.', ['related /acts/cgst/54']],
  ['See section 16.', []],
  ['The Customs Act applies. See section 54.', []],
])(
  'links a bare section only where it is certain: "%s"',
  (answer, expectedLinks) => {
    const [faq] = readAllFromText(
      `${COVER}\nQ 1. Is there a refund?\nAns. ${answer}`,
    )
    expect(listLinks(faq, /./)).toEqual(expectedLinks)
  },
)
