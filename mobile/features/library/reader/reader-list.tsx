import { formatPosition } from '@kardhara/client/library/reader-rows.ts'
import { useFind } from '@kardhara/client/library/use-find.ts'
import { useReaderTabs } from '@kardhara/client/library/use-reader-tabs.ts'
import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import TextSearch from 'lucide-react-native/icons/text-search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { TabStrip } from '@/components/ui/tab-strip.tsx'
import { Text } from '@/components/ui/text.tsx'
import { SavedCopyNotice } from '@/features/offline/saved-copy-notice.tsx'
import { RateTableOnDate } from '@/features/rates/rate-table-on-date.tsx'
import { FindBar } from './find-bar.tsx'
import { RelatedFooter, RelatedRow, useRelatedTab } from './related-tab.tsx'
import { useReaderText } from './resource-body.tsx'
import { ResourceHeader } from './resource-header.tsx'
import { TextRow } from './text-row.tsx'
import {
  NeighbourLinks,
  ResourceSource,
  TextLead,
} from './text-surroundings.tsx'
import { TAB_STRIP_HEIGHT, useReaderScroll } from './use-reader-scroll.ts'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { ReaderTab } from '@kardhara/client/library/use-reader-tabs.ts'
import type {
  RelatedResource,
  ResourceDetail,
} from '@kardhara/core/library/resource-detail.ts'

type ReaderItem = ReaderRow | RelatedResource

const getItemKey = (item: ReaderItem) =>
  'block' in item ? item.anchor : item.id
const getItemType = (item: ReaderItem) =>
  'block' in item ? item.block.kind : 'related'

/** One virtualised list holds the header and whichever tab is open. */
export function ReaderList({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const params = useLocalSearchParams<{ '#'?: string; tab?: string }>()
  const tabs = useReaderTabs(resource)
  const [tab, setTab] = useState(
    (tabs.find(({ value }) => value === params.tab) ?? tabs[0])?.value ??
      'text',
  )
  const isText = tab === 'text'

  const { rows, headingNotes, onSelect, sheet } = useReaderText(resource)
  const related = useRelatedTab(resource, tab)
  const find = useFind(rows)
  const { listProps, currentIndex, highlightedIndex, scrollToTabs } =
    useReaderScroll<ReaderItem>(rows, params['#'] ?? '', find.activeMatch)

  function selectTab(nextTab: ReaderTab) {
    scrollToTabs()
    find.setIsOpen(false)
    setTab(nextTab)
  }

  const tabStrip = (
    <TabStrip
      label={t('tabs.label')}
      options={tabs}
      value={tab}
      onChange={selectTab}
      trailing={
        isText &&
        rows.length > 0 &&
        !find.isOpen && (
          <IconButton
            icon={TextSearch}
            label={t('find.label')}
            onPress={() => find.setIsOpen(true)}
          />
        )
      }
    />
  )

  return (
    <>
      {find.isOpen && <FindBar find={find} />}
      <View className="flex-1">
        <FlashList<ReaderItem>
          {...listProps}
          data={isText ? rows : related.items}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item, index }) =>
            'block' in item ? (
              <TextRow
                row={item}
                pattern={find.pattern}
                activeMatchIndex={
                  find.activeMatch?.rowIndex === index
                    ? find.activeMatch.matchIndex
                    : undefined
                }
                isHighlighted={index === highlightedIndex}
                onSelect={onSelect}
              />
            ) : (
              <RelatedRow resource={item} />
            )
          }
          ListHeaderComponent={
            <>
              <View className="gap-3 px-4 pt-1 pb-3">
                <SavedCopyNotice
                  procedure="library.read"
                  input={{ path: resource.path }}
                />
                <ResourceHeader resource={resource} />
                <RateTableOnDate path={resource.path} />
                <TextLead
                  resource={resource}
                  headingNotes={headingNotes}
                  onSelect={onSelect}
                />
              </View>
              {currentIndex === null ? (
                tabStrip
              ) : (
                <View style={{ height: TAB_STRIP_HEIGHT }} />
              )}
            </>
          }
          ListFooterComponent={
            isText ? (
              <>
                <ResourceSource resource={resource} />
                <NeighbourLinks resource={resource} />
              </>
            ) : (
              <RelatedFooter resource={resource} tab={tab} related={related} />
            )
          }
        />
        {currentIndex !== null && (
          <View className="absolute top-0 right-0 left-0">
            {tabStrip}
            {isText && (
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="border-b border-line bg-shell px-4 py-1 font-medium text-xs"
              >
                {formatPosition(resource, rows[currentIndex])}
              </Text>
            )}
          </View>
        )}
      </View>
      {sheet}
    </>
  )
}
