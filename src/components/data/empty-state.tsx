import { Inbox } from 'lucide-react'
import { TONE_CLASSES, cn } from '../ui/class-names.ts'
import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import type { Tone } from '@kardhara/tokens/colors.ts'

interface EmptyStateProps extends ComponentProps<'div'> {
  title: string
  description?: string
  icon?: LucideIcon
  tone?: Tone
  action?: ReactNode
  /** Makes `title` the page's heading, where the state is all that the page shows. */
  isPageHeading?: boolean
}

export function EmptyState({
  title,
  description,
  icon: Icon = Inbox,
  tone = 'accent',
  action,
  isPageHeading,
  className,
  ...props
}: EmptyStateProps) {
  const Title = isPageHeading ? 'h1' : 'p'
  return (
    <div
      className={cn(
        'flex flex-col items-center gap-4 rounded-summary border border-dashed border-line-strong/50 px-6 py-12 text-center',
        className,
      )}
      {...props}
    >
      <span
        className={cn(
          'grid size-12 place-items-center rounded-2xl',
          TONE_CLASSES[tone],
        )}
      >
        <Icon className="size-6 fill-current/15" strokeWidth={1.75} />
      </span>
      <div className="flex max-w-sm flex-col gap-1">
        <Title className="text-base font-medium">{title}</Title>
        {description && <p className="text-muted">{description}</p>}
      </div>
      {action && (
        <div className="flex flex-wrap justify-center gap-2">{action}</div>
      )}
    </div>
  )
}
