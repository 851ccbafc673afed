import { formatTableRow } from './raw-statute.ts'

const MAX_CELL_COUNT = 12
const UNFINISHED_CELL = /(?:\b(?:the|of|and|or|than)|\/|^Sl?\.)$/i

const removeSpaces = (text: string) => text.replaceAll(' ', '')

function isWholeRow(cells: Array<string>, line: string): boolean {
  return cells.length > 1 && removeSpaces(cells.join('')) === removeSpaces(line)
}

/** Returns the lines after `index` that repeat that line from its start. */
function readRepeatedLines(lines: Array<string>, index: number): Array<string> {
  const row = removeSpaces(lines[index] ?? '')
  const repeated: Array<string> = []
  let length = 0
  for (const line of lines.slice(index + 1, index + 1 + MAX_CELL_COUNT)) {
    const cell = removeSpaces(line)
    if (cell === '' || !row.startsWith(cell, length)) break
    repeated.push(line)
    length += cell.length
  }
  return repeated
}

/** Rejoins cells that had a line break, and pads a row whose other cells span from above. */
function fitRow(cells: Array<string>, columnCount: number): Array<string> {
  const fitted = [...cells]
  while (fitted.length > columnCount) {
    const scores = fitted
      .slice(0, -1)
      .map((cell) => (UNFINISHED_CELL.test(cell) ? Infinity : cell.length))
    const index = scores.indexOf(Math.max(...scores))
    fitted.splice(index, 2, fitted.slice(index, index + 2).join(' '))
  }
  return Array.from({ length: columnCount }, (_, index) => fitted[index] ?? '')
}

function formatTable(rows: Array<Array<string>>): Array<string> {
  const columnNumbers = rows.find((cells) => cells[0] === '(1)')
  const columnCount = (columnNumbers ?? rows[0] ?? []).length
  return rows.map((cells) => formatTableRow(fitRow(cells, columnCount)))
}

/**
 * The portal's text prints each table row twice: on one line, then a cell a line.
 * This rebuilds the rows, and drops a repetition that stops short.
 */
export function restoreTables(lines: Array<string>): Array<string> {
  const restored: Array<Array<string>> = []
  let rows: Array<Array<string>> = []
  let hasLostCells = false
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] ?? ''
    const repeated = readRepeatedLines(lines, index)
    index += repeated.length
    // Of two equal neighbouring cells, only one is repeated.
    const doubled = [...repeated, ...repeated.slice(-1)]
    const cells = isWholeRow(doubled, line) ? doubled : repeated
    const isRow = isWholeRow(cells, line)
    if (isRow && !hasLostCells) {
      rows.push(cells)
      continue
    }
    // Column numbers mean nothing once the columns are lost.
    restored.push(formatTable(rows), isRow && cells[0] === '(1)' ? [] : [line])
    rows = []
    hasLostCells = cells.length > 0
  }
  return [...restored, formatTable(rows)].flat()
}
