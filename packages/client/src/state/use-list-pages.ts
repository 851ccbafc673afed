import { useQueries } from '@tanstack/react-query'
import { isOfflineError } from '../api/api-errors.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { parsePageParam } from './address-params.ts'
import { useScreenState } from './screen-state.ts'
import type { Page } from '@kardhara/core/library/resource.ts'
import type {
  QueryKey,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query'
import type { ListAddress } from './address-params.ts'

type PageCounts = Omit<Page<unknown>, 'items'>

/** Loads the page, or the pages, that `address` asks for. */
export function useListPages<
  TPage extends PageCounts,
  TItem extends { id: string | number },
  TError,
  TKey extends QueryKey,
>(
  { params, setParams, pagingMode }: ListAddress,
  getQueryOptions: (
    page: number,
  ) => UseQueryOptions<TPage, TError, TPage, TKey>,
  getItems: (page: TPage) => Array<TItem>,
) {
  const translateError = useErrorTranslator()
  const page = parsePageParam(params.page)
  const pageNumbers =
    pagingMode === 'append'
      ? Array.from({ length: page }, (_, index) => index + 1)
      : [page]
  const queries: Array<UseQueryResult<TPage, unknown>> = useQueries({
    queries: pageNumbers.map(getQueryOptions),
  })

  // Once a reload finds the device offline, the rows in memory give way to the items that can still be opened.
  const firstMissingIndex = queries.findIndex(
    (query) => !query.data || isOfflineError(query.error),
  )
  const missingQuery = queries[firstMissingIndex]
  const pages = (
    missingQuery ? queries.slice(0, firstMissingIndex) : queries
  ).flatMap((query) => (query.data ? [query.data] : []))
  // An item published between two requests shifts a row onto the next page as well.
  const itemsById = new Map(
    pages.flatMap(getItems).map((item) => [item.id, item]),
  )

  const state = useScreenState(
    {
      data: pages.length > 0 ? [...itemsById.values()] : undefined,
      error: missingQuery?.error,
      isFetching: missingQuery?.isFetching ?? false,
      refetch: () => missingQuery?.refetch(),
    },
    (items) => items.length === 0,
  )

  const setPage = (number: number) => setParams({ page: String(number) })

  return {
    state,
    setPage,
    reload: () => queries.forEach((query) => void query.refetch()),
    firstPage: pages[0],
    page,
    totalCount: pages[0]?.totalCount ?? 0,
    hasMore: Boolean(pages.at(-1)?.nextPage),
    isLoadingMore: missingQuery?.isFetching ?? false,
    loadMoreError:
      pages.length > 0 && missingQuery?.error
        ? translateError(missingQuery.error)
        : null,
    loadMore: () =>
      void (missingQuery ? missingQuery.refetch() : setPage(page + 1)),
  }
}
