import { useAppClient } from '../app-context.ts'

/** Returns a function that reloads everything a post or a moderation decision can change. */
export function useDiscussionRefresh() {
  const { trpc, queryClient } = useAppClient()
  return async function refreshDiscussions() {
    await Promise.all([
      queryClient.invalidateQueries(trpc.discussions.pathFilter()),
      queryClient.invalidateQueries(trpc.account.profile.queryFilter()),
    ])
  }
}
