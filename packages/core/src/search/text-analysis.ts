import { findConcepts } from './concepts.ts'
import { STOP_WORDS } from './stop-words.ts'
import { tokenizeText } from './tokenizer.ts'
import type { TextRange } from './search-results.ts'
import type { Token } from './tokenizer.ts'

export interface TermOccurrence extends TextRange {
  /** A word's stem, or a glossary concept. */
  term: string
  /** True for a concept that the text only hints at. */
  isHint: boolean
}

export function isContentToken({ word }: Token): boolean {
  return !STOP_WORDS.has(word) && (word.length > 1 || /\d/.test(word))
}

/** Lists the stems of content words, then the glossary concepts. */
export function findTermOccurrences(
  tokens: ReadonlyArray<Token>,
): Array<TermOccurrence> {
  const occurrences = tokens
    .filter(isContentToken)
    .map(({ stem, start, end }) => ({ term: stem, isHint: false, start, end }))
  for (const { term, isHint, tokenStart, tokenEnd } of findConcepts(tokens)) {
    occurrences.push({
      term,
      isHint,
      start: tokens[tokenStart]?.start ?? 0,
      end: tokens[tokenEnd - 1]?.end ?? 0,
    })
  }
  return occurrences
}

/** Returns the stems and glossary concepts of `text`, with repeats. */
export function extractTerms(text: string): Array<string> {
  return findTermOccurrences(tokenizeText(text)).map(({ term }) => term)
}
