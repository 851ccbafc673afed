import { PathLink } from '#/components/data/path-link.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { InstructionCard } from '@kardhara/client/rates/editing/instruction-cards.ts'

/** With `isLinked`, each instruction is shortened and opens its form. */
export function InstructionList({
  cards,
  isLinked,
}: {
  cards: Array<InstructionCard>
  isLinked?: boolean
}) {
  return (
    <Card variant="list">
      {cards.map(({ editorPath, title, subtitle, badge, text, remark }) => (
        <div
          key={editorPath}
          className="flex flex-col gap-1.5 px-4 py-3 wrap-anywhere"
        >
          <p className="flex flex-wrap items-center gap-2 font-medium">
            {isLinked ? (
              <PathLink path={editorPath} className="link">
                {title}
              </PathLink>
            ) : (
              title
            )}
            <Badge tone={badge.tone}>{badge.label}</Badge>
          </p>
          <p className="text-xs text-muted">{subtitle}</p>
          {text && (
            <p
              className={cn(
                'border-l-2 pl-3 font-serif whitespace-pre-line',
                isLinked && 'line-clamp-2',
              )}
            >
              {text}
            </p>
          )}
          {remark && <p className="text-warning">{remark}</p>}
        </div>
      ))}
    </Card>
  )
}
