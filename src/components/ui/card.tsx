import { cn } from './class-names.ts'
import type { ComponentProps } from 'react'

const VARIANT_CLASSES = {
  plain: 'rounded-card p-4 shadow-card',
  summary: 'rounded-summary p-5 shadow-raised',
  /** Holds rows that bring their own padding, with a rule between them. */
  list: 'divide-y overflow-hidden rounded-card shadow-card',
}

export function Card({
  variant = 'plain',
  className,
  ...props
}: ComponentProps<'div'> & { variant?: keyof typeof VARIANT_CLASSES }) {
  return (
    <div
      className={cn(
        'min-w-0 bg-card print:border print:shadow-none',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    />
  )
}
