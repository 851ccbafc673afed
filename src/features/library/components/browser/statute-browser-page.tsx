import { useNavigate } from '@tanstack/react-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  MAX_OUTLINE_QUERY_LENGTH,
  STATUTE_OPTIONS,
  useStatuteOutline,
} from '@kardhara/client/library/use-statute-outline.ts'
import { useDebouncedValue } from '@kardhara/client/state/use-debounced-value.ts'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { Page } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { useReaderLayout } from '../reader/use-reader-layout.ts'
import { ResourcePreview } from '../reader/resource-preview.tsx'
import { OutlineResults } from './outline-results.tsx'
import type { Statute } from '@kardhara/core/library/statutes.ts'

function StatuteBrowser({ statute }: { statute: Statute }) {
  const { t } = useTranslation('reader')
  const navigate = useNavigate()
  const [params, setParams] = useQueryParams()
  const [query, setQuery] = useState(params.q ?? '')
  const outline = useStatuteOutline(statute, query)

  const { hasRail } = useReaderLayout()
  const [hoveredPath, setHoveredPath] = useState<string>()
  const rows = outline.state.status === 'ready' ? outline.state.data : []
  const previewPath =
    useDebouncedValue(hoveredPath) ??
    rows.find((row) => row.kind !== 'chapter')?.path

  function changeQuery(text: string) {
    setQuery(text)
    setHoveredPath(undefined)
    setParams({ q: text })
  }

  return (
    <Page title={statute.title} description={outline.editionLabel}>
      <Chips
        label={t('browser.picker')}
        options={STATUTE_OPTIONS}
        value={statute.path}
        onChange={(href) => void navigate({ href })}
      />
      <div className="grid grid-cols-1 items-start gap-5 rail:grid-cols-[minmax(0,2fr)_minmax(0,3fr)] print:block">
        <nav aria-label={t('browser.contents')} className="flex flex-col gap-3">
          <div className="flex gap-2 print:hidden">
            <SearchInput
              label={outline.searchLabel}
              maxLength={MAX_OUTLINE_QUERY_LENGTH}
              value={query}
              onChange={(event) => changeQuery(event.target.value)}
              className="grow"
            />
            {!outline.isSearching && rows.length > 0 && (
              <Button variant="ghost" onClick={outline.toggleAll}>
                {outline.toggleAllLabel}
              </Button>
            )}
          </div>
          <Card className="p-2">
            <OutlineResults
              outline={outline}
              currentPath={
                hasRail ? splitAnchor(previewPath ?? '').path : undefined
              }
              onPreview={hasRail ? setHoveredPath : undefined}
            />
          </Card>
        </nav>
        {hasRail && previewPath && (
          <ResourcePreview
            path={previewPath}
            className="side-panel rounded-card bg-card p-8 shadow-card"
          />
        )}
      </div>
    </Page>
  )
}

export function StatuteBrowserPage({ statute }: { statute: Statute }) {
  return <StatuteBrowser key={statute.path} statute={statute} />
}
