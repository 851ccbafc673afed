import { cn } from './class-names.ts'
import type { ComponentProps } from 'react'
import type { Option } from './select.tsx'

export function Chip({
  isSelected,
  className,
  ...props
}: ComponentProps<'button'> & { isSelected?: boolean }) {
  return (
    <button
      type="button"
      aria-pressed={isSelected}
      className={cn('chip', className)}
      {...props}
    />
  )
}

export interface ChoiceProps<TValue> {
  /** The accessible name of the group. */
  label: string
  options: ReadonlyArray<Option<TValue>>
  value: TValue
  onChange: (value: TValue) => void
  className?: string
}

/** A single choice among chips. They scroll sideways on narrow windows and wrap on wide ones. */
export function Chips<TValue>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<TValue>) {
  return (
    <div
      role="group"
      aria-label={label}
      className={cn(
        '-m-1 flex min-w-0 gap-2 overflow-x-auto p-1 sm:flex-wrap',
        className,
      )}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          isSelected={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}{' '}
          {option.count !== undefined && (
            <span className="text-xs tabular-nums">{option.count}</span>
          )}
        </Chip>
      ))}
    </div>
  )
}
