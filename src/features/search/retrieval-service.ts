import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { computeKeywordScores } from './keyword-scores.ts'
import { EVERY_PASSAGE_TERM } from './postings.ts'
import { analyzeQuery } from './query-analysis.ts'
import { findQuotedPhrases } from './quoted-phrases.ts'
import { PASSAGES_PER_MATCH, buildMatches } from './resource-matches.ts'
import {
  filterPassagesByPatterns,
  listCandidatePassages,
  listPostings,
  listTermFrequencies,
} from './search-store.ts'
import { correctSpelling } from './spelling-service.ts'
import { listNearestPassageIds } from './vector-store.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { KeywordScores } from './keyword-scores.ts'
import type { QueryAnalysis } from './query-analysis.ts'
import type { QuotedPhrase } from './quoted-phrases.ts'
import type { ResourceMatch } from './resource-matches.ts'

export type SearchDependencies = Pick<Dependencies, 'database' | 'embedder'>

export interface RetrievalRequest {
  query: string
  /** Absent means all types. */
  types?: ReadonlyArray<ResourceType>
  within?: StatutePath
  /** True when absent. */
  correctSpelling?: boolean
}

export interface Retrieval {
  analysis: QueryAnalysis
  /** Best first. */
  matches: Array<ResourceMatch>
}

/** Candidate resources when one type is searched. Several types each get a smaller share. */
const CANDIDATE_COUNT = 100
const MAX_PHRASE_CANDIDATE_COUNT = 3000

export const CUT_OFFS = {
  coverage: 0.3,
  similarity: 0.45,
  shareOfTopScore: 0.35,
}

async function readQuery(
  database: Database,
  typedQuery: string,
  types: ReadonlyArray<ResourceType>,
  canCorrect: boolean,
): Promise<QueryAnalysis> {
  const listFrequencies = (text: string) =>
    listTermFrequencies(database, [EVERY_PASSAGE_TERM, ...extractTerms(text)])
  const typedFrequencies = await listFrequencies(typedQuery)
  const query = canCorrect
    ? await correctSpelling(database, typedQuery, typedFrequencies)
    : typedQuery
  return query === typedQuery
    ? { ...analyzeQuery(query, typedFrequencies, types), correctedQuery: null }
    : {
        ...analyzeQuery(query, await listFrequencies(query), types),
        correctedQuery: query,
      }
}

/** Postings hold no positions, so the passages with all of a phrase's words are checked against their text. */
async function listPhraseResources(
  database: Database,
  keywords: KeywordScores,
  type: ResourceType,
  phrases: ReadonlyArray<QuotedPhrase>,
  { terms }: QueryAnalysis,
): Promise<Array<Array<number>>> {
  const requiredTerms = terms.filter(({ term }) =>
    phrases.some(({ stems }) => stems.includes(term)),
  )
  const resources = keywords.listTopResources(type, MAX_PHRASE_CANDIDATE_COUNT)
  const passageIds = resources
    .flat()
    .filter((passageId) =>
      requiredTerms.every(({ term }) =>
        keywords.hasPassageTerm(passageId, term),
      ),
    )
    .slice(0, MAX_PHRASE_CANDIDATE_COUNT)
  if (passageIds.length === 0) return []
  const exactIds = new Set(
    await filterPassagesByPatterns(
      database,
      passageIds,
      phrases.map(({ pattern }) => pattern),
    ),
  )
  return resources
    .map((ids) => ids.filter((id) => exactIds.has(id)))
    .filter((ids) => ids.length > 0)
}

function dropIrrelevant(matches: Array<ResourceMatch>): Array<ResourceMatch> {
  const minScore = (matches[0]?.score ?? 0) * CUT_OFFS.shareOfTopScore
  return matches.filter(
    ({ score, coverage, similarity }) =>
      score >= minScore &&
      (coverage >= CUT_OFFS.coverage || similarity >= CUT_OFFS.similarity),
  )
}

/** Ranks published resources for `query` by keywords and meaning. Typed citations are not looked up. */
export async function retrieveResources(
  { database, embedder }: SearchDependencies,
  request: RetrievalRequest,
): Promise<Retrieval> {
  const { within } = request
  const types = (request.types ?? RESOURCE_TYPES).filter(
    (type) => !within || type === findStatute(within)?.provisionType,
  )
  const phrases = findQuotedPhrases(request.query)
  const isExact = phrases.length > 0
  const analysis = await readQuery(
    database,
    request.query,
    types,
    !isExact && (request.correctSpelling ?? true),
  )
  if (types.length === 0) return { analysis, matches: [] }

  const queryVector =
    embedder?.embedText(analysis.correctedQuery ?? request.query) ?? null
  // `within` is applied after selection, and one Act is a part of its type.
  const limitPerType = Math.ceil(
    within ? 3 * CANDIDATE_COUNT : CANDIDATE_COUNT / types.length ** 0.75,
  )
  const [postingRows, nearestIds] = await Promise.all([
    listPostings(
      database,
      analysis.terms.map(({ term }) => term),
      types,
    ),
    queryVector && !isExact
      ? listNearestPassageIds(
          database,
          queryVector,
          types,
          Math.ceil(limitPerType / 2),
        )
      : [],
  ])

  const keywords = computeKeywordScores(analysis.terms, postingRows)
  const passageIds = [...nearestIds]
  for (const type of types) {
    const resources = isExact
      ? await listPhraseResources(database, keywords, type, phrases, analysis)
      : keywords.listTopResources(type, limitPerType)
    passageIds.push(
      ...resources
        .slice(0, limitPerType)
        .flatMap((ids) => ids.slice(0, PASSAGES_PER_MATCH)),
    )
  }

  const candidates = await listCandidatePassages(database, {
    passageIds,
    queryVector,
    within,
  })
  const matches = buildMatches(candidates, keywords, analysis.units)
  return { analysis, matches: isExact ? matches : dropIrrelevant(matches) }
}
