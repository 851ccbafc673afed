import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import { buildEntryCards } from '@kardhara/client/rates/entry-cards.ts'
import { MAX_RATE_QUERY_LENGTH } from '@kardhara/client/rates/use-rate-lookup.ts'
import { useRateTable } from '@kardhara/client/rates/use-rate-table.ts'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { DateField } from '@/components/ui/date-field.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { SelectChip } from '@/components/ui/select.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EntryCards } from './entry-card.tsx'
import { RateNotices } from './rate-notices.tsx'

export function RateTableScreen() {
  const { t } = useTranslation('rates')
  const { t: translateCommon } = useTranslation('common')
  const { notification } = useLocalSearchParams<{ notification: string }>()
  const {
    state,
    summary,
    notices,
    date,
    versionFilter,
    text,
    setText,
    page,
    setPage,
  } = useRateTable(notification)

  return (
    // A new page mounts a new scroll view, which starts at the top.
    <Screen key={page} title={t('table.title')}>
      <SearchField
        label={t('table.query')}
        maxLength={MAX_RATE_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <View className="flex-row flex-wrap items-end gap-2">
        <View className="grow basis-40">
          <DateField
            label={t('lookup.date')}
            value={date.text}
            onChange={date.setText}
          />
        </View>
        <SelectChip {...versionFilter} />
      </View>
      <RateNotices notices={notices} />
      <ScreenStateView
        state={state}
        empty={<EmptyState title={t('table.empty')} />}
      >
        {({ items, nextPage, isLastRecorded }) => (
          <>
            <Text variant="caption">
              {joinLabels(items[0]?.principalLabel, summary)}
            </Text>
            <EntryCards
              cards={buildEntryCards(t, items, {
                isLastRecorded,
              })}
            />
            <View className="flex-row gap-3">
              {page > 1 && (
                <Button
                  variant="secondary"
                  className="flex-1"
                  label={translateCommon('actions.previous')}
                  onPress={() => setPage(page - 1)}
                />
              )}
              {nextPage !== null && (
                <Button
                  variant="secondary"
                  className="flex-1"
                  label={translateCommon('actions.next')}
                  onPress={() => setPage(nextPage)}
                />
              )}
            </View>
          </>
        )}
      </ScreenStateView>
    </Screen>
  )
}
