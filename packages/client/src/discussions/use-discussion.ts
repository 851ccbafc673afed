import { discussionIdInput } from '@kardhara/core/discussions/discussion-inputs.ts'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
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

/** `loadAll` fetches the remaining pages, so that a member sees the reply they have just posted. */
export function useReplies(discussionId: string) {
  const { trpc, trpcClient } = useAppClient()
  const [shouldLoadAll, setShouldLoadAll] = useState(false)
  const replies = usePagedQuery({
    queryKey: trpc.discussions.replies.queryKey({ discussionId }),
    fetchPage: (page) =>
      trpcClient.discussions.replies.query({ discussionId, page }),
  })
  const { hasMore, isLoadingMore, loadMoreError, loadMore } = replies

  useEffect(() => {
    if (shouldLoadAll && hasMore && !isLoadingMore && !loadMoreError) loadMore()
  }, [shouldLoadAll, hasMore, isLoadingMore, loadMoreError, loadMore])

  return { ...replies, loadAll: () => setShouldLoadAll(true) }
}
