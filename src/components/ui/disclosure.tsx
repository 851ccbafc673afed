import { ChevronRight } from 'lucide-react'
import { cn } from './class-names.ts'
import type { ComponentProps, ReactNode } from 'react'

interface DisclosureProps extends ComponentProps<'details'> {
  summary: ReactNode
  summaryClassName?: string
}

/** A folded section that opens without JavaScript. */
export function Disclosure({
  summary,
  summaryClassName,
  children,
  ...props
}: DisclosureProps) {
  return (
    <details {...props}>
      <summary
        className={cn(
          'flex min-h-9 items-center gap-2 rounded-control font-medium -outline-offset-2 pointer-coarse:min-h-11 [&::-webkit-details-marker]:hidden',
          summaryClassName,
        )}
      >
        <ChevronRight className="text-muted transition-transform [[open]>summary>&]:rotate-90" />
        {summary}
      </summary>
      {children}
    </details>
  )
}
