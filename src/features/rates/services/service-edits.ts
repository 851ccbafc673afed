import { EditMismatchError } from '../table-kind.ts'
import {
  editPassageWords,
  insertPassage,
  replacePassage,
} from './passage-edits.ts'
import { findRowFault } from './service-cells.ts'
import {
  formatEntryNumber,
  formatKeys,
  formatPassage,
} from './service-table.ts'
import type {
  Passage,
  ServiceEdit,
  ServiceRow,
  ServiceTable,
  ServiceTarget,
  TargetStep,
} from './service-table.ts'

interface Selection {
  /** Consecutive rows of one serial. */
  rows: [ServiceRow, ...Array<ServiceRow>]
  /** The steps that lie inside a cell. */
  clauseSteps: Array<TargetStep>
}

function selectRows(
  table: ServiceTable,
  { serial, steps, printedRate }: ServiceTarget,
): Selection {
  let rows = table.rows.filter((row) => row.serial === serial)
  let itemDepth = 0
  for (const { key } of steps) {
    if (!rows.some((row) => row.itemKeys.length > itemDepth)) break
    rows = rows.filter((row) => row.itemKeys[itemDepth] === key)
    itemDepth += 1
  }
  const [firstRow, ...otherRows] = rows.filter(
    (row) =>
      printedRate === undefined ||
      formatPassage(row.cells.rate) === printedRate,
  )
  if (!firstRow) {
    const itemKeys = steps.slice(0, itemDepth).map((step) => step.key)
    throw new EditMismatchError(
      `The table has no entry ${serial}${formatKeys(itemKeys)}.`,
    )
  }
  return { rows: [firstRow, ...otherRows], clauseSteps: steps.slice(itemDepth) }
}

/** A quoted description repeats the label of its item, which the row already holds. */
function removeItemLabel(passage: Passage, row: ServiceRow): Passage {
  const [first, ...others] = passage
  if (!first || first.key !== row.itemKeys.at(-1)) return passage
  return [
    { key: '', depth: 0, text: first.text.replace(/^\(\w+\) ?/, '') },
    ...others,
  ]
}

function editCell(
  row: ServiceRow,
  steps: Array<TargetStep>,
  edit: ServiceEdit,
): Passage {
  const cell = row.cells[edit.target.column] ?? []
  switch (edit.type) {
    case 'editWords':
      return editPassageWords(cell, steps, edit.wordEdit)
    case 'insertPassage':
      return insertPassage(cell, steps, edit.passage)
    case 'replacePassage':
      return replacePassage(
        cell,
        steps,
        steps.length > 0 ? edit.passage : removeItemLabel(edit.passage, row),
      )
    case 'omit':
      return replacePassage(cell, steps, [])
    default:
      throw new EditMismatchError(
        `Table rows cannot go inside a cell of entry ${row.serial}.`,
      )
  }
}

/** The items of a serial share only its code cell, and no two rates share a rate cell. */
function assertOneCell(
  rows: Selection['rows'],
  { serial, column }: ServiceTarget,
): void {
  if (
    column !== 'code' &&
    rows.some((row) => row.itemKeys[0] !== rows[0].itemKeys[0])
  ) {
    throw new EditMismatchError(
      `Entry ${serial} has several items, and none is named.`,
    )
  }
  if (column === 'rate' && rows.length > 1) {
    throw new EditMismatchError(
      `Entry ${formatEntryNumber(rows[0])} has several rates, and none is named.`,
    )
  }
}

/** Returns the rows that take the place of the selected ones. */
function editRows(
  { rows, clauseSteps }: Selection,
  edit: ServiceEdit,
): Array<ServiceRow> {
  const { column } = edit.target
  const isWholeRow = clauseSteps.length === 0
  if (isWholeRow && edit.type === 'omit' && column === 'description') return []
  if (isWholeRow && 'rows' in edit) {
    const [{ serial, cells }] = rows
    const quotedRows = edit.rows.map((row) =>
      row.serial === ''
        ? { ...row, serial, cells: { code: cells.code, ...row.cells } }
        : row,
    )
    return edit.type === 'insertRows' ? [...rows, ...quotedRows] : quotedRows
  }

  assertOneCell(rows, edit.target)
  const editedRows = rows.map((row) => ({
    ...row,
    cells: { ...row.cells, [column]: editCell(row, clauseSteps, edit) },
  }))
  const formatCells = (list: Array<ServiceRow>) =>
    list.map((row) => formatPassage(row.cells[column])).join()
  if (
    edit.type === 'editWords' &&
    formatCells(editedRows) === formatCells(rows)
  ) {
    throw new EditMismatchError(
      `The quoted words are not in the ${column} of entry ${edit.target.serial}.`,
    )
  }
  return editedRows
}

/** Returns `table` with `edit` made, or throws `EditMismatchError`. */
export function applyServiceEdit(
  table: ServiceTable,
  edit: ServiceEdit,
): ServiceTable {
  const selection = selectRows(table, edit.target)
  const newRows = editRows(selection, edit)
  const start = table.rows.indexOf(selection.rows[0])
  const otherRows = table.rows.toSpliced(start, selection.rows.length)

  const takenNumbers = new Set(otherRows.map(formatEntryNumber))
  for (const row of newRows) {
    const entryNumber = formatEntryNumber(row)
    if ('rows' in edit && takenNumbers.has(entryNumber)) {
      throw new EditMismatchError(
        `The table already has an entry ${entryNumber}.`,
      )
    }
    const fault = findRowFault(row, table.levy)
    if (fault) throw new EditMismatchError(fault)
  }
  return { ...table, rows: otherRows.toSpliced(start, 0, ...newRows) }
}
