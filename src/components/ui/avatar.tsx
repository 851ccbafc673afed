import { getInitial } from '@kardhara/core/account/member-text.ts'
import { cn } from './class-names.ts'

export function Avatar({
  name,
  className,
}: {
  name: string
  className?: string
}) {
  return (
    <span
      aria-hidden
      className={cn(
        'grid size-8 shrink-0 place-items-center overflow-hidden rounded-full bg-accent-tint font-semibold text-accent',
        className,
      )}
    >
      {getInitial(name)}
    </span>
  )
}
