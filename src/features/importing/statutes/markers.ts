import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import { MARKER } from './raw-statute.ts'

/** The words that a footnote is about, as offsets in the text without markers. */
export interface MarkedRange {
  id: string
  start: number
  /** Equal to `start` when the marker has no bracket, or the source's brackets do not balance. */
  end: number
}

const TOKEN = new RegExp(
  String.raw`(${MARKER}(?: ?\[(?!\*\*\*\]) ?)?|\[\*\*\*\]|\[|\])`,
)

/**
 * Removes markers and their brackets from `markedText`. The brackets of
 * `keptBracketIds` stay, to set off words that are not yet in force.
 */
export function extractMarkers(
  markedText: string,
  keptBracketIds: ReadonlySet<string> = new Set(),
): { text: string; ranges: Array<MarkedRange> } {
  const ranges: Array<MarkedRange> = []
  const openBrackets: Array<MarkedRange | 'literal'> = []
  const parts: Array<string> = []
  let length = 0
  function appendText(part: string) {
    // A bracket is sometimes all that separates two words: "[in the State]of".
    const needsSpace =
      /\w$/.test(parts.at(-1)?.slice(-1) ?? '') && /^\w/.test(part)
    parts.push(needsSpace ? ` ${part}` : part)
    length += part.length + Number(needsSpace)
  }

  for (const token of markedText.split(TOKEN).filter(Boolean)) {
    if (token.startsWith('\uE000')) {
      const id = token.slice(1, token.indexOf('\uE001'))
      const range = { id, start: length, end: length }
      ranges.push(range)
      if (!token.includes('[')) continue
      openBrackets.push(range)
      if (keptBracketIds.has(id)) appendText('[')
    } else if (token === ']') {
      const open = openBrackets.pop()
      if (open === 'literal' || (open && keptBracketIds.has(open.id)))
        appendText(']')
      if (open && open !== 'literal') open.end = length
    } else {
      if (token === '[') openBrackets.push('literal')
      appendText(
        parts.at(-1) === OMISSION && /^\w/.test(token) ? ` ${token}` : token,
      )
    }
  }

  const text = parts.join('')
  // After an unclosed bracket, a range may have been closed by another's bracket.
  const firstUnclosed = openBrackets.find((open) => open !== 'literal')
  for (const range of ranges) {
    const lineEnd = text.indexOf('\n', range.start)
    if (firstUnclosed && range.end >= length - 2 && lineEnd >= 0) {
      range.end = Math.min(range.end, lineEnd)
    }
  }
  return { text, ranges }
}
