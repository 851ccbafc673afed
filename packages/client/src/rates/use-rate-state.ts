import { useScreenState } from '../state/screen-state.ts'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ScreenState } from '../state/screen-state.ts'

type RateQuery<TData> = Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'isFetching' | 'refetch'
> & { data: TData | undefined }

/** Like `useScreenState`, but a failed refresh removes the content, so that an old rate never passes as current. */
export function useRateState<TData>(
  { data, error, isFetching, refetch }: RateQuery<TData>,
  isEmpty?: (data: TData) => boolean,
): ScreenState<TData> {
  return useScreenState(
    { data: error ? undefined : data, error, isFetching, refetch },
    isEmpty,
  )
}
