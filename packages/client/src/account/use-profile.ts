import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'
import { useSession } from './use-session.ts'
import type { ApiOutputs } from '../api/trpc.ts'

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
