import { useQuery } from '@tanstack/react-query'
import { useAppClient } from '../app-context.ts'
import { markRateUnverified } from './saved-copies.ts'
import { searchTitles } from './title-search.ts'
import type {
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { ScreenState } from '../state/screen-state.ts'

export interface SavedResourceFilter {
  type?: ResourceType
  query?: string
  isEnabled?: boolean
}

/** Lists the resources that can be read offline, most recently read first. */
export function useSavedResources({
  type,
  query,
  isEnabled = true,
}: SavedResourceFilter): ScreenState<Array<ResourceSummary>> {
  const { offlineCache } = useAppClient()
  const { data: entries } = useQuery({
    queryKey: ['saved-resources'],
    queryFn: offlineCache.listEntries,
    enabled: isEnabled,
    staleTime: 0,
  })
  if (!isEnabled || !entries) return { status: 'loading' }

  const resources = [...entries]
    .sort((first, second) => second.readAtMs - first.readAtMs)
    .flatMap((entry) => entry.resource ?? [])
    .filter((resource) => !type || resource.type === type)
    .map(markRateUnverified)
  const data = query ? searchTitles(resources, query) : resources
  return data.length > 0 ? { status: 'ready', data } : { status: 'empty' }
}
