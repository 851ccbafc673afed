import { AppError } from '@kardhara/core/errors/app-error.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import { recordUpdate } from '#/features/library/update-service.ts'
import { summarizeUpdates } from '#/features/library/update-summary.ts'
import { saveRateInstrument } from '#/features/rates/rate-replay-service.ts'
import { createRefusedReading } from './file-reading.ts'
import { readSourceFileInSubprocess } from './isolated-reader.ts'
import { upsertSourceFile } from './source-file-store.ts'
import type { SavedResource } from '#/features/library/resource-save-service.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { FileReading } from './file-reading.ts'
import type { NamedFile } from './source-file-store.ts'

export interface ImportResult extends FileReading {
  /** In the order of `resources`. */
  savedResources: Array<SavedResource>
}

function listVisibleChanges({ resources, savedResources }: ImportResult) {
  return savedResources.flatMap(
    ({ id, change, isPublished, wasPublished }, index) => {
      const content = resources[index]
      const isVisibleChange =
        isPublished && (!wasPublished || change === 'updated')
      if (!content || content.isReferenceOnly || !isVisibleChange) return []
      return [
        {
          resource: { ...content, id },
          kind: wasPublished ? ('changed' as const) : ('added' as const),
        },
      ]
    },
  )
}

/** Saves a file and all that was read from it in one transaction. Sends no push. */
export async function saveReading(
  dependencies: LibraryDependencies,
  file: NamedFile,
  reading: FileReading,
  { publish }: { publish: boolean },
): Promise<ImportResult> {
  if (reading.outcome === 'refused') return { ...reading, savedResources: [] }
  try {
    return await runLibraryTransaction(
      dependencies,
      async ({ database, clock }) => {
        const sourceFileId = await upsertSourceFile(
          database,
          file,
          reading.mediaType,
        )
        const savedResources = await saveResources(
          { database, clock },
          reading.resources,
          { publish, sourceFileId },
        )
        for (const instrument of reading.rateInstruments)
          await saveRateInstrument(database, instrument, sourceFileId)

        const result = { ...reading, savedResources }
        for (const update of summarizeUpdates(listVisibleChanges(result)))
          await recordUpdate(database, update)
        return result
      },
    )
  } catch (error) {
    if (!(error instanceof AppError)) throw error
    return { ...createRefusedReading(error.message), savedResources: [] }
  }
}

/** Imports a file from inside the server. */
export async function importFile(
  dependencies: LibraryDependencies,
  file: NamedFile,
  options: { publish: boolean },
): Promise<ImportResult> {
  return saveReading(
    dependencies,
    file,
    await readSourceFileInSubprocess(file.bytes),
    options,
  )
}
