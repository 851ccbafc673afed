import {
  ENTRY_FIELD_NAMES,
  useSavedVersion,
  useVersionForm,
} from '@kardhara/client/rates/editing/use-version-form.ts'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EditorGate } from '@/features/editorial/editor-frame.tsx'
import { RateField } from './rate-field.tsx'
import { RateFormScreen } from './rate-form-screen.tsx'
import type { VersionFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type { EditableRateVersion } from '@kardhara/core/rates/rate-review.ts'

function VersionFormScreen({ saved }: { saved?: EditableRateVersion }) {
  const { t } = useTranslation(['rateEditor', 'common'])
  const { form, ...editor } = useVersionForm(saved)
  const renderField = (name: keyof VersionFields) => (
    <form.Field key={name} name={name}>
      {(field) => <RateField name={name} field={field} />}
    </form.Field>
  )
  return (
    <RateFormScreen
      {...editor}
      title={t(saved ? 'versions.edit' : 'versions.new')}
      submitLabel={t('common:actions.save')}
    >
      {editor.mainFieldNames.map(renderField)}
      <Section title={t('versions.entrySection')}>
        <Text variant="caption">{t('versions.entryExplanation')}</Text>
      </Section>
      {ENTRY_FIELD_NAMES.map(renderField)}
      <Notice message={t('versions.pushNotice')} />
      {editor.requestDeletion && (
        <Button
          variant="secondary"
          label={t('common:actions.delete')}
          onPress={editor.requestDeletion}
        />
      )}
    </RateFormScreen>
  )
}

function SavedVersionScreen({ id }: { id: string }) {
  const { t } = useTranslation('rateEditor')
  const state = useSavedVersion(id)
  if (state.status === 'ready') return <VersionFormScreen saved={state.data} />
  return (
    <Screen title={t('versions.edit')}>
      <StatePlaceholder state={state} />
    </Screen>
  )
}

export function VersionEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <EditorGate>
      {id === 'new' ? <VersionFormScreen /> : <SavedVersionScreen id={id} />}
    </EditorGate>
  )
}
