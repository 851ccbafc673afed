import { createReferenceRecord } from '#/features/importing/documents/listing-reader.ts'
import { importFile } from '#/features/importing/import-service.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { PortalError } from './portal-client.ts'
import {
  findHeldDates,
  insertUnseenItems,
  updateItems,
} from './watcher-item-store.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ListingRecord } from '#/features/importing/documents/listing-records.ts'
import type { Portal } from './portal-client.ts'
import type { WatcherItem } from './watcher-item-store.ts'

type ImportDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger'>

const MAX_ATTEMPT_COUNT = 5

/** Queues each record whose id has not been seen. Uploads lag by weeks, so dates say nothing about what is new. */
export async function queueUnseenRecords(
  database: Database,
  records: Array<ListingRecord>,
): Promise<void> {
  const items = records.map((record) => ({
    key: `${record.kind}:${record.id}`,
    record,
    path: createReferenceRecord(record).path,
  }))
  const heldDates = await findHeldDates(
    database,
    items.map(({ path }) => path),
  )
  await insertUnseenItems(
    database,
    items.map((item) => ({
      ...item,
      state:
        heldDates.get(item.path) === item.record.issuedOn
          ? 'skipped'
          : 'pending',
    })),
  )
}

async function downloadAndImport(
  dependencies: ImportDependencies,
  portal: Portal,
  record: ListingRecord,
): Promise<Partial<WatcherItem>> {
  if (!record.filePath)
    return { state: 'failed', reason: 'The portal lists no English file.' }
  const file = await portal.downloadFile(record.filePath)
  const { resources, reason = null } = await importFile(dependencies, file, {
    publish: false,
  })
  const path = resources[0]?.path
  if (!path) return { state: 'failed', reason }

  const reference = createReferenceRecord(record)
  if (reference.path !== path) {
    return {
      state: 'imported',
      path,
      reason: `The portal lists it as ${reference.path}, but its text reads as ${path}.`,
    }
  }
  // The listing supplies the subject and the official link, which the PDF lacks.
  await saveResources(dependencies, [reference], { publish: false })
  return { state: 'imported', reason }
}

/** Imports one item as a draft. Returns false if the attempt failed in a way that a later poll may not. */
export async function importItem(
  dependencies: ImportDependencies,
  portal: Portal,
  item: WatcherItem,
): Promise<boolean> {
  const { database, logger } = dependencies
  try {
    await updateItems(
      database,
      [item.key],
      await downloadAndImport(dependencies, portal, item.record),
    )
    return true
  } catch (error) {
    logger.warn(
      { err: error, key: item.key },
      'The watcher could not import a document',
    )
    const attemptCount = item.attemptCount + 1
    await updateItems(database, [item.key], {
      attemptCount,
      state: attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed',
      reason: describeError(error),
    })
    return false
  }
}

/** An unexpected error's message may hold SQL or paths, so editors get only a pointer to the log. */
export function describeError(error: unknown): string {
  return error instanceof PortalError
    ? error.message
    : "An unexpected error occurred. The server's log has the details."
}
