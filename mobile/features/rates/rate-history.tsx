import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import {
  buildTimeline,
  describeChange,
} from '@kardhara/client/rates/history-timeline.ts'
import { useListExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { RowGroup } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ExpanderButton } from './expandable-text.tsx'
import { SourceLinks } from './source-links.tsx'
import type {
  TimelineChange,
  TimelineEvent,
} from '@kardhara/client/rates/history-timeline.ts'
import type {
  RateHistoryEvent,
  RateReliability,
} from '@kardhara/core/rates/rate-replies.ts'

const SPAN_CLASSES = {
  same: '',
  removed: 'bg-danger-tint text-danger line-through',
  added: 'bg-success-tint font-medium text-success',
}

export function ChangeRow({ change }: { change: TimelineChange }) {
  const { t } = useTranslation('rates')
  const { label, tone, rate, entryNumber, subject, wording } = change
  return (
    <View className="gap-1 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge label={label} tone={tone} />
        <Text className="shrink font-semibold">{rate}</Text>
      </View>
      {subject ? <Text className="text-sm">{subject}</Text> : null}
      {wording.length > 0 && (
        <View className={cn(subject && 'border-l-2 border-line pl-2.5')}>
          <Text
            // A screen reader does not announce strike-through or underline.
            accessibilityLabel={wording
              .map(({ kind, text }) => t(`history.spoken.${kind}`, { text }))
              .join(' ')}
            className={cn('text-sm', subject && 'text-muted')}
          >
            {wording.map(({ kind, text }, index) => (
              <Fragment key={index}>
                <Text variant="inline" className={SPAN_CLASSES[kind]}>
                  {text}
                </Text>{' '}
              </Fragment>
            ))}
          </Text>
        </View>
      )}
      {entryNumber ? (
        <Text className="text-xs text-muted">{entryNumber}</Text>
      ) : null}
    </View>
  )
}

function ChangeList({ changes }: Pick<TimelineEvent, 'changes'>) {
  const { t } = useTranslation('rates')
  const { shownItems, expander } = useListExcerpt(changes, 2)
  return (
    <RowGroup>
      {shownItems.map((change, index) => (
        <ChangeRow key={index} change={describeChange(t, change)} />
      ))}
      {expander && <ExpanderButton expander={expander} className="px-3.5" />}
    </RowGroup>
  )
}

function EventItem({ event }: { event: TimelineEvent }) {
  const { t } = useTranslation('rates')
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center gap-1 pt-1.5">
        <View
          className={cn(
            'h-3 w-3 rounded-sheet',
            event.marker ? 'bg-rate' : 'bg-line-strong',
          )}
        />
        <View className="w-px flex-1 bg-line" />
      </View>
      <View className="flex-1 pb-3">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="font-semibold">{event.date}</Text>
          {event.marker ? <Badge label={event.marker} tone="rate" /> : null}
        </View>
        <SourceLinks links={event.sources} />
        {event.sources.length === 0 && (
          <Text variant="caption" className="py-2">
            {t('history.lapsed')}
          </Text>
        )}
        {event.changes.length > 0 && <ChangeList changes={event.changes} />}
        {event.rewordings.length > 0 && (
          <Disclosure
            summary={t('history.rewordings', {
              count: event.rewordings.length,
            })}
            summaryClassName="font-sans text-sm text-muted"
          >
            <ChangeList changes={event.rewordings} />
          </Disclosure>
        )}
      </View>
    </View>
  )
}

export function RateHistory({
  events,
  answer,
}: {
  events: ReadonlyArray<RateHistoryEvent>
  answer: RateReliability
}) {
  const { t } = useTranslation('rates')
  const timeline = buildTimeline(t, events, answer)
  return (
    <Section title={t('history.title')}>
      <View role="list">
        {timeline.map((event) => (
          <EventItem key={event.date} event={event} />
        ))}
      </View>
    </Section>
  )
}
