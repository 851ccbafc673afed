import { Search } from 'lucide-react'
import { cn } from './class-names.ts'
import type { ComponentProps } from 'react'

// iOS zooms in on a focused field whose text is under 16 px.
export const CONTROL_CLASSES =
  'min-h-9 w-full min-w-0 rounded-control border border-line-strong/60 bg-card px-3 text-sm text-ink transition-colors placeholder:text-muted hover:border-line-strong focus-visible:-outline-offset-1 disabled:opacity-60 aria-invalid:border-danger aria-invalid:outline-danger pointer-coarse:min-h-11 pointer-coarse:text-base'

export function Input({ className, ...props }: ComponentProps<'input'>) {
  return <input className={cn(CONTROL_CLASSES, className)} {...props} />
}

export function Textarea({ className, ...props }: ComponentProps<'textarea'>) {
  return (
    <textarea
      rows={5}
      className={cn(CONTROL_CLASSES, 'block py-2 leading-relaxed', className)}
      {...props}
    />
  )
}

interface SearchInputProps extends ComponentProps<'input'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string
  inputClassName?: string
}

export function SearchInput({
  label,
  className,
  inputClassName,
  ...props
}: SearchInputProps) {
  return (
    <div className={cn('relative', className)}>
      <Search className="pointer-events-none absolute top-1/2 left-3 -translate-y-1/2 text-muted" />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        className={cn('pl-9', inputClassName)}
        {...props}
      />
    </div>
  )
}
