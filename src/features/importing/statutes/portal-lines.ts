import { getCellText, readDocumentContent } from '../source/pdf-tables.ts'
import { restoreTables } from './flattened-tables.ts'
import { groupIntoParagraphs } from './pdf-paragraphs.ts'
import { formatMarker, formatTableRow, normalizeLine } from './raw-statute.ts'
import type { PageLine } from '../source/pdf-tables.ts'
import type { PdfPage } from '../source/source-file.ts'

const MAX_LINE_SPACING = 1.6

/** A number before a bracket is a marker, unless it ends a citation or a date. */
const NUMBERED_MARKER = /(?<![\d/]|\d\.|[a-z] (?:section|rule) )(\d{1,2}) ?\[/g

function markLine(line: string): string {
  return line.replace(
    NUMBERED_MARKER,
    (_, id: string) => `${formatMarker(id)}[`,
  )
}

/** Returns the paragraphs of the portal's text, with markers and tables normalised. */
export function readPortalTextLines(text: string): Array<string> {
  const lines = text.split('\n').map(normalizeLine).filter(Boolean)
  return restoreTables(lines).map(markLine)
}

/** Returns the same lines as `readPortalTextLines`, from the portal's PDF. */
export function readPortalPdfLines(pages: Array<PdfPage>): Array<string> {
  const paragraphs: Array<Array<string>> = []
  let lines: Array<PageLine> = []
  const flushLines = () => {
    paragraphs.push(groupIntoParagraphs(lines, MAX_LINE_SPACING))
    lines = []
  }

  // These PDFs have no page numbers, so a lone number is wrapped text.
  for (const part of readDocumentContent(pages, {
    isPageFurniture: () => false,
  })) {
    if (part.kind === 'line') {
      lines.push(part)
      continue
    }
    flushLines()
    paragraphs.push(
      part.rows.map((row) => formatTableRow(row.cells.map(getCellText))),
    )
  }
  flushLines()
  return paragraphs.flat().map(normalizeLine).filter(Boolean).map(markLine)
}
