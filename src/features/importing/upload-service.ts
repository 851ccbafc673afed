import { randomUUID } from 'node:crypto'
import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import { deleteDiscardedImports } from '#/features/library/import-record-store.ts'
import { importFile } from './import-service.ts'
import { readSourceFileInSubprocess } from './isolated-reader.ts'
import { findSourceFile, upsertSourceFile } from './source-file-store.ts'
import { findUpload, insertUpload, updateUploadState } from './upload-store.ts'
import type { UploadReport } from '@kardhara/core/editorial/editorial-replies.ts'
import type { Database } from '#/db/database.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { FileReading } from './file-reading.ts'
import type { NamedFile } from './source-file-store.ts'

export const PROCESS_UPLOAD_JOB = 'importing.processUpload'
const SAMPLE_COUNT = 5

function enqueueUpload(database: Database, id: string) {
  // One queue runs uploads in turn, which bounds the memory that reading takes.
  return enqueueJob(
    database,
    PROCESS_UPLOAD_JOB,
    { id },
    { queueName: 'uploads' },
  )
}

/** Stores a file and queues a dry run of it. */
export function receiveUpload(
  database: Database,
  file: NamedFile,
  editorId: string,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const id = randomUUID()
    await insertUpload(transaction, {
      id,
      name: file.name,
      editorId,
      sourceFileId: await upsertSourceFile(transaction, file),
    })
    await enqueueUpload(transaction, id)
    return id
  })
}

/** Queues the import, as drafts, of an upload whose dry run has finished. */
export function acceptUpload(database: Database, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const isAccepted = await updateUploadState(transaction, id, {
      from: 'ready',
      to: 'importing',
    })
    if (!isAccepted)
      throw createEditorialError(
        'uploadNotReady',
        `Upload ${id} is not in the state "ready".`,
      )
    await enqueueUpload(transaction, id)
  })
}

function buildReport({
  outcome,
  reason,
  resources,
}: FileReading): UploadReport {
  const samples = resources
    .slice(0, SAMPLE_COUNT)
    .map(({ path, type, number, title }) => ({ path, type, number, title }))
  return {
    outcome,
    reason: reason ?? null,
    resourceCount: resources.length,
    samples,
  }
}

export async function processUpload(
  dependencies: LibraryDependencies,
  id: string,
): Promise<void> {
  const { database } = dependencies
  const upload = await findUpload(database, id)
  if (upload?.state !== 'reading' && upload?.state !== 'importing') return
  const file = await findSourceFile(database, upload.sourceFileId)
  if (!file) return

  const isDryRun = upload.state === 'reading'
  if (!isDryRun) await deleteDiscardedImports(database, file.id)
  const reading = isDryRun
    ? await readSourceFileInSubprocess(file.bytes)
    : await importFile(dependencies, file, { publish: false })
  const successState = isDryRun ? 'ready' : 'imported'
  await updateUploadState(database, id, {
    from: upload.state,
    to: reading.outcome === 'refused' ? 'refused' : successState,
    report: buildReport(reading),
  })
}
