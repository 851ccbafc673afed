import { Bell, SearchX, X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { Select } from '#/components/ui/select.tsx'
import { OfflineNotice } from '#/features/offline/components/offline-notice.tsx'
import { SavedResourceList } from '#/features/offline/components/saved-resource-list.tsx'
import { ListPagination } from './list-pagination.tsx'
import type { ResourceList } from '@kardhara/client/lists/resource-list.ts'
import type { ReactNode } from 'react'

interface ResourceListPageProps<TItem> {
  list: ResourceList<TItem>
  children: (items: Array<TItem>) => ReactNode
}

function ListBody<TItem>({ list, children }: ResourceListPageProps<TItem>) {
  const { t } = useTranslation(['lists', 'common'])
  const clearButton = (
    <Button variant="secondary" size="sm" icon={X} onClick={list.clearFilters}>
      {t('common:actions.clearFilters')}
    </Button>
  )
  const emptyState =
    list.isFiltered || list.page > 1 ? (
      <EmptyState
        icon={SearchX}
        title={t('noMatches.title')}
        description={t('noMatches.body')}
        action={clearButton}
      />
    ) : (
      <EmptyState
        title={t('nothingPublished.title')}
        action={
          <ButtonLink
            variant="secondary"
            icon={Bell}
            path={DESTINATION_PATHS.notificationSettings}
          >
            {t('nothingPublished.action')}
          </ButtonLink>
        }
      />
    )

  return (
    <ScreenStateView state={list.state} empty={emptyState}>
      {(items) => (
        <>
          <div className="-my-2 flex min-h-8 items-center justify-between gap-3">
            <p role="status" className="text-muted">
              {t(`${list.type}.count`, { count: list.totalCount })}
            </p>
            {list.isFiltered && clearButton}
          </div>
          {children(items)}
          <ListPagination list={list} />
        </>
      )}
    </ScreenStateView>
  )
}

/** The search field, filters and paged rows of one type of resource. */
export function ResourceListPage<TItem>({
  list,
  children,
}: ResourceListPageProps<TItem>) {
  const { t } = useTranslation(['lists', 'common'])
  const { type, state } = list
  const isOffline = state.status === 'offline'
  return (
    <Page
      title={t(`common:typePlural.${type}`)}
      description={t(`${type}.description`)}
    >
      <div role="search" className="flex flex-wrap gap-2 print:hidden">
        {!isOffline && list.categoryFilter && (
          <Chips {...list.categoryFilter} className="w-full pb-2" />
        )}
        <SearchInput
          className="grow-[99] basis-64"
          label={t(`${type}.search`)}
          value={list.searchText}
          onChange={(event) => list.setSearchText(event.target.value)}
        />
        {!isOffline &&
          list.filters.map(({ label, ...filter }) => (
            <Select
              key={label}
              aria-label={label}
              className="max-w-full grow sm:max-w-72"
              {...filter}
            />
          ))}
      </div>
      {isOffline ? (
        <>
          <OfflineNotice
            title={t('common:offline.title')}
            message={t('offline')}
            retry={state.retry}
          />
          <SavedResourceList type={type} query={list.query} />
        </>
      ) : (
        <ListBody list={list}>{children}</ListBody>
      )}
    </Page>
  )
}
