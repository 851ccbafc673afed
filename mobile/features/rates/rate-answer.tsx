import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useTranslation } from 'react-i18next'
import { useRateAnswer } from '@kardhara/client/rates/use-rate-answer.ts'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { Text } from '@/components/ui/text.tsx'
import { BadgeRow, EntryCards } from './entry-card.tsx'
import { RateNotices } from './rate-notices.tsx'
import type { AnyRateAnswer } from '@kardhara/client/rates/use-rate-answer.ts'

export function RateAnswerView({ answer }: { answer: AnyRateAnswer }) {
  const { t } = useTranslation('rates')
  const {
    title,
    checkedLabel,
    notices,
    footnotes,
    rateFilter,
    flags,
    emptyHint,
    cards,
    supplements,
    general,
  } = useRateAnswer(answer)

  return (
    <>
      <Section title={title}>
        <RateNotices notices={notices} />
        {rateFilter && <Text variant="caption">{t('answer.choose')}</Text>}
        {rateFilter && <Chips {...rateFilter} />}
        <BadgeRow labels={flags} tone="accent" />
        {emptyHint ? (
          <EmptyState
            icon={CalendarX}
            title={t('answer.noRate')}
            message={emptyHint}
          />
        ) : (
          <EntryCards cards={cards} />
        )}
        <RateNotices notices={footnotes} />
        {checkedLabel ? <Text variant="caption">{checkedLabel}</Text> : null}
      </Section>
      {supplements.map((supplement) => (
        <Section key={supplement.title} title={supplement.title}>
          <EntryCards cards={supplement.cards} />
        </Section>
      ))}
      {general && (
        <Disclosure summary={general.title}>
          <Text variant="caption">{t('answer.generalHint')}</Text>
          <EntryCards cards={general.cards} />
        </Disclosure>
      )}
    </>
  )
}
