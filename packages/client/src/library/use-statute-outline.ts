import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { STATUTES, findStatute } from '@kardhara/core/library/statutes.ts'
import { isOfflineError } from '../api/api-errors.ts'
import { useAppClient } from '../app-context.ts'
import { useSavedResources } from '../offline/use-saved-resources.ts'
import { useScreenState } from '../state/screen-state.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import { buildSearchRows, buildTreeRows } from './outline-rows.ts'
import type {
  OutlineChapter,
  StatuteOutline,
} from '@kardhara/core/library/resource-detail.ts'
import type { Statute } from '@kardhara/core/library/statutes.ts'
import type { ScreenState } from '../state/screen-state.ts'
import type { OutlineRow } from './outline-rows.ts'

export const MAX_OUTLINE_QUERY_LENGTH = 200
export const STATUTE_OPTIONS = STATUTES.map(({ path, shortTitle }) => ({
  value: path,
  label: shortTitle,
}))

function useSearchWithin({ path: within }: Statute, query: string) {
  const { trpc, trpcClient } = useAppClient()
  return usePagedQuery({
    queryKey: [...trpc.search.query.queryKey({ query, within }), 'outline'],
    fetchPage: async (page) => {
      const response = await trpcClient.search.query.query({
        query,
        within,
        page,
      })
      return { ...response, items: response.results }
    },
    enabled: query !== '',
  })
}

/** Offline, the outline is one chapter of the provisions that are saved on the device. */
function useOutlineQuery(statute: Statute) {
  const { t } = useTranslation(['reader', 'common'])
  const query = useQuery(
    useAppClient().trpc.library.outline.queryOptions({ path: statute.path }),
  )
  const savedState = useSavedResources({
    isEnabled: !query.data && isOfflineError(query.error),
  })
  const provisions = (savedState.status === 'ready' ? savedState.data : [])
    .filter((resource) => findStatute(resource.path)?.path === statute.path)
    .map((resource) => ({ ...resource, clauses: [] }))
  const savedOutline: StatuteOutline = {
    editionDate: null,
    chapters: [
      {
        label: t('common:offline.title'),
        title: t('browser.saved'),
        provisions,
      },
    ],
  }
  return { ...query, data: provisions.length > 0 ? savedOutline : query.data }
}

/** The chapter of `currentPath`, or else the first one, starts expanded. */
function useExpandedKeys(
  chapters: Array<OutlineChapter>,
  currentPath?: string,
) {
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const currentChapter =
    chapters.find(({ provisions }) =>
      provisions.some(({ path }) => path === currentPath),
    ) ?? chapters[0]
  const expansions = { [currentChapter?.label ?? '']: true, ...choices }
  const areAllExpanded = chapters.every(({ label }) => expansions[label])

  return {
    expandedKeys: new Set(
      Object.keys(expansions).filter((key) => expansions[key]),
    ),
    areAllExpanded,
    toggleRow: ({ key }: OutlineRow) =>
      setChoices({ ...choices, [key]: !expansions[key] }),
    toggleAll: () =>
      setChoices(
        Object.fromEntries(
          chapters.map(({ label }) => [label, !areAllExpanded]),
        ),
      ),
  }
}

/** The Act/Rule Browser: the tree of one statute, or the provisions that match a search within it. */
export function useStatuteOutline(
  statute: Statute,
  query: string,
  currentPath?: string,
) {
  const { t } = useTranslation('reader')
  const outlineQuery = useOutlineQuery(statute)
  const { chapters = [], editionDate } = outlineQuery.data ?? {}
  const { expandedKeys, areAllExpanded, ...toggles } = useExpandedKeys(
    chapters,
    currentPath,
  )

  const searchText = useDebouncedValue(query.trim())
  const { state: searchState, ...paging } = useSearchWithin(statute, searchText)
  const isSearching = searchText !== ''
  const rows = isSearching
    ? buildSearchRows(
        chapters,
        searchText,
        searchState.status === 'ready' ? searchState.data : [],
      )
    : buildTreeRows(chapters, expandedKeys)

  const outlineState = useScreenState(
    { ...outlineQuery, data: outlineQuery.data && rows },
    (data) => data.length === 0,
  )
  const state: ScreenState<Array<OutlineRow>> =
    isSearching && searchState.status === 'loading' ? searchState : outlineState

  return {
    ...toggles,
    state,
    paging,
    isSearching,
    isTitleOnly:
      searchState.status === 'failed' || searchState.status === 'offline',
    editionLabel: editionDate
      ? t('asAmended', { date: formatDate(editionDate) })
      : undefined,
    searchLabel: t('browser.search', { statute: statute.shortTitle }),
    toggleAllLabel: t(
      areAllExpanded ? 'browser.collapseAll' : 'browser.expandAll',
    ),
    emptyTitle: isSearching
      ? t('browser.noMatches', { statute: statute.shortTitle })
      : t('browser.empty'),
    librarySearchPath: `/search?q=${encodeURIComponent(searchText)}`,
  }
}

export type StatuteOutlineView = ReturnType<typeof useStatuteOutline>
