import { fetchSummaries } from './fetch-summaries.ts'
import { NETWORK_ONLY } from './offline-link.ts'
import { buildSavedCopy } from './saved-copies.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { AppClient } from '../app-client.ts'

/** Stays well inside the server's request limit. The next refresh continues. */
const MAX_PREFETCH_COUNT = 50
/** One refusal can be an oversized text, but several mean that the cache is full. */
const MAX_REFUSED_COUNT = 3

/** Deletes the copies of unpublished resources, renews changed ones, and downloads bookmarked texts that are missing. */
export async function refreshSavedCopies(
  { trpcClient, offlineCache, clock }: AppClient,
  getBookmarkedResources: () => Array<ResourceSummary>,
): Promise<void> {
  async function downloadCopy({ path }: ResourceSummary, isPrefetch: boolean) {
    const detail = await trpcClient.library.read.query({ path }, NETWORK_ONLY)
    // The member may have signed out during the download.
    if (
      isPrefetch &&
      !getBookmarkedResources().some(({ id }) => id === detail.id)
    )
      return false
    return offlineCache.saveCopy(
      buildSavedCopy('library.read', { path }, detail, clock.now()),
      { isPrefetch },
    )
  }

  const savedResources = (await offlineCache.listEntries()).flatMap(
    (entry) => entry.resource ?? [],
  )
  const savedIds = new Set(savedResources.map(({ id }) => id))
  const summariesById = await fetchSummaries(trpcClient, [...savedIds])
  await offlineCache.removeCopies(
    ({ resource }) =>
      resource !== null &&
      savedIds.has(resource.id) &&
      !summariesById.has(resource.id),
  )

  for (const saved of savedResources) {
    const present = summariesById.get(saved.id)
    if (
      present &&
      (present.updatedAt !== saved.updatedAt ||
        present.displayStatus !== saved.displayStatus)
    ) {
      await downloadCopy(present, false)
    }
  }

  let refusedCount = 0
  const missingResources = getBookmarkedResources().filter(
    ({ id }) => !savedIds.has(id),
  )
  for (const resource of missingResources.slice(0, MAX_PREFETCH_COUNT)) {
    if (!(await downloadCopy(resource, true))) refusedCount += 1
    if (refusedCount === MAX_REFUSED_COUNT) return
  }
}
