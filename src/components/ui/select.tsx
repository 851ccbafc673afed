import { ChevronDown } from 'lucide-react'
import { cn } from './class-names.ts'
import { CONTROL_CLASSES } from './input.tsx'
import type { ComponentProps } from 'react'

export interface Option<TValue> {
  value: TValue
  label: string
  count?: number
}

export interface SelectProps<TValue> extends Omit<
  ComponentProps<'select'>,
  'value' | 'onChange'
> {
  options: ReadonlyArray<Option<TValue>>
  value: TValue
  onChange: (value: TValue) => void
}

/** A native select. An option's value may be undefined, as for "All years". */
export function Select<TValue extends string | number | null | undefined>({
  options,
  value,
  onChange,
  className,
  ...props
}: SelectProps<TValue>) {
  return (
    <div className={cn('relative', className)}>
      <select
        className={cn(CONTROL_CLASSES, 'appearance-none truncate pr-8')}
        value={value ?? ''}
        onChange={(event) => {
          const option = options[event.target.selectedIndex]
          if (option) onChange(option.value)
        }}
        {...props}
      >
        {options.map((option) => (
          <option key={option.value ?? ''} value={option.value ?? ''}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-1/2 right-2.5 -translate-y-1/2 text-muted" />
    </div>
  )
}
