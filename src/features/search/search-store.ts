import { and, eq, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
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
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'

// The statements of every search are prepared, because planning them takes as long as running them.

/** `prefix` holds only the letters a to z. */
export function listWords(
  database: Database,
  {
    prefix,
    minLength,
    maxLength,
  }: { prefix: string; minLength: number; maxLength: number },
) {
  return database
    .select()
    .from(searchWords)
    .where(
      sql`${searchWords.word} like ${`${prefix}%`} and length(${searchWords.word}) between ${minLength} and ${maxLength}`,
    )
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

/** Reads status from `resources`, so an unpublished resource disappears before it leaves the index. */
export function listCandidatePassages(
  database: Database,
  { passageIds, queryVector, within }: CandidateFilter,
) {
  const vector = queryVector && formatVector(queryVector)
  return database
    .select({
      passageId: searchPassages.id,
      blockStart: searchPassages.blockStart,
      blockEnd: searchPassages.blockEnd,
      anchor: searchPassages.anchor,
      similarity: sql<number>`coalesce(-(${searchVectors.embedding} <#> ${vector}::halfvec), 0)`,
      firstPassageId: searchDocuments.firstPassageId,
      passageCount: searchDocuments.passageCount,
      isTopic: searchPassages.isTopic,
      resource: summaryColumns,
    })
    .from(searchPassages)
    .innerJoin(
      searchDocuments,
      eq(searchDocuments.resourceId, searchPassages.resourceId),
    )
    .innerJoin(resources, eq(resources.id, searchPassages.resourceId))
    .leftJoin(searchVectors, eq(searchVectors.passageId, searchPassages.id))
    .where(
      and(
        matchAny(searchPassages.id, passageIds),
        isPublished,
        sql`starts_with(${resources.path}, ${`${within ?? ''}/`})`,
      ),
    )
    .prepare('search_candidates')
    .execute()
}

/** Leaves out the text of a resource edited since it was indexed, which is no longer its wording. */
export async function getPassageTexts(
  database: Database,
  passageIds: Array<number>,
): Promise<Map<number, string>> {
  const rows = await database
    .select({ id: searchPassages.id, text: searchPassages.text })
    .from(searchPassages)
    .innerJoin(
      searchDocuments,
      eq(searchDocuments.resourceId, searchPassages.resourceId),
    )
    .innerJoin(resources, eq(resources.id, searchPassages.resourceId))
    .where(
      and(
        matchAny(searchPassages.id, passageIds),
        eq(searchDocuments.contentHash, resources.contentHash),
      ),
    )
    .prepare('search_passage_texts')
    .execute()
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
