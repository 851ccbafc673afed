import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import { findTermOccurrences } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { computeCoverage } from './query-analysis.ts'
import { SIGNAL_WEIGHTS, computeScore, sortByScore } from './ranking.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { KeywordScores } from './keyword-scores.ts'
import type { QueryUnit } from './query-analysis.ts'
import type { RankingSignals } from './ranking.ts'
import type { listCandidatePassages } from './search-store.ts'

type CandidatePassage = Awaited<
  ReturnType<typeof listCandidatePassages>
>[number]

export const PASSAGES_PER_MATCH = 3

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
  /** Best first. */
  passages: Array<PassageMatch>
}

function compareTitle(title: string, units: ReadonlyArray<QueryUnit>) {
  const occurrences = findTermOccurrences(tokenizeText(title)).filter(
    ({ isHint }) => !isHint,
  )
  const matched = occurrences.filter(({ term }) =>
    units.some(({ terms }) => terms.includes(term)),
  )
  const words = occurrences.filter(({ term }) => !isConceptTerm(term))
  const matchedWords = words.filter((word) =>
    matched.some(({ start, end }) => start <= word.start && word.end <= end),
  )
  return {
    titleCoverage: computeCoverage(units, (term) =>
      matched.some((occurrence) => occurrence.term === term),
    ),
    titlePrecision: matchedWords.length / (words.length + 1),
  }
}

/** Groups `candidates` by resource and scores each resource, best first. */
export function buildMatches(
  candidates: ReadonlyArray<CandidatePassage>,
  keywords: KeywordScores,
  units: ReadonlyArray<QueryUnit>,
): Array<ResourceMatch> {
  const topPassageScore = Math.max(
    Number.EPSILON,
    ...candidates.map(({ passageId }) => keywords.getPassageScore(passageId)),
  )
  const topResourceScore = Math.max(
    Number.EPSILON,
    ...candidates.map(({ firstPassageId }) =>
      keywords.getResourceScore(firstPassageId),
    ),
  )

  const groups = new Map<
    number,
    { resource: ResourceSummary; passages: Array<CandidatePassage> }
  >()
  for (const candidate of candidates) {
    const group = groups.get(candidate.firstPassageId) ?? {
      resource: candidate.resource,
      passages: [],
    }
    groups.set(candidate.firstPassageId, group)
    group.passages.push(candidate)
  }

  const matches = [...groups].map(
    ([firstPassageId, { resource, passages }]) => {
      const getKeywordScore = ({ passageId }: CandidatePassage) =>
        keywords.getPassageScore(passageId) / topPassageScore
      const getCoverage = ({ passageId }: CandidatePassage) =>
        computeCoverage(units, (term) =>
          keywords.hasPassageTerm(passageId, term),
        )
      const signals: RankingSignals = {
        passageScore: Math.max(...passages.map(getKeywordScore)),
        resourceScore:
          keywords.getResourceScore(firstPassageId) / topResourceScore,
        passageCoverage: Math.max(...passages.map(getCoverage)),
        resourceCoverage: computeCoverage(units, (term) =>
          keywords.hasResourceTerm(firstPassageId, term),
        ),
        ...compareTitle(resource.title, units),
        similarity: Math.max(
          0,
          ...passages.map(({ similarity }) => similarity),
        ),
        linkSupport: 0,
      }
      return {
        resource,
        score: computeScore(resource, signals),
        coverage: signals.passageCoverage,
        similarity: signals.similarity,
        signals,
        passages: passages
          .map((passage) => ({
            passageId: passage.passageId,
            blockStart: passage.blockStart,
            blockEnd: passage.blockEnd,
            anchor: passage.anchor,
            score:
              SIGNAL_WEIGHTS.passageScore * getKeywordScore(passage) +
              SIGNAL_WEIGHTS.similarity * passage.similarity,
          }))
          .sort((left, right) => right.score - left.score)
          .slice(0, PASSAGES_PER_MATCH),
      }
    },
  )
  return sortByScore(matches)
}
