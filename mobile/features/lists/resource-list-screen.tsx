import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { LinkButton } from '@/components/ui/link-button.tsx'
import { ChipRow, Chips } from '@/components/ui/chips.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { SelectChip } from '@/components/ui/select.tsx'
import { Text } from '@/components/ui/text.tsx'
import { OfflineNotice } from '@/features/offline/offline-notice.tsx'
import { SavedResourceList } from '@/features/offline/saved-resource-list.tsx'
import type { ResourceList } from '@kardhara/client/lists/resource-list.ts'
import type { ReactNode } from 'react'

function EmptyList({ list }: { list: ResourceList<unknown> }) {
  const { t } = useTranslation(['lists', 'common'])
  return list.isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches.title')}
      message={t('noMatches.body')}
    >
      <Button
        variant="secondary"
        label={t('common:actions.clearFilters')}
        onPress={list.clearFilters}
      />
    </EmptyState>
  ) : (
    <EmptyState title={t('nothingPublished.title')}>
      <LinkButton
        label={t('nothingPublished.action')}
        path={DESTINATION_PATHS.notificationSettings}
      />
    </EmptyState>
  )
}

interface ResourceListScreenProps<TItem> {
  list: ResourceList<TItem>
  renderItem: (item: TItem, index: number) => ReactNode
}

/** The search field, filters and paged rows of one type of resource. */
export function ResourceListScreen<TItem extends { id: string }>({
  list,
  renderItem,
}: ResourceListScreenProps<TItem>) {
  const { t } = useTranslation(['lists', 'common'])
  const { type, state, query, filters, categoryFilter } = list
  return (
    <Screen
      isScrollable={false}
      title={t(`common:typePlural.${type}`)}
      headerActions={
        state.status === 'ready' && (
          <Text
            variant="caption"
            role="status"
            maxFontSizeMultiplier={1.1}
            className="pr-2.5"
          >
            {t(`${type}.count`, { count: list.totalCount })}
          </Text>
        )
      }
    >
      <View className="px-4">
        <View className="pb-1.5">
          <SearchField
            label={t(`${type}.search`)}
            value={list.searchText}
            onChangeText={list.setSearchText}
          />
        </View>
        {state.status !== 'offline' && (
          <>
            {categoryFilter && <Chips {...categoryFilter} />}
            <ChipRow>
              {filters.map((filter) => (
                <SelectChip key={filter.label} {...filter} />
              ))}
            </ChipRow>
          </>
        )}
      </View>
      {state.status === 'offline' ? (
        <SavedResourceList
          type={type}
          query={query}
          notice={
            <OfflineNotice
              title={t('common:offline.title')}
              message={t('offline')}
              retry={state.retry}
            />
          }
        />
      ) : (
        <PagedList
          // A changed filter starts at the top.
          key={[
            query,
            categoryFilter?.value,
            ...filters.map((filter) => filter.value),
          ]
            .filter(Boolean)
            .join()}
          {...list}
          getKey={(item) => item.id}
          renderItem={renderItem}
          empty={<EmptyList list={list} />}
        />
      )}
    </Screen>
  )
}
