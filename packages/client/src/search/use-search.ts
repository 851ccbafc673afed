import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { DESTINATION_PATHS } from '../shell/destinations.ts'
import {
  parseChoiceParam,
  parsePageParam,
  parseTextParam,
} from '../state/address-params.ts'
import { useListPages } from '../state/use-list-pages.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { SearchResponse } from '@kardhara/core/search/search-results.ts'
import type { AddressParams, ListAddress } from '../state/address-params.ts'

export function parseSearchInput(params: AddressParams) {
  return {
    query: parseTextParam(params.q, MAX_QUERY_LENGTH) ?? '',
    type: parseChoiceParam(params.type, RESOURCE_TYPES),
    correctSpelling: params.exact !== '1',
    page: parsePageParam(params.page),
  }
}

/** When a number fits several documents, none of them is the exact match. */
function listResults({ results, citationChoices }: SearchResponse) {
  return citationChoices.length > 1
    ? results.map((result) => ({ ...result, isCited: false }))
    : results
}

/** The results of the query, type and page in the address. */
export function useSearch(address: ListAddress) {
  const { t } = useTranslation(['search', 'common'])
  const trpc = useTRPC()
  const input = parseSearchInput(address.params)
  const { query, type } = input
  const { firstPage, ...list } = useListPages(
    address,
    (page) =>
      trpc.search.query.queryOptions(
        { ...input, page },
        { enabled: query !== '' },
      ),
    listResults,
  )
  const updateSearch = (changes: AddressParams) =>
    address.setParams({ ...changes, page: undefined })

  return {
    ...list,
    query,
    type,
    correctedQuery: firstPage?.correctedQuery ?? null,
    isCitationAmbiguous: (firstPage?.citationChoices.length ?? 0) > 1,
    assistantPath: `${DESTINATION_PATHS.assistant}?${new URLSearchParams({ q: query })}`,
    typeFilter: {
      label: t('typeFilter'),
      options: [
        { value: undefined, label: t('common:all') },
        ...RESOURCE_TYPES.map((value) => ({
          value,
          label: t(`common:typePlural.${value}`),
        })),
      ],
      value: type,
      onChange: (value: ResourceType | undefined) =>
        updateSearch({ type: value }),
    },
    setQuery: (text: string) =>
      text === query
        ? list.reload()
        : updateSearch({ q: text, exact: undefined }),
    searchAsTyped: () => updateSearch({ exact: '1' }),
  }
}

export type SearchModel = ReturnType<typeof useSearch>
