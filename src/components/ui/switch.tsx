import { useId } from 'react'
import { cn } from './class-names.ts'

interface SwitchProps {
  label: string
  description?: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  disabled?: boolean
  className?: string
}

/** A labelled row that ends in a switch. */
export function Switch({
  label,
  description,
  isChecked,
  onChange,
  disabled,
  className,
}: SwitchProps) {
  const descriptionId = useId()

  return (
    <label
      className={cn(
        'flex min-h-11 items-center justify-between gap-4',
        className,
      )}
    >
      <span className="flex flex-col gap-0.5">
        <span className="font-medium">{label}</span>
        {description && (
          <span id={descriptionId} className="text-muted">
            {description}
          </span>
        )}
      </span>
      <button
        type="button"
        role="switch"
        aria-label={label}
        aria-checked={isChecked}
        aria-describedby={description && descriptionId}
        disabled={disabled}
        onClick={() => onChange(!isChecked)}
        className="group h-6 w-10 shrink-0 rounded-full bg-line-strong p-0.5 transition-colors disabled:opacity-50 aria-checked:bg-accent"
      >
        <span className="block size-5 rounded-full bg-card transition-transform group-aria-checked:translate-x-4" />
      </button>
    </label>
  )
}
