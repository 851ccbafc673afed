import { useNextDeadlines } from '@kardhara/client/deadlines/use-deadlines.ts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { DeadlineSummaries } from './deadline-card.tsx'

const openDeadlines = () => openPath('/deadlines')

export function NextDeadlines() {
  const { t } = useTranslation('deadlines')
  return (
    <Section
      title={t('nextThree')}
      action={
        <Button
          variant="ghost"
          size="compact"
          role="link"
          label={t('all')}
          className="-mr-3"
          onPress={openDeadlines}
        />
      }
    >
      <ScreenStateView
        state={useNextDeadlines()}
        empty={<EmptyState icon={CalendarClock} title={t('noneUpcoming')} />}
      >
        {(rows) => (
          <Card tone="accent" className="gap-4" onPress={openDeadlines}>
            <DeadlineSummaries rows={rows} />
          </Card>
        )}
      </ScreenStateView>
    </Section>
  )
}
