import { MAX_IMPACT, forEachPosting, getPassageIdRange } from './postings.ts'
import { TopScores } from './top-scores.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { PostingRow } from './index-store.ts'
import type { QueryTerm } from './query-analysis.ts'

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
}

function saturateImpact(impactSum: number): number {
  return (MAX_IMPACT * impactSum) / (impactSum + MAX_IMPACT / 2)
}

/** Sums exact BM25 scores over `postingRows`, in arrays indexed by passage id. */
export function computeKeywordScores(
  terms: ReadonlyArray<QueryTerm>,
  postingRows: ReadonlyArray<PostingRow>,
): KeywordScores {
  const { start, end } = getPassageIdRange(
    postingRows.map(({ segment }) => segment),
  )
  const passageScores = new Float32Array(end - start)
  const passageMasks = new Int32Array(end - start)
  // A resource's values are stored at the index of its first passage.
  const resourceScores = new Float32Array(end - start)
  const bestPassageScores = new Float32Array(end - start)
  const resourceMasks = new Int32Array(end - start)
  const lastOrdinals = new Uint16Array(end - start)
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
    let impactSum = 0
    forEachPosting(row, (firstPassageId, ordinal, impact) => {
      const resource = firstPassageId - start
      const passage = resource + ordinal
      const resourceMask = resourceMasks[resource] ?? 0
      if (resourceMask === 0) matchedResources.push(resource)
      // A resource's postings for one term are adjacent.
      if ((resourceMask & bit) === 0) impactSum = 0
      const gain =
        saturateImpact(impactSum + impact) - saturateImpact(impactSum)
      resourceScores[resource] = (resourceScores[resource] ?? 0) + gain * factor
      impactSum += impact
      const score = (passageScores[passage] ?? 0) + impact * factor
      passageScores[passage] = score
      passageMasks[passage] = (passageMasks[passage] ?? 0) | bit
      resourceMasks[resource] = resourceMask | bit
      if (score > (bestPassageScores[resource] ?? 0))
        bestPassageScores[resource] = score
      if (ordinal > (lastOrdinals[resource] ?? 0))
        lastOrdinals[resource] = ordinal
    })
  }

  const getPassageScore = (passageId: number) =>
    passageScores[passageId - start] ?? 0
  const hasTerm = (masks: Int32Array) => (passageId: number, term: string) =>
    ((masks[passageId - start] ?? 0) & (bitsByTerm.get(term) ?? 0)) !== 0

  function listMatchingPassages(resource: number): Array<number> {
    const passageIds: Array<number> = []
    const lastPassage = resource + (lastOrdinals[resource] ?? 0)
    for (let passage = resource; passage <= lastPassage; passage += 1) {
      if (passageMasks[passage] !== 0) passageIds.push(start + passage)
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
          (bestPassageScores[resource] ?? 0) +
          (resourceScores[resource] ?? 0) / 2
        top.addScore(resource, score)
      }
    }
    return top.listIds().map(listMatchingPassages)
  }

  return {
    isScoredTerm: (term) => bitsByTerm.has(term),
    getPassageScore,
    getResourceScore: (firstPassageId) =>
      resourceScores[firstPassageId - start] ?? 0,
    hasPassageTerm: hasTerm(passageMasks),
    hasResourceTerm: hasTerm(resourceMasks),
    listTopResources,
  }
}
