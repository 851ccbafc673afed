import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { listPendingImports } from '#/features/library/import-record-store.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import {
  runLibraryTransaction,
  writeResources,
} from '#/features/library/resource-write-service.ts'
import { pushUpdate, recordUpdate } from '#/features/library/update-service.ts'
import {
  buildResourceUpdate,
  summarizeUpdates,
} from '#/features/library/update-summary.ts'
import { loadEditables, logChanges } from './change-service.ts'
import { findPathsByIds } from './editorial-store.ts'
import { findVisibleChange, markPublished } from './publication.ts'
import type { PushMode } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { Database } from '#/db/database.ts'
import type { ImportRecord } from '#/features/library/import-record-store.ts'
import type { ResourceChange } from '#/features/library/update-summary.ts'
import type { EditorDependencies } from './change-service.ts'

interface Batch {
  items: Array<{ id: string; revision: number }>
  push: PushMode
  /** Leaves the imports of other files waiting. */
  sourceFileId?: string
}

/** A larger batch, such as an FAQ book, is one line in Updates. */
const MAX_LISTED_UPDATE_COUNT = 50

async function applyPendingImports(
  dependencies: EditorDependencies,
  pendingImports: Array<ImportRecord>,
) {
  for (const sourceFileId of new Set(
    pendingImports.map((record) => record.sourceFileId),
  )) {
    const contents = pendingImports.flatMap(
      (record) =>
        (record.sourceFileId === sourceFileId && record.pendingContent) || [],
    )
    await saveResources(dependencies, contents, { publish: true, sourceFileId })
  }
}

async function announceChanges(
  database: Database,
  changes: Array<ResourceChange>,
  push: PushMode,
) {
  const updatesByMode = {
    each: changes.map(buildResourceUpdate),
    summary: summarizeUpdates(changes),
    none: [],
  }
  for (const update of updatesByMode[
    changes.length > MAX_LISTED_UPDATE_COUNT ? 'summary' : 'each'
  ])
    await recordUpdate(database, update)
  for (const update of updatesByMode[push]) await pushUpdate(database, update)
}

/** Publishes drafts and applies the imports that wait on published resources, all or none. */
export function publishBatch(
  dependencies: EditorDependencies,
  { items, push, sourceFileId }: Batch,
): Promise<{ publishedCount: number }> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction
    const selectedIds = items.map((item) => item.id)
    const pendingImports = await listPendingImports(
      database,
      selectedIds,
      sourceFileId,
    )
    const pendingIds = pendingImports.map((record) => record.resourceId)
    const paths = await findPathsByIds(database, [
      ...selectedIds,
      ...pendingIds,
    ])
    const beforeById = new Map(
      (await loadEditables(database, paths)).map((resource) => [
        resource.id,
        resource,
      ]),
    )
    const staleItem = items.find(
      ({ id, revision }) => beforeById.get(id)?.revision !== revision,
    )
    if (staleItem)
      throw createEditorialError(
        'versionConflict',
        `Resource ${staleItem.id} has changed since revision ${staleItem.revision}.`,
      )

    await writeResources(
      transaction,
      selectedIds
        .flatMap((id) => beforeById.get(id) ?? [])
        .map((resource) => markPublished(resource, clock.now())),
    )
    await applyPendingImports(transaction, pendingImports)

    const changes = (await loadEditables(database, paths)).map((after) => ({
      before: beforeById.get(after.id) ?? after,
      after,
    }))
    await logChanges(transaction, 'published', changes)
    await announceChanges(
      database,
      changes.flatMap(
        ({ before, after }) => findVisibleChange(before, after) ?? [],
      ),
      push,
    )
    return { publishedCount: changes.length }
  })
}
