import { getErrorCode } from '../api/api-errors.ts'
import { decodeMember } from './member.ts'
import type { AppClient } from '../app-client.ts'
import type { Member } from './member.ts'
import type { Profile } from './use-profile.ts'

const RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000

export const isSessionError = (error: unknown) =>
  getErrorCode(error) === 'common.signInRequired'

export function isTokenOutdated(
  member: Member,
  profile: Profile,
  now: Date,
): boolean {
  return (
    member.isEditor !== profile.isEditor ||
    member.displayName !== profile.displayName ||
    now.getTime() - member.tokenIssuedAtMs > RENEWAL_AGE_MS
  )
}

/** Replaces the token with a current one, or drops it if the server has ended the session. */
export async function renewToken({
  session,
  trpcClient,
}: AppClient): Promise<void> {
  const token = await session.getToken()
  if (!token) return
  const nextToken = await trpcClient.account.renewSession.mutate().then(
    (reply) => reply.token,
    (error: unknown) => (isSessionError(error) ? null : token),
  )
  // The member may have signed out, or in again, during the call.
  if (nextToken !== token && (await session.getToken()) === token)
    await session.setToken(nextToken)
}

/** Keeps cached replies and the token consistent with who is signed in. Returns a function that stops it. */
export function watchSession(client: AppClient): () => void {
  const { session, queryClient } = client
  let previousState = session.state.getState()
  // Outlives an expired session, whose screens keep their unsent text for the same member.
  let cacheOwnerId = decodeMember(previousState.token)?.id

  function handleSessionChange() {
    const { isLoaded: wasLoaded, token: previousToken } = previousState
    previousState = session.state.getState()
    const memberId = decodeMember(previousState.token)?.id
    const isAnotherMember =
      memberId && cacheOwnerId && memberId !== cacheOwnerId
    cacheOwnerId = memberId ?? cacheOwnerId

    if (isAnotherMember) void queryClient.resetQueries()
    else if (wasLoaded && memberId !== decodeMember(previousToken)?.id)
      void queryClient.invalidateQueries()
  }

  // The refused call may have carried an older token, so the current one is checked first.
  function handleCacheEvent({
    action,
  }: {
    type: string
    action?: { type: string; error?: unknown }
  }) {
    if (action?.type === 'error' && isSessionError(action.error))
      void renewToken(client)
  }

  const unsubscribers = [
    session.state.subscribe(handleSessionChange),
    queryClient.getQueryCache().subscribe(handleCacheEvent),
    queryClient.getMutationCache().subscribe(handleCacheEvent),
  ]
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}
