import { computeCoverage } from '#/features/search/query-analysis.ts'
import type { QuestionWord } from '@kardhara/core/assistant/evidence.ts'

/** Returns the IDF-weighted share of `words` that any of `termSets` holds, from 0 to 1. */
export function measureCoverage(
  words: ReadonlyArray<QuestionWord>,
  ...termSets: Array<ReadonlySet<string>>
): number {
  return computeCoverage(words, (term) =>
    termSets.some((terms) => terms.has(term)),
  )
}
