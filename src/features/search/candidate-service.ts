import { setImmediate } from 'node:timers/promises'
import { getCitationTerm } from './citation-terms.ts'
import { PASSAGES_PER_MATCH } from './resource-matches.ts'
import {
  filterPassagesByPatterns,
  getPublishedSummaries,
} from './search-store.ts'
import { isTariffType } from './tariff.ts'
import { scanVectorBlocks } from './vector-blocks.ts'
import { getSimilarities, listNearestCasePassageIds } from './vector-store.ts'
import type { CitationCandidate } from '@kardhara/core/citations/parse-citation-query.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'
import type { KeywordScores } from './keyword-scores.ts'
import type { QuotedPhrase } from './quoted-phrases.ts'
import type { CandidatePassage } from './resource-matches.ts'
import type { SearchIndex } from './segment-service.ts'

/** Each type keeps this many candidates, however well the other types match. */
const MIN_RESOURCES_PER_TYPE = 7
const NEAREST_PASSAGE_COUNT = 40
const MAX_PHRASE_CHECK_COUNT = 3000
const MAX_PHRASE_RESOURCE_COUNT = 200

export function selectKeywordPassages(
  keywords: KeywordScores,
  types: ReadonlyArray<ResourceType>,
  resourceLimit: number,
): Array<number> {
  return [
    ...keywords.listTopResources(types, resourceLimit),
    ...types.flatMap((type) =>
      keywords.listTopResources([type], MIN_RESOURCES_PER_TYPE),
    ),
  ].flatMap((passageIds) => passageIds.slice(0, PASSAGES_PER_MATCH))
}

/** Returns the ids of each type's nearest passages: by HNSW for case law, and by a scan in memory for the rest. */
export async function listNearestPassageIds(
  database: Database,
  { vectorBlocks }: SearchIndex,
  queryVector: Float32Array,
  types: ReadonlyArray<ResourceType>,
  limitPerType: number,
): Promise<Array<number>> {
  const passageIdsByType = await Promise.all(
    types.map(async (type) => {
      if (type === 'case_law')
        return listNearestCasePassageIds(database, queryVector, limitPerType)
      // Lets the pool send the HNSW query first, so that PostgreSQL works during the scans.
      await setImmediate()
      const blocks = vectorBlocks.filter((block) => block.type === type)
      return scanVectorBlocks(blocks, queryVector, limitPerType)
    }),
  )
  return passageIdsByType.flat()
}

/** The tariff holds most of the vectors that are scanned, so among other types it is reached by keywords alone. */
export function selectNearestPassages(
  database: Database,
  index: SearchIndex,
  queryVector: Float32Array,
  types: ReadonlyArray<ResourceType>,
): Promise<Array<number>> {
  const scannedTypes = types.every(isTariffType)
    ? types
    : types.filter((type) => !isTariffType(type))
  return listNearestPassageIds(
    database,
    index,
    queryVector,
    scannedTypes,
    Math.ceil(NEAREST_PASSAGE_COUNT / scannedTypes.length),
  )
}

export function keepCitingPassages(
  keywords: KeywordScores,
  passageIds: ReadonlyArray<number>,
  citations: ReadonlyArray<CitationCandidate>,
): Array<number> {
  return passageIds.filter((passageId) =>
    citations.some(({ path }) =>
      keywords.hasPassageTerm(passageId, getCitationTerm(path)),
    ),
  )
}

/** Postings hold no positions, so the best passages with all of the phrases' words are checked against their text. */
export async function selectPhrasePassages(
  database: Database,
  keywords: KeywordScores,
  types: ReadonlyArray<ResourceType>,
  phrases: ReadonlyArray<QuotedPhrase>,
): Promise<Array<number>> {
  const requiredTerms = phrases
    .flatMap(({ stems }) => stems)
    .filter(keywords.isScoredTerm)
  const resources = keywords
    .listTopResources(types, MAX_PHRASE_CHECK_COUNT / PASSAGES_PER_MATCH)
    .map((passageIds) =>
      passageIds.filter((passageId) =>
        requiredTerms.every((term) => keywords.hasPassageTerm(passageId, term)),
      ),
    )
  const exactIds = new Set(
    await filterPassagesByPatterns(
      database,
      resources.flat().slice(0, MAX_PHRASE_CHECK_COUNT),
      phrases.map(({ pattern }) => pattern),
    ),
  )
  return resources
    .map((passageIds) =>
      passageIds.filter((passageId) => exactIds.has(passageId)),
    )
    .filter((passageIds) => passageIds.length > 0)
    .slice(0, MAX_PHRASE_RESOURCE_COUNT)
    .flatMap((passageIds) => passageIds.slice(0, PASSAGES_PER_MATCH))
}

interface CandidateFilter {
  passageIds: Array<number>
  queryVector: Float32Array | null
  within?: StatutePath
}

/** Keeps the passages of published resources, and adds each one's resource and similarity. */
export async function listCandidatePassages(
  database: Database,
  index: SearchIndex,
  { passageIds, queryVector, within }: CandidateFilter,
): Promise<Array<CandidatePassage>> {
  const distinctIds = [...new Set(passageIds)]
  const passages = distinctIds.flatMap((id) => index.findPassage(id) ?? [])
  const resourceIds = new Set(passages.map(({ resourceId }) => resourceId))
  const [summariesById, similaritiesById] = await Promise.all([
    getPublishedSummaries(database, [...resourceIds]),
    queryVector && getSimilarities(database, queryVector, distinctIds),
  ])
  const pathPrefix = `${within ?? ''}/`
  return passages.flatMap((passage) => {
    const resource = summariesById.get(passage.resourceId)
    const similarity = similaritiesById?.get(passage.passageId) ?? 0
    return resource?.path.startsWith(pathPrefix)
      ? { passage, resource, similarity }
      : []
  })
}
