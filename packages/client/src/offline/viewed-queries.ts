import {
  buildCopyKey,
  buildSavedCopy,
  isOfflineProcedure,
} from './saved-copies.ts'
import type { Query } from '@tanstack/react-query'
import type { AppClient } from '../app-client.ts'

/**
 * Saves each reply that a screen shows, and returns a function that stops. Watching the query cache
 * and not the network includes server-rendered pages, and leaves out links that were only preloaded.
 */
export function saveViewedQueries({
  queryClient,
  offlineCache,
  servedCopies,
}: AppClient): () => void {
  const savedVersions = new WeakMap<Query, number>()

  function saveQuery(query: Query) {
    const { data, dataUpdatedAt, status } = query.state
    if (
      status !== 'success' ||
      query.getObserversCount() === 0 ||
      savedVersions.get(query) === dataUpdatedAt
    )
      return
    const [segments, options] = query.queryKey as [
      unknown,
      { input?: unknown }?,
    ]
    const procedure = Array.isArray(segments) ? segments.join('.') : ''
    if (!isOfflineProcedure(procedure)) return

    savedVersions.set(query, dataUpdatedAt)
    if (servedCopies.getState()[buildCopyKey(procedure, options?.input)]) return
    void offlineCache.saveCopy(
      buildSavedCopy(procedure, options?.input, data, new Date(dataUpdatedAt)),
    )
  }

  const queryCache = queryClient.getQueryCache()
  queryCache.getAll().forEach(saveQuery)
  return queryCache.subscribe((event) => saveQuery(event.query))
}
