import { useDeadlineScreen } from '@kardhara/client/deadlines/use-deadline-screen.ts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { ChipRow, Chips } from '@/components/ui/chips.tsx'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { SelectChip } from '@/components/ui/select.tsx'
import { Text } from '@/components/ui/text.tsx'
import { SavedCopyNotice } from '@/features/offline/saved-copy-notice.tsx'
import { DeadlineCard, DeadlineSummaries } from './deadline-card.tsx'
import type { DeadlineMonth } from '@kardhara/client/deadlines/deadline-rows.ts'

function DeadlineMonths({ months }: { months: Array<DeadlineMonth> }) {
  return months.map(({ heading, rows }) => (
    <View key={heading} className="gap-2 pt-2">
      <Text role="heading" variant="overline">
        {heading}
      </Text>
      <View role="list" className="gap-2">
        {rows.map((row) => (
          <View key={row.id} role="listitem">
            <DeadlineCard row={row} />
          </View>
        ))}
      </View>
    </View>
  ))
}

export function DeadlinesScreen() {
  const { t } = useTranslation('deadlines')
  const screen = useDeadlineScreen()
  const exportButton = screen.canExport && (
    <Button
      variant="ghost"
      size="compact"
      icon={CalendarPlus}
      label={t('addToCalendar')}
      isPending={screen.isExporting}
      className="-mr-3 shrink"
      onPress={screen.exportCalendar}
    />
  )
  return (
    <Screen title={t('title')}>
      <SavedCopyNotice procedure="deadlines.list" />
      <View>
        <Chips {...screen.filerChoice} />
        {screen.stateChoice && (
          <ChipRow>
            <SelectChip {...screen.stateChoice} />
          </ChipRow>
        )}
      </View>
      <ScreenStateView state={screen.state}>
        {({ nextRows, upcomingMonths, pastMonths, hasLaterMonths }) => (
          <>
            {nextRows.length === 0 ? (
              <EmptyState
                icon={CalendarClock}
                title={t('noneUpcoming')}
                message={t('noneUpcomingBody')}
              />
            ) : (
              <>
                <Card tone="accent" className="gap-3">
                  <Text role="heading" variant="overline">
                    {t('next')}
                  </Text>
                  <DeadlineSummaries rows={nextRows} />
                </Card>
                <Section title={t('upcoming')} action={exportButton}>
                  <Text variant="caption">{t('caution')}</Text>
                  <DeadlineMonths months={upcomingMonths} />
                </Section>
              </>
            )}
            {hasLaterMonths && (
              <Button
                variant="secondary"
                label={t('showLater')}
                onPress={screen.showLaterMonths}
              />
            )}
            {pastMonths.length > 0 && (
              <Disclosure summary={t('past')}>
                <DeadlineMonths months={pastMonths} />
              </Disclosure>
            )}
          </>
        )}
      </ScreenStateView>
    </Screen>
  )
}
