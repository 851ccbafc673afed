import { readDocumentContent } from '../../source/pdf-tables.ts'
import { findLineIndex } from './document-layout.ts'
import { repairLetterSpacing } from './letter-spacing.ts'
import { describeLines, measureBodyStyle } from './line-cues.ts'
import { createFurnitureTest } from './page-furniture.ts'
import { getQuantile } from './statistics.ts'
import { createTableBlock } from './table-blocks.ts'
import type { PageContent, PageLine } from '../../source/pdf-tables.ts'
import type { PdfPage } from '../../source/source-file.ts'
import type { DocumentLayout, DocumentPart } from './document-layout.ts'
import type { BodyStyle } from './line-cues.ts'

const MAX_FOOTNOTE_SCALE = 0.87
const MIN_HINDI_HALF_LINE_COUNT = 8
/** A grid at the very start that holds these words frames a letterhead or a whole page. */
const LETTERHEAD = /^(?:government of india|ministry of finance)$/i

function isLine(part: PageContent): part is PageLine {
  return part.kind === 'line'
}

function unwrapLetterhead(part: PageContent): Array<PageContent> {
  if (part.kind === 'line' || part.pageIndex > 0) return [part]
  const lines = part.rows.flatMap((row) =>
    row.cells.flatMap((cell) => cell.lines),
  )
  return lines.slice(0, 8).some((line) => LETTERHEAD.test(line.text))
    ? lines
    : [part]
}

/** Finds each page's closing run of small type, where that run starts with a note number. */
function findFootnotes(
  lines: Array<PageLine>,
  style: BodyStyle,
): Set<PageContent> {
  const footnotes = new Set<PageContent>()
  let run: Array<PageLine> = []
  lines.forEach((line, index) => {
    const isSmall = line.fontSize < style.fontSize * MAX_FOOTNOTE_SCALE
    if (!isSmall) run = []
    else if (run.length > 0 || /^\d{1,3}(?![\d.)])/.test(line.text))
      run.push(line)
    if (lines[index + 1]?.pageIndex !== line.pageIndex) {
      for (const footnote of run.splice(0)) footnotes.add(footnote)
    }
  })
  return footnotes
}

/** Portrait and landscape pages have different margins, so they are keyed by page width. */
function measureRightMargins(
  lines: Array<PageLine>,
  getPageWidth: (line: PageLine) => number,
): Map<number, number> {
  const pageWidths = new Set(lines.map(getPageWidth))
  return new Map(
    [...pageWidths].map((pageWidth) => {
      const rightEdges = lines
        .filter((line) => getPageWidth(line) === pageWidth)
        .map((line) => line.right)
      return [pageWidth, getQuantile(rightEdges, 0.85)]
    }),
  )
}

function isEnglishPart(part: DocumentPart): boolean {
  const text = part.kind === 'line' ? part.text : part.rows.flat().join('')
  const hindiLength = text.replace(/\P{Script=Devanagari}/gu, '').length
  return text !== '' && hindiLength < text.length / 4
}

/** The Gazette prints the whole Hindi text first, and the English one from the Ministry's name on. */
function removeHindiParts(parts: Array<DocumentPart>): Array<DocumentPart> {
  const ministryIndex = findLineIndex(parts, /^MINISTRY OF FINANCE/)
  const hindiParts = parts
    .slice(0, Math.max(0, ministryIndex))
    .filter((part) => !isEnglishPart(part))
  const isBilingual =
    hindiParts.length >= MIN_HINDI_HALF_LINE_COUNT ||
    findLineIndex(
      parts,
      /^PUBLISHED BY AUTHORITY$/,
      Math.max(0, ministryIndex),
    ) !== -1
  return parts.slice(isBilingual ? ministryIndex : 0).filter(isEnglishPart)
}

/** Footnotes move to the end, so that paragraphs run on across pages. */
export function readPdfLayout(pages: Array<PdfPage>): DocumentLayout {
  const content = readDocumentContent(pages, {
    isPageFurniture: createFurnitureTest(pages),
  }).flatMap(unwrapLetterhead)
  const style = measureBodyStyle(content.filter(isLine))
  const footnotes = findFootnotes(content.filter(isLine), style)
  const ordered = [
    ...content.filter((part) => !footnotes.has(part)),
    ...footnotes,
  ]

  const lines = ordered.filter(isLine)
  const getPageWidth = (line: PageLine) =>
    Math.round(pages[line.pageIndex]?.width ?? 0)
  const rightMargins = measureRightMargins(lines, getPageWidth)
  const describedLines = describeLines(
    lines,
    style,
    (line) => rightMargins.get(getPageWidth(line)) ?? 0,
  ).values()

  const parts = ordered.flatMap((part): DocumentPart | [] =>
    isLine(part) ? (describedLines.next().value ?? []) : createTableBlock(part),
  )
  return {
    parts: repairLetterSpacing(removeHindiParts(parts)),
    isMachineRead: pages.some((page) => page.isMachineRead),
  }
}
