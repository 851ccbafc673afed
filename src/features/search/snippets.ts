import { findStatedTerms, findTitleTerms } from './stated-terms.ts'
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

function selectMatches(
  occurrences: ReadonlyArray<TermOccurrence>,
  terms: ReadonlyArray<QueryTerm>,
): Array<TermOccurrence> {
  const minIdf =
    Math.max(...terms.map(({ idf }) => idf)) * MIN_HIGHLIGHT_IDF_SHARE
  const highlightedTerms = new Set(
    terms.filter(({ idf }) => idf >= minIdf).map(({ term }) => term),
  )
  return occurrences
    .filter(({ term }) => highlightedTerms.has(term))
    .sort((left, right) => left.start - right.start)
}

/** Returns the ranges of `matches` in `text`, joining those that only a space or hyphen separates. */
function joinMatches(
  text: string,
  matches: ReadonlyArray<TextRange>,
): Array<TextRange> {
  const ranges: Array<TextRange> = []
  for (const { start, end } of matches) {
    const previous = ranges.at(-1)
    if (previous && /^[ -]?$/.test(text.slice(previous.end, start)))
      previous.end = Math.max(previous.end, end)
    else ranges.push({ start, end })
  }
  return ranges
}

export function findHighlights(
  text: string,
  terms: ReadonlyArray<QueryTerm>,
): Array<TextRange> {
  return joinMatches(text, selectMatches(findStatedTerms(text), terms))
}

export function findTitleHighlights(
  title: string,
  terms: ReadonlyArray<QueryTerm>,
): Array<TextRange> {
  return joinMatches(title, selectMatches(findTitleTerms(title), terms))
}

/** Returns the offset of the match that starts the most informative VISIBLE_LENGTH characters. */
function findBestOffset(
  matches: ReadonlyArray<TermOccurrence>,
  terms: ReadonlyArray<QueryTerm>,
): number {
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

/** Returns the range of whole words of `text` that shows the match at `matchOffset`. */
function chooseSnippetRange(text: string, matchOffset: number): TextRange {
  const contextStart = Math.min(
    matchOffset - LEADING_CONTEXT_LENGTH,
    text.length - VISIBLE_LENGTH,
  )
  const start = contextStart > 0 ? text.indexOf(' ', contextStart) + 1 : 0
  const maxEnd = start + SNIPPET_LENGTH
  if (text.length <= maxEnd) return { start, end: text.length }
  const lastSpace = text.lastIndexOf(' ', maxEnd)
  return { start, end: lastSpace > start ? lastSpace : maxEnd }
}

export function createSnippet(
  passageText: string,
  terms: ReadonlyArray<QueryTerm>,
  phrase?: QuotedPhrase,
): { snippet: string; snippetHighlights: Array<TextRange> } {
  const text = passageText
    // A lone space is skipped, which saves a callback for each word.
    .replace(/(?! [^\s|])[\s|]+/g, (separator) =>
      separator.includes('|') ? ' · ' : ' ',
    )
    .replace(/^ · | · $/g, '')
    .trim()
  const matches = selectMatches(findStatedTerms(text), terms)
  const matchOffset = phrase
    ? text.search(new RegExp(phrase.pattern, 'i'))
    : findBestOffset(matches, terms)
  const range = chooseSnippetRange(text, matchOffset)
  const prefix = range.start > 0 ? '…' : ''
  const suffix = range.end < text.length ? '…' : ''
  const snippet = prefix + text.slice(range.start, range.end) + suffix
  const shift = prefix.length - range.start
  const snippetMatches = matches
    .filter(({ start, end }) => start >= range.start && end <= range.end)
    .map(({ start, end }) => ({ start: start + shift, end: end + shift }))
  return { snippet, snippetHighlights: joinMatches(snippet, snippetMatches) }
}
