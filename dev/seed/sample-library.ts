import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import { readHome } from '#/features/library/list-service.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { saveRateVersion } from '#/features/rates/editing/version-service.ts'
import { indexPendingResources } from '#/features/search/index-service.ts'
import { SAMPLE_NEWS_PATH, sampleDocuments } from './sample-documents.ts'
import { sampleProvisions } from './sample-provisions.ts'
import { sampleRateVersions } from './sample-rates.ts'
import type { Dependencies } from '#/dependencies.ts'

export const SAMPLE_NOTICE =
  'Sample library: short paraphrases, not the text of the law.'

/** Fills an empty library with the sample. Returns whether the library holds the sample. */
export async function seedSampleLibrary(
  dependencies: Dependencies,
): Promise<boolean> {
  const { database } = dependencies
  if (!(await readHome(database)).isEmpty)
    return (await findSummariesByPaths(database, [SAMPLE_NEWS_PATH])).length > 0

  await saveResources(dependencies, [...sampleProvisions, ...sampleDocuments], {
    publish: true,
  })
  for (const fields of sampleRateVersions)
    await saveRateVersion(dependencies, { fields })
  await publishStandardCalendar(dependencies)
  await indexPendingResources(dependencies)
  return true
}
