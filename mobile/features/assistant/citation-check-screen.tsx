import { useCitationCheck } from '@kardhara/client/assistant/use-citation-check.ts'
import { MAX_CHECKED_TEXT_LENGTH } from '@kardhara/core/assistant/assistant-limits.ts'
import Copy from 'lucide-react-native/icons/copy'
import FileSearch from 'lucide-react-native/icons/file-search'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { CitationResultCard } from './citation-result-card.tsx'
import type { CitationCheck } from '@kardhara/client/assistant/use-citation-check.ts'

function ResultSummary({
  check,
  count,
}: {
  check: CitationCheck
  count: number
}) {
  const { t } = useTranslation('assistant')
  return (
    <View className="gap-2">
      <View className="-mr-2 flex-row items-center">
        <Text variant="heading" aria-live="polite" className="flex-1">
          {t('check.summary', { count })}
        </Text>
        <IconButton
          icon={Copy}
          label={t('check.copy')}
          color="accent"
          onPress={check.copyResults}
        />
      </View>
      {check.isOutdated && (
        <Notice tone="warning" message={t('check.outdated')} />
      )}
      <View className="flex-row flex-wrap gap-2 pb-1">
        {check.tallies.map(({ verdict, tone, total }) => (
          <Badge
            key={verdict}
            tone={tone}
            label={t('check.tally', { verdict, total })}
          />
        ))}
      </View>
    </View>
  )
}

export function CitationCheckScreen() {
  const { t } = useTranslation(['assistant', 'common'])
  const check = useCitationCheck()
  const { state, characterCount } = check

  function submitText() {
    Keyboard.dismiss()
    check.submit()
  }

  const header = (
    <>
      <Text className="pb-2 text-muted">{t('check.description')}</Text>
      <check.form.Field name="text">
        {(field) => (
          <FormTextField
            multiline
            field={field}
            autoCorrect={false}
            inputClassName="h-36"
            label={t('check.text')}
            hint={t('check.privacy')}
            placeholder={t('check.placeholder')}
            counter={{ count: characterCount, limit: MAX_CHECKED_TEXT_LENGTH }}
          />
        )}
      </check.form.Field>
      {state?.status === 'ready' && (
        <ResultSummary check={check} count={state.data.length} />
      )}
    </>
  )

  return (
    <Screen
      isScrollable={false}
      title={t('check.title')}
      headerActions={
        characterCount > 0 && (
          <Button
            variant="ghost"
            size="compact"
            label={t('common:actions.clear')}
            onPress={check.clear}
          />
        )
      }
      footer={
        <Button
          label={t('check.submit')}
          isPending={check.isChecking}
          onPress={submitText}
        />
      }
    >
      <PagedList
        state={state ?? { status: 'empty' }}
        header={header}
        empty={
          state && (
            <EmptyState
              icon={FileSearch}
              title={t('check.empty.title')}
              message={t('check.empty.body')}
            />
          )
        }
        getKey={(row) => row.key}
        renderItem={(row) => <CitationResultCard row={row} />}
      />
    </Screen>
  )
}
