import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  buildTimeline,
  describeChange,
} from '@kardhara/client/rates/history-timeline.ts'
import { useListExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { Section } from '#/components/data/page.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { Disclosure } from '#/components/ui/disclosure.tsx'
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

export function ChangeRow({ change }: { change: TimelineChange }) {
  return (
    <div className="flex flex-col gap-1 px-4 py-3 wrap-anywhere">
      <p className="flex flex-wrap items-center gap-x-2.5 gap-y-1">
        <Badge tone={change.tone}>{change.label}</Badge>
        <span className="font-semibold tabular-nums">{change.rate}</span>
        <span className="text-xs text-muted">{change.entryNumber}</span>
      </p>
      {change.subject && <p>{change.subject}</p>}
      {change.wording.length > 0 && (
        <p className={cn(change.subject && 'border-l-2 pl-3 text-muted')}>
          {change.wording.map(({ kind, text }, index) => (
            <Fragment key={index}>
              {kind === 'same' && text}
              {kind === 'removed' && (
                <del className="bg-danger-tint text-danger">{text}</del>
              )}
              {kind === 'added' && (
                <ins className="bg-success-tint font-medium text-success no-underline">
                  {text}
                </ins>
              )}{' '}
            </Fragment>
          ))}
        </p>
      )}
    </div>
  )
}

function ChangeList({ changes }: Pick<TimelineEvent, 'changes'>) {
  const { t } = useTranslation('rates')
  const { shownItems, expander } = useListExcerpt(changes, 3)
  return (
    <Card variant="list">
      {shownItems.map((change, index) => (
        <ChangeRow key={index} change={describeChange(t, change)} />
      ))}
      <ExpanderButton expander={expander} className="w-full px-4 py-2.5" />
    </Card>
  )
}

function EventItem({ event }: { event: TimelineEvent }) {
  const { t } = useTranslation('rates')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <li
      aria-current={event.marker ? 'date' : undefined}
      className="relative ml-1.5 flex flex-col gap-2 border-l pb-5 pl-5 last:border-transparent last:pb-0"
    >
      <span
        className={cn(
          'absolute top-1.5 -left-1.5 size-3 rounded-full ring-4',
          event.marker
            ? 'bg-rate ring-rate-tint'
            : 'bg-line-strong ring-canvas',
        )}
      />
      <div className="flex flex-wrap items-center gap-x-3">
        <h3 className="min-h-6 leading-6 font-semibold">{event.date}</h3>
        {event.marker && <Badge tone="rate">{event.marker}</Badge>}
        {event.sources.length > 0 ? (
          <SourceLinks links={event.sources} />
        ) : (
          <span className="text-muted">{t('history.lapsed')}</span>
        )}
      </div>
      {event.changes.length > 0 && <ChangeList changes={event.changes} />}
      {event.rewordings.length > 0 && (
        <Disclosure
          summary={t('history.rewordings', { count: event.rewordings.length })}
          summaryClassName="min-h-7 font-normal text-muted"
          onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}
        >
          {isOpen && <ChangeList changes={event.rewordings} />}
        </Disclosure>
      )}
    </li>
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
  return (
    <Section title={t('history.title')} className="order-last">
      <ol>
        {buildTimeline(t, events, answer).map((event) => (
          <EventItem key={event.date} event={event} />
        ))}
      </ol>
    </Section>
  )
}
