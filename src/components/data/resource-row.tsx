import {
  formatNumberAfterBadge,
  formatResourceByline,
} from '@kardhara/client/library/resource-labels.ts'
import { Badge } from '../ui/badge.tsx'
import { cn } from '../ui/class-names.ts'
import { PathLink } from './path-link.tsx'
import { StatusBadge, TypeBadge } from './resource-badges.tsx'
import type { ComponentProps, ReactNode } from 'react'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

interface ResourceRowProps extends Omit<ComponentProps<'div'>, 'resource'> {
  resource: ResourceSummary
  /** Replaces `resource.path`, as when the row opens at a clause. */
  path?: string
  /** Replaces the type badge, in a list whose rows all have one type. */
  badgeLabel?: string
  /** Replaces `resource.title`, as when words are highlighted. */
  titleContent?: ReactNode
  extraBadge?: ReactNode
  /** Controls at the end of the row, outside its link. */
  actions?: ReactNode
}

/** One resource in a list. `children`, such as a snippet, go beneath the title. */
export function ResourceRow({
  resource,
  path = resource.path,
  badgeLabel,
  titleContent = resource.title,
  extraBadge,
  actions,
  className,
  children,
  ...props
}: ResourceRowProps) {
  const byline = formatResourceByline(resource)

  return (
    <div
      className={cn(
        'flex items-center transition-colors hover:bg-ink/3',
        className,
      )}
      {...props}
    >
      <PathLink
        path={path}
        className="flex min-w-0 grow flex-col gap-1.5 rounded-card px-4 py-3 -outline-offset-2"
      >
        <span className="flex flex-wrap items-center gap-x-2 gap-y-1">
          {badgeLabel ? (
            <Badge>{badgeLabel}</Badge>
          ) : (
            <TypeBadge type={resource.type} />
          )}
          {resource.number && (
            <span className="max-w-full truncate text-xs font-medium text-muted">
              {badgeLabel ? resource.number : formatNumberAfterBadge(resource)}
            </span>
          )}
          <StatusBadge status={resource.displayStatus} />
          {extraBadge}
        </span>
        <span className="line-clamp-2 font-medium">{titleContent}</span>
        {children}
        {byline && (
          <span className="truncate text-xs text-muted">{byline}</span>
        )}
      </PathLink>
      {actions && (
        <div className="flex shrink-0 items-center gap-1 pr-3">{actions}</div>
      )}
    </div>
  )
}
