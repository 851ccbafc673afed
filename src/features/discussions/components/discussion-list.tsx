import { ChartBar, MessageSquare } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildDiscussionPath } from '@kardhara/client/discussions/discussion-paths.ts'
import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { DiscussionSummary } from '@kardhara/core/discussions/discussion.ts'
import type { DiscussionListModel } from '@kardhara/client/discussions/use-discussion-list.ts'
import type { ReactNode } from 'react'

function DiscussionRow({ discussion }: { discussion: DiscussionSummary }) {
  const { t } = useTranslation('discussions')
  const { formatTitle, formatByline } = usePostLabels()

  return (
    <PathLink
      path={buildDiscussionPath(discussion.id)}
      className="flex flex-wrap items-center gap-x-6 gap-y-1.5 px-4 py-3.5 -outline-offset-2 transition-colors hover:bg-ink/3"
    >
      <span className="flex min-w-0 grow basis-64 flex-col gap-1">
        <span
          className={cn(
            'line-clamp-2 font-medium',
            discussion.isRemoved && 'text-muted',
          )}
        >
          {formatTitle(discussion)}
        </span>
        <span className="truncate text-xs text-muted">
          {formatByline(discussion)}
        </span>
      </span>
      <span className="flex items-center gap-3 text-xs text-muted tabular-nums">
        {discussion.hasPoll && (
          <Badge tone="accent">
            <ChartBar />
            {t('poll.label')}
          </Badge>
        )}
        <span className="flex min-w-19 items-center gap-1.5">
          <MessageSquare className="size-3.5" />
          {t('replyCount', { count: discussion.replyCount })}
        </span>
      </span>
    </PathLink>
  )
}

export function DiscussionList({
  list,
  empty,
}: {
  list: DiscussionListModel
  empty: ReactNode
}) {
  return (
    <ScreenStateView state={list.state} empty={empty}>
      {(discussions) => (
        <>
          <Card variant="list">
            {discussions.map((discussion) => (
              <DiscussionRow key={discussion.id} discussion={discussion} />
            ))}
          </Card>
          <ShowMore {...list} />
        </>
      )}
    </ScreenStateView>
  )
}
