import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { EditMismatchError } from '../table-kind.ts'
import { findWords } from '../word-edits.ts'
import { findRowFault } from './goods-cells.ts'
import { createRow, formatSerial } from './goods-table.ts'
import { applyTextEdit } from './item-edits.ts'
import type { EntryRestatement } from '@kardhara/core/rates/rate-review.ts'
import type {
  ColumnRole,
  GoodsEdit,
  GoodsRow,
  GoodsTable,
  PrintedRow,
  SerialRange,
} from './goods-table.ts'
import type { TextEdit } from './item-edits.ts'

/** Returns the table as `edit` leaves it, or throws `EditMismatchError`. */
export function applyGoodsEdit(table: GoodsTable, edit: GoodsEdit): GoodsTable {
  switch (edit.type) {
    case 'insertRows': {
      const index = locateRow(table, edit.schedule, edit.serial)
      const rows = createRows(table, edit.schedule, edit.rows)
      return insertRows(table, index + (edit.side === 'after' ? 1 : 0), rows)
    }
    case 'substituteRows':
      return replaceRows(
        table,
        selectRows(table, edit.schedule, edit.serials),
        createRows(table, edit.schedule, edit.rows),
      )
    case 'renumber': {
      const serials = [{ first: edit.serial, last: edit.serial }]
      const rows = selectRows(table, edit.schedule, serials)
      return replaceRows(
        table,
        rows,
        rows.map((row) => ({ ...row, serial: edit.newSerial })),
      )
    }
    case 'editCells': {
      const role =
        edit.column === null ? 'description' : table.columns[edit.column - 2]
      if (!role)
        throw new EditMismatchError(`Column (${edit.column}) cannot be edited.`)
      return selectRows(table, edit.schedule, edit.serials).reduce(
        (edited, row) => editCell(edited, row, role, edit.edit),
        table,
      )
    }
    case 'editUniqueText':
      return editUniqueText(table, edit.edit)
    case 'editPassage':
      return editPassage(table, edit.name, edit.edit)
    case 'addPassages':
      return { ...table, passages: [...table.passages, ...edit.passages] }
    case 'addSchedule':
      return insertRows(
        { ...table, schedules: [...table.schedules, edit.schedule] },
        table.rows.length,
        createRows(table, edit.schedule.name, edit.rows),
      )
    case 'omitSchedule':
      return {
        ...replaceRows(table, selectSchedule(table, edit.schedule), []),
        schedules: table.schedules.filter(({ name }) => name !== edit.schedule),
      }
    case 'substituteSchedule':
      return replaceRows(
        table,
        selectSchedule(table, edit.schedule),
        createRows(table, edit.schedule, edit.rows),
      )
  }
}

export function restateGoodsEntry(
  table: GoodsTable,
  { schedule, serial, cells }: EntryRestatement,
): GoodsTable {
  if (!cells) {
    return replaceRows(
      table,
      selectRows(table, schedule, [{ first: serial, last: serial }]),
      [],
    )
  }
  const existingRows = table.rows.filter(
    (row) => row.schedule === schedule && row.serial === serial,
  )
  const restatedCells = {
    ...existingRows[0]?.cells,
    code: cells.codeText,
    description: cells.description,
    ...(cells.printedRate && { rate: cells.printedRate }),
    ...(cells.condition && { condition: cells.condition }),
  }
  return replaceRows(table, existingRows, [
    { schedule, serial, cells: restatedCells },
  ])
}

function locateRow(
  table: GoodsTable,
  schedule: string | null,
  serial: string,
): number {
  const index = table.rows.findIndex(
    (row) => row.serial === serial && row.schedule === schedule,
  )
  if (index === -1)
    throw new EditMismatchError(
      `There is no ${formatSerial(schedule, serial)}.`,
    )
  return index
}

function selectRows(
  table: GoodsTable,
  schedule: string | null,
  serials: Array<SerialRange>,
): Array<GoodsRow> {
  return serials.flatMap(({ first, last }) => {
    const rows = table.rows.slice(
      locateRow(table, schedule, first),
      locateRow(table, schedule, last) + 1,
    )
    if (rows.length === 0)
      throw new EditMismatchError(
        `S. No. ${last} comes before S. No. ${first}.`,
      )
    return rows
  })
}

function selectSchedule(
  table: GoodsTable,
  schedule: string | null,
): Array<GoodsRow> {
  const rows = table.rows.filter((row) => row.schedule === schedule)
  if (rows.length === 0)
    throw new EditMismatchError(
      `There is no Schedule ${schedule ?? 'without a number'}.`,
    )
  return rows
}

function createRows(
  { columns }: GoodsTable,
  schedule: string | null,
  printedRows: Array<PrintedRow>,
): Array<GoodsRow> {
  return printedRows.map((row) => {
    if (row.cells.length !== columns.length) {
      throw new EditMismatchError(
        `S. No. ${row.serial} has ${row.cells.length + 1} columns, and the table has ${columns.length + 1}.`,
      )
    }
    return createRow(columns, schedule, row)
  })
}

function insertRows(
  table: GoodsTable,
  index: number,
  newRows: Array<GoodsRow>,
): GoodsTable {
  const rows = table.rows.toSpliced(index, 0, ...newRows)
  for (const newRow of newRows) {
    const { schedule, serial } = newRow
    const isDuplicate = rows.some(
      (row) =>
        row.serial === serial && row.schedule === schedule && row !== newRow,
    )
    const fault = isDuplicate
      ? `${formatSerial(schedule, serial)} already exists.`
      : findRowFault(table, newRow)
    if (fault) throw new EditMismatchError(fault)
  }
  return { ...table, rows }
}

function replaceRows(
  table: GoodsTable,
  oldRows: Array<GoodsRow>,
  newRows: Array<GoodsRow>,
): GoodsTable {
  const index = oldRows[0] ? table.rows.indexOf(oldRows[0]) : table.rows.length
  const rows = table.rows.filter((row) => !oldRows.includes(row))
  return insertRows({ ...table, rows }, index, newRows)
}

function editCell(
  table: GoodsTable,
  row: GoodsRow,
  role: ColumnRole,
  edit: TextEdit,
): GoodsTable {
  const cells = {
    ...row.cells,
    [role]: applyTextEdit(row.cells[role] ?? '', edit),
  }
  return replaceRows(table, [row], [{ ...row, cells }])
}

function editPassage(
  table: GoodsTable,
  name: string,
  edit: TextEdit,
): GoodsTable {
  const index = table.passages.findIndex((each) => each.name === name)
  const passage = table.passages[index]
  if (!passage) throw new EditMismatchError(`The notification has no ${name}.`)
  const text = applyTextEdit(passage.text, edit)
  if (/paragraph/i.test(name) && !keepsRatesAndDates(passage.text, text)) {
    throw new EditMismatchError(
      `It changes a rate or a date that governs the whole table (${name}).`,
    )
  }
  return { ...table, passages: table.passages.with(index, { name, text }) }
}

/** A table's rates and lifetime were read from its paragraphs once, so a later edit of them would go unnoticed. */
function keepsRatesAndDates(before: string, after: string): boolean {
  const [terms = '', laterTerms = ''] = [before, after].map((text) =>
    [
      ...findDates(text).map(({ date }) => date),
      ...(text.match(/\d[\d.]{0,6} ?(?:per ?cent|%)|the whole of/g) ?? []),
    ].join(),
  )
  return laterTerms.startsWith(terms)
}

function editUniqueText(table: GoodsTable, edit: TextEdit): GoodsTable {
  const words = 'words' in edit.wordEdit ? edit.wordEdit.words : ''
  const hasWords = (text = '') => findWords(text, words).length > 0
  const [applyOnlyMatch, ...otherMatches] = [
    ...table.rows.flatMap((row) =>
      table.columns
        .filter((role) => hasWords(row.cells[role]))
        .map((role) => () => editCell(table, row, role, edit)),
    ),
    ...table.passages
      .filter(({ text }) => hasWords(text))
      .map(
        ({ name }) =>
          () =>
            editPassage(table, name, edit),
      ),
  ]
  if (!applyOnlyMatch || otherMatches.length > 0) {
    throw new EditMismatchError(
      `The words "${words}" do not identify exactly one entry.`,
    )
  }
  return applyOnlyMatch()
}
