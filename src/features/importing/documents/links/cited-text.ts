import { findCitations } from '@kardhara/core/citations/find-citations.ts'
import type {
  Citation,
  CitationContext,
} from '@kardhara/core/citations/citation.ts'

/** A text with its citations, found once so that "the said Act" resolves across paragraphs. */
export interface CitedText {
  text: string
  citations: Array<Citation>
}

export interface TextRange {
  start: number
  end: number
}

const MAX_CLAUSE_LENGTH = 4000

export function createCitedText(
  text: string,
  context: CitationContext = { hasOwnSchedules: true },
): CitedText {
  return { text, citations: findCitations(text, context) }
}

export function isDocumentCitation({ kind }: Citation): boolean {
  return kind === 'notification' || kind === 'circular' || kind === 'order'
}

/** Binary search for the first citation that starts at `position` or later. */
function findCitationIndex(
  citations: Array<Citation>,
  position: number,
): number {
  let [low, high] = [0, citations.length]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if ((citations[middle]?.start ?? position) < position) low = middle + 1
    else high = middle
  }
  return low
}

export function getCitationsInRange(
  { citations }: CitedText,
  range: TextRange,
): Array<Citation> {
  return citations.slice(
    findCitationIndex(citations, range.start),
    findCitationIndex(citations, range.end),
  )
}

/** Finds each range from a match of `opening`, which must be global, to the next match of `closing`. */
export function findClauses(
  text: string,
  opening: RegExp,
  closing: RegExp,
): Array<TextRange> {
  return [...text.matchAll(opening)].map((match) => {
    const start = match.index + match[0].length
    const tail = text.slice(start, start + MAX_CLAUSE_LENGTH)
    return { start, end: start + (closing.exec(tail)?.index ?? tail.length) }
  })
}

/** An ambiguous citation resolves only to a candidate under one of `pathPrefixes`. */
export function resolvePath(
  citation: Citation,
  pathPrefixes: Array<string> = [],
): string | undefined {
  return citation.paths.find(
    (path) =>
      citation.resolution === 'matched' ||
      pathPrefixes.some((prefix) => path.startsWith(`${prefix}/`)),
  )
}

export function getTextBefore(
  text: string,
  index: number,
  length: number,
): string {
  return text.slice(Math.max(0, index - length), index)
}

/** True in "as amended by notification X", where X only describes the real target. */
export function isHistoryCitation(text: string, citation: Citation): boolean {
  return /(?:amended|modified|rescinded|superseded|inserted),? (?:from time to time,? )?(?:by|vide|through) (?:the )?(?:[a-z]+\.? ){0,3}$|read with (?:the )?$/i.test(
    getTextBefore(text, citation.start, 70),
  )
}
