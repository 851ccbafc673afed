import { useDeadlineEditor } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import { useDeadlineForm } from '@kardhara/client/deadlines/use-deadline-form.ts'
import { useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { LeaveGuard } from '@/components/data/leave-guard.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chip } from '@/components/ui/chips.tsx'
import { FieldFrame } from '@/components/ui/field-frame.tsx'
import { FormSelectField } from '@/components/ui/form-fields.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { EditorGate } from '@/features/editorial/editor-frame.tsx'
import { goBack } from '@/navigation/open-path.ts'
import { DeadlineActions } from './deadline-actions.tsx'
import { DeadlineField } from './deadline-field.tsx'
import type { DeadlineDetail } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import type { DeadlineFormState } from '@kardhara/client/deadlines/use-deadline-form.ts'

function DeadlineFields({ editor }: { editor: DeadlineFormState }) {
  const { t } = useTranslation('deadlines', { keyPrefix: 'editor' })
  const { Field } = editor.form
  return (
    <>
      {editor.fields.map(({ name, ...fieldProps }) => (
        <Field key={name} name={name}>
          {(field) => <DeadlineField field={field} {...fieldProps} />}
        </Field>
      ))}
      <FieldFrame label={t('fields.filerTypes')} error={editor.filerTypesError}>
        <View
          role="group"
          aria-label={t('fields.filerTypes')}
          className="flex-row flex-wrap gap-x-2"
        >
          {editor.filerTypeToggles.map(({ toggle, ...chip }) => (
            <Chip key={chip.label} {...chip} onPress={toggle} />
          ))}
        </View>
      </FieldFrame>
      <Field name="stateGroup">
        {(field) => (
          <FormSelectField
            field={field}
            label={t('fields.stateGroup')}
            options={editor.stateGroupOptions}
          />
        )}
      </Field>
      <Notice message={t('pushNotice')} />
    </>
  )
}

function DeadlineFormScreen({
  saved,
}: {
  saved?: { detail: DeadlineDetail; reload: () => void }
}) {
  const { t } = useTranslation(['deadlines', 'common'])
  const editor = useDeadlineForm(saved?.detail.deadline)
  useEffect(() => {
    if (editor.isSuccess) goBack()
  }, [editor.isSuccess])

  const fields = <DeadlineFields editor={editor} />
  const footer = (
    <>
      {editor.errorMessage ? (
        <Notice role="alert" tone="danger" message={editor.errorMessage} />
      ) : null}
      {saved && editor.hasConflict ? (
        <Button label={t('editor.reload')} onPress={saved.reload} />
      ) : (
        <Button
          label={t('common:actions.save')}
          isPending={editor.isPending}
          onPress={editor.submit}
        />
      )}
    </>
  )
  return (
    <Screen title={t(saved ? 'editor.edit' : 'editor.new')} footer={footer}>
      {saved ? <DeadlineActions {...saved}>{fields}</DeadlineActions> : fields}
      <LeaveGuard isActive={editor.hasUnsavedChanges} />
    </Screen>
  )
}

function SavedDeadlineScreen({ id }: { id: string }) {
  const { t } = useTranslation('deadlines')
  const { state, formKey, reload } = useDeadlineEditor(id)
  if (state.status === 'ready')
    return (
      <DeadlineFormScreen
        key={formKey}
        saved={{ detail: state.data, reload }}
      />
    )
  return (
    <Screen title={t('editor.edit')}>
      <StatePlaceholder state={state} />
    </Screen>
  )
}

export function DeadlineEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <EditorGate>
      {id === 'new' ? <DeadlineFormScreen /> : <SavedDeadlineScreen id={id} />}
    </EditorGate>
  )
}
