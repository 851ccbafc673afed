import { between, eq, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import {
  searchDocuments,
  searchPassages,
  searchPostings,
  searchSegments,
  searchVectors,
} from '#/db/schema/search.ts'
import { SEGMENT_SIZE } from './postings.ts'
import { memoizeStatement } from './prepared-statements.ts'
import type { Column } from 'drizzle-orm'
import type { Database } from '#/db/database.ts'

export interface IndexedPassage {
  passageId: number
  blockStart: number
  blockEnd: number
  anchor: string | null
  isTopic: boolean
  resourceId: string
  firstPassageId: number
  /** The number of passages of the resource. */
  passageCount: number
}

/** pgvector's binary format is this header, then big-endian 32-bit floats. */
const VECTOR_HEADER_BYTE_LENGTH = 4

const getVersionsStatement = memoizeStatement((database) =>
  database
    .select()
    .from(searchSegments)
    .orderBy(searchSegments.segment)
    .prepare('search_segment_versions'),
)

export function listSegmentVersions(database: Database) {
  return getVersionsStatement(database).execute()
}

/** Gives each of `segments` a new version, or removes it when it has no passages left. */
export async function renewSegmentVersions(
  transaction: Database,
  segments: ReadonlyArray<number>,
): Promise<void> {
  await transaction
    .delete(searchSegments)
    .where(matchAny(searchSegments.segment, segments))
  await transaction.execute(sql`
    insert into search_segments (segment)
    select segment from unnest(${sql.param(segments)}::int[]) as segment
    where exists (
      select from search_passages
      where id >= segment * ${SEGMENT_SIZE} and id < (segment + 1) * ${SEGMENT_SIZE})`)
}

/** Returns one row for each type, in which `entries` joins the posting lists of `terms`. */
export function listSegmentPostings(database: Database, segment: number) {
  const { type, term, entries } = searchPostings
  return database
    .select({
      type,
      terms: sql<Array<string>>`json_agg(${term} order by ${term})`,
      byteLengths: sql<
        Array<number>
      >`json_agg(length(${entries}) order by ${term})`,
      entries: sql<Buffer>`string_agg(${entries}, '' order by ${term})`,
    })
    .from(searchPostings)
    .where(eq(searchPostings.segment, segment))
    .groupBy(type)
}

function isInSegment(passageId: Column, segment: number) {
  const firstId = segment * SEGMENT_SIZE
  return between(passageId, firstId, firstId + SEGMENT_SIZE - 1)
}

export function listSegmentPassages(
  database: Database,
  segment: number,
): Promise<Array<IndexedPassage>> {
  return database
    .select({
      passageId: searchPassages.id,
      blockStart: searchPassages.blockStart,
      blockEnd: searchPassages.blockEnd,
      anchor: searchPassages.anchor,
      isTopic: searchPassages.isTopic,
      resourceId: searchPassages.resourceId,
      firstPassageId: searchDocuments.firstPassageId,
      passageCount: searchDocuments.passageCount,
    })
    .from(searchPassages)
    .innerJoin(
      searchDocuments,
      eq(searchDocuments.resourceId, searchPassages.resourceId),
    )
    .where(isInSegment(searchPassages.id, segment))
}

/** Returns one row for each type but case law, in which `floats` joins the big-endian vectors of `passageIds`. */
export function listSegmentVectors(database: Database, segment: number) {
  const { type, passageId, embedding } = searchVectors
  return database
    .select({
      type,
      passageIds: sql<
        Array<number>
      >`json_agg(${passageId} order by ${passageId})`,
      floats: sql<Buffer>`string_agg(
        substr(vector_send(${embedding}::vector), ${VECTOR_HEADER_BYTE_LENGTH + 1}), '' order by ${passageId})`,
    })
    .from(searchVectors)
    .where(sql`${isInSegment(passageId, segment)} and ${type} <> 'case_law'`)
    .groupBy(type)
}
