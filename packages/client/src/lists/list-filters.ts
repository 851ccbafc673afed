import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import type { ListAddress } from '../state/address-params.ts'
import type { listsStrings } from '../strings/lists.ts'

type FilterName = keyof typeof listsStrings.filter
type FilterOption = { value: string | undefined; label: string }

export interface ListFilter {
  label: string
  options: Array<FilterOption>
  value: string | undefined
  onChange: (value: string | undefined) => void
}

/** Returns a function that builds the control of the filter stored in the parameter `name`. */
export function useFilterBuilder({ setParams }: ListAddress) {
  const { t } = useTranslation('lists')
  return function buildFilter<TValue extends string | number>(
    name: FilterName,
    value: TValue | undefined,
    knownValues: ReadonlyArray<TValue> = [],
    formatLabel: (value: TValue) => string = String,
  ): ListFilter {
    // A value from the address stays visible even when the library has no item with it.
    const values =
      value === undefined || knownValues.includes(value)
        ? knownValues
        : [value, ...knownValues]
    return {
      label: t(`filter.${name}.label`),
      options: [
        { value: undefined, label: t(`filter.${name}.all`) },
        ...values.map((option) => ({
          value: String(option),
          label: formatLabel(option),
        })),
      ],
      value: value?.toString(),
      onChange: (newValue) => setParams({ [name]: newValue, page: undefined }),
    }
  }
}

/** A filter with one value to offer changes nothing, unless it is set. */
export function isUsefulFilter({ options, value }: ListFilter): boolean {
  return options.length > 2 || value !== undefined
}

/** The search field of a list, which updates the address shortly after typing stops, and Clear filters. */
export function useListSearch({ params, setParams }: ListAddress) {
  const query = params.q ?? ''
  // Null while the field shows the address's query, so that Back and links update it.
  const [draft, setDraft] = useState<string | null>(null)
  const settledDraft = useDebouncedValue(draft)
  if (draft === query) setDraft(null)

  const commitDraft = useEffectEvent((text: string) =>
    setParams({ q: text || undefined, page: undefined }),
  )
  useEffect(() => {
    if (settledDraft !== null && settledDraft === draft)
      commitDraft(settledDraft)
  }, [settledDraft, draft])

  return {
    searchText: draft ?? query,
    setSearchText: (text: string) => setDraft(text.slice(0, MAX_QUERY_LENGTH)),
    isFiltered: Object.entries(params).some(
      ([name, value]) => name !== 'page' && value !== undefined,
    ),
    clearFilters() {
      setDraft(null)
      setParams(
        Object.fromEntries(
          Object.keys(params).map((name) => [name, undefined]),
        ),
      )
    },
  }
}
