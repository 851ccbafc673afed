import { useQuery } from '@tanstack/react-query'
import { Clock, CornerDownRight, FileText, Search } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '@kardhara/client/api/trpc.ts'
import { useSavedResources } from '@kardhara/client/offline/use-saved-resources.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useDebouncedValue } from '@kardhara/client/state/use-debounced-value.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { getResultHref } from '@kardhara/core/search/search-results.ts'
import { formatQueryString } from '#/components/data/query-params.ts'
import {
  DESTINATION_GROUPS,
  DESTINATION_ICONS,
  useFooterDestinations,
} from './destinations.ts'
import type { LucideIcon } from 'lucide-react'
import type {
  DisplayStatus,
  ResourceSummary,
} from '@kardhara/core/library/resource.ts'

interface PaletteItem {
  path: string
  icon: LucideIcon
  label: string
  detail?: string
  status?: DisplayStatus
}

const SUGGEST_DELAY_MS = 80
const RECENT_COUNT = 5

function buildResourceItem(
  resource: ResourceSummary,
  path: string,
  icon: LucideIcon,
): PaletteItem {
  return {
    path,
    icon,
    label: resource.title,
    detail: formatResourceHeading(resource),
    status: resource.displayStatus,
  }
}

/** The palette's rows, likeliest first: a typed citation, pages, the full search, then other matches. */
export function usePaletteGroups(query: string) {
  const { t } = useTranslation('shell')
  const debouncedQuery = useDebouncedValue(query, SUGGEST_DELAY_MS)
  const suggestions = useQuery(
    useTRPC().search.suggest.queryOptions(
      { query },
      { enabled: query !== '' && query === debouncedQuery },
    ),
  )
  const results = suggestions.data?.results ?? []
  const savedState = useSavedResources({ isEnabled: query === '' })
  const recentResources =
    savedState.status === 'ready' ? savedState.data.slice(0, RECENT_COUNT) : []

  const pageItems = [
    ...DESTINATION_GROUPS.flatMap((group) => group.destinations),
    ...useFooterDestinations(),
  ]
    .map((name) => ({
      path: DESTINATION_PATHS[name],
      icon: DESTINATION_ICONS[name],
      label: t(`nav.${name}`),
    }))
    .filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()))
  const searchItem = {
    path: `/search${formatQueryString({ q: query })}`,
    icon: Search,
    label: t('palette.searchFor', { query }),
  }

  const groups: Array<{ heading: string; items: Array<PaletteItem> }> = [
    {
      heading: t('palette.citation'),
      items: results
        .filter((result) => result.isCited)
        .map((result) =>
          buildResourceItem(result, getResultHref(result), CornerDownRight),
        ),
    },
    {
      heading: t('palette.recent'),
      // A saved status may be out of date, so none is shown.
      items: recentResources.map((resource) => ({
        ...buildResourceItem(resource, resource.path, Clock),
        status: undefined,
      })),
    },
    { heading: t('palette.pages'), items: pageItems },
    { heading: t('nav.search'), items: query ? [searchItem] : [] },
    {
      heading: t('palette.library'),
      items: results
        .filter((result) => !result.isCited)
        .map((result) =>
          buildResourceItem(result, getResultHref(result), FileText),
        ),
    },
  ]
  return {
    groups: groups.filter((group) => group.items.length > 0),
    isLoading: suggestions.isFetching,
  }
}
