import { computeCoverage } from './query-analysis.ts'
import { SIGNAL_WEIGHTS, computeScore, sortByScore } from './ranking.ts'
import { computeTitleSignals } from './title-signals.ts'
import { hasTypeCue } from './type-cues.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { KeywordScores } from './keyword-scores.ts'
import type { QueryUnit } from './query-analysis.ts'
import type { RankingSignals } from './ranking.ts'
import type { IndexedPassage } from './segment-store.ts'

export interface CandidatePassage {
  passage: IndexedPassage
  resource: ResourceSummary
  similarity: number
}

export const PASSAGES_PER_MATCH = 3
const LONG_RESOURCE_PASSAGE_COUNT = 150

export interface PassageMatch {
  passageId: number
  blockStart: number
  /** Exclusive. */
  blockEnd: number
  anchor: string | null
  score: number
}

export interface ResourceMatch {
  resource: ResourceSummary
  /** Comparable only within one query. */
  score: number
  /** The IDF-weighted share of the query that one passage holds, from 0 to 1. */
  coverage: number
  /** The cosine between the query and the nearest passage; 0 without a model. */
  similarity: number
  signals: RankingSignals
  firstPassageId: number
  /** Best first. */
  passages: Array<PassageMatch>
}

/** Groups `candidates` by resource and scores each resource, best first. */
export function buildMatches(
  candidates: ReadonlyArray<CandidatePassage>,
  keywords: KeywordScores,
  units: ReadonlyArray<QueryUnit>,
  query: string,
): Array<ResourceMatch> {
  const topPassageScore = Math.max(
    Number.EPSILON,
    ...candidates.map(({ passage }) =>
      keywords.getPassageScore(passage.passageId),
    ),
  )
  const topResourceScore = Math.max(
    Number.EPSILON,
    ...candidates.map(({ passage }) =>
      keywords.getResourceScore(passage.firstPassageId),
    ),
  )

  const scoredPassages = candidates
    .map((candidate) => {
      const keywordScore =
        keywords.getPassageScore(candidate.passage.passageId) / topPassageScore
      const coverage = computeCoverage(units, (term) =>
        keywords.hasPassageTerm(candidate.passage.passageId, term),
      )
      const score =
        SIGNAL_WEIGHTS.passageScore * keywordScore +
        SIGNAL_WEIGHTS.passageCoverage * coverage +
        SIGNAL_WEIGHTS.similarity * candidate.similarity
      return { candidate, keywordScore, coverage, score }
    })
    .sort(
      (left, right) =>
        right.score - left.score ||
        left.candidate.passage.passageId - right.candidate.passage.passageId,
    )

  const groups = new Map<
    number,
    { best: CandidatePassage; passages: typeof scoredPassages }
  >()
  for (const passage of scoredPassages) {
    const { candidate } = passage
    const group = groups.get(candidate.passage.firstPassageId) ?? {
      best: candidate,
      passages: [],
    }
    groups.set(candidate.passage.firstPassageId, group)
    group.passages.push(passage)
  }

  const matches = [...groups.values()].map(({ best, passages }) => {
    const { resource } = best
    const { firstPassageId, passageCount, isTopic } = best.passage
    const signals: RankingSignals = {
      passageScore: Math.max(
        ...passages.map(({ keywordScore }) => keywordScore),
      ),
      resourceScore:
        keywords.getResourceScore(firstPassageId) / topResourceScore,
      passageCoverage: Math.max(...passages.map(({ coverage }) => coverage)),
      resourceCoverage: computeCoverage(units, (term) =>
        keywords.hasResourceTerm(firstPassageId, term),
      ),
      ...computeTitleSignals(resource, units),
      similarity: Math.max(
        0,
        ...passages.map(({ candidate }) => candidate.similarity),
      ),
      topicMatch: Number(isTopic),
      typeCue: Number(hasTypeCue(query, resource.type)),
      resourceLength: Math.min(
        Math.log(passageCount) / Math.log(LONG_RESOURCE_PASSAGE_COUNT),
        1,
      ),
    }
    return {
      resource,
      score: computeScore(resource, signals),
      coverage: signals.passageCoverage,
      similarity: signals.similarity,
      signals,
      firstPassageId,
      passages: passages
        .slice(0, PASSAGES_PER_MATCH)
        .map(({ candidate, score }) => {
          const { passageId, blockStart, blockEnd, anchor } = candidate.passage
          return { passageId, blockStart, blockEnd, anchor, score }
        }),
    }
  })
  return sortByScore(matches)
}
