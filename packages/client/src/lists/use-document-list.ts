import { SERIES_NAMES } from '@kardhara/core/citations/series-names.ts'
import { formatMonth } from '@kardhara/core/format/dates.ts'
import {
  CIRCULAR_SERIES,
  NOTIFICATION_SERIES,
} from '@kardhara/core/library/resource.ts'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import {
  parseChoiceParam,
  parsePageParam,
  parseTextParam,
  parseYearParam,
} from '../state/address-params.ts'
import { useListPages } from '../state/use-list-pages.ts'
import { createGroupHeadings } from './group-headings.ts'
import {
  isUsefulFilter,
  useFilterBuilder,
  useListSearch,
} from './list-filters.ts'
import type { AddressParams, ListAddress } from '../state/address-params.ts'

export type DocumentType =
  'notification' | 'circular' | 'order' | 'faq' | 'news'

const STATUS_CHOICES = [
  'in_force',
  'amended',
  'superseded',
  'withdrawn',
  'unverified',
] as const

export function parseDocumentListInput(
  type: DocumentType,
  params: AddressParams,
) {
  return {
    type,
    query: parseTextParam(params.q, MAX_QUERY_LENGTH),
    year: parseYearParam(params.year),
    series: parseTextParam(params.series),
    status: parseChoiceParam(params.status, STATUS_CHOICES),
    page: parsePageParam(params.page),
  }
}

export function useDocumentList(type: DocumentType, address: ListAddress) {
  const { t } = useTranslation(['lists', 'common'])
  const trpc = useTRPC()
  const input = parseDocumentListInput(type, address.params)
  const list = useListPages(
    address,
    (page) => trpc.library.list.queryOptions({ ...input, page }),
    (page) => page.items,
  )
  const { data: choices } = useQuery(
    trpc.library.filters.queryOptions({ type }),
  )
  const buildFilter = useFilterBuilder(address)
  const hasStatus = type !== 'faq' && type !== 'news'

  function formatSeries(series: string) {
    const notificationSeries = parseChoiceParam(series, NOTIFICATION_SERIES)
    if (notificationSeries) return SERIES_NAMES[notificationSeries]
    const circularSeries = parseChoiceParam(series, CIRCULAR_SERIES)
    return circularSeries ? t(`circularSeries.${circularSeries}`) : series
  }

  return {
    ...list,
    ...useListSearch(address),
    type,
    query: input.query,
    filters: [
      buildFilter('series', input.series, choices?.series, formatSeries),
      buildFilter('year', input.year, choices?.years),
      buildFilter(
        'status',
        input.status,
        hasStatus ? STATUS_CHOICES : [],
        (status) => t(`common:status.${status}`),
      ),
    ].filter(isUsefulFilter),
    // Search results are ordered by relevance, so months would repeat.
    getGroupHeading: createGroupHeadings(list.state, ({ issuedOn }) => {
      if (input.query) return undefined
      return issuedOn ? formatMonth(issuedOn) : t('undated')
    }),
  }
}
