import { useRecentSearches } from '@kardhara/client/search/use-recent-searches.ts'
import Clock from 'lucide-react-native/icons/clock'
import FileText from 'lucide-react-native/icons/file-text'
import Search from 'lucide-react-native/icons/search'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native-css/components'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import type { SearchBoxModel } from '@kardhara/client/search/use-search-box.ts'

const SUGGESTION_ICONS = {
  recent: Clock,
  completion: Search,
  resource: FileText,
}

/** Shown until a query is submitted: suggestions for the typed text, or recent searches and examples. */
export function SearchPrompts({ box }: { box: SearchBoxModel }) {
  const { t } = useTranslation(['search', 'common'])
  const { clearRecentSearches } = useRecentSearches()
  const suggestionRows = box.suggestions.map((suggestion) => (
    <ListRow
      key={suggestion.key}
      role={suggestion.path ? 'link' : 'button'}
      icon={SUGGESTION_ICONS[suggestion.kind]}
      title={suggestion.text}
      subtitle={suggestion.caption}
      onPress={() => box.selectSuggestion(suggestion)}
    />
  ))

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-4 px-4 pt-2 pb-8"
    >
      {box.query === '' ? (
        <>
          {suggestionRows.length > 0 && (
            <Section
              title={t('recent.title')}
              action={
                <Button
                  variant="ghost"
                  size="compact"
                  className="-mr-3"
                  label={t('common:actions.clear')}
                  aria-label={t('recent.clear')}
                  onPress={clearRecentSearches}
                />
              }
            >
              <RowGroup>{suggestionRows}</RowGroup>
            </Section>
          )}
          <Section title={t('examplesTitle')}>
            <RowGroup>
              {t('examples', { returnObjects: true }).map(({ query, hint }) => (
                <ListRow
                  key={query}
                  role="button"
                  icon={Search}
                  title={query}
                  subtitle={hint}
                  onPress={() => box.submitQuery(query)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      ) : (
        <RowGroup>
          <ListRow
            role="button"
            icon={Search}
            title={t('searchFor', { query: box.query })}
            onPress={() => box.submitQuery()}
          />
          {suggestionRows}
        </RowGroup>
      )}
    </ScrollView>
  )
}
