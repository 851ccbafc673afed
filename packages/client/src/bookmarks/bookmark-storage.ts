import { ACCOUNT_KEY_PREFIX } from '../account/account-storage.ts'
import { decodeMember } from '../account/member.ts'
import { createObservableStore } from '../state/observable-store.ts'
import { parseStoredList } from '../state/stored-json.ts'
import { createTaskQueue } from '../state/task-queue.ts'
import { applyChanges, listActiveBookmarks } from './local-bookmarks.ts'
import type { AppClient } from '../app-client.ts'
import type { LocalBookmark } from './local-bookmarks.ts'

const GUEST_KEY = 'kardhara.bookmarks'

/** A member's id, or null for a guest. */
export type OwnerId = string | null

/** Keeps one list for the guest and one for each member. Signing out deletes the member's by its key prefix. */
export function createBookmarkStorage({
  platform: { storage },
  session,
  offlineCache,
  clock,
}: AppClient) {
  const enqueueTask = createTaskQueue()
  /** Null until storage has been read. */
  const activeBookmarks = createObservableStore<Array<LocalBookmark> | null>(
    null,
  )
  let shownOwnerId: OwnerId = null

  async function getOwnerId(): Promise<OwnerId> {
    return decodeMember(await session.getToken())?.id ?? null
  }

  async function readList(key: string) {
    return parseStoredList<LocalBookmark>(
      await storage.getItem(key),
      ({ resourceId, changedAt }) =>
        typeof resourceId === 'string' && typeof changedAt === 'string',
    )
  }

  async function publishList(
    ownerId: OwnerId,
    bookmarks: Array<LocalBookmark>,
  ) {
    // The saved texts would reveal what the previous member had bookmarked.
    if (shownOwnerId && shownOwnerId !== ownerId)
      await offlineCache.removeCopies((entry) => entry.isBookmarked)
    shownOwnerId = ownerId
    await offlineCache.setBookmarkedIds(
      new Set(bookmarks.map(({ resourceId }) => resourceId)),
    )
    activeBookmarks.setState(bookmarks)
  }

  /**
   * Stores `update(list)` for `ownerId` and returns it. A member's list first takes over the guest's bookmarks.
   * Rejects if the owner has changed, so that a late reply cannot restore an account's data after sign-out.
   */
  function updateList(
    ownerId: OwnerId,
    update = (bookmarks: Array<LocalBookmark>) => bookmarks,
  ) {
    return enqueueTask(async () => {
      const key = ownerId
        ? `${ACCOUNT_KEY_PREFIX}bookmarks.${ownerId}`
        : GUEST_KEY
      const storedBookmarks = await readList(key)
      const guestBookmarks = ownerId ? await readList(GUEST_KEY) : []
      if ((await getOwnerId()) !== ownerId)
        throw new Error(`Bookmark owner is no longer ${ownerId}.`)

      const updatedBookmarks = update(
        applyChanges(storedBookmarks, guestBookmarks, clock.now()),
      )
      // A guest's removals have no other device to reach.
      const text = JSON.stringify(
        ownerId ? updatedBookmarks : listActiveBookmarks(updatedBookmarks),
      )
      if (text !== JSON.stringify(storedBookmarks))
        await offlineCache.writeWithEviction(key, text)
      if (guestBookmarks.length > 0) await storage.removeItem(GUEST_KEY)

      await publishList(ownerId, listActiveBookmarks(updatedBookmarks))
      return updatedBookmarks
    })
  }

  return { activeBookmarks, getOwnerId, updateList }
}
