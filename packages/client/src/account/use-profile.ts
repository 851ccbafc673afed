import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import { useSession } from './use-session.ts'
import type { ApiOutputs } from '../api/trpc.ts'
import type { ScreenState } from '../state/screen-state.ts'

export type Profile = ApiOutputs['account']['profile']

/** `data` is undefined for a guest, and never the previous member's. */
export function useProfile() {
  const { member } = useSession()
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(
    useTRPC().account.profile.queryOptions(undefined, {
      enabled: member !== null,
    }),
  )
  return {
    data: data?.id === member?.id ? data : undefined,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  }
}

/** The Account screen's state, which is `empty` for a guest. */
export function useProfileState() {
  const { isLoaded, member } = useSession()
  const profileState = useScreenState<Profile>(useProfile())
  const state: ScreenState<Profile> =
    isLoaded && !member ? { status: 'empty' } : profileState
  return { state, isSignedIn: member !== null }
}
