import { CalendarX } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRateAnswer } from '@kardhara/client/rates/use-rate-answer.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Section } from '#/components/data/page.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { EntryCards } from './entry-card.tsx'
import { RateNotices } from './rate-notices.tsx'
import type { AnyRateAnswer } from '@kardhara/client/rates/use-rate-answer.ts'

export function RateAnswerView({ answer }: { answer: AnyRateAnswer }) {
  const { t } = useTranslation('rates')
  const view = useRateAnswer(answer)
  const [isGeneralOpen, setIsGeneralOpen] = useState(false)

  return (
    <>
      <Section
        title={view.title}
        action={
          <p className="text-right text-xs text-muted">{view.checkedLabel}</p>
        }
      >
        <RateNotices notices={view.notices} />
        {view.rateFilter && (
          <>
            <p className="text-muted">{t('answer.choose')}</p>
            <Chips {...view.rateFilter} className="print:hidden" />
          </>
        )}
        {view.flags.length > 0 && (
          <p className="flex flex-wrap gap-2">
            {view.flags.map((flag) => (
              <Badge key={flag} tone="accent">
                {flag}
              </Badge>
            ))}
          </p>
        )}
        {view.emptyHint ? (
          <EmptyState
            role="status"
            icon={CalendarX}
            tone="rate"
            title={t('answer.noRate')}
            description={view.emptyHint}
          />
        ) : (
          <EntryCards cards={view.cards} />
        )}
        <RateNotices notices={view.footnotes} />
      </Section>
      {view.supplements.map(({ title, cards }) => (
        <Section key={title} title={title}>
          <EntryCards cards={cards} />
        </Section>
      ))}
      {view.general && (
        <Disclosure
          summary={view.general.title}
          onToggle={(event) => setIsGeneralOpen(event.currentTarget.open)}
        >
          <p className="mb-3 text-muted">{t('answer.generalHint')}</p>
          {isGeneralOpen && <EntryCards cards={view.general.cards} />}
        </Disclosure>
      )}
    </>
  )
}
