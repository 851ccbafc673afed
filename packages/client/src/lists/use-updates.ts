import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { TOPICS } from '@kardhara/core/library/topics.ts'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { parseChoiceParam, parsePageParam } from '../state/address-params.ts'
import { useListPages } from '../state/use-list-pages.ts'
import { createGroupHeadings } from './group-headings.ts'
import { useFilterBuilder } from './list-filters.ts'
import type { AddressParams, ListAddress } from '../state/address-params.ts'

export const UPDATE_TONES = { added: 'accent', changed: 'warning' } as const

export function parseUpdatesInput(params: AddressParams) {
  return {
    topic: parseChoiceParam(params.topic, TOPICS),
    page: parsePageParam(params.page),
  }
}

export function useUpdates(address: ListAddress) {
  const { t } = useTranslation()
  const trpc = useTRPC()
  const { topic } = parseUpdatesInput(address.params)
  const list = useListPages(
    address,
    (page) => trpc.library.updates.queryOptions({ topic, page }),
    (page) => page.items,
  )
  const buildFilter = useFilterBuilder(address)
  return {
    ...list,
    topicFilter: buildFilter('topic', topic, TOPICS, (value) =>
      t(`topic.${value}`),
    ),
    getGroupHeading: createGroupHeadings(list.state, ({ createdAt }) =>
      formatDate(getIndianDate(new Date(createdAt))),
    ),
  }
}
