import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Button } from '@/components/ui/button.tsx'
import { LinkButton } from '@/components/ui/link-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { OfflineNotice } from '@/features/offline/offline-notice.tsx'
import { SavedResourceList } from '@/features/offline/saved-resource-list.tsx'
import { SearchResultRow } from './search-result-row.tsx'
import type { SearchModel } from '@kardhara/client/search/use-search.ts'

function ResultSummary({ search }: { search: SearchModel }) {
  const { t } = useTranslation('search')
  return (
    <>
      {search.correctedQuery ? (
        <Notice message={t('corrected', { query: search.correctedQuery })}>
          <Button
            variant="ghost"
            size="compact"
            className="-m-3 self-start"
            label={t('searchAsTyped', { query: search.query })}
            onPress={search.searchAsTyped}
          />
        </Notice>
      ) : null}
      {search.isCitationAmbiguous && (
        <Notice tone="accent" message={t('ambiguous')} />
      )}
      <Text variant="caption" role="status">
        {t('count', { count: search.totalCount })}
      </Text>
    </>
  )
}

export function SearchResults({ search }: { search: SearchModel }) {
  const { t } = useTranslation('search')
  const { state, query, type } = search

  if (state.status === 'offline') {
    const notice = (
      <OfflineNotice
        title={t('offline.title')}
        message={t('offline.body')}
        retry={state.retry}
      />
    )
    return <SavedResourceList query={query} type={type} notice={notice} />
  }
  return (
    <PagedList
      // A new search starts at the top.
      key={`${type}:${query}`}
      {...search}
      header={state.status === 'ready' && <ResultSummary search={search} />}
      getKey={(result) => result.id}
      renderItem={(result) => <SearchResultRow result={result} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('noMatches.title', { query })}
          message={t('noMatches.body')}
        >
          {type && (
            <Button
              label={t('noMatches.allTypes')}
              onPress={() => search.typeFilter.onChange(undefined)}
            />
          )}
          <LinkButton
            label={t('noMatches.assistant')}
            path={search.assistantPath}
          />
        </EmptyState>
      }
    />
  )
}
