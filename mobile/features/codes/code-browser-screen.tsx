import { router, useLocalSearchParams } from 'expo-router'
import ListTree from 'lucide-react-native/icons/list-tree'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCodeBrowser } from '@kardhara/client/codes/use-code-browser.ts'
import {
  MAX_RATE_QUERY_LENGTH,
  buildRateLookupPath,
} from '@kardhara/client/rates/use-rate-lookup.ts'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { CodeList } from './code-list.tsx'

function CodeSearchField() {
  const { t } = useTranslation('rates')
  const [text, setText] = useState('')
  return (
    <SearchField
      label={t('lookup.query')}
      maxLength={MAX_RATE_QUERY_LENGTH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => openPath(buildRateLookupPath(text))}
    />
  )
}

export function CodeBrowserScreen() {
  const { t } = useTranslation('rates')
  const params = useLocalSearchParams<{ kind?: string }>()
  const { state, kindFilter } = useCodeBrowser(params.kind, (kind) =>
    router.setParams({ kind }),
  )

  return (
    <Screen title={t('codes.title')}>
      <CodeSearchField />
      <Chips {...kindFilter} />
      <ScreenStateView
        state={state}
        empty={<EmptyState icon={ListTree} title={t('codes.empty')} />}
      >
        {(sections) =>
          sections.map((section) => (
            <CodeList key={section.title} {...section} />
          ))
        }
      </ScreenStateView>
    </Screen>
  )
}
