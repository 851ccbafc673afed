import { and, eq, inArray, isNull, max, ne, or, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { links, resources } from '#/db/schema/library.ts'
import {
  searchDocuments,
  searchPassages,
  searchPostings,
} from '#/db/schema/search.ts'
import { isPublished } from '#/features/library/summary-store.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'
import type { IndexableResource } from './document-analysis.ts'

export interface IndexVersion {
  analyzerVersion: string
  modelId: string | null
}

export type PostingRow = typeof searchPostings.$inferSelect

export interface IndexRows {
  documents: Array<typeof searchDocuments.$inferSelect>
  passages: Array<typeof searchPassages.$inferSelect>
  vectors: Array<{ passageId: number; type: ResourceType; embedding: string }>
  postings: Array<PostingRow>
  termsByWord: Map<string, string>
}

/** Formats `vector` as a pgvector literal, to about the precision of `halfvec`. */
export function formatVector(vector: Float32Array): string {
  return `[${Int16Array.from(vector, (value) => Math.round(value * 1e4)).join('e-4,')}e-4]`
}

/** A server without the model leaves existing vectors alone, so that it never competes with one that has it. */
function isPending({ analyzerVersion, modelId }: IndexVersion) {
  return and(
    isPublished,
    or(
      isNull(searchDocuments.resourceId),
      ne(searchDocuments.contentHash, resources.contentHash),
      ne(searchDocuments.analyzerVersion, analyzerVersion),
      modelId === null
        ? undefined
        : sql`${searchDocuments.modelId} is distinct from ${modelId}`,
    ),
  )
}

export function listPendingResources(
  database: Database,
  version: IndexVersion,
) {
  return database
    .select({
      id: resources.id,
      byteCount: sql<number>`octet_length(${resources.body})`,
    })
    .from(resources)
    .leftJoin(searchDocuments, eq(searchDocuments.resourceId, resources.id))
    .where(isPending(version))
    .orderBy(resources.type, resources.path)
}

function selectIndexableResources(database: Database) {
  return database
    .select({
      id: resources.id,
      path: resources.path,
      type: resources.type,
      number: resources.number,
      title: resources.title,
      contextHeadings: resources.contextHeadings,
      blocks: resources.blocks,
      contentHash: resources.contentHash,
      linkedPaths: sql<
        Array<string>
      >`array(select ${links.toPath} from ${links} where ${links.fromId} = ${resources.id} order by 1)`,
    })
    .from(resources)
    .leftJoin(searchDocuments, eq(searchDocuments.resourceId, resources.id))
}

export function getPendingResources(
  database: Database,
  version: IndexVersion,
  resourceIds: Array<string>,
): Promise<Array<IndexableResource>> {
  return selectIndexableResources(database)
    .where(and(inArray(resources.id, resourceIds), isPending(version)))
    .orderBy(resources.type, resources.path)
}

export function listPublishedResources(
  database: Database,
): Promise<Array<IndexableResource>> {
  return selectIndexableResources(database)
    .where(isPublished)
    .orderBy(resources.path)
}

/** Lists indexed resources that have since been unpublished or deleted. */
export async function listRemovedResourceIds(
  database: Database,
): Promise<Array<string>> {
  const rows = await database
    .select({ id: searchDocuments.resourceId })
    .from(searchDocuments)
    .leftJoin(resources, eq(searchDocuments.resourceId, resources.id))
    .where(or(isNull(resources.id), eq(resources.status, 'draft')))
  return rows.map(({ id }) => id)
}

export function deleteDocuments(
  database: Database,
  resourceIds: Array<string>,
) {
  return database
    .delete(searchDocuments)
    .where(matchAny(searchDocuments.resourceId, resourceIds))
    .returning()
}

/** Binds one column of `rows` as an array parameter, for `unnest`. */
function bindColumn<TRow>(rows: ReadonlyArray<TRow>, column: keyof TRow) {
  return sql.param(rows.map((row) => row[column]))
}

export function deletePostings(
  database: Database,
  keys: ReadonlyArray<Omit<PostingRow, 'entries'>>,
): Promise<Array<PostingRow>> {
  return database
    .delete(searchPostings)
    .where(
      sql`(term, type, segment) in (select * from unnest(
        ${bindColumn(keys, 'term')}::text[], ${bindColumn(keys, 'type')}::text[], ${bindColumn(keys, 'segment')}::int[]))`,
    )
    .returning()
}

export async function appendPostings(
  database: Database,
  rows: ReadonlyArray<PostingRow>,
): Promise<void> {
  await database.execute(sql`
    insert into search_postings (term, type, segment, entries)
    select * from unnest(
      ${bindColumn(rows, 'term')}::text[], ${bindColumn(rows, 'type')}::text[],
      ${bindColumn(rows, 'segment')}::int[], ${bindColumn(rows, 'entries')}::bytea[])
    on conflict (term, type, segment)
    do update set entries = search_postings.entries || excluded.entries`)
}

export async function getNextPassageId(database: Database): Promise<number> {
  const [row] = await database
    .select({ lastId: max(searchPassages.id) })
    .from(searchPassages)
  return (row?.lastId ?? 0) + 1
}

export async function insertIndexRows(
  database: Database,
  { documents, passages, vectors, postings, termsByWord }: IndexRows,
): Promise<void> {
  await database.insert(searchDocuments).values(documents)
  await database.execute(sql`
    insert into search_passages (id, resource_id, block_start, block_end, anchor, text, is_topic)
    select * from unnest(
      ${bindColumn(passages, 'id')}::int[], ${bindColumn(passages, 'resourceId')}::uuid[],
      ${bindColumn(passages, 'blockStart')}::int[], ${bindColumn(passages, 'blockEnd')}::int[],
      ${bindColumn(passages, 'anchor')}::text[], ${bindColumn(passages, 'text')}::text[],
      ${bindColumn(passages, 'isTopic')}::boolean[])`)
  await database.execute(sql`
    insert into search_vectors (passage_id, type, embedding)
    select * from unnest(
      ${bindColumn(vectors, 'passageId')}::int[], ${bindColumn(vectors, 'type')}::text[],
      ${bindColumn(vectors, 'embedding')}::halfvec[])`)
  await appendPostings(database, postings)
  await database.execute(sql`
    insert into search_words (word, term)
    select * from unnest(
      ${sql.param([...termsByWord.keys()])}::text[], ${sql.param([...termsByWord.values()])}::text[]
    ) as spelling (word, term)
    where word ~ '^[a-z]{3,24}$'
    on conflict do nothing`)
}

/** Without fresh statistics after a bulk load, the planner scans whole tables until autovacuum runs. */
export async function analyzeIndexTables(database: Database): Promise<void> {
  await database.execute(
    sql`analyze resources, links, search_documents, search_passages, search_vectors, search_postings, search_words`,
  )
}
