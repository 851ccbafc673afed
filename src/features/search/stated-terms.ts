import { LRUCache } from 'lru-cache'
import { findTermOccurrences } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import type { TermOccurrence } from '@kardhara/core/search/text-analysis.ts'

/** About 30 MB of occurrences. */
const MAX_CACHED_CHARACTER_COUNT = 2_000_000

/** Lists the stems and concepts that `text` states, without those that it only hints at. */
export function findStatedTerms(text: string): ReadonlyArray<TermOccurrence> {
  return findTermOccurrences(tokenizeText(text)).filter(({ isHint }) => !isHint)
}

const termsByTitle = new LRUCache<string, ReadonlyArray<TermOccurrence>>({
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: (_occurrences, title) => title.length + 1,
  memoMethod: findStatedTerms,
})

/** Memoised, because every search compares about a hundred titles. */
export function findTitleTerms(title: string): ReadonlyArray<TermOccurrence> {
  return termsByTitle.memo(title)
}
