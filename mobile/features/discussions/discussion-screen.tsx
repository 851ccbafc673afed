import { useReplies } from '@kardhara/client/discussions/use-discussion.ts'
import { usePostActions } from '@kardhara/client/discussions/use-post-actions.ts'
import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import { useIsOnline } from '@kardhara/client/state/use-is-online.ts'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PagedList } from '@/components/data/paged-list.tsx'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { showToast } from '@/components/ui/toast.tsx'
import { goBack, openPath } from '@/navigation/open-path.ts'
import { DiscussionLoader } from './discussion-loader.tsx'
import { PollCard } from './poll-card.tsx'
import { PostCard } from './post-card.tsx'
import { PostMenuSheet, PostSheets } from './post-sheets.tsx'
import { ReplyForm } from './reply-form.tsx'
import type {
  DiscussionDetail,
  Post,
} from '@kardhara/core/discussions/discussion.ts'
import type { FlashListRef } from '@shopify/flash-list'

function Thread({ discussion }: { discussion: DiscussionDetail }) {
  const { t } = useTranslation('discussions')
  const { id, post, poll, resource, replyCount } = discussion
  const { formatTitle } = usePostLabels()
  const isOnline = useIsOnline()
  const listRef = useRef<FlashListRef<Post>>(null)
  const replies = useReplies(id, () => listRef.current?.scrollToEnd())
  const actions = usePostActions(discussion, {
    openPath,
    onDiscussionGone: goBack,
  })
  const [menuPost, setMenuPost] = useState<Post | null>(null)

  function handleReplyPosted() {
    replies.showLastReply()
    showToast(t('replyPosted'))
  }

  const header = (
    <>
      {!isOnline && (
        <Notice role="status" icon={WifiOff} message={t('offline')} />
      )}
      <Text variant="heading" className="pb-1 text-xl">
        {formatTitle(discussion)}
      </Text>
      {post ? (
        <PostCard post={post} onOpenMenu={setMenuPost} />
      ) : (
        <Notice message={t('closed')} />
      )}
      {resource && <ResourceRow resource={resource} />}
      {poll && <PollCard discussionId={id} poll={poll} />}
      <Text role="heading" className="pt-3 font-semibold">
        {replyCount > 0
          ? t('replyCount', { count: replyCount })
          : t('noReplies')}
      </Text>
    </>
  )

  return (
    <Screen
      title={t('detailTitle')}
      isScrollable={false}
      footer={
        post && <ReplyForm discussionId={id} onSaved={handleReplyPosted} />
      }
    >
      <PagedList
        {...replies}
        listRef={listRef}
        header={header}
        getKey={(reply) => reply.replyId ?? id}
        renderItem={(reply) => (
          <PostCard post={reply} onOpenMenu={setMenuPost} />
        )}
      />
      {menuPost && (
        <PostMenuSheet
          post={menuPost}
          listActions={actions.listActions}
          onClose={() => setMenuPost(null)}
        />
      )}
      <PostSheets {...actions} />
    </Screen>
  )
}

export function DiscussionScreen() {
  return (
    <DiscussionLoader>
      {(discussion) => <Thread key={discussion.id} discussion={discussion} />}
    </DiscussionLoader>
  )
}
