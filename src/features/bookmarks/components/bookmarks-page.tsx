import { Bookmark, BookmarkX } from 'lucide-react'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useBookmarkList } from '@kardhara/client/bookmarks/use-bookmark-list.ts'
import { useBookmark } from '@kardhara/client/bookmarks/use-bookmark.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ButtonLink, IconButton } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { OfflineNotice } from '#/features/offline/components/offline-notice.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

function BookmarkRow({ resource }: { resource: ResourceSummary }) {
  const { t } = useTranslation('bookmarks')
  const { toggleBookmark } = useBookmark(resource)
  const label = t('removeNamed', { title: resource.title })
  return (
    <ResourceRow
      resource={resource}
      actions={
        <IconButton
          icon={BookmarkX}
          label={label}
          title={t('remove')}
          onClick={toggleBookmark}
        />
      }
    />
  )
}

export function BookmarksPage() {
  const { t } = useTranslation(['bookmarks', 'common'])
  const { refresh, ...list } = useBookmarkList()
  useEffect(() => refresh(), [refresh])

  const searchLink = (
    <ButtonLink variant="secondary" path={DESTINATION_PATHS.search}>
      {t('empty.action')}
    </ButtonLink>
  )
  return (
    <Page isPrivate title={t('title')} description={t('description')}>
      {list.syncWarning && (
        <OfflineNotice message={list.syncWarning} retry={refresh} />
      )}
      {list.typeFilter && <Chips {...list.typeFilter} />}
      <ScreenStateView
        state={list.state}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('empty.title')}
            description={t('empty.body')}
            action={searchLink}
          />
        }
      >
        {(resources) => (
          <Card variant="list">
            {resources.map((resource) => (
              <BookmarkRow key={resource.id} resource={resource} />
            ))}
          </Card>
        )}
      </ScreenStateView>
      {list.unavailableNote && <Notice>{list.unavailableNote}</Notice>}
      {list.signInPath && (
        <p className="text-muted">
          {t('invitation')}{' '}
          <PathLink path={list.signInPath} className="link whitespace-nowrap">
            {t('common:actions.signIn')}
          </PathLink>
        </p>
      )}
    </Page>
  )
}
