import { and, eq, sql } from 'drizzle-orm'
import { resources } from '#/db/schema/library.ts'
import {
  searchDocuments,
  searchPassages,
  searchWords,
} from '#/db/schema/search.ts'
import {
  isPublished,
  summaryColumns,
} from '#/features/library/summary-store.ts'
import { memoizeStatement } from './prepared-statements.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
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

const getSummariesStatement = memoizeStatement((database) =>
  database
    .select(summaryColumns)
    .from(resources)
    .where(
      and(
        sql`${resources.id} = any(${sql.placeholder('resourceIds')})`,
        isPublished,
      ),
    )
    .prepare('search_summaries'),
)

/** Reads status from `resources`, so an unpublished resource disappears before it leaves the index. */
export async function getPublishedSummaries(
  database: Database,
  resourceIds: Array<string>,
): Promise<Map<string, ResourceSummary>> {
  const rows = await getSummariesStatement(database).execute({ resourceIds })
  return new Map(rows.map((summary) => [summary.id, summary]))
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
        sql`${searchPassages.id} = any(${sql.placeholder('passageIds')})`,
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
