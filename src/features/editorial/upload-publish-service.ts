import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { AppError } from '@kardhara/core/errors/app-error.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import {
  findUpload,
  listPublishableResources,
  updateUploadState,
} from '#/features/importing/upload-store.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import { publishBatch } from './batch-publish-service.ts'
import type { PushMode } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { EditorDependencies } from './change-service.ts'

export const PUBLISH_UPLOAD_JOB = 'editorial.publishUpload'

interface UploadPublication {
  id: string
  push: PushMode
}

/** A job publishes the file, because a workbook of 22,000 codes outlasts a call's timeout. */
export function requestUploadPublication(
  { database, editorId }: EditorDependencies,
  { id, push }: UploadPublication,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const isRequested = await updateUploadState(transaction, id, {
      from: 'imported',
      to: 'publishing',
    })
    if (!isRequested)
      throw createEditorialError(
        'uploadNotReady',
        `Upload ${id} is not in the state "imported".`,
      )
    await enqueueJob(transaction, PUBLISH_UPLOAD_JOB, { id, push, editorId })
  })
}

export async function publishUpload(
  dependencies: EditorDependencies,
  { id, push }: UploadPublication,
): Promise<void> {
  const upload = await findUpload(dependencies.database, id)
  if (!upload?.report) return
  const { sourceFileId, report } = upload
  try {
    await runLibraryTransaction(dependencies, async (transaction) => {
      const isRequested = await updateUploadState(transaction.database, id, {
        from: 'publishing',
        to: 'imported',
      })
      if (!isRequested) return
      const items = await listPublishableResources(transaction.database, id)
      await publishBatch(transaction, { items, push, sourceFileId })
    })
  } catch (error) {
    // A retry cannot cure a refusal, such as that of an incomplete edition.
    if (!(error instanceof AppError)) throw error
    await updateUploadState(dependencies.database, id, {
      from: 'publishing',
      to: 'refused',
      report: { ...report, outcome: 'refused', reason: error.message },
    })
  }
}
