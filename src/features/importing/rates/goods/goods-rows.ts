import { getCellText } from '../../source/pdf-tables.ts'
import {
  stripClosingQuote,
  stripOuterQuotes,
} from '../instruction-quotations.ts'
import type {
  ColumnRole,
  PrintedRow,
} from '#/features/rates/goods/goods-table.ts'
import type { PageTable } from '../../source/pdf-tables.ts'

export const SERIAL_PATTERN = String.raw`\d{1,4}(?:[ -]?[A-Z]{1,3}\d?\b)?`
const SERIAL_CELL = new RegExp(String.raw`^[“"‘ ]*(${SERIAL_PATTERN}) ?\.?$`)

const HEADINGS: Array<[ColumnRole, RegExp]> = [
  ['description', /^description/i],
  ['code', /chapter|heading|tariff/i],
  ['rate', /^rate/i],
  ['condition', /^condition/i],
  ['recipient', /^name of/i],
]

export function normalizeSerial(serial: string): string {
  return serial.replace(/[ -]/, '')
}

export function listCellTexts(
  tables: ReadonlyArray<PageTable>,
): Array<Array<string>> {
  return tables
    .flatMap(({ rows }) => rows.map(({ cells }) => cells.map(getCellText)))
    .filter((texts) => texts.some((text) => text !== ''))
}

/** Returns the roles of the columns after the serial, or undefined if `table` is not a rate table. */
export function readColumns(table: PageTable): Array<ColumnRole> | undefined {
  const [serialHeading = '', ...headings] = listCellTexts([table])[0] ?? []
  const roles = headings.map(
    (heading) => HEADINGS.find(([, pattern]) => pattern.test(heading))?.[0],
  )
  return isSerialHeading(serialHeading) &&
    roles.includes('description') &&
    roles.every((role) => role !== undefined)
    ? roles
    : undefined
}

export interface RowReading {
  rows: Array<PrintedRow>
  /** The texts of rows that are neither headings nor numbered entries. */
  unreadRows: Array<string>
}

export function readPrintedRows(tables: ReadonlyArray<PageTable>): RowReading {
  const reading: RowReading = { rows: [], unreadRows: [] }
  for (const [firstCell = '', ...cells] of listCellTexts(tables)) {
    const serial = SERIAL_CELL.exec(firstCell)?.[1]
    if (serial) reading.rows.push({ serial: normalizeSerial(serial), cells })
    else if (!isSerialHeading(firstCell) && !/^[“"]?\(1\)$/.test(firstCell)) {
      reading.unreadRows.push([firstCell, ...cells].join(' | '))
    }
  }
  return reading
}

/** Returns the rows that an instruction quotes, or undefined unless there are some and all are read. */
export function readQuotedRows(
  tables: ReadonlyArray<PageTable>,
): Array<PrintedRow> | undefined {
  const { rows, unreadRows } = readPrintedRows(tables)
  if (rows.length === 0 || unreadRows.length > 0) return undefined
  return rows.map(({ serial, cells }) => ({
    serial,
    cells: trimLastCell(cells),
  }))
}

/** The last cell carries the punctuation that closes the quotation. */
export function trimLastCell(cells: Array<string>): Array<string> {
  const text = cells.at(-1) ?? ''
  const strip =
    text.split('”').length === 2 && /”\W*$/.test(text)
      ? stripOuterQuotes
      : stripClosingQuote
  return [...cells.slice(0, -1), strip(text).replace(/;$/, '')]
}

function isSerialHeading(text: string): boolean {
  return /^[“"]?(?:S[lr]?\.? ?No|Serial)/i.test(text)
}
