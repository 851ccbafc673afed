import { setImmediate } from 'node:timers/promises'
import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import {
  keepCitingPassages,
  listCandidatePassages,
  selectKeywordPassages,
  selectNearestPassages,
  selectPhrasePassages,
} from './candidate-service.ts'
import { listCitationTerms } from './citation-terms.ts'
import { computeKeywordScores } from './keyword-scores.ts'
import { listPostings, listTermFrequencies } from './posting-blocks.ts'
import { EVERY_PASSAGE_TERM } from './postings.ts'
import { analyzeQuery } from './query-analysis.ts'
import { findQuotedPhrases } from './quoted-phrases.ts'
import { buildMatches } from './resource-matches.ts'
import { loadSearchIndex } from './segment-service.ts'
import { correctSpelling } from './spelling-service.ts'
import type { CitationCandidate } from '@kardhara/core/citations/parse-citation-query.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { QueryAnalysis } from './query-analysis.ts'
import type { ResourceMatch } from './resource-matches.ts'
import type { SearchIndex } from './segment-service.ts'

export type SearchDependencies = Pick<Dependencies, 'database' | 'embedder'>

export interface RetrievalRequest {
  query: string
  /** Absent means all types. */
  types?: ReadonlyArray<ResourceType>
  within?: StatutePath
  /** True when absent. */
  correctSpelling?: boolean
  /** Favours passages that make one of these citations. */
  citations?: ReadonlyArray<CitationCandidate>
  /** Matches only such passages. */
  isCitationOnly?: boolean
}

export interface Retrieval {
  analysis: QueryAnalysis
  /** Best first. */
  matches: Array<ResourceMatch>
}

const CANDIDATE_COUNT = 100
/** Fewer, because each type adds its own best to these. */
const MIXED_CANDIDATE_COUNT = 30
/** `within` is applied after selection, so every matching provision is a candidate. */
const WITHIN_CANDIDATE_COUNT = 400

/** A match needs the coverage or the similarity, and the share of the top score. */
const CUT_OFFS = {
  coverage: 0.3,
  similarity: 0.4,
  shareOfTopScore: 0.4,
}

async function readQuery(
  database: Database,
  index: SearchIndex,
  request: RetrievalRequest,
  types: ReadonlyArray<ResourceType>,
  isExact: boolean,
): Promise<QueryAnalysis> {
  const citationTerms = request.citations?.flatMap(listCitationTerms) ?? []
  const listFrequencies = (text: string) =>
    listTermFrequencies(index.postingBlocks, [
      EVERY_PASSAGE_TERM,
      ...citationTerms,
      ...extractTerms(text),
    ])
  const typedFrequencies = listFrequencies(request.query)
  const query =
    isExact || request.correctSpelling === false
      ? request.query
      : await correctSpelling(database, index, request.query, typedFrequencies)
  const isCorrected = query !== request.query
  const frequencies = isCorrected ? listFrequencies(query) : typedFrequencies
  return {
    ...analyzeQuery(query, frequencies, types, citationTerms),
    correctedQuery: isCorrected ? query : null,
  }
}

function dropIrrelevant(matches: Array<ResourceMatch>): Array<ResourceMatch> {
  const minScore = (matches[0]?.score ?? 0) * CUT_OFFS.shareOfTopScore
  return matches.filter(
    ({ score, coverage, similarity }) =>
      score >= minScore &&
      (coverage >= CUT_OFFS.coverage || similarity >= CUT_OFFS.similarity),
  )
}

async function searchKeywords(
  database: Database,
  index: SearchIndex,
  { query, within, citations = [], isCitationOnly }: RetrievalRequest,
  types: ReadonlyArray<ResourceType>,
  { terms }: QueryAnalysis,
) {
  // Lets the pool send the concurrent HNSW query first, so that PostgreSQL works during the scoring.
  await setImmediate()
  const postingRows = listPostings(
    index.postingBlocks,
    terms.map(({ term }) => term),
    types,
  )
  const keywords = computeKeywordScores(terms, postingRows)
  const phrases = findQuotedPhrases(query)
  const candidateCount =
    types.length > 2 ? MIXED_CANDIDATE_COUNT : CANDIDATE_COUNT
  const passageIds =
    phrases.length > 0
      ? await selectPhrasePassages(database, keywords, types, phrases)
      : selectKeywordPassages(
          keywords,
          types,
          within ? WITHIN_CANDIDATE_COUNT : candidateCount,
        )
  return {
    keywords,
    keywordIds: isCitationOnly
      ? keepCitingPassages(keywords, passageIds, citations)
      : passageIds,
  }
}

/** Ranks published resources for `query` by keywords and meaning. Typed citations are not looked up. */
export async function retrieveResources(
  { database, embedder }: SearchDependencies,
  request: RetrievalRequest,
): Promise<Retrieval> {
  const { query, within, isCitationOnly = false } = request
  const types = (request.types ?? RESOURCE_TYPES).filter(
    (type) => !within || type === findStatute(within)?.provisionType,
  )
  const isExact = isCitationOnly || findQuotedPhrases(query).length > 0
  const index = await loadSearchIndex(database)
  const analysis = await readQuery(database, index, request, types, isExact)
  if (types.length === 0) return { analysis, matches: [] }

  const queryVector =
    embedder?.embedText(analysis.correctedQuery ?? query) ?? null
  const [{ keywords, keywordIds }, nearestIds] = await Promise.all([
    searchKeywords(database, index, request, types, analysis),
    queryVector && !isExact
      ? selectNearestPassages(database, index, queryVector, types)
      : [],
  ])
  const candidates = await listCandidatePassages(database, index, {
    passageIds: [...keywordIds, ...nearestIds],
    queryVector,
    within,
  })
  const matches = buildMatches(candidates, keywords, analysis.units, query)
  keywords.releaseMemory()
  return { analysis, matches: isExact ? matches : dropIrrelevant(matches) }
}
