import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { TextRun } from '@kardhara/client/library/text-segments.ts'
import type { TableBlock } from '@kardhara/core/library/blocks.ts'

const ROWS_PER_PART = 15
const MAX_REPEATED_HEADER_ROWS = 2
const CHARACTER_WIDTH = 7.5
const CELL_PADDING = 20
const MAX_LINE_LENGTH = 32
const MIN_SHRINK_RATIO = 0.6
const MAX_WORD_LENGTH = 16

/** Splits long tables into parts that each repeat the header, so that the list lays out only the visible ones. */
export function splitLongTables(rows: Array<ReaderRow>): Array<ReaderRow> {
  return rows.flatMap((row) => {
    const { block } = row
    if (block.kind !== 'table' || block.rows.length <= ROWS_PER_PART) return row
    const headerRows = block.rows.slice(
      0,
      Math.min(block.headerRowCount, MAX_REPEATED_HEADER_ROWS),
    )
    const bodyRows = block.rows.slice(headerRows.length)

    return Array.from(
      { length: Math.ceil(bodyRows.length / ROWS_PER_PART) },
      (_, partIndex) => ({
        ...row,
        anchor:
          partIndex === 0 ? row.anchor : `${row.anchor}-part-${partIndex + 1}`,
        block: {
          ...block,
          headerRowCount: headerRows.length,
          rows: [
            ...headerRows,
            ...bodyRows.slice(
              partIndex * ROWS_PER_PART,
              (partIndex + 1) * ROWS_PER_PART,
            ),
          ],
        },
      }),
    )
  })
}

const sum = (values: Array<number>) =>
  values.reduce((total, value) => total + value, 0)
const measureLongest = (texts: Array<string>) =>
  texts.reduce((length, text) => Math.max(length, text.length), 0)

/** Returns column widths that fill `availableWidth` where the text stays readable, and exceed it otherwise. */
export function computeColumnWidths(
  { rows, headerRowCount }: TableBlock,
  availableWidth: number,
  fontScale: number,
): Array<number> {
  const columnCount = Math.max(0, ...rows.map((cells) => cells.length))
  const toWidth = (length: number) =>
    length * CHARACTER_WIDTH * fontScale + CELL_PADDING
  const widths = Array.from({ length: columnCount }, (_, columnIndex) => {
    const texts = rows.map(
      (cells) => (cells.length === columnCount && cells[columnIndex]) || '',
    )
    const wordLength = Math.min(
      measureLongest(texts.flatMap((text) => text.split(/[\s/-]/))),
      MAX_WORD_LENGTH,
    )
    // Width grows with the square root of the length, which keeps long cells from becoming tall and thin.
    const idealLength = Math.max(
      wordLength,
      2 * Math.sqrt(measureLongest(texts.slice(headerRowCount))),
    )
    return {
      narrowest: toWidth(
        Math.max(
          wordLength,
          Math.min(idealLength, MAX_LINE_LENGTH) * MIN_SHRINK_RATIO,
        ),
      ),
      ideal: toWidth(Math.min(idealLength, MAX_LINE_LENGTH)),
    }
  })
  const spareWidth =
    availableWidth - sum(widths.map(({ narrowest }) => narrowest))
  const idealWidths = widths.map(({ ideal }) => ideal)
  if (spareWidth < 0) return idealWidths
  const weights = widths.map(({ narrowest, ideal }) => ideal - narrowest + 1)
  return widths.map(
    ({ narrowest }, columnIndex) =>
      narrowest + (spareWidth * (weights[columnIndex] ?? 0)) / sum(weights),
  )
}

/** The last cell of a short row spans the remaining columns. */
export function getCellWidth(
  columnWidths: Array<number>,
  columnIndex: number,
  cellCount: number,
): number {
  return sum(
    columnWidths.slice(
      columnIndex,
      columnIndex === cellCount - 1 ? undefined : columnIndex + 1,
    ),
  )
}

/** Returns the sideways scroll that puts the column of match `matchIndex` beside the fixed first column. */
export function getMatchOffset(
  tableRows: Array<Array<Array<TextRun>>>,
  columnWidths: Array<number>,
  matchIndex: number | undefined,
): number | undefined {
  const hasMatch = (runs: Array<TextRun>) =>
    runs.some((run) =>
      run.segments.some((segment) => segment.matchIndex === matchIndex),
    )
  const columnIndex = tableRows
    .map((cells) => cells.findIndex(hasMatch))
    .find((index) => index >= 0)
  return columnIndex === undefined
    ? undefined
    : sum(columnWidths.slice(1, columnIndex))
}
