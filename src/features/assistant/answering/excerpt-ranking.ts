import { describeExcerpts } from './excerpt-features.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { DescribedExcerpt } from './excerpt-features.ts'

type FeatureName = keyof DescribedExcerpt['features']

/** Fitted to bench/questions/assistant.tsv by softmax regression, then rounded. */
export const FEATURE_WEIGHTS: Record<FeatureName, number> = {
  relevance: 6.7,
  titleFit: 1.2,
  isProvision: 2,
  isMinorAct: -1.8,
  inMatchedPassage: 0.9,
  contextCoverage: 7.4,
  distinctiveCoverage: 1.7,
  topicFit: 4.7,
  clauseTopicFit: 6.6,
  hasExpectedFigure: 5.9,
  isCited: 7.4,
  definesSubject: 7.6,
  isException: -0.8,
  isConclusion: 2.2,
  isTopDocument: 1.7,
  isForOtherYear: -0.4,
  length: -1.7,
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
