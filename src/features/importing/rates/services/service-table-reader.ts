import { findRowFault } from '#/features/rates/services/service-cells.ts'
import {
  buildParagraphSerial,
  formatPassage,
} from '#/features/rates/services/service-table.ts'
import { readPassage } from './passage-reader.ts'
import { readServiceRows } from './service-row-reader.ts'
import type {
  ServiceRow,
  ServiceTable,
} from '#/features/rates/services/service-table.ts'
import type { PageContent } from '../../source/pdf-tables.ts'
import type { PassageLine } from './passage-reader.ts'

const PARAGRAPH_NUMBER = /^(\d[A-Z]?)\. ?(?=[A-Z])/
const COMMENCEMENT = /^\d\. ?This notification shall come/

/** Reads the numbered paragraphs that follow a table: valuation rules and definitions. */
export function readParagraphRows(
  lines: ReadonlyArray<PassageLine>,
): Array<ServiceRow> {
  const paragraphs: Array<{ number: string; lines: Array<PassageLine> }> = []
  for (const line of lines) {
    if (COMMENCEMENT.test(line.text)) break
    const match = PARAGRAPH_NUMBER.exec(line.text)
    if (match || paragraphs.length === 0)
      paragraphs.push({ number: match?.[1] ?? '1', lines: [] })
    paragraphs
      .at(-1)
      ?.lines.push({ ...line, text: line.text.slice(match?.[0].length) })
  }
  return paragraphs.map((paragraph) => ({
    serial: buildParagraphSerial(paragraph.number),
    itemKeys: [],
    cells: { description: readPassage(paragraph.lines) },
  }))
}

/** "Section 5, Construction Services" has a serial of its own and no rate. */
function isSectionTitle({ cells }: ServiceRow): boolean {
  return (
    /^(?:Chapter 99|Section \d)$/.test(formatPassage(cells.code)) &&
    formatPassage(cells.rate) === ''
  )
}

function findSerialGap(rows: ReadonlyArray<ServiceRow>): string | undefined {
  if (rows.length === 0) return 'No table of services was found.'
  const serials = [...new Set(rows.map((row) => row.serial))]
  const gapIndex = serials.findIndex(
    (serial, index) => serial !== String(index + 1),
  )
  return gapIndex === -1
    ? undefined
    : `Serial number ${gapIndex + 1} is missing.`
}

/** Reads a principal notification's table and the paragraphs after it. */
export function readServiceTable(
  content: ReadonlyArray<PageContent>,
  levy: ServiceTable['levy'],
): { table: ServiceTable; tableFaults: Array<string> } {
  const printedTable = content.find((part) => part.kind === 'table')
  const printedRows = printedTable ? readServiceRows(printedTable, levy) : []
  const rows = printedRows.filter((row) => !isSectionTitle(row))
  const laterLines = content
    .slice(printedTable ? content.indexOf(printedTable) : 0)
    .filter((part) => part.kind === 'line')
  // Paragraph 1 is the table. An empty row stands for it, so that paragraphs can be inserted after it.
  const paragraphs = readParagraphRows([
    { text: '', right: 0, fontSize: 0 },
    ...laterLines,
  ])
  return {
    table: { levy, rows: [...rows, ...paragraphs] },
    tableFaults: [
      findSerialGap(printedRows),
      ...rows.map((row) => findRowFault(row, levy)),
    ].filter((fault) => fault !== undefined),
  }
}
