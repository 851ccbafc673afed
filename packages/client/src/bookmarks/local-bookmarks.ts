import {
  getNextChangeTime,
  isLaterChange,
} from '@kardhara/core/bookmarks/bookmark-entries.ts'
import type { BookmarkEntry } from '@kardhara/core/bookmarks/bookmark-entries.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export interface LocalBookmark extends BookmarkEntry {
  /** True until the server has acknowledged this change. */
  isPending: boolean
  /** Null while the resource is unpublished, or its summary has not been fetched. */
  resource: ResourceSummary | null
}

export type BookmarkChange = Omit<LocalBookmark, 'changedAt' | 'isPending'>

function indexByResource<TEntry extends BookmarkEntry>(entries: Array<TEntry>) {
  return new Map(entries.map((entry) => [entry.resourceId, entry]))
}

export function applyChanges(
  bookmarks: Array<LocalBookmark>,
  changes: Array<BookmarkChange>,
  now: Date,
): Array<LocalBookmark> {
  const bookmarksById = indexByResource(bookmarks)
  for (const change of changes) {
    const changedAt = getNextChangeTime(
      now,
      bookmarksById.get(change.resourceId),
    )
    bookmarksById.set(change.resourceId, {
      ...change,
      changedAt,
      isPending: true,
    })
  }
  return [...bookmarksById.values()]
}

/** Merges the reply to a sync that sent `sentChanges`. A change made in the meantime stays pending. */
export function mergeServerEntries(
  bookmarks: Array<LocalBookmark>,
  serverEntries: Array<BookmarkEntry>,
  sentChanges: Array<BookmarkEntry>,
): Array<LocalBookmark> {
  const localById = indexByResource(bookmarks)
  const mergedBookmarks = serverEntries.map((entry) => {
    const local = localById.get(entry.resourceId)
    return local && isLaterChange(local, entry)
      ? { ...local, isPending: true }
      : { ...entry, isPending: false, resource: local?.resource ?? null }
  })

  // A change that was sent and not stored is for a deleted resource, so it is dropped.
  const settledIds = indexByResource([...serverEntries, ...sentChanges])
  const unsentBookmarks = bookmarks.filter(
    ({ resourceId }) => !settledIds.has(resourceId),
  )
  return [
    ...mergedBookmarks,
    ...unsentBookmarks.map((bookmark) => ({ ...bookmark, isPending: true })),
  ]
}

/** Returns the bookmarks that are not removed, newest first. */
export function listActiveBookmarks(
  bookmarks: Array<LocalBookmark>,
): Array<LocalBookmark> {
  return bookmarks
    .filter((bookmark) => !bookmark.isRemoved)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    )
}
