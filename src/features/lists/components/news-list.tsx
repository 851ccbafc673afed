import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { Card } from '#/components/ui/card.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export function NewsList({ items }: { items: Array<ResourceSummary> }) {
  return (
    <Card variant="list">
      {items.map((item) => (
        <PathLink
          key={item.id}
          path={item.path}
          className="flex flex-col gap-1 px-4 py-3 -outline-offset-2 transition-colors hover:bg-ink/3"
        >
          <span className="line-clamp-2 font-medium">{item.title}</span>
          <span className="text-xs text-muted">
            {formatResourceByline(item)}
          </span>
        </PathLink>
      ))}
    </Card>
  )
}
