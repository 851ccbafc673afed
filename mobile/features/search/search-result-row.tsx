import {
  getResultHref,
  splitHighlights,
} from '@kardhara/core/search/search-results.ts'
import { useTranslation } from 'react-i18next'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Text } from '@/components/ui/text.tsx'
import type {
  SearchResult,
  TextRange,
} from '@kardhara/core/search/search-results.ts'

function renderHighlights(
  text: string,
  highlights: Array<TextRange>,
  className: string,
) {
  return splitHighlights(text, highlights).map((segment, index) =>
    segment.isHighlighted ? (
      <Text key={index} variant="inline" className={className}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  )
}

export function SearchResultRow({ result }: { result: SearchResult }) {
  const { t } = useTranslation('search')
  return (
    <ResourceRow
      resource={result}
      path={getResultHref(result)}
      title={renderHighlights(
        result.title,
        result.titleHighlights,
        'text-accent',
      )}
      extraBadge={
        result.isCited && <Badge tone="accent" label={t('exactMatch')} />
      }
    >
      {result.snippet ? (
        <Text variant="caption" numberOfLines={2}>
          {renderHighlights(
            result.snippet,
            result.snippetHighlights,
            'bg-accent-tint font-medium text-ink',
          )}
        </Text>
      ) : null}
    </ResourceRow>
  )
}
