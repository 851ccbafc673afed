import type {
  ParagraphBlock,
  TableBlock,
} from '@kardhara/core/library/blocks.ts'

/** A run of text with one appearance. */
export interface TextSegment {
  text: string
  /** True for the words that open a proviso, Explanation or Illustration. */
  isOpening: boolean
  /** The position, within the block, of the find match that covers this run. */
  matchIndex: number | null
}

/** Consecutive segments that are all plain text, or all one citation. */
export interface TextRun {
  path: string | null
  segments: Array<TextSegment>
}

interface Range {
  start: number
  end: number
}

const OPENING_PATTERN =
  /^(?:Provided(?: further| also)?|(?:Explanation|Illustration)s?(?:[ -]{0,3}\(?(?:\d{1,2}|[IVX]{1,4})\b\)?)?)/i

/** Returns the length of the emphasised opening, such as "Provided further". */
function measureOpening({ kind, text }: ParagraphBlock): number {
  const hasOpening = ['proviso', 'explanation', 'illustration'].includes(kind)
  return hasOpening ? (OPENING_PATTERN.exec(text)?.[0].length ?? 0) : 0
}

export function findMatches(
  text: string,
  pattern: RegExp | null,
): Array<Range> {
  if (!pattern) return []
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }))
}

/** Returns a lookup of the sorted range that covers an offset. Offsets must be asked in rising order. */
function createRangeCursor(ranges: ReadonlyArray<Range>) {
  let rangeIndex = 0
  return (offset: number): number | null => {
    while ((ranges[rangeIndex]?.end ?? Infinity) <= offset) rangeIndex++
    return (ranges[rangeIndex]?.start ?? Infinity) <= offset ? rangeIndex : null
  }
}

/** Splits a paragraph at its opening, its citations and the matches of `pattern`. No character is changed. */
export function segmentParagraph(
  block: ParagraphBlock,
  pattern: RegExp | null,
  firstMatchIndex = 0,
): Array<TextRun> {
  const { text, citations = [] } = block
  const openingLength = measureOpening(block)
  const matches = findMatches(text, pattern)
  const findCitationIndex = createRangeCursor(citations)
  const findMatchIndex = createRangeCursor(matches)
  const boundaries = [...citations, ...matches].flatMap((range) => [
    range.start,
    range.end,
  ])
  const starts = [...new Set([0, openingLength, ...boundaries])]
    .filter((offset) => offset < text.length)
    .sort((left, right) => left - right)

  const runs: Array<TextRun> = []
  for (const [segmentIndex, start] of starts.entries()) {
    const path = citations[findCitationIndex(start) ?? -1]?.path ?? null
    const matchIndex = findMatchIndex(start)
    const segment = {
      text: text.slice(start, starts[segmentIndex + 1]),
      isOpening: start < openingLength,
      matchIndex: matchIndex === null ? null : firstMatchIndex + matchIndex,
    }
    const lastRun = runs.at(-1)
    if (lastRun?.path === path) lastRun.segments.push(segment)
    else runs.push({ path, segments: [segment] })
  }
  return runs
}

/** Returns the runs of each cell, with matches counted across the whole table. */
export function segmentTable(
  block: TableBlock,
  pattern: RegExp | null,
): Array<Array<Array<TextRun>>> {
  let matchCount = 0
  return block.rows.map((cells) =>
    cells.map((text) => {
      const runs = segmentParagraph(
        { kind: 'paragraph', text },
        pattern,
        matchCount,
      )
      matchCount += findMatches(text, pattern).length
      return runs
    }),
  )
}
