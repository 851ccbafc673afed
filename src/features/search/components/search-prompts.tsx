import { Clock } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildSearchPath } from '@kardhara/client/search/search-paths.ts'
import { useRecentSearches } from '@kardhara/client/search/use-recent-searches.ts'
import { Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Button } from '#/components/ui/button.tsx'

/** Recent searches and examples, shown until a query is submitted. */
export function SearchPrompts() {
  const { t } = useTranslation(['search', 'common'])
  const { recentSearches, clearRecentSearches } = useRecentSearches()
  return (
    <div className="flex max-w-190 flex-col gap-6 pt-2">
      {recentSearches.length > 0 && (
        <Section
          title={t('recent.title')}
          action={
            <Button
              variant="ghost"
              size="sm"
              aria-label={t('recent.clear')}
              onClick={clearRecentSearches}
            >
              {t('common:actions.clear')}
            </Button>
          }
        >
          <div className="flex flex-wrap gap-2">
            {recentSearches.map((query) => (
              <PathLink
                key={query}
                path={buildSearchPath(query)}
                className="chip"
              >
                <Clock className="text-muted" />
                <span className="truncate">{query}</span>
              </PathLink>
            ))}
          </div>
        </Section>
      )}
      <Section title={t('examplesTitle')}>
        <div className="grid gap-3 sm:grid-cols-2">
          {t('examples', { returnObjects: true }).map(({ query, hint }) => (
            <PathLink
              key={query}
              path={buildSearchPath(query)}
              className="flex flex-col gap-1 rounded-card bg-card p-4 shadow-card transition-shadow hover:shadow-raised"
            >
              <span className="font-medium">{query}</span>
              <span className="text-muted">{hint}</span>
            </PathLink>
          ))}
        </div>
      </Section>
    </div>
  )
}
