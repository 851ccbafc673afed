import { sql } from 'drizzle-orm'
import {
  boolean,
  customType,
  halfvec,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })
/** Byte order is faster to compare than a locale's, and lets a B-tree serve prefix searches. */
const byteOrderedText = customType<{ data: string }>({
  dataType: () => 'text collate "C"',
})

export const searchDocuments = pgTable('search_documents', {
  /** Not a foreign key: the row must outlive a deleted resource until its postings are removed. */
  resourceId: uuid().primaryKey(),
  type: text().$type<ResourceType>().notNull(),
  contentHash: text().notNull(),
  analyzerVersion: text().notNull(),
  /** The model that made this resource's vectors; null when it has none. */
  modelId: text(),
  /** A resource's passages have consecutive ids. */
  firstPassageId: integer().notNull(),
  passageCount: integer().notNull().default(1),
  terms: text().array().notNull(),
})

export const searchPassages = pgTable(
  'search_passages',
  {
    id: integer().primaryKey(),
    resourceId: uuid()
      .notNull()
      .references(() => searchDocuments.resourceId, { onDelete: 'cascade' }),
    blockStart: integer().notNull(),
    blockEnd: integer().notNull(),
    anchor: text(),
    /** True when the passage was indexed by a topic's phrases in place of `text`. */
    isTopic: boolean().notNull().default(false),
    text: text().notNull(),
  },
  (table) => [index('search_passages_resource').on(table.resourceId)],
)

/** Apart from the passages, so that a scan reads only vectors. */
export const searchVectors = pgTable(
  'search_vectors',
  {
    passageId: integer()
      .primaryKey()
      .references(() => searchPassages.id, { onDelete: 'cascade' }),
    type: text().$type<ResourceType>().notNull(),
    embedding: halfvec({ dimensions: EMBEDDING_DIMENSIONS }).notNull(),
  },
  // One HNSW index with a type filter loses most rows of the small types, so
  // only case law, which grows without bound, has one.
  (table) => [
    index('search_vectors_type')
      .on(table.type)
      .where(sql`type <> 'case_law'`),
    index('search_vectors_case_law')
      .using('hnsw', table.embedding.op('halfvec_ip_ops'))
      .where(sql`type = 'case_law'`),
  ],
)

/** The inverted index. `entries` packs one term's postings for a range of passage ids. */
export const searchPostings = pgTable(
  'search_postings',
  {
    term: byteOrderedText().notNull(),
    type: text().$type<ResourceType>().notNull(),
    segment: integer().notNull(),
    entries: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.term, table.type, table.segment] }),
    index('search_postings_segment').on(table.segment),
  ],
)

/** The library's spellings, for correction and completion. A word counts only while its `term` has postings. */
export const searchWords = pgTable('search_words', {
  word: byteOrderedText().primaryKey(),
  term: byteOrderedText().notNull(),
})

/** Every write to a segment renews its `version`, which tells each server to reload its copy in memory. */
export const searchSegments = pgTable('search_segments', {
  segment: integer().primaryKey(),
  version: uuid().notNull().defaultRandom(),
})
