import { formatCode } from '@kardhara/client/codes/code-labels.ts'
import { useListExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { ExpanderButton } from '#/features/rates/components/expandable-text.tsx'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'

const INDENT_CLASSES = ['pl-4', 'pl-8', 'pl-12', 'pl-16']

interface CodeListProps {
  title: string
  codes: ReadonlyArray<CodeSummary & { depth?: number }>
  /** How many to show before "Show all". */
  maxCount?: number
  selectedCode?: string
  getPath?: (summary: CodeSummary) => string
  className?: string
}

export function CodeList({
  title,
  codes,
  maxCount = Infinity,
  selectedCode,
  getPath,
  className,
}: CodeListProps) {
  const { shownItems, expander } = useListExcerpt(codes, maxCount)
  if (codes.length === 0) return null

  return (
    <Section title={title} className={className}>
      <Card variant="list" className="@container">
        {shownItems.map((summary) => (
          <PathLink
            key={summary.code}
            path={getPath?.(summary) ?? summary.path}
            className={cn(
              'flex flex-col gap-x-4 py-2.5 pr-4 -outline-offset-2 transition-colors pointer-coarse:min-h-11 @xs:flex-row',
              INDENT_CLASSES[summary.depth ?? 0],
              summary.code === selectedCode
                ? 'bg-accent-tint'
                : 'hover:bg-ink/3',
            )}
          >
            <span className="shrink-0 font-mono text-accent">
              {formatCode(summary.code)}
            </span>
            <span className="line-clamp-4 wrap-anywhere">
              {summary.description}
            </span>
          </PathLink>
        ))}
        <ExpanderButton expander={expander} className="w-full px-4 py-2.5" />
      </Card>
    </Section>
  )
}
