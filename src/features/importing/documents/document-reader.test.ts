import { grayscale } from 'pdf-lib'
import { describe, expect, it } from 'vitest'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { readFromText } from '../../../../test/support/document-reading.ts'
import {
  buildCircularText,
  createTextPdf,
  createTextPdfDocument,
} from '../../../../test/support/document-samples.ts'
import { decodeSourceFile } from '../source/source-decoder.ts'
import { readDocuments } from './document-reader.ts'

const readPdf = async (bytes) => readDocuments(await decodeSourceFile(bytes))[0]

it('refuses a text that is no official document', () => {
  expect(() => readFromText('Shopping list\nKites and string')).toThrow(
    'Unknown format',
  )
})

it('reads a press release without the web page around it', () => {
  const resource = readFromText(`Kite makers paid ·12 crore
Ministry of Finance
Kite makers paid ·12 crore
Posted On: 03 SEP 2026 10:39PM by PIB Delhi
The Council·s report on ·paper kites· is out.
(Release ID: 1234)
const timer = setInterval(() => {`)
  expect(resource).toMatchObject({
    type: 'news',
    title: 'Kite makers paid ₹12 crore',
    issuedOn: '2026-09-03',
  })
  expect(formatBody(resource.blocks)).toBe(
    'The Council’s report on ‘paper kites’ is out.',
  )
})

describe('PDF layout', () => {
  it('joins a paragraph across a page break, without the header and page number', async () => {
    const resource = await readPdf(
      await createTextPdf(
        `${buildCircularText({ paragraphs: ['String sold with a kite is'] })}\tPage 1 of 2`,
        'Circular No. 301/04/2026-GST\n\npart of one supply.\n\tPage 2 of 2',
      ),
    )
    expect(formatBody(resource.blocks)).toBe(
      'String sold with a kite is part of one supply.',
    )
  })

  it('tells a clause’s label from a cross-reference that wrapped', async () => {
    const body = `2. Credit on string that is bought for kites and used in the making of kites is allowed by sub-section
(1) of section 16 in these cases:
(a) paper kites, where:
(i) the frame is bamboo.`
    const { blocks } = await readPdf(
      await createTextPdf(`${buildCircularText()}\n${body}`),
    )
    expect(blocks.slice(1).map(({ label, depth }) => [label, depth])).toEqual([
      ['2.', undefined],
      ['(a)', 1],
      ['(i)', 2],
    ])
  })

  it('keeps a formula that happens to end every page', async () => {
    const lastLine = '\tentries shall be inserted, namely:-'
    const { blocks } = await readPdf(
      await createTextPdf(buildCircularText() + lastLine, lastLine),
    )
    expect(formatBody(blocks).match(/shall be inserted/g)).toHaveLength(2)
  })

  it('keeps the words below a list out of its last item', async () => {
    const paragraphs = [
      '(i) set up by law; or',
      '(ii) set up by a State,',
      'with ten or more members.',
    ]
    const { blocks } = await readPdf(
      await createTextPdf(buildCircularText({ paragraphs })),
    )
    expect(blocks.at(-1)).toEqual({
      kind: 'paragraph',
      text: 'with ten or more members.',
    })
  })

  it('closes up letter-spaced words', async () => {
    const paragraphs = [
      'The maker may sell the kite.',
      'Then t h e m a k e r m a y sell more.',
    ]
    const { blocks } = await readPdf(
      await createTextPdf(buildCircularText({ paragraphs })),
    )
    expect(blocks[1].text).toBe('Then the maker may sell more.')
  })

  it('reads a ruled table as rows and cells', async () => {
    const rows = [
      ['S. No.', 'Issue'],
      ['1.', 'Is string a part?'],
    ]
    const document = await createTextPdfDocument(buildCircularText())
    const page = document.getPage(0)
    rows.forEach((row, rowIndex) =>
      row.forEach((text, columnIndex) => {
        const corner = { x: 60 + columnIndex * 200, y: 500 - rowIndex * 30 }
        page.drawRectangle({
          ...corner,
          width: 200,
          height: 30,
          borderWidth: 1,
          borderColor: grayscale(0),
        })
        page.drawText(text, { x: corner.x + 5, y: corner.y + 10 })
      }),
    )
    const { blocks } = await readPdf(await document.save())
    expect(blocks.at(-1)).toEqual({ kind: 'table', rows, headerRowCount: 1 })
  })
})
