import { cn } from './class-names.ts'
import type { ComponentProps } from 'react'

/** A hairline table on a card. Its children are plain `thead` and `tbody` elements. */
export function Table({
  label,
  className,
  ...props
}: ComponentProps<'table'> & { label: string }) {
  return (
    // The wrapper is focusable so that a keyboard can scroll it.
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={cn(
        'relative overflow-x-auto rounded-card bg-card shadow-card print:overflow-visible print:shadow-none',
        className,
      )}
    >
      <table aria-label={label} className="data-table" {...props} />
    </div>
  )
}
