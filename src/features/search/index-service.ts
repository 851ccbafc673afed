import { acquireTransactionLock } from '#/db/database.ts'
import { ANALYZER_VERSION } from './document-analysis.ts'
import { buildIndexRows } from './index-rows.ts'
import {
  analyzeIndexTables,
  appendPostings,
  deleteDocuments,
  deletePostings,
  getNextPassageId,
  getPendingResources,
  insertIndexRows,
  listPendingResources,
  listRemovedResourceIds,
} from './index-store.ts'
import {
  PostingList,
  appendPosting,
  getSegment,
  listDocumentSegments,
} from './postings.ts'
import { renewSegmentVersions } from './segment-store.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'

export interface IndexProgress {
  indexedCount: number
  totalCount: number
}

const MAX_BATCH_RESOURCE_COUNT = 1000
const MAX_BATCH_BYTE_COUNT = 600_000

function splitIntoBatches(
  pending: ReadonlyArray<{ id: string; byteCount: number }>,
): Array<Array<string>> {
  const batches: Array<{ ids: Array<string>; byteCount: number }> = []
  for (const { id, byteCount } of pending) {
    const batch = batches.at(-1)
    if (
      batch &&
      batch.ids.length < MAX_BATCH_RESOURCE_COUNT &&
      batch.byteCount < MAX_BATCH_BYTE_COUNT
    ) {
      batch.ids.push(id)
      batch.byteCount += byteCount
    } else {
      batches.push({ ids: [id], byteCount })
    }
  }
  return batches.map(({ ids }) => ids)
}

function withIndexLock(
  database: Database,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'search.index')
    await write(transaction)
  })
}

async function removeFromIndex(
  transaction: Database,
  resourceIds: Array<string>,
): Promise<void> {
  const documents = await deleteDocuments(transaction, resourceIds)
  if (documents.length === 0) return
  const removedIds = new Set(
    documents.map(({ firstPassageId }) => firstPassageId),
  )
  const affectedRows = await deletePostings(
    transaction,
    documents.flatMap(({ terms, type, firstPassageId }) =>
      terms.map((term) => ({
        term,
        type,
        segment: getSegment(firstPassageId),
      })),
    ),
  )
  const remainingRows = affectedRows.flatMap((row) => {
    const bytes: Array<number> = []
    const postings = new PostingList(row)
    for (let index = 0; index < postings.length; index += 1) {
      const firstPassageId = postings.getFirstPassageId(index)
      if (removedIds.has(firstPassageId)) continue
      appendPosting(
        bytes,
        firstPassageId,
        postings.getOrdinal(index),
        postings.getImpact(index),
      )
    }
    return bytes.length > 0 ? { ...row, entries: Buffer.from(bytes) } : []
  })
  await appendPostings(transaction, remainingRows)
  await renewSegmentVersions(transaction, listDocumentSegments(documents))
}

/**
 * Brings the index up to date with the published resources. Each batch is one
 * transaction, so a killed run resumes and concurrent runs share the work.
 */
export async function indexPendingResources(
  { database, embedder }: Pick<Dependencies, 'database' | 'embedder'>,
  onProgress?: (progress: IndexProgress) => void,
): Promise<IndexProgress> {
  const version = {
    analyzerVersion: ANALYZER_VERSION,
    modelId: embedder?.modelId ?? null,
  }
  await withIndexLock(database, async (transaction) =>
    removeFromIndex(transaction, await listRemovedResourceIds(transaction)),
  )

  const pending = await listPendingResources(database, version)
  const batches = splitIntoBatches(pending)
  let indexedCount = 0
  for (const resourceIds of batches) {
    await withIndexLock(database, async (transaction) => {
      const resources = await getPendingResources(
        transaction,
        version,
        resourceIds,
      )
      if (resources.length === 0) return
      await removeFromIndex(
        transaction,
        resources.map(({ id }) => id),
      )
      const nextPassageId = await getNextPassageId(transaction)
      const rows = await buildIndexRows(resources, embedder, nextPassageId)
      await insertIndexRows(transaction, rows)
      await renewSegmentVersions(
        transaction,
        listDocumentSegments(rows.documents),
      )
    })
    indexedCount += resourceIds.length
    onProgress?.({ indexedCount, totalCount: pending.length })
  }
  if (batches.length > 1) await analyzeIndexTables(database)
  return { indexedCount, totalCount: pending.length }
}
