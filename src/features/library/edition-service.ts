import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { applyNewestEdition, isProvisionContent } from './edition-selection.ts'
import { listStatuteEditions, upsertEditions } from './edition-store.ts'
import { refreshStatuses } from './status-service.ts'
import { renewLibraryVersion } from './version-store.ts'
import type { Database } from '#/db/database.ts'
import type { ProvisionEdition } from './edition-selection.ts'
import type { Edition } from './edition-store.ts'
import type { LibraryDependencies } from './resource-write-service.ts'
import type { StoredResource } from './stored-resource.ts'

const MAX_MISSING_SHARE = 0.1
const MIN_REFUSED_MISSING_COUNT = 3

/** A file cut short would otherwise blank every provision after the cut. */
function assertEditionComplete(
  editionsByPath: Map<string, Map<string, ProvisionEdition>>,
  editionDate: string,
) {
  const missingCount = [...editionsByPath.values()].filter(
    (editionsByDate) => !editionsByDate.has(editionDate),
  ).length
  if (
    missingCount < MIN_REFUSED_MISSING_COUNT ||
    missingCount <= editionsByPath.size * MAX_MISSING_SHARE
  )
    return
  throw createEditorialError(
    'incompleteEdition',
    `The edition of ${editionDate} lacks ${missingCount} of the statute's ${editionsByPath.size} provisions, so the file looks incomplete.`,
    { missingCount },
  )
}

/**
 * Returns every provision of a statute as it stands once `newEditions` are added.
 * `storedByPath` holds all of the statute's provisions.
 */
export async function mergeStatuteEditions(
  database: Database,
  statutePath: string,
  newEditions: Array<Edition>,
  storedByPath: Map<string, StoredResource>,
): Promise<Array<StoredResource>> {
  const editionsByPath = new Map<string, Map<string, ProvisionEdition>>()
  let statuteDate = ''
  for (const { content, editionDate, sourceFileId } of [
    ...(await listStatuteEditions(database, statutePath)),
    ...newEditions,
  ]) {
    if (!isProvisionContent(content)) continue
    const editionsByDate =
      editionsByPath.get(content.path) ?? new Map<string, ProvisionEdition>()
    editionsByPath.set(
      content.path,
      editionsByDate.set(editionDate, { content, sourceFileId }),
    )
    if (editionDate > statuteDate) statuteDate = editionDate
  }
  if (newEditions.some((edition) => edition.editionDate === statuteDate))
    assertEditionComplete(editionsByPath, statuteDate)

  return [...editionsByPath].flatMap(([path, editionsByDate]) => {
    const stored = storedByPath.get(path)
    return stored
      ? [applyNewestEdition(stored, [...editionsByDate.values()], statuteDate)]
      : []
  })
}

/** `provisionIds` are the provisions that `editions` may have outdated. */
export async function saveEditions(
  dependencies: LibraryDependencies,
  editions: Array<Edition>,
  provisionIds: Array<string>,
): Promise<void> {
  if (editions.length === 0) return
  await upsertEditions(dependencies.database, editions)
  await refreshStatuses(dependencies, provisionIds)
  await renewLibraryVersion(dependencies.database)
}
