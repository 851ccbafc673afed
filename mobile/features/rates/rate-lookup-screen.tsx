import { router, useLocalSearchParams } from 'expo-router'
import ListTree from 'lucide-react-native/icons/list-tree'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import {
  MAX_RATE_QUERY_LENGTH,
  useRateLookup,
} from '@kardhara/client/rates/use-rate-lookup.ts'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chip } from '@/components/ui/chips.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { CodeHeader } from '@/features/codes/code-header.tsx'
import { CodeOverview } from '@/features/codes/code-overview.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { RateDateField } from './rate-date-field.tsx'
import { RateMatches } from './rate-matches.tsx'
import type { RateLookupParams } from '@kardhara/client/rates/use-rate-lookup.ts'

function Suggestions({ onSearch }: { onSearch: (query: string) => void }) {
  const { t } = useTranslation('rates')
  return (
    <>
      <Section title={t('lookup.examplesTitle')}>
        <View className="flex-row flex-wrap gap-x-2">
          {t('lookup.examples', { returnObjects: true }).map((example) => (
            <Chip
              key={example}
              label={example}
              onPress={() => onSearch(example)}
            />
          ))}
        </View>
      </Section>
      <RowGroup>
        <ListRow
          icon={ListTree}
          title={t('lookup.browse')}
          subtitle={t('lookup.browseHint')}
          onPress={() => openPath('/codes')}
        />
      </RowGroup>
    </>
  )
}

export function RateLookupScreen() {
  const { t } = useTranslation('rates')
  const { text, setText, submit, search, query, typedCode, date } =
    useRateLookup(useLocalSearchParams<RateLookupParams>(), (changes) =>
      router.setParams(changes),
    )

  return (
    <Screen title={t('lookup.title')}>
      <SearchField
        label={t('lookup.query')}
        maxLength={MAX_RATE_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <RateDateField date={date} />
      {text.trim() !== query && text.trim() !== '' && (
        <Button label={t('lookup.submit')} onPress={submit} />
      )}
      {query === '' && <Suggestions onSearch={search} />}
      {typedCode ? (
        <>
          <CodeHeader code={typedCode} on={date.on} hasLabel />
          <CodeOverview key={typedCode} code={typedCode} on={date.on} />
        </>
      ) : (
        query !== '' && <RateMatches key={query} query={query} on={date.on} />
      )}
    </Screen>
  )
}
