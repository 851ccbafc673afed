import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react'
import { TONE_CLASSES, cn } from './class-names.ts'
import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import type { Tone } from '@kardhara/tokens/colors.ts'

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  rate: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
}

interface NoticeProps extends ComponentProps<'div'> {
  tone?: Tone
  icon?: LucideIcon
  action?: ReactNode
}

export function Notice({
  tone = 'neutral',
  icon: Icon = TONE_ICONS[tone],
  title,
  action,
  className,
  children,
  ...props
}: NoticeProps) {
  return (
    <div
      className={cn(
        'flex flex-wrap items-center gap-x-4 gap-y-2 rounded-card px-3.5 py-3 font-sans text-sm print:border',
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    >
      <div className="flex min-w-0 grow basis-56 gap-2.5">
        <Icon className="mt-0.5" />
        <div className="flex min-w-0 grow flex-col gap-1">
          {title && (
            <p
              className={cn('font-semibold', tone === 'neutral' && 'text-ink')}
            >
              {title}
            </p>
          )}
          {children && <div className="text-ink">{children}</div>}
        </div>
      </div>
      {action}
    </div>
  )
}
