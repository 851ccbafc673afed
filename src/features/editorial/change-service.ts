import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { findStoredByPaths } from '#/features/library/content-store.ts'
import { listChangedFields } from '#/features/library/editor-overrides.ts'
import { hashValue, isSameValue } from '#/features/library/stored-resource.ts'
import { findLatestSnapshots, insertChanges } from './change-store.ts'
import { findPathsByIds, listStatusCauses } from './editorial-store.ts'
import type { ChangeAction } from '@kardhara/core/editorial/editorial-replies.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { Database } from '#/db/database.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { StoredResource } from '#/features/library/stored-resource.ts'
import type { ChangeRow } from './change-store.ts'

export type EditorDependencies = LibraryDependencies & { editorId: string }

/** A resource with the incoming links that set its status, which editors change on the resource itself. */
export interface EditableResource extends StoredResource {
  statusCauses: ResourceForm['statusCauses']
}

/** A superseding document that arrives leaves `revision` alone, yet a stale form would undo it. */
export function getVersion({
  revision,
  statusCauses,
}: EditableResource): string {
  return `${revision}.${hashValue(statusCauses)}`
}

export async function loadEditables(
  database: Database,
  paths: Array<string>,
): Promise<Array<EditableResource>> {
  const storedByPath = await findStoredByPaths(database, paths)
  const causesByPath = await listStatusCauses(database, paths)
  return [...storedByPath].map(([path, stored]) => ({
    ...stored,
    statusCauses: causesByPath.get(path) ?? [],
  }))
}

export async function loadEditable(
  database: Database,
  { id, version }: { id: string; version?: string },
): Promise<EditableResource> {
  const [editable] = await loadEditables(
    database,
    await findPathsByIds(database, [id]),
  )
  if (!editable)
    throw createCommonError('notFound', `No resource has the id ${id}.`)
  if (version !== undefined && version !== getVersion(editable)) {
    throw createEditorialError(
      'versionConflict',
      `Resource ${id} has changed since version ${version}.`,
    )
  }
  return editable
}

/** Logs changes. A state that an import left, and that is not in the log yet, is logged first so that it can be restored. */
export async function logChanges(
  { database, clock, editorId }: EditorDependencies,
  action: ChangeAction,
  changes: Array<{ before?: EditableResource; after: EditableResource }>,
): Promise<void> {
  const latestSnapshots = await findLatestSnapshots(
    database,
    changes.map(({ after }) => after.id),
  )
  const buildSnapshot = ({
    id,
    content,
    contentHash,
    statusCauses,
  }: EditableResource) => ({
    resourceId: id,
    content,
    contentHash,
    statusCauses,
    createdAt: clock.now(),
  })

  const rows: Array<ChangeRow> = []
  for (const { before, after } of changes) {
    const changedFields: Array<string> = before
      ? listChangedFields(before.content, after.content)
      : []
    if (before && !isSameValue(before.statusCauses, after.statusCauses))
      changedFields.push('status')
    const latestSnapshot = latestSnapshots.get(after.id)
    const isBeforeLogged =
      latestSnapshot?.contentHash === before?.contentHash &&
      isSameValue(latestSnapshot?.statusCauses, before?.statusCauses)
    if (before && changedFields.length > 0 && !isBeforeLogged) {
      rows.push({
        ...buildSnapshot(before),
        action: 'imported',
        changedFields: [],
      })
    }
    rows.push({ ...buildSnapshot(after), action, changedFields, editorId })
  }
  await insertChanges(database, rows)
}
