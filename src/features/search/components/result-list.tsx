import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebouncedValue } from '@kardhara/client/state/use-debounced-value.ts'
import {
  getResultHref,
  splitHighlights,
} from '@kardhara/core/search/search-results.ts'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { useMediaQuery } from '#/components/ui/use-media-query.ts'
import { ListPagination } from '#/features/lists/components/list-pagination.tsx'
import { ResultPreview } from './result-preview.tsx'
import type { SearchModel } from '@kardhara/client/search/use-search.ts'
import type {
  SearchResult,
  TextRange,
} from '@kardhara/core/search/search-results.ts'

/** Tailwind's `xl` breakpoint. Below it the preview is not rendered, so nothing is downloaded for it. */
const PREVIEW_MEDIA_QUERY = '(min-width: 80rem)'

function renderHighlights(
  text: string,
  highlights: Array<TextRange>,
  className: string,
) {
  return splitHighlights(text, highlights).map((segment, index) =>
    segment.isHighlighted ? (
      <mark key={index} className={className}>
        {segment.text}
      </mark>
    ) : (
      segment.text
    ),
  )
}

export function ResultList({
  search,
  results,
}: {
  search: SearchModel
  results: Array<SearchResult>
}) {
  const { t } = useTranslation('search')
  const hasPreview = useMediaQuery(PREVIEW_MEDIA_QUERY)
  const [pointedId, setPointedId] = useState<string>()
  const previewedId = useDebouncedValue(pointedId)
  const previewedResult =
    results.find((result) => result.id === previewedId) ?? results[0]

  return (
    <div className="grid items-start gap-5 xl:grid-cols-2">
      <section
        aria-label={t('results')}
        className="flex min-w-0 flex-col gap-5"
      >
        <Card variant="list">
          {results.map((result) => (
            <ResourceRow
              key={result.id}
              resource={result}
              path={getResultHref(result)}
              titleContent={renderHighlights(
                result.title,
                result.titleHighlights,
                'bg-transparent text-accent',
              )}
              extraBadge={
                result.isCited && <Badge tone="accent">{t('exactMatch')}</Badge>
              }
              onPointerMove={() => setPointedId(result.id)}
              onFocus={() => setPointedId(result.id)}
              className={cn(
                result === previewedResult &&
                  'xl:shadow-[inset_3px_0_var(--color-accent)]',
              )}
            >
              <span className="line-clamp-2 text-muted empty:hidden">
                {renderHighlights(
                  result.snippet,
                  result.snippetHighlights,
                  'rounded-xs bg-accent-tint text-ink',
                )}
              </span>
            </ResourceRow>
          ))}
        </Card>
        <ListPagination list={search} />
      </section>
      {hasPreview && previewedResult && (
        <ResultPreview result={previewedResult} />
      )}
    </div>
  )
}
