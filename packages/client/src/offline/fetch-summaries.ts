import type { AppClient } from '../app-client.ts'
import type { VersionedSummary } from './cache-index.ts'

/** Keeps the request line of a GET under 8 kB. */
const BATCH_SIZE = 100

/** Returns the present summary of each resource by id. Unpublished and deleted ones are absent. */
export async function fetchSummaries(
  trpcClient: AppClient['trpcClient'],
  ids: Array<string>,
): Promise<Map<string, VersionedSummary>> {
  const summariesById = new Map<string, VersionedSummary>()
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const summaries = await trpcClient.library.summaries.query({
      ids: ids.slice(start, start + BATCH_SIZE),
    })
    for (const summary of summaries) summariesById.set(summary.id, summary)
  }
  return summariesById
}
