import { formatDate } from '@kardhara/core/format/dates.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { getResultHref } from '@kardhara/core/search/search-results.ts'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { parseTextParam } from '../state/address-params.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import { useRecentSearches } from './use-recent-searches.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

const MIN_SUGGEST_LENGTH = 2
const COUNTER_THRESHOLD = MAX_QUERY_LENGTH - 50

export interface Suggestion {
  kind: 'recent' | 'completion' | 'resource'
  key: string
  text: string
  caption?: string
  /** The resource to open. Without it, `text` is searched for. */
  path?: string
}

export interface SearchBoxOptions {
  /** The query whose results are showing. */
  submittedQuery?: string
  type?: ResourceType
  onSubmit: (query: string) => void
  onOpenPath: (path: string) => void
}

/** The search field: its text, limit, suggestions and submission. */
export function useSearchBox({
  submittedQuery = '',
  type,
  onSubmit,
  onOpenPath,
}: SearchBoxOptions) {
  const { t } = useTranslation(['search', 'common'])
  const { recentSearches, addRecentSearch } = useRecentSearches()
  const [field, setField] = useState({
    submittedQuery,
    text: submittedQuery,
    isRejected: false,
  })
  if (field.submittedQuery !== submittedQuery)
    setField({ submittedQuery, text: submittedQuery, isRejected: false })

  const query = parseTextParam(field.text, Infinity) ?? ''
  const isTooLong = query.length > MAX_QUERY_LENGTH
  const isEditing = query !== submittedQuery
  const canSuggest =
    isEditing && !isTooLong && query.length >= MIN_SUGGEST_LENGTH
  const settledQuery = useDebouncedValue(query)
  const { data } = useQuery(
    useTRPC().search.suggest.queryOptions(
      { query: settledQuery, type },
      {
        enabled: canSuggest && settledQuery === query,
        placeholderData: keepPreviousData,
      },
    ),
  )

  function listSuggestions(): Array<Suggestion> {
    if (query === '')
      return recentSearches.map((text) => ({ kind: 'recent', key: text, text }))
    if (!canSuggest || !data) return []
    return [
      ...data.completions
        .filter((text) => text !== query)
        .map((text) => ({ kind: 'completion' as const, key: text, text })),
      ...data.results.map((result) => ({
        kind: 'resource' as const,
        key: result.id,
        text: result.title,
        caption: joinLabels(
          formatResourceHeading(result),
          result.displayStatus === 'dated'
            ? result.issuedOn && formatDate(result.issuedOn)
            : t(`common:status.${result.displayStatus}`),
        ),
        path: getResultHref(result),
      })),
    ]
  }

  function submitQuery(text = query) {
    setField({ submittedQuery, text, isRejected: text === '' })
    if (text === '' || text.length > MAX_QUERY_LENGTH) return
    addRecentSearch(text)
    onSubmit(text)
  }

  function selectSuggestion(suggestion: Suggestion) {
    if (!suggestion.path) return submitQuery(suggestion.text)
    addRecentSearch(query)
    onOpenPath(suggestion.path)
  }

  const emptyError = field.isRejected ? t('validation.empty') : undefined
  return {
    text: field.text,
    setText: (text: string) =>
      setField({ submittedQuery, text, isRejected: false }),
    query,
    isEditing,
    counter:
      query.length >= COUNTER_THRESHOLD
        ? { count: query.length, limit: MAX_QUERY_LENGTH }
        : undefined,
    error: isTooLong
      ? t('validation.tooLong', { limit: MAX_QUERY_LENGTH })
      : emptyError,
    suggestions: listSuggestions(),
    submitQuery,
    selectSuggestion,
  }
}

export type SearchBoxModel = ReturnType<typeof useSearchBox>
