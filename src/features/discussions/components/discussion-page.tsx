import { useParams } from '@tanstack/react-router'
import { ArrowLeft, WifiOff } from 'lucide-react'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import {
  useDiscussion,
  useReplies,
} from '@kardhara/client/discussions/use-discussion.ts'
import { usePostActions } from '@kardhara/client/discussions/use-post-actions.ts'
import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import { useIsOnline } from '@kardhara/client/state/use-is-online.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { Page, PageFrame, Section } from '#/components/data/page.tsx'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { useOpenPath } from '#/components/data/use-open-path.ts'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { SkeletonRows } from '#/components/ui/skeleton.tsx'
import { ReplyForm } from './reply-form.tsx'
import { PostView } from './post-view.tsx'
import { PostDialogs } from './post-dialogs.tsx'
import { PollCard } from './poll-card.tsx'
import { MissingDiscussion } from './missing-discussion.tsx'
import type { DiscussionDetail } from '@kardhara/core/discussions/discussion.ts'

function Thread({ discussion }: { discussion: DiscussionDetail }) {
  const { t } = useTranslation('discussions')
  const { id, post, poll, replyCount } = discussion
  const openPath = useOpenPath()
  const threadRef = useRef<HTMLDivElement>(null)
  const replies = useReplies(id, () =>
    threadRef.current?.scrollIntoView({ block: 'end' }),
  )
  const actions = usePostActions(discussion, {
    openPath,
    onDiscussionGone: () => openPath('/discussions'),
  })

  return (
    <div
      ref={threadRef}
      className="flex min-w-0 grow scroll-mb-6 flex-col gap-6"
    >
      {post ? (
        <Card variant="list">
          <PostView post={post} actions={actions.listActions(post)} />
          {poll && <PollCard discussionId={id} poll={poll} />}
        </Card>
      ) : (
        <Notice>{t('closed')}</Notice>
      )}
      <Section
        title={
          replyCount > 0
            ? t('replyCount', { count: replyCount })
            : t('noReplies')
        }
      >
        <ScreenStateView
          state={replies.state}
          loading={replyCount > 0 && <SkeletonRows rowCount={1} />}
        >
          {(posts) => (
            <Card variant="list">
              {posts.map((reply) => (
                <PostView
                  key={reply.replyId}
                  post={reply}
                  actions={actions.listActions(reply)}
                />
              ))}
            </Card>
          )}
        </ScreenStateView>
        <ShowMore {...replies} />
      </Section>
      {post && <ReplyForm discussionId={id} onSaved={replies.showLastReply} />}
      <PostDialogs {...actions} />
    </div>
  )
}

function DiscussionLayout({ discussion }: { discussion: DiscussionDetail }) {
  const { t } = useTranslation('discussions')
  const title = usePostLabels().formatTitle(discussion)
  const isOnline = useIsOnline()
  const { resource } = discussion

  return (
    <PageFrame width="column" className={resource ? 'xl:max-w-262' : undefined}>
      <PageHead title={title} />
      <div className="flex flex-col gap-2">
        <ButtonLink
          variant="ghost"
          size="sm"
          icon={ArrowLeft}
          path="/discussions"
          className="-ml-2.5 self-start"
        >
          {t('all')}
        </ButtonLink>
        <h1 className="max-w-180 text-2xl font-semibold tracking-tight">
          {title}
        </h1>
      </div>
      {!isOnline && (
        <Notice role="status" icon={WifiOff}>
          {t('offline')}
        </Notice>
      )}
      <div className="flex flex-col gap-6 xl:flex-row-reverse xl:items-start">
        {resource && (
          <Card
            role="group"
            aria-label={t('form.resource')}
            className="shrink-0 overflow-hidden p-0 xl:w-76"
          >
            <p className="eyebrow px-4 pt-3">{t('form.resource')}</p>
            <ResourceRow resource={resource} />
          </Card>
        )}
        <Thread discussion={discussion} />
      </div>
    </PageFrame>
  )
}

export function DiscussionPage() {
  const { t } = useTranslation('discussions')
  const { id } = useParams({ from: '/discussions/$id/' })
  const state = useDiscussion(id)
  if (state.status === 'ready')
    return <DiscussionLayout key={id} discussion={state.data} />

  return (
    <Page title={t('detailTitle')} width="column">
      <ScreenStateView
        state={state}
        loading={<SkeletonRows rowCount={2} />}
        empty={<MissingDiscussion />}
      >
        {() => null}
      </ScreenStateView>
    </Page>
  )
}
