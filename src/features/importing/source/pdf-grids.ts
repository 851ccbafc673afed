import type { Ruling } from './source-file.ts'

export interface GridCell {
  rowIndex: number
  columnIndex: number
  rowSpan: number
  columnSpan: number
  left: number
  right: number
  top: number
  bottom: number
}

/** The cells that a connected set of drawn lines encloses. */
export interface Grid {
  /** Column boundaries, left to right. */
  xs: Array<number>
  /** Row boundaries, top to bottom. */
  ys: Array<number>
  /** `slots[row][column]` is the cell that covers that position. */
  slots: Array<Array<GridCell>>
}

/** Lines within this many points of each other touch. */
const TOLERANCE = 3
/** A page with more lines than this holds a drawing, and comparing them all would be quadratic. */
const MAX_RULING_COUNT = 2000

/** Finds the ruled grids of one page, from top to bottom. A plain frame is not a grid. */
export function findGrids(rulings: ReadonlyArray<Ruling>): Array<Grid> {
  if (rulings.length > MAX_RULING_COUNT) return []
  const horizontals = rulings.filter(({ y1, y2 }) => y1 === y2)
  const verticals = rulings.filter(({ x1, x2 }) => x1 === x2)
  return groupConnectedRulings(horizontals, verticals)
    .map(createGrid)
    .filter(({ xs, ys }) => xs.length > 2 && ys.length > 1)
    .sort((a, b) => (a.ys[0] ?? 0) - (b.ys[0] ?? 0))
}

/** Returns the cell that contains the point, if the grid does. */
export function findCell(
  grid: Grid,
  x: number,
  y: number,
): GridCell | undefined {
  const rowIndex = grid.ys.findIndex((boundary) => boundary > y) - 1
  const columnIndex = grid.xs.findIndex((boundary) => boundary > x) - 1
  return grid.slots[rowIndex]?.[columnIndex]
}

interface RulingGroup {
  horizontals: Array<Ruling>
  verticals: Set<Ruling>
}

function groupConnectedRulings(
  horizontals: Array<Ruling>,
  verticals: Array<Ruling>,
): Array<RulingGroup> {
  let groups: Array<RulingGroup> = []
  for (const horizontal of horizontals) {
    const crossed = verticals.filter(
      (vertical) =>
        isBetween(vertical.x1, horizontal.x1, horizontal.x2) &&
        isBetween(horizontal.y1, vertical.y1, vertical.y2),
    )
    // An underline does not run from one border to another.
    if (crossed.length < 2) continue
    const touched = groups.filter((group) =>
      crossed.some((vertical) => group.verticals.has(vertical)),
    )
    groups = groups.filter((group) => !touched.includes(group))
    groups.push({
      horizontals: [horizontal, ...touched.flatMap((each) => each.horizontals)],
      verticals: new Set([
        ...crossed,
        ...touched.flatMap((each) => [...each.verticals]),
      ]),
    })
  }
  return groups
}

function createGrid(group: RulingGroup): Grid {
  const { horizontals } = group
  const verticals = [...group.verticals]
  const xs = getDistinctPositions(verticals.map(({ x1 }) => x1))
  // A row that breaks across pages may have no border at the break.
  const ys = getDistinctPositions([
    ...horizontals.map(({ y1 }) => y1),
    Math.min(...verticals.map(({ y1 }) => y1)),
    Math.max(...verticals.map(({ y2 }) => y2)),
  ])

  const slots: Array<Array<GridCell>> = []
  getIntervals(ys).forEach(([top, bottom], rowIndex) => {
    const y = (top + bottom) / 2
    const sideBorders = verticals.filter(({ y1, y2 }) => y1 <= y && y <= y2)
    const topBorders = horizontals.filter(({ y1 }) => isBetween(y1, top, top))
    const row: Array<GridCell> = []
    getIntervals(xs).forEach(([left, right], columnIndex) => {
      const x = (left + right) / 2
      const hasLeft = sideBorders.some(({ x1 }) => isBetween(x1, left, left))
      const hasTop = topBorders.some(({ x1, x2 }) => x1 <= x && x <= x2)
      const leftCell = hasLeft ? undefined : row.at(-1)
      const upperCell = hasTop ? undefined : slots.at(-1)?.[columnIndex]
      const cell = leftCell ??
        upperCell ?? {
          rowIndex,
          columnIndex,
          rowSpan: 1,
          columnSpan: 1,
          left,
          right,
          top,
          bottom,
        }
      cell.rowSpan = rowIndex - cell.rowIndex + 1
      cell.bottom = bottom
      if (right > cell.right) {
        cell.columnSpan = columnIndex - cell.columnIndex + 1
        cell.right = right
      }
      row.push(cell)
    })
    slots.push(row)
  })
  return { xs, ys, slots }
}

function isBetween(value: number, start: number, end: number): boolean {
  return value >= start - TOLERANCE && value <= end + TOLERANCE
}

function getDistinctPositions(positions: Array<number>): Array<number> {
  const distinct: Array<number> = []
  for (const position of positions.sort((a, b) => a - b)) {
    if (position - (distinct.at(-1) ?? -Infinity) > TOLERANCE) {
      distinct.push(position)
    }
  }
  return distinct
}

function getIntervals(boundaries: Array<number>): Array<[number, number]> {
  return boundaries
    .slice(1)
    .map((end, index) => [boundaries[index] ?? end, end])
}
