import { SearchX } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { OfflineNotice } from '#/features/offline/components/offline-notice.tsx'
import { SavedResourceList } from '#/features/offline/components/saved-resource-list.tsx'
import { ResultList } from './result-list.tsx'
import type { SearchModel } from '@kardhara/client/search/use-search.ts'

function NoMatches({ search }: { search: SearchModel }) {
  const { t } = useTranslation('search', { keyPrefix: 'noMatches' })
  return (
    <EmptyState
      icon={SearchX}
      title={t('title', { query: search.query })}
      description={t('body')}
      action={
        <>
          {search.type && (
            <Button onClick={() => search.typeFilter.onChange(undefined)}>
              {t('allTypes')}
            </Button>
          )}
          <ButtonLink variant="secondary" path={search.assistantPath}>
            {t('assistant')}
          </ButtonLink>
        </>
      }
    />
  )
}

export function SearchResults({ search }: { search: SearchModel }) {
  const { t } = useTranslation('search')
  const { state, query, correctedQuery } = search

  if (state.status === 'offline') {
    return (
      <section
        aria-label={t('results')}
        className="flex max-w-190 flex-col gap-5"
      >
        <OfflineNotice
          title={t('offline.title')}
          message={t('offline.body')}
          retry={state.retry}
        />
        <SavedResourceList query={query} type={search.type} />
      </section>
    )
  }
  return (
    <ScreenStateView state={state} empty={<NoMatches search={search} />}>
      {(results) => (
        <>
          <p role="status" className="-mb-2 flex flex-wrap gap-x-3 text-muted">
            {t('count', { count: search.totalCount })}
            {correctedQuery && (
              <>
                <span className="font-medium text-ink">
                  {t('corrected', { query: correctedQuery })}
                </span>
                <button
                  type="button"
                  className="link text-left"
                  onClick={search.searchAsTyped}
                >
                  {t('searchAsTyped', { query })}
                </button>
              </>
            )}
          </p>
          {search.isCitationAmbiguous && (
            <Notice tone="accent">{t('ambiguous')}</Notice>
          )}
          <ResultList key={query} search={search} results={results} />
        </>
      )}
    </ScreenStateView>
  )
}
