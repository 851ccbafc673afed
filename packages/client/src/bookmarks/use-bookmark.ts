import { MAX_BOOKMARK_COUNT } from '@kardhara/core/bookmarks/bookmark-entries.ts'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { useStoreState } from '../state/observable-store.ts'
import { getBookmarkService } from './bookmark-service.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

/** The state and action of one resource's bookmark control. */
export function useBookmark(resource: ResourceSummary) {
  const { t } = useTranslation(['bookmarks', 'common'])
  const client = useAppClient()
  const { showToast } = client.platform
  const { activeBookmarks, setBookmarked } = getBookmarkService(client)
  const bookmarks = useStoreState(activeBookmarks) ?? []
  const bookmark = bookmarks.find(
    ({ resourceId }) => resourceId === resource.id,
  )
  const reportFailure = () => showToast(t('saveFailed'))

  async function addBookmark() {
    if (bookmarks.length >= MAX_BOOKMARK_COUNT)
      return showToast(t('limitReached', { limit: MAX_BOOKMARK_COUNT }))
    await setBookmarked(resource, true)
    showToast(t('added'))
  }

  async function removeBookmark(createdAt: string) {
    await setBookmarked(resource, false)
    const undoRemoval = () =>
      void setBookmarked(resource, true, createdAt).catch(reportFailure)
    showToast(t('removed'), {
      action: { label: t('common:actions.undo'), onPress: undoRemoval },
    })
  }

  return {
    isBookmarked: bookmark !== undefined,
    label: t(bookmark ? 'remove' : 'add'),
    toggleBookmark: () =>
      void (
        bookmark ? removeBookmark(bookmark.createdAt) : addBookmark()
      ).catch(reportFailure),
  }
}
