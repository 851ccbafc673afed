import { PDFDocument, PDFHexString, degrees, rgb } from 'pdf-lib'
import { describe, expect, it } from 'vitest'
import {
  PAGE_BREAK,
  buildRuledPdf,
} from '../../../../test/support/ruled-pdf.ts'
import { MAX_PDF_PAGE_COUNT, decodePdf } from './pdf-decoder.ts'
import { groupIntoLines } from './pdf-lines.ts'
import { getCellText, readDocumentContent } from './pdf-tables.ts'

async function readParts(parts) {
  const content = readDocumentContent(
    await decodePdf(await buildRuledPdf(parts)),
  )
  return content.map((part) =>
    part.kind === 'line'
      ? part.text
      : part.rows.map(({ cells }) => cells.map(getCellText)),
  )
}

async function decodeDrawing(draw) {
  const document = await PDFDocument.create()
  draw(document.addPage([600, 800]), document)
  const [page] = await decodePdf(
    await document.save({ useObjectStreams: false }),
  )
  return page
}

const buildItem = (text, x, y = 100, fontSize = 10) => ({
  text,
  x,
  y,
  width: text.length * 5,
  fontSize,
  fontName: 'body',
})

describe('decodePdf', () => {
  it('measures from the top left corner', async () => {
    const page = await decodeDrawing((drawing) =>
      drawing.drawText('Salt', { x: 50, y: 700, size: 12 }),
    )
    expect(page.items).toMatchObject([
      { text: 'Salt', x: 50, y: 100, fontSize: 12 },
    ])
  })

  it('keeps stroked lines, and drops shading and white lines', async () => {
    const page = await decodeDrawing((drawing) => {
      drawing.drawLine({ start: { x: 10, y: 700 }, end: { x: 200, y: 700 } })
      drawing.drawRectangle({ x: 10, y: 300, width: 200, height: 40 })
      drawing.drawRectangle({
        x: 10,
        y: 200,
        width: 200,
        height: 1,
        color: rgb(1, 1, 1),
      })
    })
    expect(page.rulings).toEqual([{ x1: 10, y1: 100, x2: 200, y2: 100 }])
  })

  it('drops a diagonal watermark', async () => {
    const page = await decodeDrawing((drawing) =>
      drawing.drawText('COPY', { x: 200, y: 300, rotate: degrees(45) }),
    )
    expect(page.items).toEqual([])
  })

  it('refuses a truncated file', async () => {
    const bytes = await buildRuledPdf(['Some text'])
    await expect(decodePdf(bytes.slice(0, 200))).rejects.toThrow(/corrupt/)
  })

  it('refuses a file that needs a password', async () => {
    const hash = PDFHexString.of('ab'.repeat(32))
    const decoding = decodeDrawing((_, { context }) => {
      context.trailerInfo.Encrypt = context.obj({
        Filter: 'Standard',
        V: 1,
        R: 2,
        P: -4,
        O: hash,
        U: hash,
      })
    })
    await expect(decoding).rejects.toThrow(/password/)
  })

  it('refuses a file over the page limit', async () => {
    const decoding = decodeDrawing((_, document) => {
      for (let count = 0; count < MAX_PDF_PAGE_COUNT; count++)
        document.addPage()
    })
    await expect(decoding).rejects.toThrow(/2001 pages/)
  })
})

describe('groupIntoLines', () => {
  it.each([
    [
      'joins touching fragments',
      [buildItem('regis', 0), buildItem('tered', 25)],
      'registered',
    ],
    [
      'separates words at a gap',
      [buildItem('paid', 18), buildItem('tax', 0)],
      'tax paid',
    ],
    [
      'keeps a superscript on its line',
      [buildItem('5', 0), buildItem('th', 5, 96, 6), buildItem('May', 19)],
      '5th May',
    ],
    [
      'reads overprinted bold type once',
      [buildItem('Table', 0), buildItem('Table', 0.3)],
      'Table',
    ],
  ])('%s', (_, items, expected) => {
    expect(groupIntoLines(items).map(({ text }) => text)).toEqual([expected])
  })
})

describe('readDocumentContent', () => {
  it('gives lines and tables in reading order, without page numbers', async () => {
    const parts = [
      'Before',
      [
        [
          '1.',
          '0101',
          'Horses of every kind, whether kept for work, for sport or for breeding',
        ],
      ],
      'After',
    ]
    expect(await readParts(parts)).toEqual(parts)
  })

  it('joins a row that breaks across pages, under a repeated header', async () => {
    const header = ['No.', 'Code', 'Goods']
    const parts = await readParts([
      [header, ['1.', '0101 21', 'Horses and']],
      PAGE_BREAK,
      [header, ['', '00', 'mules'], ['2.', '0102', 'Cattle']],
    ])
    expect(parts).toEqual([
      [
        header,
        ['1.', '0101 21 00', 'Horses and mules'],
        ['2.', '0102', 'Cattle'],
      ],
    ])
  })
})
