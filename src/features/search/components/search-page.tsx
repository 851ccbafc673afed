import { useTranslation } from 'react-i18next'
import { useSearch } from '@kardhara/client/search/use-search.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageFrame, PageHeader } from '#/components/data/page.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { useListAddress } from '#/features/lists/components/use-list-address.ts'
import { SearchBox } from './search-box.tsx'
import { SearchPrompts } from './search-prompts.tsx'
import { SearchResults } from './search-results.tsx'

export function SearchPage() {
  const { t } = useTranslation('search')
  const search = useSearch(useListAddress({ recordsEachChange: true }))
  const hasQuery = search.query !== ''
  return (
    <PageFrame className="2xl:max-w-340">
      <PageHead
        title={hasQuery ? t('searchFor', { query: search.query }) : t('title')}
        isPrivate={hasQuery}
      />
      <PageHeader title={t('title')} />
      <div className="flex flex-col gap-3">
        <SearchBox
          autoFocus={!hasQuery}
          submittedQuery={search.query}
          type={search.type}
          onSubmit={search.setQuery}
        />
        <Chips {...search.typeFilter} className="print:hidden" />
      </div>
      {hasQuery ? <SearchResults search={search} /> : <SearchPrompts />}
    </PageFrame>
  )
}
