import { formatBlock } from '@kardhara/core/library/blocks.ts'
import { buildBlocks } from './block-builder.ts'
import { describeLines, measureBodyStyle } from './line-cues.ts'
import type { TableBlock } from '@kardhara/core/library/blocks.ts'
import type { PageTable, TableCell } from '../../source/pdf-tables.ts'
import type { BodyStyle } from './line-cues.ts'

const MAX_HEADER_ROW_COUNT = 4
const MAX_HEADER_CELL_LENGTH = 120
/** In a narrower cell, lines end early because they are centred or words are long. */
const MIN_PROSE_CELL_WIDTH = 150

function formatCell(cell: TableCell, style: BodyStyle): string {
  const isProse = cell.right - cell.left >= MIN_PROSE_CELL_WIDTH
  const lines = describeLines(cell.lines, style, () =>
    isProse ? cell.right - style.fontSize : 0,
  )
  return buildBlocks(lines).map(formatBlock).join('\n')
}

/** Places a row's cells in columns. A spanning cell takes the first column that it covers. */
function alignCells(
  cells: Array<TableCell>,
  columns: Array<TableCell>,
): Array<TableCell | undefined> {
  const pending = [...cells]
  return columns.map((column, columnIndex) => {
    const isForced = pending.length >= columns.length - columnIndex
    const startsHere =
      (pending[0]?.left ?? Infinity) < (column.left + column.right) / 2
    return isForced || startsHere ? pending.shift() : undefined
  })
}

function countHeaderRows(rows: Array<Array<string>>): number {
  const columnNumberIndex = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .findIndex((row) => /^\(?1\)? \(?2\)?(?: \(?\d+\)?)*$/.test(row.join(' ')))
  if (columnNumberIndex !== -1) return columnNumberIndex + 1
  const [firstRow = []] = rows
  const isHeader =
    rows.length > 1 &&
    !/^[“"‘(]|^\d/.test(firstRow[0] ?? '') &&
    firstRow.every((text) => text.length <= MAX_HEADER_CELL_LENGTH)
  return isHeader ? 1 : 0
}

export function createTableBlock(table: PageTable): TableBlock {
  const cellRows = table.rows.map((row) =>
    row.cells.toSorted((a, b) => a.left - b.left),
  )
  const style = measureBodyStyle(cellRows.flat().flatMap((cell) => cell.lines))
  const columns = cellRows.reduce((widest, cells) =>
    cells.length > widest.length ? cells : widest,
  )
  const textRows = cellRows
    .map((cells) =>
      alignCells(cells, columns).map((cell) =>
        cell ? formatCell(cell, style) : '',
      ),
    )
    .filter((row) => row.some(Boolean))
  const isColumnUsed = columns.map((_, index) =>
    textRows.some((row) => row[index]),
  )
  const rows = textRows.map((row) =>
    row.filter((_, index) => isColumnUsed[index]),
  )
  return { kind: 'table', rows, headerRowCount: countHeaderRows(rows) }
}
