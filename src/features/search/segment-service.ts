import { decodePostingBlock } from './posting-blocks.ts'
import { getSegment } from './postings.ts'
import {
  listSegmentPassages,
  listSegmentPostings,
  listSegmentVectors,
  listSegmentVersions,
} from './segment-store.ts'
import { decodeVectorBlock } from './vector-blocks.ts'
import type { Database } from '#/db/database.ts'
import type { PostingBlock } from './posting-blocks.ts'
import type { IndexedPassage } from './segment-store.ts'
import type { VectorBlock } from './vector-blocks.ts'

/** The part of the index that a server keeps in memory. A block holds one type's share of one segment. */
export interface SearchIndex {
  postingBlocks: ReadonlyArray<PostingBlock>
  vectorBlocks: ReadonlyArray<VectorBlock>
  findPassage: (passageId: number) => IndexedPassage | undefined
}

interface Segment {
  postingBlocks: Array<PostingBlock>
  vectorBlocks: Array<VectorBlock>
  passagesById: Map<number, IndexedPassage>
}

/** Holds promises, so that concurrent searches share one load. */
type SegmentsByVersion = Map<string, Promise<Segment>>

const segmentsByDatabase = new WeakMap<Database, SegmentsByVersion>()

async function loadSegment(
  database: Database,
  segment: number,
): Promise<Segment> {
  const [postingRows, vectorRows, passages] = await Promise.all([
    listSegmentPostings(database, segment),
    listSegmentVectors(database, segment),
    listSegmentPassages(database, segment),
  ])
  return {
    postingBlocks: postingRows.map((row) => decodePostingBlock(segment, row)),
    vectorBlocks: vectorRows.map(decodeVectorBlock),
    passagesById: new Map(
      passages.map((passage) => [passage.passageId, passage]),
    ),
  }
}

/** Returns the current index, reading from `database` only the segments that have changed since the last call. */
export async function loadSearchIndex(
  database: Database,
): Promise<SearchIndex> {
  const rows = await listSegmentVersions(database)
  const segmentsByVersion: SegmentsByVersion =
    segmentsByDatabase.get(database) ?? new Map<string, Promise<Segment>>()
  segmentsByDatabase.set(database, segmentsByVersion)
  const currentVersions = new Set(rows.map(({ version }) => version))
  for (const version of segmentsByVersion.keys()) {
    if (!currentVersions.has(version)) segmentsByVersion.delete(version)
  }

  const segmentsByNumber = new Map<number, Segment>()
  // One at a time, so that the first load leaves the connection pool to other requests.
  for (const { segment, version } of rows) {
    const loading =
      segmentsByVersion.get(version) ?? loadSegment(database, segment)
    segmentsByVersion.set(version, loading)
    try {
      segmentsByNumber.set(segment, await loading)
    } catch (error) {
      segmentsByVersion.delete(version)
      throw error
    }
  }
  const segments = [...segmentsByNumber.values()]
  return {
    postingBlocks: segments.flatMap(({ postingBlocks }) => postingBlocks),
    vectorBlocks: segments.flatMap(({ vectorBlocks }) => vectorBlocks),
    findPassage: (passageId) =>
      segmentsByNumber.get(getSegment(passageId))?.passagesById.get(passageId),
  }
}
