import { EVERY_PASSAGE_TERM } from './postings.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { TermFrequency } from './posting-blocks.ts'

/** Counts the passages that hold `term`, among `types` or in the whole library. */
export function countPassages(
  frequencies: ReadonlyArray<TermFrequency>,
  term: string,
  types?: ReadonlyArray<ResourceType>,
): number {
  return frequencies
    .filter(
      (frequency) =>
        frequency.term === term && (types?.includes(frequency.type) ?? true),
    )
    .reduce((total, { passageCount }) => total + passageCount, 0)
}

/** BM25's inverse document frequency, over passages. */
export function computeIdf(
  frequencies: ReadonlyArray<TermFrequency>,
  term: string,
  types?: ReadonlyArray<ResourceType>,
): number {
  const totalCount = countPassages(frequencies, EVERY_PASSAGE_TERM, types)
  const matchCount = Math.max(countPassages(frequencies, term, types), 1)
  return Math.log(
    1 + (Math.max(totalCount - matchCount, 0) + 0.5) / (matchCount + 0.5),
  )
}
