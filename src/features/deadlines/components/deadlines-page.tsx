import { CalendarClock, CalendarPlus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useDeadlineScreen } from '@kardhara/client/deadlines/use-deadline-screen.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page, Section } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { Select } from '#/components/ui/select.tsx'
import { SavedCopyNotice } from '#/features/offline/components/saved-copy-notice.tsx'
import { DeadlineMonths } from './deadline-months.tsx'
import { DateBlock } from './deadline-parts.tsx'
import type { DeadlineRow } from '@kardhara/client/deadlines/deadline-rows.ts'

/** `rows` are all the deadlines of the nearest day. */
function NextDeadlineSummary({ rows }: { rows: Array<DeadlineRow> }) {
  const { t } = useTranslation('deadlines')
  const [first] = rows
  if (!first)
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('noneUpcoming')}
        description={t('noneUpcomingBody')}
      />
    )
  return (
    <Card variant="summary" className="flex items-start gap-5">
      <DateBlock row={first} isLarge />
      <div className="flex min-w-0 flex-col gap-1">
        <h2 className="eyebrow">{t('next')}</h2>
        <p className="flex flex-wrap items-center gap-x-3 text-lg font-semibold">
          {first.weekday}, {first.dateLabel}{' '}
          <Badge tone={first.tone}>{first.timeLeft}</Badge>
        </p>
        {rows.map((row) => (
          <p key={row.id} className="text-muted">
            <span className="font-medium text-ink">
              {row.form} · {row.period}
            </span>{' '}
            · {row.appliesTo}
          </p>
        ))}
      </div>
    </Card>
  )
}

export function DeadlinesPage() {
  const { t } = useTranslation('deadlines')
  const screen = useDeadlineScreen()
  const { stateChoice } = screen
  const exportButton = screen.canExport && (
    <Button
      variant="secondary"
      icon={CalendarPlus}
      isLoading={screen.isExporting}
      onClick={screen.exportCalendar}
    >
      {t('addToCalendar')}
    </Button>
  )
  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={exportButton}
    >
      <SavedCopyNotice procedure="deadlines.list" />
      <div className="flex flex-wrap items-center gap-3">
        <Chips {...screen.filerChoice} />
        {stateChoice && (
          <Select
            aria-label={stateChoice.label}
            options={stateChoice.options}
            value={stateChoice.value}
            onChange={stateChoice.onChange}
            className="w-56"
          />
        )}
      </div>
      <ScreenStateView state={screen.state}>
        {({ nextRows, upcomingMonths, pastMonths, hasLaterMonths }) => (
          <>
            <NextDeadlineSummary rows={nextRows} />
            {upcomingMonths.length > 0 && (
              <Section title={t('upcoming')}>
                <p className="-mt-2 text-muted">{t('caution')}</p>
                <DeadlineMonths months={upcomingMonths} />
                {hasLaterMonths && (
                  <Button
                    variant="secondary"
                    className="self-center"
                    onClick={screen.showLaterMonths}
                  >
                    {t('showLater')}
                  </Button>
                )}
              </Section>
            )}
            {pastMonths.length > 0 && (
              <Disclosure
                summary={
                  <h2 className="text-base font-semibold">{t('past')}</h2>
                }
              >
                <div className="mt-2 flex flex-col gap-3">
                  <DeadlineMonths months={pastMonths} />
                </div>
              </Disclosure>
            )}
          </>
        )}
      </ScreenStateView>
    </Page>
  )
}
