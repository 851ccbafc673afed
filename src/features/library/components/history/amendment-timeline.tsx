import { History } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useTimeline } from '@kardhara/client/library/use-history.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Card } from '#/components/ui/card.tsx'
import { NoteDetails } from '../reader/amendment-notes.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

export function AmendmentTimeline({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const stops = useTimeline(resource)
  if (stops.length === 0)
    return <EmptyState icon={History} title={t('history.noAmendments')} />

  return (
    <ol className="mt-2 ml-1.5">
      {stops.map(({ label, entries }) => (
        <li
          key={label}
          className="relative border-l border-line-strong/40 pb-8 pl-5 last:border-transparent last:pb-0"
        >
          <span className="absolute top-0 -left-[6.5px] size-3 rounded-full border-2 border-warning bg-warning-tint" />
          <h2 className="relative -top-1.5 text-base font-semibold">{label}</h2>
          <Card variant="list">
            {entries.map(({ note, clauseLabel, clausePath }, entryIndex) => (
              <div key={entryIndex} className="flex flex-col gap-1.5 p-4">
                <PathLink path={clausePath} className="link w-fit font-medium">
                  {clauseLabel}
                </PathLink>
                <NoteDetails note={note} />
              </div>
            ))}
          </Card>
        </li>
      ))}
    </ol>
  )
}
