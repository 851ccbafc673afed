import { ShieldCheck } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildDiscussionPath } from '@kardhara/client/discussions/discussion-paths.ts'
import { useReportedPosts } from '@kardhara/client/discussions/use-moderation-lists.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Section } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { AnswerReports } from '#/features/assistant/components/answer-reports.tsx'
import { EditorFrame } from '#/features/editorial/components/editor-frame.tsx'
import { MemberList } from './member-list.tsx'
import type { ReportedPostView } from '@kardhara/client/discussions/use-moderation-lists.ts'

function ReportRow({ post, byline, reasonLabels, actions }: ReportedPostView) {
  const { t } = useTranslation('discussions')
  return (
    <article className="flex flex-col gap-3 p-4">
      <div className="flex flex-wrap items-center gap-2">
        <span className="min-w-0 font-semibold">{post.author.displayName}</span>
        {reasonLabels.map((label) => (
          <Badge key={label} tone="warning">
            {label}
          </Badge>
        ))}
        <span className="text-xs text-muted">{byline}</span>
      </div>
      <blockquote className="max-w-180 overflow-hidden border-l-2 pl-3 whitespace-pre-wrap">
        {post.reportedText}
      </blockquote>
      <div className="flex flex-wrap gap-2">
        {actions.map(({ label, isDestructive, run }) => (
          <Button
            key={label}
            variant="secondary"
            size="sm"
            className={cn(isDestructive && 'text-danger')}
            onClick={run}
          >
            {label}
          </Button>
        ))}
        <ButtonLink
          variant="ghost"
          size="sm"
          path={buildDiscussionPath(post.discussionId)}
        >
          {t('reports.open')}
        </ButtonLink>
      </div>
    </article>
  )
}

function ReportedPosts() {
  const { t } = useTranslation('discussions')
  const { list, buildView, confirmation } = useReportedPosts()
  return (
    <Section title={t('reports.posts')}>
      <ScreenStateView
        state={list.state}
        empty={<EmptyState icon={ShieldCheck} title={t('reports.noPosts')} />}
      >
        {(posts) => (
          <Card variant="list">
            {posts.map((post) => (
              <ReportRow
                key={post.replyId ?? post.discussionId}
                {...buildView(post)}
              />
            ))}
          </Card>
        )}
      </ScreenStateView>
      <ShowMore {...list} />
      <ConfirmationDialog {...confirmation} />
    </Section>
  )
}

export function ReportsPage() {
  const { t } = useTranslation('discussions')
  return (
    <EditorFrame section="reports">
      <ReportedPosts />
      <AnswerReports />
      <Section title={t('suspendedMembers.title')}>
        <MemberList list="suspendedMembers" />
      </Section>
    </EditorFrame>
  )
}
