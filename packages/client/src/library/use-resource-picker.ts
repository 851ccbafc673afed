import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTRPC } from '../api/trpc.ts'
import { parseTextParam } from '../state/address-params.ts'
import { useScreenState } from '../state/screen-state.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import type {
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { SearchResponse } from '@kardhara/core/search/search-results.ts'

export interface ResourcePickerProps {
  title: string
  /** Offers only this type. */
  type?: ResourceType
  onPick: (resource: ResourceSummary) => void
  onClose: () => void
}

const selectResources = ({ results }: SearchResponse): Array<ResourceSummary> =>
  results.map((result) => ({ ...result, path: splitAnchor(result.path).path }))

/** Searches published resources as the user types. `state` is null while the field is blank. */
export function useResourcePicker({
  type,
  onPick,
  onClose,
}: ResourcePickerProps) {
  const [text, setText] = useState('')
  const query = useDebouncedValue(parseTextParam(text, MAX_QUERY_LENGTH))
  const result = useQuery(
    useTRPC().search.query.queryOptions(query ? { query, type } : skipToken, {
      select: selectResources,
      placeholderData: keepPreviousData,
    }),
  )
  const state = useScreenState(result, (resources) => resources.length === 0)

  function pickResource(resource: ResourceSummary) {
    onPick(resource)
    onClose()
  }

  return { text, setText, state: query ? state : null, pickResource }
}
