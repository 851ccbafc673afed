import { MAX_IMPACT, PostingList, getPassageIdRange } from './postings.ts'
import { acquireScoreArrays, releaseScoreArrays } from './score-arrays.ts'
import { TopScores } from './top-scores.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { PostingRow } from './index-store.ts'
import type { QueryTerm } from './query-analysis.ts'
import type { ScoreArrays } from './score-arrays.ts'

export interface KeywordScores {
  isScoredTerm: (term: string) => boolean
  getPassageScore: (passageId: number) => number
  /** BM25 over the whole resource, which rewards a term that recurs in many passages. */
  getResourceScore: (firstPassageId: number) => number
  hasPassageTerm: (passageId: number, term: string) => boolean
  hasResourceTerm: (firstPassageId: number, term: string) => boolean
  /** Returns the best `limit` resources among `types`, each as its matching passage ids, best first. */
  listTopResources: (
    types: ReadonlyArray<ResourceType>,
    limit: number,
  ) => Array<Array<number>>
  /** Hands the memory to a later search. No score may be read afterwards. */
  releaseMemory: () => void
}

function saturateImpact(impactSum: number): number {
  return (MAX_IMPACT * impactSum) / (impactSum + MAX_IMPACT / 2)
}

/** Adds one term's `postings` to `arrays`, and appends newly matched resources to `matchedResources`. */
function accumulatePostings(
  arrays: ScoreArrays,
  postings: PostingList,
  { startId, bit, factor }: { startId: number; bit: number; factor: number },
  matchedResources: Array<number>,
): void {
  const {
    passageScores,
    passageMasks,
    resourceScores,
    resourceMasks,
    bestPassageScores,
    lastOrdinals,
  } = arrays
  let index = 0
  while (index < postings.length) {
    const firstPassageId = postings.getFirstPassageId(index)
    const resource = firstPassageId - startId
    let bestScore = bestPassageScores[resource] ?? 0
    let impactSum = 0
    let ordinal: number
    // A resource's postings are adjacent, in order of their ordinals.
    do {
      ordinal = postings.getOrdinal(index)
      const impact = postings.getImpact(index)
      const passage = resource + ordinal
      const score = (passageScores[passage] ?? 0) + impact * factor
      passageScores[passage] = score
      passageMasks[passage] = (passageMasks[passage] ?? 0) | bit
      if (score > bestScore) bestScore = score
      impactSum += impact
      index += 1
    } while (
      index < postings.length &&
      postings.getFirstPassageId(index) === firstPassageId
    )

    if (resourceMasks[resource] === 0) matchedResources.push(resource)
    resourceMasks[resource] = (resourceMasks[resource] ?? 0) | bit
    resourceScores[resource] =
      (resourceScores[resource] ?? 0) + saturateImpact(impactSum) * factor
    bestPassageScores[resource] = bestScore
    lastOrdinals[resource] = Math.max(lastOrdinals[resource] ?? 0, ordinal)
  }
}

/** Sums exact BM25 scores over `postingRows`, in arrays indexed by passage id. */
export function computeKeywordScores(
  terms: ReadonlyArray<QueryTerm>,
  postingRows: ReadonlyArray<PostingRow>,
): KeywordScores {
  const { start, end } = getPassageIdRange(
    postingRows.map(({ segment }) => segment),
  )
  const arrays = acquireScoreArrays(end - start)
  const resourcesByType = new Map<ResourceType, Array<number>>()
  const bitsByTerm = new Map(terms.map(({ term }, index) => [term, 1 << index]))
  const factorsByTerm = new Map(
    terms.map(({ term, weight, idf }) => [term, (weight * idf) / MAX_IMPACT]),
  )

  for (const row of postingRows) {
    const bit = bitsByTerm.get(row.term) ?? 0
    const factor = factorsByTerm.get(row.term) ?? 0
    const matchedResources = resourcesByType.get(row.type) ?? []
    resourcesByType.set(row.type, matchedResources)
    accumulatePostings(
      arrays,
      new PostingList(row),
      { startId: start, bit, factor },
      matchedResources,
    )
  }

  const getPassageScore = (passageId: number) =>
    arrays.passageScores[passageId - start] ?? 0
  const hasTerm = (masks: Int32Array) => (passageId: number, term: string) =>
    ((masks[passageId - start] ?? 0) & (bitsByTerm.get(term) ?? 0)) !== 0

  function listMatchingPassages(resource: number): Array<number> {
    const passageIds: Array<number> = []
    const lastPassage = resource + (arrays.lastOrdinals[resource] ?? 0)
    for (let passage = resource; passage <= lastPassage; passage += 1) {
      if (arrays.passageMasks[passage] !== 0) passageIds.push(start + passage)
    }
    return passageIds.sort(
      (left, right) => getPassageScore(right) - getPassageScore(left),
    )
  }

  function listTopResources(types: ReadonlyArray<ResourceType>, limit: number) {
    const top = new TopScores(limit)
    for (const type of types) {
      for (const resource of resourcesByType.get(type) ?? []) {
        const score =
          (arrays.bestPassageScores[resource] ?? 0) +
          (arrays.resourceScores[resource] ?? 0) / 2
        top.addScore(resource, score)
      }
    }
    return top.listIds().map(listMatchingPassages)
  }

  return {
    isScoredTerm: (term) => bitsByTerm.has(term),
    getPassageScore,
    getResourceScore: (firstPassageId) =>
      arrays.resourceScores[firstPassageId - start] ?? 0,
    hasPassageTerm: hasTerm(arrays.passageMasks),
    hasResourceTerm: hasTerm(arrays.resourceMasks),
    listTopResources,
    releaseMemory: () => releaseScoreArrays(arrays),
  }
}
