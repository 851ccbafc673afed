import { and, eq, inArray, sql } from 'drizzle-orm'
import { resources } from '#/db/schema/library.ts'
import {
  searchDocuments,
  searchPassages,
  searchVectors,
  searchWords,
} from '#/db/schema/search.ts'
import {
  isPublished,
  summaryColumns,
} from '#/features/library/summary-store.ts'
import { formatVector } from './index-store.ts'
import { memoizeStatement } from './prepared-statements.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'

/** `prefix` holds only the letters a to z. */
export async function listWords(
  database: Database,
  {
    prefix,
    minLength,
    maxLength,
  }: { prefix: string; minLength: number; maxLength: number },
) {
  // One JSON value decodes several times faster than a thousand rows.
  const [row] = await database
    .select({
      words: sql<Array<
        typeof searchWords.$inferSelect
      > | null>`json_agg(${searchWords})`,
    })
    .from(searchWords)
    .where(
      sql`${searchWords.word} like ${`${prefix}%`} and length(${searchWords.word}) between ${minLength} and ${maxLength}`,
    )
  return row?.words ?? []
}

/** Keeps the passages that match every regular expression in `patterns`, in their text or their resource's title. */
export async function filterPassagesByPatterns(
  database: Database,
  passageIds: Array<number>,
  patterns: Array<string>,
): Promise<Array<number>> {
  const rows = await database
    .select({ id: searchPassages.id })
    .from(searchPassages)
    .innerJoin(resources, eq(resources.id, searchPassages.resourceId))
    .where(
      sql`${searchPassages.id} = any(${sql.param(passageIds)})
        and ${resources.title} || ' _ ' || ${searchPassages.text} ~* all(${sql.param(patterns)})`,
    )
  return rows.map(({ id }) => id)
}

export interface CandidateFilter {
  passageIds: Array<number>
  queryVector: Float32Array | null
  within?: StatutePath
}

const isRequestedPassage = sql`${searchPassages.id} = any(${sql.placeholder('passageIds')})`

const getPassagesStatement = memoizeStatement((database) =>
  database
    .select({
      passageId: searchPassages.id,
      resourceId: searchPassages.resourceId,
      blockStart: searchPassages.blockStart,
      blockEnd: searchPassages.blockEnd,
      anchor: searchPassages.anchor,
      isTopic: searchPassages.isTopic,
      similarity: sql<number>`coalesce(-(${searchVectors.embedding} <#> ${sql.placeholder('vector')}::halfvec), 0)`,
    })
    .from(searchPassages)
    .leftJoin(searchVectors, eq(searchVectors.passageId, searchPassages.id))
    .where(isRequestedPassage)
    .prepare('search_candidate_passages'),
)

const getDocumentsStatement = memoizeStatement((database) =>
  database
    .select({
      firstPassageId: searchDocuments.firstPassageId,
      passageCount: searchDocuments.passageCount,
      resource: summaryColumns,
    })
    .from(searchDocuments)
    .innerJoin(resources, eq(resources.id, searchDocuments.resourceId))
    .where(
      and(
        inArray(
          searchDocuments.resourceId,
          database
            .select({ id: searchPassages.resourceId })
            .from(searchPassages)
            .where(isRequestedPassage),
        ),
        isPublished,
        sql`starts_with(${resources.path}, ${sql.placeholder('pathPrefix')})`,
      ),
    )
    .prepare('search_candidate_documents'),
)

/** Reads status from `resources`, so an unpublished resource disappears before it leaves the index. */
export async function listCandidatePassages(
  database: Database,
  { passageIds, queryVector, within }: CandidateFilter,
) {
  const [documents, passages] = await Promise.all([
    getDocumentsStatement(database).execute({
      passageIds,
      pathPrefix: `${within ?? ''}/`,
    }),
    getPassagesStatement(database).execute({
      passageIds,
      vector: queryVector && formatVector(queryVector),
    }),
  ])
  const documentsById = new Map(
    documents.map((document) => [document.resource.id, document]),
  )
  return passages.flatMap((passage) => {
    const document = documentsById.get(passage.resourceId)
    return document ? Object.assign(passage, document) : []
  })
}

const getTextsStatement = memoizeStatement((database) =>
  database
    .select({ id: searchPassages.id, text: searchPassages.text })
    .from(searchPassages)
    .innerJoin(
      searchDocuments,
      eq(searchDocuments.resourceId, searchPassages.resourceId),
    )
    .innerJoin(resources, eq(resources.id, searchPassages.resourceId))
    .where(
      and(
        isRequestedPassage,
        eq(searchDocuments.contentHash, resources.contentHash),
      ),
    )
    .prepare('search_passage_texts'),
)

/** Leaves out the text of a resource edited since it was indexed, which is no longer its wording. */
export async function getPassageTexts(
  database: Database,
  passageIds: Array<number>,
): Promise<Map<number, string>> {
  const rows = await getTextsStatement(database).execute({ passageIds })
  return new Map(rows.map(({ id, text }) => [id, text]))
}

/** Reads published resources with their opening text, or the text of the clause at `anchor` where there is one. */
export function listCitedResources(
  database: Database,
  paths: Array<string>,
  anchors: Array<string | null>,
): Promise<
  Array<{
    resource: ResourceSummary
    openingText: string
    clauseText: string | null
    anchor: string | null
  }>
> {
  return database
    .select({
      resource: summaryColumns,
      openingText: sql<string>`substr(${resources.body}, 1, 1200)`,
      clauseText: sql<
        string | null
      >`case when cited.anchor is not null then jsonb_path_query_first(
        ${resources.blocks}, '$[*] ? (@.anchor == $anchor).text', jsonb_build_object('anchor', cited.anchor)) #>> '{}' end`,
      anchor: sql<string | null>`cited.anchor`,
    })
    .from(resources)
    .innerJoin(
      sql`unnest(${sql.param(paths)}::text[], ${sql.param(anchors)}::text[]) with ordinality as cited (path, anchor, position)`,
      sql`cited.path = ${resources.path}`,
    )
    .where(isPublished)
    .orderBy(sql`cited.position`)
}
