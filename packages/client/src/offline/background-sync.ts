import { focusManager, onlineManager } from '@tanstack/react-query'
import { defineClientService } from '../app-context.ts'
import { getBookmarkService } from '../bookmarks/bookmark-service.ts'
import { createTaskQueue } from '../state/task-queue.ts'
import { refreshSavedCopies } from './refresh-saved-copies.ts'
import { saveViewedQueries } from './viewed-queries.ts'
import type { AppClient } from '../app-client.ts'

const MIN_FOCUS_INTERVAL_MS = 60_000

const getCopyRefreshQueue = defineClientService(createTaskQueue)

/** Brings bookmarks and saved copies up to date. A failure is left to the next refresh. */
export async function refreshDeviceData(client: AppClient): Promise<void> {
  const bookmarks = getBookmarkService(client)
  await bookmarks.refreshBookmarks()
  await getCopyRefreshQueue(client)(() =>
    refreshSavedCopies(client, bookmarks.listResources),
  ).catch(() => undefined)
}

/** Saves what is read, and refreshes at start, sign-in, reconnection and return to the app. Returns a function that stops. */
export function startBackgroundSync(client: AppClient): () => void {
  let refreshedAtMs = 0

  function startRefresh() {
    refreshedAtMs = client.clock.now().getTime()
    void refreshDeviceData(client)
  }

  const unsubscribeFunctions = [
    saveViewedQueries(client),
    client.session.state.subscribe(startRefresh),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) startRefresh()
      // The next screen then tries the server and says that it is offline, while the open one stays as it is.
      else void client.queryClient.invalidateQueries({ refetchType: 'none' })
    }),
    focusManager.subscribe((isFocused) => {
      if (
        isFocused &&
        client.clock.now().getTime() - refreshedAtMs > MIN_FOCUS_INTERVAL_MS
      )
        startRefresh()
    }),
  ]
  if (client.session.state.getState().isLoaded) startRefresh()
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}
