import { findTermOccurrences } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import type { TextRange } from '@kardhara/core/search/search-results.ts'
import type { TermOccurrence } from '@kardhara/core/search/text-analysis.ts'
import type { QueryTerm } from './query-analysis.ts'
import type { QuotedPhrase } from './quoted-phrases.ts'

const SNIPPET_LENGTH = 240
/** About two lines on a phone, which is all of the snippet that it shows. */
const VISIBLE_LENGTH = 90
const LEADING_CONTEXT_LENGTH = 24
/** A term this much weaker than the query's strongest, such as "tax", is not highlighted. */
const MIN_HIGHLIGHT_IDF_SHARE = 0.2

function findMatches(
  text: string,
  terms: ReadonlyArray<QueryTerm>,
): Array<TermOccurrence> {
  const minIdf =
    Math.max(...terms.map(({ idf }) => idf)) * MIN_HIGHLIGHT_IDF_SHARE
  const highlightedTerms = new Set(
    terms.filter(({ idf }) => idf >= minIdf).map(({ term }) => term),
  )
  return findTermOccurrences(tokenizeText(text))
    .filter(({ term, isHint }) => !isHint && highlightedTerms.has(term))
    .sort((left, right) => left.start - right.start)
}

/** Returns the ranges of `text` that match `terms`, joining those that only a space or hyphen separates. */
export function findHighlights(
  text: string,
  terms: ReadonlyArray<QueryTerm>,
): Array<TextRange> {
  const ranges: Array<TextRange> = []
  for (const { start, end } of findMatches(text, terms)) {
    const previous = ranges.at(-1)
    if (previous && /^[ -]?$/.test(text.slice(previous.end, start)))
      previous.end = Math.max(previous.end, end)
    else ranges.push({ start, end })
  }
  return ranges
}

/** Returns the offset of the match that starts the most informative VISIBLE_LENGTH characters. */
function findBestOffset(text: string, terms: ReadonlyArray<QueryTerm>): number {
  const matches = findMatches(text, terms)
  let best = { offset: 0, score: 0 }
  for (const offset of [0, ...matches.map(({ start }) => start)]) {
    const visible = matches.filter(
      ({ start, end }) => start >= offset && end <= offset + VISIBLE_LENGTH,
    )
    const score = terms
      .filter(({ term }) => visible.some((match) => match.term === term))
      .reduce((total, { weight, idf }) => total + weight * idf, 0)
    if (score > best.score) best = { offset, score }
  }
  return best.offset
}

export function createSnippet(
  passageText: string,
  terms: ReadonlyArray<QueryTerm>,
  phrase?: QuotedPhrase,
): string {
  const text = passageText
    .replace(/[\s|]+/g, (separator) => (separator.includes('|') ? ' · ' : ' '))
    .replace(/^ · | · $/g, '')
    .trim()
  const matchOffset = phrase
    ? text.search(new RegExp(phrase.pattern, 'i'))
    : findBestOffset(text, terms)
  const contextStart = Math.min(
    matchOffset - LEADING_CONTEXT_LENGTH,
    text.length - VISIBLE_LENGTH,
  )
  const start = contextStart > 0 ? text.indexOf(' ', contextStart) + 1 : 0
  const remainder = text.slice(start)
  const prefix = start > 0 ? '…' : ''
  if (remainder.length <= SNIPPET_LENGTH) return prefix + remainder
  const lastSpace = remainder.lastIndexOf(' ', SNIPPET_LENGTH)
  return `${prefix}${remainder.slice(0, lastSpace > 0 ? lastSpace : SNIPPET_LENGTH)}…`
}
