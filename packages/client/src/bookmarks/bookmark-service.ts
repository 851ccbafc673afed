import { MAX_CHANGES_PER_SYNC } from '@kardhara/core/bookmarks/bookmark-entries.ts'
import { pickSummary } from '@kardhara/core/library/pick-summary.ts'
import { defineClientService } from '../app-context.ts'
import { fetchSummaries } from '../offline/fetch-summaries.ts'
import { createObservableStore } from '../state/observable-store.ts'
import { createTaskQueue } from '../state/task-queue.ts'
import { createBookmarkStorage } from './bookmark-storage.ts'
import {
  applyChanges,
  listActiveBookmarks,
  mergeServerEntries,
} from './local-bookmarks.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { OwnerId } from './bookmark-storage.ts'

/** The outcome of the latest exchange with the server. */
export type SyncState =
  { status: 'pending' | 'synced' } | { status: 'failed'; error: unknown }

/** Changes are stored on the device first, and reach the account when the server can be reached. */
export const getBookmarkService = defineClientService((client) => {
  const { trpcClient, clock } = client
  const { activeBookmarks, getOwnerId, updateList } =
    createBookmarkStorage(client)
  const syncState = createObservableStore<SyncState>({ status: 'pending' })
  const enqueueSync = createTaskQueue()
  let queuedSync: Promise<void> | undefined

  async function exchangeChanges(ownerId: string) {
    let bookmarks = await updateList(ownerId)
    do {
      const changes = bookmarks
        .filter((bookmark) => bookmark.isPending)
        .slice(0, MAX_CHANGES_PER_SYNC)
        .map(({ resourceId, isRemoved, createdAt, changedAt }) => ({
          resourceId,
          isRemoved,
          createdAt,
          changedAt,
        }))
      const serverEntries = await trpcClient.bookmarks.sync.mutate({ changes })
      bookmarks = await updateList(ownerId, (current) =>
        mergeServerEntries(current, serverEntries, changes),
      )
    } while (bookmarks.some((bookmark) => bookmark.isPending))
  }

  async function refreshSummaries(ownerId: OwnerId) {
    const ids = new Set(
      listActiveBookmarks(await updateList(ownerId)).map(
        ({ resourceId }) => resourceId,
      ),
    )
    const summariesById = await fetchSummaries(trpcClient, [...ids])
    await updateList(ownerId, (bookmarks) =>
      bookmarks.map((bookmark) =>
        ids.has(bookmark.resourceId)
          ? {
              ...bookmark,
              resource: summariesById.get(bookmark.resourceId) ?? null,
            }
          : bookmark,
      ),
    )
  }

  /** Calls made before a queued sync has started share it. */
  function syncBookmarks(): Promise<void> {
    queuedSync ??= enqueueSync(async () => {
      queuedSync = undefined
      try {
        const ownerId = await getOwnerId()
        if (ownerId) await exchangeChanges(ownerId)
        await refreshSummaries(ownerId)
        syncState.setState({ status: 'synced' })
      } catch (error) {
        syncState.setState({ status: 'failed', error })
      }
    })
    return queuedSync
  }

  /** Shows the stored list at once, and then syncs. A failure is reported through `syncState`. */
  async function refreshBookmarks(): Promise<void> {
    await updateList(await getOwnerId()).catch(() => undefined)
    await syncBookmarks()
  }

  /** Resolves once the change is stored on the device. `createdAt` restores a position in the list. */
  async function setBookmarked(
    resource: ResourceSummary,
    isBookmarked: boolean,
    createdAt = clock.now().toISOString(),
  ) {
    const ownerId = await getOwnerId()
    const change = {
      resourceId: resource.id,
      isRemoved: !isBookmarked,
      createdAt,
      resource: isBookmarked ? pickSummary(resource) : null,
    }
    await updateList(ownerId, (bookmarks) =>
      applyChanges(bookmarks, [change], clock.now()),
    )
    if (ownerId) void syncBookmarks()
  }

  /** Syncs, and returns how many of the member's changes the server still lacks. */
  async function flushChanges(): Promise<number> {
    await syncBookmarks()
    const ownerId = await getOwnerId()
    const bookmarks = ownerId ? await updateList(ownerId) : []
    return bookmarks.filter((bookmark) => bookmark.isPending).length
  }

  function listResources(): Array<ResourceSummary> {
    return (activeBookmarks.getState() ?? []).flatMap(
      (bookmark) => bookmark.resource ?? [],
    )
  }

  return {
    activeBookmarks,
    syncState,
    syncBookmarks,
    refreshBookmarks,
    setBookmarked,
    flushChanges,
    listResources,
  }
})
