import { Navigate, useParams } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { RATE_EDITOR_PATH } from '@kardhara/client/rates/editing/instruction-cards.ts'
import {
  ENTRY_FIELD_NAMES,
  useSavedVersion,
  useVersionForm,
} from '@kardhara/client/rates/editing/use-version-form.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { Section } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Form, FormError } from '#/components/ui/form.tsx'
import { RateField } from './rate-field.tsx'
import { RateFormPage } from './rate-form-page.tsx'
import type { VersionFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type { EditableRateVersion } from '@kardhara/core/rates/rate-review.ts'

function VersionForm({ saved }: { saved?: EditableRateVersion }) {
  const { t } = useTranslation(['rateEditor', 'common'])
  const { form, ...editor } = useVersionForm(saved)
  if (editor.isComplete)
    return <Navigate to={RATE_EDITOR_PATH} replace ignoreBlocker />

  const renderField = (name: keyof VersionFields) => (
    <form.Field key={name} name={name}>
      {(field) => <RateField name={name} field={field} />}
    </form.Field>
  )
  return (
    <Form onSubmit={editor.submit}>
      <Card className="grid gap-4 sm:grid-cols-2">
        {editor.mainFieldNames.map(renderField)}
      </Card>
      <Section title={t('versions.entrySection')}>
        <p className="text-muted">{t('versions.entryExplanation')}</p>
        <Card className="grid gap-4 sm:grid-cols-2">
          {ENTRY_FIELD_NAMES.map(renderField)}
        </Card>
      </Section>
      <FormError message={editor.errorMessage} />
      <div className="flex items-center gap-3">
        <p className="grow text-xs text-muted">{t('versions.pushNotice')}</p>
        {editor.requestDeletion && (
          <Button variant="secondary" onClick={editor.requestDeletion}>
            {t('common:actions.delete')}
          </Button>
        )}
        <Button type="submit" isLoading={editor.isPending}>
          {t('common:actions.save')}
        </Button>
      </div>
      <ConfirmationDialog {...editor.confirmation} />
      <LeaveGuard isActive={editor.hasUnsavedChanges} />
    </Form>
  )
}

function SavedVersionForm({ id }: { id: string }) {
  return (
    <ScreenStateView state={useSavedVersion(id)}>
      {(saved) => <VersionForm saved={saved} />}
    </ScreenStateView>
  )
}

export function VersionEditorPage() {
  const { t } = useTranslation('rateEditor')
  const { id } = useParams({ from: '/editor/rates/$id' })
  return (
    <RateFormPage title={t(id === 'new' ? 'versions.new' : 'versions.edit')}>
      {id === 'new' ? <VersionForm /> : <SavedVersionForm key={id} id={id} />}
    </RateFormPage>
  )
}
