import { CalendarClock } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useNextDeadlines } from '@kardhara/client/deadlines/use-deadlines.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { DateBlock } from './deadline-parts.tsx'

export function NextDeadlines() {
  const { t } = useTranslation('deadlines')
  const allLink = (
    <PathLink path="/deadlines" className="link">
      {t('all')}
    </PathLink>
  )
  return (
    <Section title={t('nextThree')} action={allLink}>
      <ScreenStateView
        state={useNextDeadlines()}
        empty={<EmptyState icon={CalendarClock} title={t('noneUpcoming')} />}
      >
        {(rows) => (
          <Card variant="list">
            {rows.map((row) => (
              <PathLink
                key={row.id}
                path="/deadlines"
                className="flex gap-3 px-4 py-3 -outline-offset-2 hover:bg-ink/3"
              >
                <DateBlock row={row} />
                <div className="min-w-0 grow">
                  <p className="flex flex-wrap items-center justify-between gap-x-2 font-semibold">
                    {row.form} <Badge tone={row.tone}>{row.timeLeft}</Badge>
                  </p>
                  <p>{row.period}</p>
                  <p className="text-xs text-muted">{row.appliesTo}</p>
                  {row.extensions.map(({ label }) => (
                    <p key={label} className="text-xs font-medium text-warning">
                      {label}
                    </p>
                  ))}
                </div>
              </PathLink>
            ))}
          </Card>
        )}
      </ScreenStateView>
    </Section>
  )
}
