import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { useScreenState } from './screen-state.ts'
import type { Page } from '@kardhara/core/library/resource.ts'
import type { QueryKey } from '@tanstack/react-query'

interface PagedQueryOptions<TItem> {
  queryKey: QueryKey
  fetchPage: (page: number) => Promise<Page<TItem>>
  enabled?: boolean
}

/** A list that grows by one page each time `loadMore` is called. */
export function usePagedQuery<TItem>({
  queryKey,
  fetchPage,
  enabled,
}: PagedQueryOptions<TItem>) {
  const translateError = useErrorTranslator()
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    enabled,
  })
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  )

  return {
    state: useScreenState(
      { ...query, data: items },
      (data) => data.length === 0,
    ),
    totalCount: query.data?.pages[0]?.totalCount ?? 0,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
    loadMoreError: query.isFetchNextPageError
      ? translateError(query.error)
      : null,
  }
}
