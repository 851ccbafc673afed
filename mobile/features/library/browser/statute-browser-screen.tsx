import {
  MAX_OUTLINE_QUERY_LENGTH,
  STATUTE_OPTIONS,
  useStatuteOutline,
} from '@kardhara/client/library/use-statute-outline.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { ReaderScreen } from '../reader/reader-screen.tsx'
import { ChapterRowView, ProvisionRowView } from './outline-row-view.tsx'
import type { Statute } from '@kardhara/core/library/statutes.ts'

function StatuteOutline({ statute }: { statute: Statute }) {
  const { t } = useTranslation(['reader', 'common'])
  const [query, setQuery] = useState('')
  const outline = useStatuteOutline(statute, query)
  const { state, paging, isSearching } = outline

  const header = (
    <View className="gap-2 px-4 py-2">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Text className="font-serif-semibold">{statute.title}</Text>
          <Text variant="caption">{outline.editionLabel}</Text>
        </View>
        {!isSearching && state.status === 'ready' && (
          <Button
            variant="ghost"
            size="compact"
            className="-mr-3"
            label={outline.toggleAllLabel}
            onPress={outline.toggleAll}
          />
        )}
      </View>
      {outline.isTitleOnly && <Notice message={t('browser.titlesOnly')} />}
    </View>
  )
  const empty = (
    <EmptyState
      icon={isSearching ? SearchX : BookOpen}
      title={outline.emptyTitle}
    >
      {isSearching && (
        <Button
          role="link"
          variant="secondary"
          label={t('browser.searchLibrary')}
          onPress={() => openPath(outline.librarySearchPath)}
        />
      )}
    </EmptyState>
  )

  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          label={outline.searchLabel}
          maxLength={MAX_OUTLINE_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={state.status === 'ready' ? state.data : []}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: row }) =>
          row.kind === 'chapter' ? (
            <ChapterRowView row={row} onToggle={() => outline.toggleRow(row)} />
          ) : (
            <ProvisionRowView
              row={row}
              onToggle={() => outline.toggleRow(row)}
            />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="px-4 pt-2 pb-8">
            <StatePlaceholder state={state} empty={empty} />
            {paging.hasMore && (
              <Button
                variant="secondary"
                label={t('common:actions.showMore')}
                isPending={paging.isLoadingMore}
                onPress={paging.loadMore}
              />
            )}
          </View>
        }
      />
    </>
  )
}

function StatuteBrowser({ basePath }: { basePath: '/acts' | '/rules' }) {
  const { t } = useTranslation(['reader', 'common'])
  const { statute: slug = 'cgst' } = useLocalSearchParams<{
    statute?: string
  }>()
  const [statutePath, setStatutePath] = useState(
    `${basePath}/${slug.toLowerCase()}`,
  )
  const statute = findStatute(statutePath)
  // An amending Act, such as /acts/finance-2021, is a resource.
  if (!statute) return <ReaderScreen path={statutePath} />

  // The kind that was asked for leads, so that its chip is in view.
  const options = [...STATUTE_OPTIONS].sort(
    (left, right) =>
      Number(right.value.startsWith(basePath)) -
      Number(left.value.startsWith(basePath)),
  )
  return (
    <Screen
      title={t(`common:typePlural.${statute.provisionType}`)}
      isScrollable={false}
    >
      <View className="px-4">
        <Chips
          label={t('browser.picker')}
          options={options}
          value={statutePath}
          onChange={setStatutePath}
        />
      </View>
      <StatuteOutline key={statute.path} statute={statute} />
    </Screen>
  )
}

export function ActBrowserScreen() {
  return <StatuteBrowser basePath="/acts" />
}

export function RuleBrowserScreen() {
  return <StatuteBrowser basePath="/rules" />
}
