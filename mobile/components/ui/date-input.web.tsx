import { cn } from './class-names.ts'
import { getControlClassName } from './field-frame.tsx'
import type { DateInputProps } from './date-input.tsx'

export function DateInput({ label, value, onChange, error }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={cn(
        getControlClassName(error),
        'box-border min-w-0 flex-1 font-sans text-base text-ink',
      )}
    />
  )
}
