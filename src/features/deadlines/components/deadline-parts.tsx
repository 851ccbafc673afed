import { CalendarClock } from 'lucide-react'
import { PathLink } from '#/components/data/path-link.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { DeadlineRow } from '@kardhara/client/deadlines/deadline-rows.ts'
import type { SourceLink } from '@kardhara/core/deadlines/deadline.ts'

export function DateBlock({
  row,
  isLarge,
}: {
  row: DeadlineRow
  isLarge?: boolean
}) {
  return (
    <time
      dateTime={row.dueOn}
      title={`${row.weekday}, ${row.dateLabel}`}
      className={cn(
        'flex shrink-0 flex-col items-center justify-center rounded-card',
        isLarge ? 'size-18' : 'size-12',
        row.tone === 'warning'
          ? 'bg-warning-tint text-warning'
          : 'bg-shell text-ink',
      )}
    >
      <span
        className={cn(
          'leading-none font-semibold tabular-nums',
          isLarge ? 'text-3xl' : 'text-lg/5',
        )}
      >
        {row.day}
      </span>{' '}
      <span className="text-xs font-medium uppercase">{row.month}</span>
    </time>
  )
}

export function SourceLinks({
  links,
  className,
}: {
  links: Array<SourceLink>
  className?: string
}) {
  return (
    <ul className={cn('flex flex-wrap gap-x-3 gap-y-1', className)}>
      {links.map(({ label, path }) => (
        <li key={label}>
          {path ? (
            <PathLink path={path} className="link">
              {label}
            </PathLink>
          ) : (
            <span className="text-muted">{label}</span>
          )}
        </li>
      ))}
    </ul>
  )
}

export function ExtensionNote({
  extension,
}: {
  extension: DeadlineRow['extensions'][number]
}) {
  return (
    <div className="flex min-w-0 grow gap-2 rounded-card bg-warning-tint px-2.5 py-2">
      <CalendarClock className="mt-0.5 shrink-0 text-warning" />
      <div className="min-w-0">
        <p className="font-medium text-warning">{extension.label}</p>
        <SourceLinks links={extension.sourceLinks} />
      </div>
    </div>
  )
}
