import { findCell, findGrids } from './pdf-grids.ts'
import { groupIntoLines, joinLines } from './pdf-lines.ts'
import type { Grid, GridCell } from './pdf-grids.ts'
import type { TextLine } from './pdf-lines.ts'
import type { PdfPage, TextItem } from './source-file.ts'

/** Order lines across pages by `pageIndex`, then `y`. */
export interface PageLine extends TextLine {
  kind: 'line'
  pageIndex: number
}

/** Its geometry is that of the page on which it starts. */
export interface TableCell extends Omit<GridCell, 'rowIndex'> {
  lines: Array<PageLine>
}

export interface TableRow {
  pageIndex: number
  /** The cells that start in this row. One that spans down from a row above is not repeated. */
  cells: Array<TableCell>
}

export interface PageTable {
  kind: 'table'
  pageIndex: number
  /** The top edge. */
  y: number
  rows: Array<TableRow>
}

export type PageContent = PageLine | PageTable

export interface DocumentContentOptions {
  /** Decides whether a page's first row is the rest of the row before it. By default, when its first cell is empty. */
  isContinuationRow?: (row: TableRow, previousRow: TableRow) => boolean
  /** Selects running headers and footers to drop. By default, page numbers. */
  isPageFurniture?: (line: PageLine, page: PdfPage) => boolean
}

const MARGIN_FRACTION = 0.13

export function getCellText(cell: TableCell | undefined): string {
  return joinLines(cell?.lines ?? [])
}

export function isPageNumber(line: TextLine, page: PdfPage): boolean {
  const margin = page.height * MARGIN_FRACTION
  return (
    (line.y < margin || line.y > page.height - margin) &&
    /^(?:page |- ?)?\d{1,3}(?: of \d{1,3}| ?-)?$/i.test(line.text)
  )
}

/** Returns one page's lines and ruled tables in reading order. */
export function readPageContent(
  page: PdfPage,
  pageIndex = 0,
): Array<PageContent> {
  const createLines = (items: Array<TextItem>): Array<PageLine> =>
    groupIntoLines(items).map((line) => ({ ...line, kind: 'line', pageIndex }))

  const grids = findGrids(page.rulings)
  const itemsByCell = new Map<GridCell | undefined, Array<TextItem>>()
  for (const item of page.items.flatMap((each) => splitItem(each, grids))) {
    const cell = locateItem(grids, item, item.x + item.width / 2)
    const items = itemsByCell.get(cell) ?? []
    items.push(item)
    itemsByCell.set(cell, items)
  }

  const tables = grids.map((grid): PageTable => {
    const rows = grid.slots.map((slots, rowIndex) => ({
      pageIndex,
      cells: [...new Set(slots)]
        .filter((cell) => cell.rowIndex === rowIndex)
        .map((cell) => ({
          ...cell,
          lines: createLines(itemsByCell.get(cell) ?? []),
        })),
    }))
    return { kind: 'table', pageIndex, y: grid.ys[0] ?? 0, rows }
  })

  return [
    ...createLines(itemsByCell.get(undefined) ?? []),
    ...tables.filter(({ rows }) => rows.some(hasText)),
  ].sort((a, b) => a.y - b.y)
}

/** Returns all pages' content in reading order, with tables and rows joined across page breaks. */
export function readDocumentContent(
  pages: ReadonlyArray<PdfPage>,
  {
    isContinuationRow = (row) => row.cells[0]?.lines.length === 0,
    isPageFurniture = isPageNumber,
  }: DocumentContentOptions = {},
): Array<PageContent> {
  const content: Array<PageContent> = []
  pages.forEach((page, pageIndex) => {
    const parts = readPageContent(page, pageIndex).filter(
      (part) => part.kind === 'table' || !isPageFurniture(part, page),
    )
    parts.forEach((part, index) => {
      const previous = content.at(-1)
      if (index === 0 && part.kind === 'table' && previous?.kind === 'table') {
        appendRows(previous, part.rows, isContinuationRow)
      } else {
        content.push(part)
      }
    })
  })
  return content
}

function hasText(row: TableRow): boolean {
  return row.cells.some((cell) => cell.lines.length > 0)
}

function getRowText(row: TableRow | undefined): string {
  return row?.cells.map(getCellText).join('|') ?? ''
}

function appendRows(
  table: PageTable,
  pageRows: Array<TableRow>,
  isContinuationRow: (row: TableRow, previousRow: TableRow) => boolean,
): void {
  const repeatedHeaderCount = pageRows.findIndex(
    (row, index) => getRowText(row) !== getRowText(table.rows[index]),
  )
  if (repeatedHeaderCount === -1) return
  const [firstRow, ...otherRows] = pageRows.slice(repeatedHeaderCount)
  const previousRow = table.rows.at(-1)
  if (firstRow && previousRow && isContinuationRow(firstRow, previousRow)) {
    for (const cell of firstRow.cells) {
      const upperCell = findLastCellAt(table, (cell.left + cell.right) / 2)
      if (upperCell) {
        upperCell.lines.push(...cell.lines)
        upperCell.rowSpan += cell.rowSpan - 1
      } else {
        previousRow.cells.push(cell)
      }
    }
  } else if (firstRow) {
    table.rows.push(firstRow)
  }
  table.rows.push(...otherRows)
}

function findLastCellAt(table: PageTable, x: number): TableCell | undefined {
  const containsX = ({ left, right }: TableCell) => left <= x && x <= right
  return table.rows
    .findLast((row) => row.cells.some(containsX))
    ?.cells.find(containsX)
}

/** Finds the cell at `x` on the item's line. The text of a nested grid belongs to the cell around it. */
function locateItem(
  grids: Array<Grid>,
  item: TextItem,
  x: number,
): GridCell | undefined {
  const y = item.y - item.fontSize * 0.3
  for (const grid of grids) {
    const cell = findCell(grid, x, y)
    if (cell) return cell
  }
  return undefined
}

/** Splits an item that runs across a cell border into words, at estimated positions. */
function splitItem(item: TextItem, grids: Array<Grid>): Array<TextItem> {
  const inset = Math.min(item.fontSize / 2, item.width / 2)
  const firstCell = locateItem(grids, item, item.x + inset)
  const lastCell = locateItem(grids, item, item.x + item.width - inset)
  if (firstCell === lastCell || !firstCell || !lastCell) return [item]
  const characterWidth = item.width / item.text.trimEnd().length
  return [...item.text.matchAll(/\S+\s*/g)].map((match) => ({
    ...item,
    text: match[0],
    x: item.x + match.index * characterWidth,
    width: match[0].trimEnd().length * characterWidth,
  }))
}
