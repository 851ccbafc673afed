import { TONE_CLASSES, cn } from './class-names.ts'
import type { ComponentProps } from 'react'
import type { Tone } from '@kardhara/tokens/colors.ts'

export function Badge({
  tone = 'neutral',
  className,
  ...props
}: ComponentProps<'span'> & { tone?: Tone }) {
  return (
    <span
      className={cn(
        'inline-flex min-h-5 w-fit shrink-0 items-center gap-1 rounded-full px-2 font-sans text-xs font-medium whitespace-nowrap tabular-nums [&>svg]:size-3',
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  )
}
