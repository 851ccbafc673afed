import type { Canvas } from '@napi-rs/canvas'
import type { Ruling } from './source-file.ts'

/** In points. No stroke of body text is this long. */
const MIN_RUN_LENGTH = 22
/** In points. Anything thicker is a shadow, a picture or a badly skewed line. */
const MAX_LINE_THICKNESS = 5
const MAX_INK_BRIGHTNESS = 190

/** Consecutive dark pixels from `start` to `end` on the pixel row or column `offset`. */
interface PixelRun {
  offset: number
  start: number
  end: number
}

/** Adjacent runs, which make one drawn line. */
interface PixelLine {
  start: number
  end: number
  firstOffset: number
  lastOffset: number
  runs: Array<PixelRun>
}

function findRuns(
  offsetCount: number,
  length: number,
  minRunLength: number,
  isInk: (offset: number, position: number) => boolean,
): Array<PixelRun> {
  const runs: Array<PixelRun> = []
  for (let offset = 0; offset < offsetCount; offset += 1) {
    let start = 0
    for (let end = 0; end <= length; end += 1) {
      if (end < length && isInk(offset, end)) continue
      if (end - start >= minRunLength) runs.push({ offset, start, end })
      start = end + 1
    }
  }
  return runs
}

function groupRuns(runs: ReadonlyArray<PixelRun>): Array<PixelLine> {
  const lines: Array<PixelLine> = []
  let openLines: Array<PixelLine> = []
  for (const run of runs) {
    const { offset, start, end } = run
    openLines = openLines.filter((line) => offset - line.lastOffset <= 1)
    const line = openLines.find(
      (each) => start <= each.end && end >= each.start,
    )
    if (line) {
      line.start = Math.min(line.start, start)
      line.end = Math.max(line.end, end)
      line.lastOffset = offset
      line.runs.push(run)
    } else {
      const newLine = {
        start,
        end,
        firstOffset: offset,
        lastOffset: offset,
        runs: [run],
      }
      lines.push(newLine)
      openLines.push(newLine)
    }
  }
  return lines
}

/**
 * Returns the table borders of a scanned page and paints them out of `canvas`,
 * because OCR misreads or drops the text that touches a border.
 */
export function eraseScanRulings(canvas: Canvas, scale: number): Array<Ruling> {
  const { width, height } = canvas
  const pixels = canvas.data()
  const isInk = (x: number, y: number) =>
    (pixels[(y * width + x) * 4] ?? 255) < MAX_INK_BRIGHTNESS
  const isThin = (line: PixelLine) =>
    line.lastOffset - line.firstOffset <= MAX_LINE_THICKNESS * scale
  const getCenter = (line: PixelLine) =>
    (line.firstOffset + line.lastOffset) / 2 / scale

  const minRunLength = MIN_RUN_LENGTH * scale
  const horizontals = groupRuns(
    findRuns(height, width, minRunLength, (y, x) => isInk(x, y)),
  ).filter(isThin)
  const verticals = groupRuns(
    findRuns(width, height, minRunLength, isInk),
  ).filter(isThin)

  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  for (const { offset, start, end } of horizontals.flatMap(
    (line) => line.runs,
  )) {
    context.fillRect(start - 1, offset - 1, end - start + 2, 3)
  }
  for (const { offset, start, end } of verticals.flatMap((line) => line.runs)) {
    context.fillRect(offset - 1, start - 1, 3, end - start + 2)
  }

  return [
    ...horizontals.map((line) => {
      const y = getCenter(line)
      return { x1: line.start / scale, y1: y, x2: line.end / scale, y2: y }
    }),
    ...verticals.map((line) => {
      const x = getCenter(line)
      return { x1: x, y1: line.start / scale, x2: x, y2: line.end / scale }
    }),
  ]
}
