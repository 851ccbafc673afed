import { useSearchBox } from '@kardhara/client/search/use-search-box.ts'
import { useSearch } from '@kardhara/client/search/use-search.ts'
import { useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { View } from 'react-native-css/components'
import { Screen } from '@/components/layout/screen.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { FieldFrame } from '@/components/ui/field-frame.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { useListAddress } from '@/navigation/use-list-address.ts'
import { SearchPrompts } from './search-prompts.tsx'
import { SearchResults } from './search-results.tsx'
import type { TextInput } from 'react-native'

export function SearchScreen() {
  const { t } = useTranslation('search')
  const inputRef = useRef<TextInput>(null)
  const search = useSearch(useListAddress())
  const box = useSearchBox({
    submittedQuery: search.query,
    type: search.type,
    onOpenPath: openPath,
    onSubmit(query) {
      Keyboard.dismiss()
      search.setQuery(query)
    },
  })
  const hasQuery = search.query !== ''

  // Returning from a result must not cover the list with the keyboard.
  useFocusEffect(
    useCallback(() => {
      if (!hasQuery) inputRef.current?.focus()
    }, [hasQuery]),
  )

  return (
    <Screen isTab isScrollable={false} title={t('title')}>
      <View className="gap-1.5 px-4 pt-2">
        <FieldFrame
          isLabelHidden
          label={t('field')}
          error={box.error}
          counter={box.counter}
        >
          <SearchField
            ref={inputRef}
            label={t('field')}
            placeholder={t('placeholder')}
            value={box.text}
            onChangeText={box.setText}
            onSubmitEditing={() => box.submitQuery()}
          />
        </FieldFrame>
        <Chips {...search.typeFilter} />
      </View>
      {hasQuery && !box.isEditing ? (
        <View role="region" aria-label={t('results')} className="flex-1">
          <SearchResults search={search} />
        </View>
      ) : (
        <SearchPrompts box={box} />
      )}
    </Screen>
  )
}
