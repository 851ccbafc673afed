import { CASE_CATEGORIES } from '@kardhara/core/library/cases.ts'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useFilterBuilder, useListSearch } from '../lists/list-filters.ts'
import {
  parseChoiceParam,
  parsePageParam,
  parseTextParam,
  parseYearParam,
} from '../state/address-params.ts'
import { useListPages } from '../state/use-list-pages.ts'
import type { AddressParams, ListAddress } from '../state/address-params.ts'

export function parseCaseListInput(params: AddressParams) {
  return {
    query: parseTextParam(params.q, MAX_QUERY_LENGTH),
    category: parseChoiceParam(params.category, CASE_CATEGORIES),
    forum: parseTextParam(params.forum),
    year: parseYearParam(params.year),
    page: parsePageParam(params.page),
  }
}

export function useCaseList(address: ListAddress) {
  const { t } = useTranslation()
  const trpc = useTRPC()
  const input = parseCaseListInput(address.params)
  const { data: choices } = useQuery(trpc.cases.filters.queryOptions())
  const buildFilter = useFilterBuilder(address)
  const categories = CASE_CATEGORIES.filter((category) =>
    choices?.categories.includes(category),
  )
  return {
    ...useListPages(
      address,
      (page) => trpc.cases.list.queryOptions({ ...input, page }),
      (page) => page.items,
    ),
    ...useListSearch(address),
    type: 'case_law' as const,
    query: input.query,
    categoryFilter: buildFilter(
      'category',
      input.category,
      categories,
      (category) => t(`caseCategory.${category}`),
    ),
    filters: [
      buildFilter('forum', input.forum, choices?.forums),
      buildFilter('year', input.year, choices?.years),
    ],
  }
}
