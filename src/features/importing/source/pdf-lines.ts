import type { TextItem } from './source-file.ts'

export interface TextLine {
  text: string
  /** The left edge. */
  x: number
  /** The baseline of the line's main text. */
  y: number
  right: number
  /** The font size of most of the line's characters. */
  fontSize: number
  /** Left to right, superscripts included. */
  items: Array<TextItem>
}

interface Baseline {
  y: number
  fontSize: number
  items: Array<TextItem>
}

// Distances as fractions of the font size.
const BASELINE_TOLERANCE = 0.22
const MAX_SUPERSCRIPT_RISE = 0.62
const MAX_SUBSCRIPT_DROP = 0.4
const MIN_WORD_GAP = 0.14
const MAX_OVERPRINT_OFFSET = 0.08

/** Groups `items` into lines from top to bottom. Superscripts and subscripts stay on their line. */
export function groupIntoLines(
  items: ReadonlyArray<TextItem>,
): Array<TextLine> {
  const merged: Array<Baseline> = []
  for (const baseline of groupByBaseline(items)) {
    let current = baseline
    for (let above = merged.at(-1); above; above = merged.at(-1)) {
      if (!isSameLine(above, current)) break
      merged.pop()
      const main = above.fontSize > current.fontSize ? above : current
      current = { ...main, items: above.items.concat(current.items) }
    }
    merged.push(current)
  }
  return merged.map(createLine).filter((line) => line.text !== '')
}

/** Joins the items of one line, given left to right, with a space wherever the page shows one. */
export function joinItems(items: ReadonlyArray<TextItem>): string {
  const parts = items.map((item, index) => {
    const previous = items[index - 1]
    if (!previous) return item.text
    const gap = item.x - previous.x - previous.width
    const fontSize = Math.max(item.fontSize, previous.fontSize)
    return gap > fontSize * MIN_WORD_GAP ? ` ${item.text}` : item.text
  })
  return parts.join('').replace(/\s+/g, ' ').trim()
}

/** Joins wrapped lines into running text. A line that ends in a word's hyphen takes no space. */
export function joinLines(lines: ReadonlyArray<{ text: string }>): string {
  return lines
    .map(({ text }) => (/\p{L}-$/u.test(text.slice(-2)) ? text : `${text} `))
    .join('')
    .trim()
}

export function isSuperscript(item: TextItem, line: TextLine): boolean {
  return (
    item.fontSize < line.fontSize * 0.9 &&
    line.y - item.y > line.fontSize * 0.15
  )
}

function groupByBaseline(items: ReadonlyArray<TextItem>): Array<Baseline> {
  const baselines: Array<Baseline> = []
  for (const item of [...items].sort((a, b) => a.y - b.y)) {
    const last = baselines.at(-1)
    if (last && item.y - last.y <= item.fontSize * BASELINE_TOLERANCE) {
      last.items.push(item)
      if (item.fontSize > last.fontSize) {
        last.fontSize = item.fontSize
        last.y = item.y
      }
    } else {
      baselines.push({ y: item.y, fontSize: item.fontSize, items: [item] })
    }
  }
  return baselines
}

function isSameLine(above: Baseline, below: Baseline): boolean {
  const distance = below.y - above.y
  return above.fontSize < below.fontSize * 0.9
    ? distance <= below.fontSize * MAX_SUPERSCRIPT_RISE
    : distance <= above.fontSize * MAX_SUBSCRIPT_DROP
}

function createLine({ y, items: unsortedItems }: Baseline): TextLine {
  const items = unsortedItems
    .sort((a, b) => a.x - b.x)
    .filter((item, index, sorted) => !isOverprint(item, sorted[index - 1]))
  return {
    text: joinItems(items),
    x: items[0]?.x ?? 0,
    y,
    right: items.reduce((max, item) => Math.max(max, item.x + item.width), 0),
    fontSize: getDominantFontSize(items),
    items,
  }
}

/** Some producers fake bold type by printing the same text twice. */
function isOverprint(item: TextItem, previous: TextItem | undefined): boolean {
  return (
    previous?.text.trim() === item.text.trim() &&
    item.x - previous.x < item.fontSize * MAX_OVERPRINT_OFFSET
  )
}

function getDominantFontSize(items: Array<TextItem>): number {
  const characterCounts = new Map<number, number>()
  for (const { fontSize, text } of items) {
    const size = Math.round(fontSize * 10) / 10
    characterCounts.set(size, (characterCounts.get(size) ?? 0) + text.length)
  }
  return [...characterCounts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0
}
