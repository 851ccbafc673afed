import { Navigate } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { useDeadlineForm } from '@kardhara/client/deadlines/use-deadline-form.ts'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chip } from '#/components/ui/chips.tsx'
import {
  SelectField,
  TextField,
  TextareaField,
} from '#/components/ui/field.tsx'
import { Form } from '#/components/ui/form.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import type { FieldControl } from '@kardhara/client/deadlines/use-deadline-form.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'
import type { AnyFieldApi } from '@tanstack/react-form'

export function DeadlineField({
  control,
  ...props
}: {
  control: FieldControl
  field: AnyFieldApi
  label: string
  hint: string
}) {
  return control === 'multiline' ? (
    <TextareaField rows={2} {...props} />
  ) : (
    <TextField type={control} {...props} />
  )
}

export function DeadlineForm({
  saved,
  reload,
}: {
  saved?: Deadline
  reload?: () => void
}) {
  const { t } = useTranslation(['deadlines', 'common'])
  const { form, ...editor } = useDeadlineForm(saved)
  if (editor.isSuccess) return <Navigate to="/editor/deadlines" ignoreBlocker />

  const reloadButton = editor.hasConflict && (
    <Button variant="secondary" onClick={reload}>
      {t('editor.reload')}
    </Button>
  )
  return (
    <Card>
      <Form onSubmit={editor.submit}>
        {editor.fields.map(({ name, ...fieldProps }) => (
          <form.Field key={name} name={name}>
            {(field) => <DeadlineField field={field} {...fieldProps} />}
          </form.Field>
        ))}
        <fieldset className="flex flex-wrap gap-2">
          <legend className="mb-1.5 font-medium">
            {t('editor.fields.filerTypes')}
          </legend>
          {editor.filerTypeToggles.map(({ label, isSelected, toggle }) => (
            <Chip key={label} isSelected={isSelected} onClick={toggle}>
              {label}
            </Chip>
          ))}
          {editor.filerTypesError && (
            <p role="alert" className="w-full text-danger">
              {editor.filerTypesError}
            </p>
          )}
        </fieldset>
        <form.Field name="stateGroup">
          {(field) => (
            <SelectField
              field={field}
              label={t('editor.fields.stateGroup')}
              options={editor.stateGroupOptions}
            />
          )}
        </form.Field>
        {editor.errorMessage && (
          <Notice role="alert" tone="danger" action={reloadButton}>
            {editor.errorMessage}
          </Notice>
        )}
        <div className="flex items-center justify-between gap-4 border-t pt-4">
          <p className="text-xs text-muted">{t('editor.pushNotice')}</p>
          <Button type="submit" isLoading={editor.isPending}>
            {t('common:actions.save')}
          </Button>
        </div>
      </Form>
      <LeaveGuard isActive={editor.hasUnsavedChanges} />
    </Card>
  )
}
