import Papa from 'papaparse'
import { FileRefusedError } from '../imported-resource.ts'
import type { SourceFile, Worksheet } from '../source/source-file.ts'

export interface CodeRow {
  code: string
  description: string
}

type Cell = Worksheet['rows'][number][number] | undefined

const HEADER_SEARCH_ROW_COUNT = 30
const CODE_HEADER = /^(?:(?:hsn|sac)+(?:cd|codes?|no)?|code)$/
const DESCRIPTION_HEADER = /^(?:hsn|sac)*desc/

function getCellText(cell: Cell): string {
  return String(cell ?? '')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
}

function findColumn(cells: ReadonlyArray<Cell>, header: RegExp): number {
  return cells.findIndex((cell) =>
    header.test(
      getCellText(cell)
        .toLowerCase()
        .replace(/[^a-z]/g, ''),
    ),
  )
}

function parseCode(cell: Cell): string | undefined {
  // A spreadsheet stores "0406.10" as 406.1, which has lost digits at both ends.
  if (typeof cell === 'number' && !Number.isInteger(cell)) return undefined
  const digits = getCellText(cell).replace(/[ .']/g, '')
  return /^\d{1,8}$/.test(digits) ? digits : undefined
}

function readWorksheetRows({
  name,
  rows,
}: Worksheet): Array<CodeRow> | undefined {
  const headerCandidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((cells) => findColumn(cells, CODE_HEADER) >= 0)
  const header = headerCandidates.find(
    (cells) => findColumn(cells, DESCRIPTION_HEADER) >= 0,
  )
  if (!/hsn|sac/i.test([name, ...headerCandidates.flat()].join()))
    return undefined
  if (headerCandidates.length === 0) return undefined
  if (!header) {
    throw new FileRefusedError(
      `Sheet "${name}" has a code column but no description column.`,
    )
  }

  const codeColumn = findColumn(header, CODE_HEADER)
  const descriptionColumn = findColumn(header, DESCRIPTION_HEADER)
  const firstRowIndex = rows.indexOf(header) + 1
  return rows.slice(firstRowIndex).flatMap((cells, offset) => {
    const code = parseCode(cells[codeColumn])
    const description = getCellText(cells[descriptionColumn])
    if (code) return [{ code, description }]

    // Empty rows, footnotes and repeated headers hold no data.
    const codeText = getCellText(cells[codeColumn])
    if (description === '' || !/\d/.test(codeText)) return []
    throw new FileRefusedError(
      `Sheet "${name}", row ${firstRowIndex + offset + 1}: "${codeText.slice(0, 40)}" is not a code of 2 to 8 digits. Format the code column as text.`,
    )
  })
}

function getWorksheets(source: SourceFile): Array<Worksheet> {
  if (source.format === 'workbook') return source.worksheets
  if (source.format === 'pdf' || !/hsn|sac/i.test(source.text.slice(0, 500))) {
    return []
  }
  const { data } = Papa.parse<Array<string>>(source.text, {
    skipEmptyLines: true,
  })
  return [{ name: 'CSV', rows: data.filter((cells) => cells.length > 1) }]
}

/** Returns the rows of every HSN or SAC sheet, or undefined when `source` has no such sheet. */
export function readCodeRows(source: SourceFile): Array<CodeRow> | undefined {
  const rowsBySheet = getWorksheets(source)
    .map(readWorksheetRows)
    .filter((rows) => rows !== undefined)
  return rowsBySheet.length > 0 ? rowsBySheet.flat() : undefined
}
