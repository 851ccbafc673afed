import { describeExcerpts } from './excerpt-features.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { DescribedExcerpt } from './excerpt-features.ts'

type FeatureName = keyof DescribedExcerpt['features']

/** Fitted to bench/questions/assistant.tsv by softmax regression, then rounded. */
export const FEATURE_WEIGHTS: Record<FeatureName, number> = {
  relevance: 5,
  titleFit: 1,
  isProvision: 0.7,
  isMinorAct: -1.5,
  inMatchedPassage: 0.7,
  quotedCoverage: 2,
  contextCoverage: 3,
  distinctiveCoverage: 1.5,
  topicFit: 2,
  clauseTopicFit: 4,
  wordPairs: 1,
  hasExpectedFigure: 3,
  isCited: 8,
  definesSubject: 6,
  isException: -0.4,
  isOpening: 0.3,
  isForOtherYear: -1.5,
  length: -1,
}

export interface RankedExcerpt extends DescribedExcerpt {
  score: number
}

/** Scores every quotable excerpt of the evidence against the question, best first. */
export function rankExcerpts(evidence: Evidence): Array<RankedExcerpt> {
  const names = Object.keys(FEATURE_WEIGHTS) as Array<FeatureName>
  return evidence.sources
    .flatMap((source) => describeExcerpts(evidence, source))
    .map((candidate) => ({
      ...candidate,
      score: names.reduce(
        (total, name) =>
          total + FEATURE_WEIGHTS[name] * candidate.features[name],
        0,
      ),
    }))
    .sort((left, right) => right.score - left.score)
}
