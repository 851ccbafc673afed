import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { Ruling } from './source-file.ts'

type OperatorList = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>
type Point = [x: number, y: number]

interface GraphicsState {
  transform: Array<number>
  fillColor: string
  strokeColor: string
}

const WHITE = '#ffffff'
/** Word processors draw a border as a filled rectangle at most this thick. */
const MAX_THICKNESS = 3.2
const MAX_DRIFT = 0.8
const MAX_GAP = 2.5
const MIN_LENGTH = 4

/** Operand counts of pdf.js path commands: move, line, cubic, quadratic, close. */
const OPERAND_COUNTS = [2, 2, 6, 4, 0]
const MOVE_COMMAND = 0

const FILL_OPERATORS = new Set([OPS.fill, OPS.eoFill])

/** Returns the page's visible horizontal and vertical lines, with touching segments merged. */
export function extractRulings(
  { fnArray, argsArray }: OperatorList,
  pageTransform: Array<number>,
): Array<Ruling> {
  const segments: Array<Ruling> = []
  const stack: Array<GraphicsState> = []
  let state: GraphicsState = {
    transform: pageTransform,
    fillColor: '#000000',
    strokeColor: '#000000',
  }

  fnArray.forEach((operator, index) => {
    const args = argsArray[index]
    switch (operator) {
      case OPS.save:
        stack.push({ ...state })
        break
      case OPS.paintFormXObjectBegin:
        stack.push({ ...state })
        if (args[0]) state.transform = Util.transform(state.transform, args[0])
        break
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = stack.pop() ?? state
        break
      case OPS.transform:
        state.transform = Util.transform(state.transform, args)
        break
      case OPS.setFillRGBColor:
        state.fillColor = args[0]
        break
      case OPS.setStrokeRGBColor:
        state.strokeColor = args[0]
        break
      case OPS.constructPath: {
        const [paintOperator, [commands]] = args
        if (!commands || paintOperator === OPS.endPath) break
        const isFill = FILL_OPERATORS.has(paintOperator)
        if ((isFill ? state.fillColor : state.strokeColor) === WHITE) break
        for (const points of parseSubpaths(commands, state.transform)) {
          const lines = isFill ? getCenterLine(points) : getEdges(points)
          for (const line of lines) segments.push(line)
        }
      }
    }
  })

  return [
    ...mergeHorizontalSegments(segments),
    ...mergeHorizontalSegments(segments.map(transposeRuling)).map(
      transposeRuling,
    ),
  ]
}

function parseSubpaths(
  commands: Float32Array,
  transform: Array<number>,
): Array<Array<Point>> {
  const subpaths: Array<Array<Point>> = []
  for (let index = 0; index < commands.length;) {
    const command = commands[index] ?? MOVE_COMMAND
    const operandCount = OPERAND_COUNTS[command] ?? 0
    index += operandCount + 1
    if (command === MOVE_COMMAND) subpaths.push([])
    const points = subpaths.at(-1)
    if (operandCount === 0) {
      if (points?.[0]) points.push(points[0])
      continue
    }
    const point: Point = [commands[index - 2] ?? 0, commands[index - 1] ?? 0]
    Util.applyTransform(point, transform)
    points?.push(point)
  }
  return subpaths
}

function getBounds(points: Array<Point>): Ruling {
  return points.reduce(
    (bounds, [x, y]) => ({
      x1: Math.min(bounds.x1, x),
      y1: Math.min(bounds.y1, y),
      x2: Math.max(bounds.x2, x),
      y2: Math.max(bounds.y2, y),
    }),
    { x1: Infinity, y1: Infinity, x2: -Infinity, y2: -Infinity },
  )
}

function getCenterLine(points: Array<Point>): Array<Ruling> {
  const { x1, y1, x2, y2 } = getBounds(points)
  if (Math.min(x2 - x1, y2 - y1) > MAX_THICKNESS) return []
  const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2]
  return x2 - x1 >= y2 - y1
    ? [{ x1, y1: y, x2, y2: y }]
    : [{ x1: x, y1, x2: x, y2 }]
}

function getEdges(points: Array<Point>): Array<Ruling> {
  return points
    .slice(1)
    .flatMap((_, index) => getCenterLine(points.slice(index, index + 2)))
}

function transposeRuling({ x1, y1, x2, y2 }: Ruling): Ruling {
  return { x1: y1, y1: x1, x2: y2, y2: x2 }
}

function mergeHorizontalSegments(segments: Array<Ruling>): Array<Ruling> {
  const groups: Array<{ y: number; members: Array<Ruling> }> = []
  const horizontals = segments.filter(({ y1, y2 }) => y1 === y2)
  for (const segment of horizontals.sort((a, b) => a.y1 - b.y1)) {
    const group = groups.at(-1)
    if (group && segment.y1 - group.y <= MAX_DRIFT) group.members.push(segment)
    else groups.push({ y: segment.y1, members: [segment] })
  }

  return groups.flatMap(({ y, members }) => {
    const merged: Array<Ruling> = []
    for (const { x1, x2 } of members.sort((a, b) => a.x1 - b.x1)) {
      const last = merged.at(-1)
      if (last && x1 - last.x2 <= MAX_GAP) last.x2 = Math.max(last.x2, x2)
      else merged.push({ x1, y1: y, x2, y2: y })
    }
    return merged.filter(({ x1, x2 }) => x2 - x1 >= MIN_LENGTH)
  })
}
