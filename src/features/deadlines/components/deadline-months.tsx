import { useTranslation } from 'react-i18next'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { DateBlock, ExtensionNote, SourceLinks } from './deadline-parts.tsx'
import type {
  DeadlineMonth,
  DeadlineRow,
} from '@kardhara/client/deadlines/deadline-rows.ts'

/** Columns on a wide card; one stacked column on a narrow one. */
const COLUMN_CLASSES =
  'min-w-0 grow gap-x-6 gap-y-1.5 @3xl:grid-cols-[minmax(0,5fr)_minmax(0,5fr)_minmax(0,4fr)_6.5rem]'

function DeadlineItem({ row }: { row: DeadlineRow }) {
  return (
    <li className="flex gap-4 px-4 py-3">
      <DateBlock row={row} />
      <div className={cn('grid items-start', COLUMN_CLASSES)}>
        <div>
          <p>
            <span className="font-semibold">{row.form}</span> · {row.period}
          </p>
          <p className="text-muted">{row.title}</p>
        </div>
        <div className="flex flex-col gap-1">
          <p>{row.appliesTo}</p>
          {row.note && <p className="text-xs text-muted">{row.note}</p>}
        </div>
        <SourceLinks links={row.sourceLinks} />
        {row.timeLeft && (
          <Badge tone={row.tone} className="@3xl:justify-self-end">
            {row.timeLeft}
          </Badge>
        )}
        {row.extensions.map((extension) => (
          <div key={extension.label} className="col-span-full">
            <ExtensionNote extension={extension} />
          </div>
        ))}
      </div>
    </li>
  )
}

export function DeadlineMonths({ months }: { months: Array<DeadlineMonth> }) {
  const { t } = useTranslation('deadlines')
  return months.map(({ heading, rows }) => (
    <Card key={heading} variant="list" className="@container">
      <div
        className={cn('grid items-baseline py-2.5 pr-4 pl-20', COLUMN_CLASSES)}
      >
        <h3 className="-ml-16 font-semibold">{heading}</h3>
        {(['appliesTo', 'source'] as const).map((column) => (
          <span
            key={column}
            aria-hidden
            className="hidden text-xs font-medium text-muted @3xl:block"
          >
            {t(`columns.${column}`)}
          </span>
        ))}
      </div>
      <ul className="divide-y">
        {rows.map((row) => (
          <DeadlineItem key={row.id} row={row} />
        ))}
      </ul>
    </Card>
  ))
}
