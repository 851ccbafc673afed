import { splitClauseKey } from '#/features/rates/services/passage-outline.ts'
import { formatPassage } from '#/features/rates/services/service-table.ts'
import { joinLines } from '../../source/pdf-lines.ts'
import { stripClosingQuote } from '../instruction-quotations.ts'
import { readPassage, transformLines } from './passage-reader.ts'
import { COLUMNS_BY_LEVY, readPrintedRows } from './printed-rows.ts'
import type {
  Passage,
  ServiceRow,
  ServiceTable,
} from '#/features/rates/services/service-table.ts'
import type { PageTable } from '../../source/pdf-tables.ts'
import type { PassageLine } from './passage-reader.ts'
import type { PrintedRow } from './printed-rows.ts'

const ITEM_KEY = /^[ivx]+[a-h]{0,2}$/
const SUB_ITEM_KEY = /^[a-h]$/

function readSingleParagraph(lines: ReadonlyArray<PassageLine>): Passage {
  return [{ key: '', depth: 0, text: joinLines(lines) }]
}

/** The last column carries a quoted table's closing mark, and prints "-" or "Nil" for no condition. */
function readLastCell(lines: ReadonlyArray<PassageLine>): Passage {
  const passage = readPassage(transformLines(lines, stripClosingQuote))
  return /^(?:\p{Pd}|nil)\.?$/iu.test(formatPassage(passage)) ? [] : passage
}

function readRow({
  serial = [],
  code,
  description = [],
  rate,
  condition,
  supplier,
  recipient,
}: PrintedRow): ServiceRow {
  const lines = transformLines(description, (text) =>
    text.replace(/^[“"‘](?=\(| ?[A-Z]\w* [^”’"]{20})/, ''),
  )
  const { key, rest } = splitClauseKey(lines[0]?.text ?? '')
  const isItem = ITEM_KEY.test(key) || SUB_ITEM_KEY.test(key)
  return {
    serial: joinLines(serial).replace(/[\s.“"‘]/g, ''),
    itemKeys: isItem ? [key] : [],
    cells: {
      description: readPassage(
        lines.map((line, index) =>
          isItem && index === 0 ? { ...line, text: rest } : line,
        ),
      ),
      ...(code && { code: readSingleParagraph(code) }),
      ...(rate && { rate: readSingleParagraph(rate) }),
      ...(condition && { condition: readLastCell(condition) }),
      ...(supplier && { supplier: readSingleParagraph(supplier) }),
      ...(recipient && { recipient: readLastCell(recipient) }),
    },
  }
}

/** An item with no rate introduces lettered sub-items that have their own. Each takes its words and label. */
function mergeLeadIns(rows: ReadonlyArray<ServiceRow>): Array<ServiceRow> {
  const isSubItem = (row: ServiceRow | undefined) =>
    SUB_ITEM_KEY.test(row?.itemKeys[0] ?? '')
  let leadIn: ServiceRow | undefined
  return rows.flatMap((row, index) => {
    if (leadIn && isSubItem(row)) {
      const description = [leadIn, row].flatMap(
        ({ cells }) => cells.description ?? [],
      )
      const itemKeys = [...leadIn.itemKeys, ...row.itemKeys]
      return { ...row, itemKeys, cells: { ...row.cells, description } }
    }
    leadIn =
      formatPassage(row.cells.rate) === '' && isSubItem(rows[index + 1])
        ? row
        : undefined
    return leadIn ? [] : row
  })
}

/** Reads the table of a principal notification, or the rows that an amendment quotes. */
export function readServiceRows(
  table: PageTable,
  levy: ServiceTable['levy'],
): Array<ServiceRow> {
  return mergeLeadIns(
    readPrintedRows(table, COLUMNS_BY_LEVY[levy]).map(readRow),
  )
}
