import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { StatePlaceholder } from './screen-state-view.tsx'
import { usePullToRefresh } from './use-pull-to-refresh.ts'
import type { ScreenState } from '@kardhara/client/state/screen-state.ts'
import type { FlashListRef } from '@shopify/flash-list'
import type { ReactNode, Ref } from 'react'

interface PagedListProps<TItem> {
  state: ScreenState<ReadonlyArray<TItem>>
  getKey: (item: TItem) => string
  renderItem: (item: TItem, index: number) => ReactNode
  /** Scrolls with the rows and stays mounted in every state. */
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactNode
  hasMore?: boolean
  isLoadingMore?: boolean
  loadMore?: () => void
  loadMoreError?: string | null
  /** Called on pull to refresh, for rows that do not come from a query. */
  onRefresh?: () => void
  listRef?: Ref<FlashListRef<TItem>>
}

/** The bottom padding clears a floating button. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 96 }

/** A virtualised list for `<Screen isScrollable={false}>`. Rows are recycled, so keep their state outside them. */
export function PagedList<TItem>({
  state,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  hasMore,
  isLoadingMore,
  loadMore,
  loadMoreError,
  onRefresh,
  listRef,
}: PagedListProps<TItem>) {
  const { t } = useTranslation()
  const refreshProps = usePullToRefresh(onRefresh)
  const isReady = state.status === 'ready'
  return (
    <FlashList
      ref={listRef}
      data={isReady ? state.data : []}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className="pb-2">{renderItem(item, index)}</View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshProps}
      ListHeaderComponent={
        <View className={header ? 'gap-2 py-2' : 'h-2'}>{header}</View>
      }
      ListEmptyComponent={<StatePlaceholder state={state} empty={empty} />}
      ListFooterComponent={
        <View className="gap-3 pt-2">
          {loadMoreError ? (
            <Notice role="alert" tone="danger" message={loadMoreError} />
          ) : null}
          {isReady && hasMore && loadMore && (
            <Button
              variant="secondary"
              label={t('actions.showMore')}
              isPending={isLoadingMore}
              onPress={loadMore}
            />
          )}
          {footer}
        </View>
      }
    />
  )
}
