import { useTextExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { cn } from '#/components/ui/class-names.ts'
import type { Expander } from '@kardhara/client/rates/use-excerpts.ts'

export function ExpanderButton({
  expander,
  className,
}: {
  expander: Expander | null
  className?: string
}) {
  if (!expander) return null
  return (
    <button
      type="button"
      onClick={expander.toggle}
      className={cn(
        'min-h-6 w-fit text-left font-sans text-sm font-medium text-accent hover:underline pointer-coarse:min-h-11 print:hidden',
        className,
      )}
    >
      {expander.label}
    </button>
  )
}

export function ExpandableText({
  text,
  className,
}: {
  text: string
  className?: string
}) {
  const { paragraphs, expander } = useTextExcerpt(text)
  return (
    <div className={cn('flex min-w-0 flex-col gap-1 wrap-anywhere', className)}>
      {paragraphs.map((paragraph, index) => (
        <p
          key={index}
          className={cn(
            paragraph.depth === 1 && 'pl-5',
            paragraph.depth > 1 && 'pl-10',
          )}
        >
          {paragraph.text}
        </p>
      ))}
      <ExpanderButton expander={expander} />
    </div>
  )
}
