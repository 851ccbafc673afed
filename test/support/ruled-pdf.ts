import { PDFDocument, StandardFonts } from 'pdf-lib'

export const PAGE_BREAK = '\f'

/** A paragraph, `PAGE_BREAK`, or a ruled table. */
export type PdfPart = string | Array<Array<string>>

const FONT_SIZE = 10
const LINE_HEIGHT = 13
const LEFT = 60
const TOP = 720
const WIDTH = 480
const BORDER = 0.5

/** Typesets `parts` as a word processor would: wrapped text, page numbers, and borders made of thin rectangles. */
export async function buildRuledPdf(
  parts: Array<PdfPart>,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false })
  const font = await document.embedFont(StandardFonts.TimesRoman)
  const style = { font, size: FONT_SIZE, lineHeight: LINE_HEIGHT }
  const addPage = () => {
    const newPage = document.addPage()
    newPage.drawText(String(document.getPageCount()), {
      ...style,
      x: 295,
      y: 30,
    })
    return newPage
  }
  let page = addPage()
  let top = TOP

  /** Draws wrapped text below `top`, and returns its height. */
  function drawParagraph(text: string, x: number, maxWidth: number): number {
    const lines: Array<string> = []
    for (const word of text.split(' ')) {
      const extended = `${lines.at(-1)} ${word}`
      const fits =
        lines.length > 0 &&
        font.widthOfTextAtSize(extended, FONT_SIZE) <= maxWidth
      if (fits) lines.splice(-1, 1, extended)
      else lines.push(word)
    }
    page.drawText(lines.join('\n'), { ...style, x, y: top - LINE_HEIGHT })
    return (lines.length + 0.7) * LINE_HEIGHT
  }

  function drawRow(cells: Array<string>): number {
    const cellWidth = WIDTH / cells.length
    const height = Math.max(
      ...cells.map((text, index) =>
        drawParagraph(text, LEFT + index * cellWidth + 6, cellWidth - 16),
      ),
    )
    for (const y of [top, top - height])
      page.drawRectangle({ x: LEFT, y, width: WIDTH, height: BORDER })
    for (let index = 0; index <= cells.length; index++) {
      page.drawRectangle({
        x: LEFT + index * cellWidth,
        y: top - height,
        width: BORDER,
        height,
      })
    }
    return height
  }

  for (const part of parts) {
    if (part === PAGE_BREAK) [page, top] = [addPage(), TOP]
    else if (typeof part === 'string') top -= drawParagraph(part, LEFT, WIDTH)
    else for (const cells of part) top -= drawRow(cells)
  }
  return document.save()
}
