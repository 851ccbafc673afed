import { useEffect } from 'react'
import { buildSignInPath } from '../account/sign-in-path.ts'
import { useSession } from '../account/use-session.ts'
import { useAppClient } from '../app-context.ts'
import { useIsOnline } from '../state/use-is-online.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import { buildNewDiscussionPath } from './discussion-paths.ts'
import type { DiscussionSummary } from '@kardhara/core/discussions/discussion.ts'

// A discussion posted between two page loads shifts one row into both pages.
const removeDuplicates = (items: Array<DiscussionSummary>) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
]

/** All discussions, or those linked to `resourceId`. */
export function useDiscussionList(resourceId?: string) {
  const { trpc, trpcClient, queryClient } = useAppClient()
  const { member } = useSession()
  const isOnline = useIsOnline()
  const { state, ...list } = usePagedQuery({
    queryKey: trpc.discussions.list.queryKey({ resourceId }),
    fetchPage: (page) =>
      trpcClient.discussions.list.query({ resourceId, page }),
  })
  const formPath = buildNewDiscussionPath(resourceId)

  // The device's report is only a hint, so the refetch decides whether the list gives way to "You're offline".
  useEffect(() => {
    if (!isOnline)
      void queryClient.resetQueries(trpc.discussions.list.pathFilter())
  }, [isOnline, queryClient, trpc])

  return {
    ...list,
    state:
      state.status === 'ready'
        ? { ...state, data: removeDuplicates(state.data) }
        : state,
    newDiscussionPath: member?.displayName
      ? formPath
      : buildSignInPath(formPath),
  }
}

export type DiscussionListModel = ReturnType<typeof useDiscussionList>
