import { discussionIdInput } from '@kardhara/core/discussions/discussion-inputs.ts'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useAppClient } from '../app-context.ts'
import { useScreenState } from '../state/screen-state.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import type { DiscussionDetail } from '@kardhara/core/discussions/discussion.ts'
import type { ScreenState } from '../state/screen-state.ts'

/** The state is `empty` when there is no such discussion, or no longer. */
export function useDiscussion(
  discussionId: string,
): ScreenState<DiscussionDetail> {
  const { trpc } = useAppClient()
  const isValidId = discussionIdInput.safeParse({ discussionId }).success
  const query = useQuery(
    trpc.discussions.get.queryOptions({ discussionId }, { enabled: isValidId }),
  )
  const state = useScreenState<DiscussionDetail>(query)
  const isMissing =
    !isValidId ||
    (state.status === 'failed' && state.code === 'common.notFound')
  return isMissing ? { status: 'empty' } : state
}

/** `showLastReply` loads the remaining pages and then calls `scrollToEnd`. */
export function useReplies(discussionId: string, scrollToEnd: () => void) {
  const { trpc, trpcClient } = useAppClient()
  const [requestCount, setRequestCount] = useState(0)
  const handledCountRef = useRef(0)
  const replies = usePagedQuery({
    queryKey: trpc.discussions.replies.queryKey({ discussionId }),
    fetchPage: (page) =>
      trpcClient.discussions.replies.query({ discussionId, page }),
  })
  const { hasMore, isLoadingMore, loadMoreError, loadMore } = replies

  useEffect(() => {
    if (handledCountRef.current === requestCount || isLoadingMore) return
    if (hasMore && !loadMoreError) return loadMore()
    handledCountRef.current = requestCount
    scrollToEnd()
  }, [
    requestCount,
    hasMore,
    isLoadingMore,
    loadMoreError,
    loadMore,
    scrollToEnd,
  ])

  return {
    ...replies,
    showLastReply: () => setRequestCount((count) => count + 1),
  }
}
