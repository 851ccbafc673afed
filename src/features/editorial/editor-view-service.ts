import { formatBody } from '@kardhara/core/library/blocks.ts'
import { runAndRollBack } from '#/db/database.ts'
import { buildEditorFileUrl } from '#/features/importing/file-access-service.ts'
import { createDetailReader } from '#/features/library/detail-service.ts'
import { listPendingImports } from '#/features/library/import-record-store.ts'
import { buildPushContent } from '#/features/library/update-service.ts'
import { getVersion } from './change-service.ts'
import { listChanges } from './change-store.ts'
import { saveResource } from './edit-service.ts'
import { convertContentToForm } from './form-conversion.ts'
import type { SaveInput } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { SessionDependencies } from '#/features/account/session-service.ts'
import type { EditableResource, EditorDependencies } from './change-service.ts'

/** Builds all that the Resource Editor shows. */
export async function buildEditorView(
  dependencies: SessionDependencies,
  resource: EditableResource,
  sessionId: string,
) {
  const { database } = dependencies
  const pendingImports = await listPendingImports(database, [resource.id])
  const pendingImport = pendingImports.findLast(
    (record) => record.resourceId === resource.id,
  )
  const originalFileId =
    pendingImport?.sourceFileId ??
    (resource.content.isReferenceOnly ? null : resource.sourceFileId)
  return {
    id: resource.id,
    version: getVersion(resource),
    revision: resource.revision,
    isPublished: resource.publishedAt !== null,
    isDeletable: !resource.publishedAt && !resource.overrides?.isUnpublished,
    reviewReason: resource.reviewReason,
    form: convertContentToForm(resource.content, resource.statusCauses),
    originalUrl:
      originalFileId &&
      (await buildEditorFileUrl(dependencies, originalFileId, sessionId)),
    pendingImport: pendingImport?.pendingContent
      ? {
          body: formatBody(pendingImport.pendingContent.blocks),
          resourceCount: new Set(
            pendingImports.map((record) => record.resourceId),
          ).size,
        }
      : null,
    changes: await listChanges(database, resource.id),
  }
}

/** Publishes the form in a transaction that is rolled back, so the preview is exactly what readers would get. */
export function previewResource(
  dependencies: EditorDependencies,
  input: SaveInput,
) {
  return runAndRollBack(dependencies.database, async (database) => {
    const { resource, update } = await saveResource(
      { ...dependencies, database },
      { ...input, publish: true },
    )
    return {
      detail: await createDetailReader(database)(resource.content.path),
      push: update && buildPushContent(update),
    }
  })
}
