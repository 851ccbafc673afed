import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { useRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { buildRateLookupPath } from '@kardhara/client/rates/use-rate-lookup.ts'
import { isCode } from '@kardhara/core/codes/code-tree.ts'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { BookmarkButton } from '@/features/bookmarks/bookmark-button.tsx'
import { RateDateField } from '@/features/rates/rate-date-field.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { CodeHeader } from './code-header.tsx'
import { CodeOverview, CodeRelatives } from './code-overview.tsx'

function ValidCodeScreen({ code, on }: { code: string; on?: string }) {
  const { t } = useTranslation('rates')
  const date = useRateDate(on, (newDate) => router.setParams({ on: newDate }))
  const { state, label, detail, isChapter } = useCode(code, date.on)

  return (
    <Screen
      title={label}
      headerActions={detail && <BookmarkButton resource={detail.resource} />}
    >
      <CodeHeader code={code} on={date.on} />
      {isChapter ? (
        <>
          <StatePlaceholder state={state} />
          {detail && <CodeRelatives detail={detail} on={date.on} />}
          <Button
            variant="secondary"
            role="link"
            label={t('codes.chapterRates')}
            onPress={() => openPath(buildRateLookupPath(code))}
          />
        </>
      ) : (
        <>
          <RateDateField date={date} />
          <CodeOverview code={code} on={date.on} />
        </>
      )}
    </Screen>
  )
}

export function CodeScreen() {
  const { code, on } = useLocalSearchParams<{ code: string; on?: string }>()
  return isCode(code) ? (
    <ValidCodeScreen code={code} on={on} />
  ) : (
    <Redirect href={buildRateLookupPath(code)} />
  )
}
