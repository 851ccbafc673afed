import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { RELATIONS_BY_STATUS } from '@kardhara/core/editorial/resource-form.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { normalizeContent } from '#/features/library/content-normalization.ts'
import {
  NO_OVERRIDES,
  recordEditorChange,
} from '#/features/library/editor-overrides.ts'
import { discardPendingImports } from '#/features/library/import-record-store.ts'
import { deleteResources } from '#/features/library/resource-save-service.ts'
import {
  runLibraryTransaction,
  writeResources,
} from '#/features/library/resource-write-service.ts'
import { announceUpdate } from '#/features/library/update-service.ts'
import { buildResourceUpdate } from '#/features/library/update-summary.ts'
import { loadEditable, logChanges } from './change-service.ts'
import { findChange } from './change-store.ts'
import { convertFormToContent } from './form-conversion.ts'
import { prepareNewResource } from './new-resource-service.ts'
import { findVisibleChange, markPublished } from './publication.ts'
import {
  replaceStatusCauses,
  revertStatusCauses,
} from './status-cause-service.ts'
import type { SaveInput } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { ChangeAction } from '@kardhara/core/editorial/editorial-replies.ts'
import type { Update } from '#/features/library/update-service.ts'
import type { EditableResource, EditorDependencies } from './change-service.ts'

interface VersionedId {
  id: string
  version: string
}

export interface EditResult {
  resource: EditableResource
  /** What subscribers are told, if the edit is one that they would notice. */
  update: Update | null
}

async function commitEdit(
  dependencies: EditorDependencies,
  action: ChangeAction,
  before: EditableResource,
  edited: EditableResource,
): Promise<EditResult> {
  const { database } = dependencies
  await writeResources(dependencies, [edited])
  await replaceStatusCauses(dependencies, edited.content.path, {
    formerCauses: before.statusCauses,
    causes: edited.statusCauses,
  })

  const after = await loadEditable(database, { id: edited.id })
  await logChanges(dependencies, action, [
    { before: before.revision > 0 ? before : undefined, after },
  ])
  const visibleChange = findVisibleChange(before, after)
  const update = visibleChange && buildResourceUpdate(visibleChange)
  if (update) await announceUpdate(database, update)
  return { resource: after, update }
}

async function prepareEdit(
  { database }: EditorDependencies,
  { target, form }: SaveInput,
) {
  if (!target) {
    const { blank, content } = await prepareNewResource(database, form)
    return { before: blank, content }
  }
  const before = await loadEditable(database, target)
  const { path, type } = before.content
  return {
    before,
    content: convertFormToContent({ ...form, path, type }, before.content),
  }
}

export function saveResource(
  dependencies: EditorDependencies,
  input: SaveInput,
): Promise<EditResult> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const { target, form, publish } = input
    if (form.type === 'rate_entry')
      throw createCommonError(
        'invalidInput',
        'Rate entries are generated from rate versions. Edit the version.',
      )
    const { before, content } = await prepareEdit(transaction, input)
    const statusCauses = form.statusCauses.filter((cause) =>
      RELATIONS_BY_STATUS[form.status].includes(cause.relation),
    )
    const edited = {
      ...recordEditorChange(before, normalizeContent(content)),
      statusCauses,
    }
    if (publish && !before.publishedAt)
      return commitEdit(
        transaction,
        'published',
        before,
        markPublished(edited, transaction.clock.now()),
      )
    return commitEdit(
      transaction,
      target ? 'edited' : 'created',
      before,
      edited,
    )
  })
}

export function unpublishResource(
  dependencies: EditorDependencies,
  target: VersionedId,
): Promise<EditResult> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const before = await loadEditable(transaction.database, target)
    const overrides = {
      ...(before.overrides ?? NO_OVERRIDES),
      isUnpublished: true,
    }
    return commitEdit(transaction, 'unpublished', before, {
      ...before,
      overrides,
      publishedAt: null,
    })
  })
}

/** Takes a resource off the review list as it stands, discarding any import that waits on it. */
export function closeReview(
  dependencies: EditorDependencies,
  target: VersionedId,
): Promise<EditResult> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const before = await loadEditable(transaction.database, target)
    await discardPendingImports(transaction.database, before.id)
    return commitEdit(transaction, 'reviewed', before, {
      ...before,
      reviewReason: null,
    })
  })
}

export function restoreChange(
  dependencies: EditorDependencies,
  { changeId, ...target }: VersionedId & { changeId: number },
): Promise<EditResult> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const before = await loadEditable(transaction.database, target)
    const change = await findChange(transaction.database, before.id, changeId)
    if (!change)
      throw createCommonError(
        'notFound',
        `Resource ${before.id} has no change ${changeId}.`,
      )
    return commitEdit(transaction, 'restored', before, {
      ...recordEditorChange(before, change.content),
      statusCauses: await revertStatusCauses(transaction, before, changeId),
    })
  })
}

export function deleteDraft(
  dependencies: EditorDependencies,
  target: VersionedId,
): Promise<void> {
  return runLibraryTransaction(dependencies, async (transaction) => {
    const { publishedAt, overrides, content } = await loadEditable(
      transaction.database,
      target,
    )
    // Readers' bookmarks and discussions may refer to anything that was ever published.
    if (publishedAt || overrides?.isUnpublished) {
      throw createEditorialError(
        'stillPublished',
        `${content.path} has been published, so it cannot be deleted.`,
      )
    }
    await deleteResources(transaction, [content.path])
  })
}
