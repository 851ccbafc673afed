import { joinItems, joinLines } from '../../source/pdf-lines.ts'
import { getCellText } from '../../source/pdf-tables.ts'
import type {
  ServiceColumn,
  ServiceTable,
} from '#/features/rates/services/service-table.ts'
import type { PageTable, TableCell, TableRow } from '../../source/pdf-tables.ts'
import type { PassageLine } from './passage-reader.ts'

/** Rows that a cell spans share one array of its lines. */
export type PrintedRow = Partial<Record<ServiceColumn, Array<PassageLine>>>

interface ColumnExtent {
  column: ServiceColumn
  left: number
  right: number
}

/** In the order of their printed numbers. */
export const COLUMNS_BY_LEVY: Record<
  ServiceTable['levy'],
  Array<ServiceColumn>
> = {
  gst: ['serial', 'code', 'description', 'rate', 'condition'],
  reverse_charge: ['serial', 'description', 'supplier', 'recipient'],
}

function isColumnNumberRow(row: TableRow): boolean {
  return (
    row.cells.length > 1 &&
    row.cells.every((cell) => /^\(\d\)$/.test(getCellText(cell)))
  )
}

/** A quoted table may hold only some columns, which its "(3) (4) (5)" row names. Without that row it must hold all. */
function findColumnExtents(
  table: PageTable,
  columns: ReadonlyArray<ServiceColumn>,
): Array<ColumnExtent> {
  const numberRow = table.rows.find(isColumnNumberRow)
  const cells =
    (numberRow ?? table.rows.find((row) => row.cells.length === columns.length))
      ?.cells ?? []
  return cells.flatMap((cell, index) => {
    const column =
      columns[numberRow ? Number(getCellText(cell).charAt(1)) - 1 : index]
    return column ? { column, left: cell.left, right: cell.right } : []
  })
}

/** A missing border merges the cells of two columns, so their text is divided again by position. */
function divideCell(
  cell: TableCell,
  extents: ReadonlyArray<ColumnExtent>,
): Array<[ServiceColumn, Array<PassageLine>]> {
  const covered = extents.filter(
    ({ left, right }) =>
      cell.left < (left + right) / 2 && (left + right) / 2 < cell.right,
  )
  return covered.map(({ column, left, right }) => [
    column,
    cell.lines.flatMap((line) => {
      if (covered.length === 1) return line
      const text = joinItems(
        line.items.filter((item) => left - 1 <= item.x && item.x < right - 1),
      )
      return text === '' ? [] : { ...line, text }
    }),
  ])
}

/** Assigns the cells of `table` to `columns`, joins rows across page breaks and fills spanned cells downwards. */
export function readPrintedRows(
  table: PageTable,
  columns: ReadonlyArray<ServiceColumn>,
): Array<PrintedRow> {
  const extents = findColumnExtents(table, columns)
  const bodyRows = table.rows.slice(table.rows.findIndex(isColumnNumberRow) + 1)
  const printedRows: Array<PrintedRow> = []

  bodyRows.forEach((row, index) => {
    if (/^(?:or)?$/i.test(row.cells.map(getCellText).join(''))) return
    const cells = row.cells.flatMap((cell) => divideCell(cell, extents))
    const ownCells: PrintedRow = {}
    for (const [column, lines] of cells)
      ownCells[column] = [...(ownCells[column] ?? []), ...lines]
    const previous = printedRows.at(-1)
    if (!previous || ownCells.serial?.length) {
      printedRows.push(ownCells)
      return
    }

    const isFirstOnPage = row.pageIndex !== bodyRows[index - 1]?.pageIndex
    const opensRate = /^(?:\d|Nil|Same)/.test(joinLines(ownCells.rate ?? []))
    if (isFirstOnPage && !opensRate) {
      for (const [column, lines] of cells) previous[column]?.push(...lines)
    } else {
      previous.code?.push(...(ownCells.code ?? []))
      printedRows.push({
        ...previous,
        ...ownCells,
        serial: previous.serial,
        code: previous.code,
      })
    }
  })
  return printedRows
}
