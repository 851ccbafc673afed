import { EditMismatchError } from '../table-kind.ts'
import { buildPassage } from './passage-outline.ts'
import { applyServiceEdit } from './service-edits.ts'
import { formatEntryNumber, isParagraphSerial } from './service-table.ts'
import type { EntryRestatement } from '@kardhara/core/rates/rate-review.ts'
import type {
  Passage,
  ServiceRow,
  ServiceTable,
  ServiceTarget,
} from './service-table.ts'

function createPassage(text: string): Passage {
  return buildPassage(
    text
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  )
}

function createTarget({
  serial,
  itemKeys,
}: Omit<ServiceRow, 'cells'>): ServiceTarget {
  return {
    serial,
    steps: itemKeys.map((key) => ({ key })),
    column: 'description',
  }
}

/** Sets or omits one entry as an editor states it. A `printedRate` of "2.5 or 9" gives alternative rates. */
export function restateServiceEntry(
  table: ServiceTable,
  { serial, item, cells }: EntryRestatement,
): ServiceTable {
  const itemKeys = [...(item?.toLowerCase().match(/\w+/g) ?? [])]
  const target = createTarget({ serial, itemKeys })
  if (!cells) return applyServiceEdit(table, { type: 'omit', target })

  const entryNumber = formatEntryNumber({ serial, itemKeys })
  const existingRow = table.rows.find(
    (row) =>
      row.serial === serial && formatEntryNumber(row).startsWith(entryNumber),
  )
  const rows = cells.printedRate.split(/ or (?=\d)/).map((printedRate) => ({
    serial,
    itemKeys,
    cells: {
      ...existingRow?.cells,
      code: createPassage(cells.codeText),
      description: createPassage(cells.description),
      rate: createPassage(printedRate),
      condition: createPassage(cells.condition),
    },
  }))
  if (existingRow)
    return applyServiceEdit(table, { type: 'replaceRows', target, rows })

  const precedingRow = table.rows.findLast(
    (row) =>
      !isParagraphSerial(row.serial) &&
      row.serial.localeCompare(serial, 'en', { numeric: true }) <= 0,
  )
  if (!precedingRow)
    throw new EditMismatchError(
      `No entry of the table precedes serial "${serial}".`,
    )
  return applyServiceEdit(table, {
    type: 'insertRows',
    target: createTarget(precedingRow),
    rows,
  })
}
