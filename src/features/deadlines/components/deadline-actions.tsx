import { CalendarPlus, Trash2, X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useDeadlineActions } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import { useExtensionForm } from '@kardhara/client/deadlines/use-extension-form.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { Section } from '#/components/data/page.tsx'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Form, FormError } from '#/components/ui/form.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { DeadlineField } from './deadline-form.tsx'
import { ExtensionNote } from './deadline-parts.tsx'
import type { DeadlineDetail } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'

function ExtensionDialog({
  deadline,
  ...dialogProps
}: {
  deadline: Deadline
  isOpen: boolean
  onClose: () => void
}) {
  const { t } = useTranslation('deadlines', { keyPrefix: 'editor.extensions' })
  const { form, fields, submit, isPending, errorMessage } = useExtensionForm(
    deadline,
    dialogProps.onClose,
  )
  return (
    <ConfirmDialog
      title={t('dialogTitle')}
      confirmLabel={t('confirm')}
      isLoading={isPending}
      onConfirm={submit}
      {...dialogProps}
    >
      <Form onSubmit={submit}>
        {fields.map(({ name, ...fieldProps }) => (
          <form.Field key={name} name={name}>
            {(field) => <DeadlineField field={field} {...fieldProps} />}
          </form.Field>
        ))}
        <FormError message={errorMessage} />
      </Form>
    </ConfirmDialog>
  )
}

export function DeadlineActions({
  detail,
  reload,
}: {
  detail: DeadlineDetail
  reload: () => void
}) {
  const { t } = useTranslation('deadlines', { keyPrefix: 'editor' })
  const actions = useDeadlineActions(detail, reload)
  const closeDialog = () => actions.setIsExtending(false)
  const { isRemoved } = detail.deadline
  const extendButton = !isRemoved && (
    <Button
      variant="secondary"
      size="sm"
      icon={CalendarPlus}
      onClick={() => actions.setIsExtending(true)}
    >
      {t('extensions.add')}
    </Button>
  )
  return (
    <div className="flex min-w-0 flex-col gap-6">
      {isRemoved && <Notice tone="danger">{t('remove.notice')}</Notice>}
      <Section title={t('extensions.title')} action={extendButton}>
        {actions.extensions.length === 0 && (
          <p className="text-muted">{t('extensions.none')}</p>
        )}
        {actions.extensions.map((extension) => (
          <div key={extension.label} className="flex items-center gap-1">
            <ExtensionNote extension={extension} />
            <IconButton
              icon={X}
              label={t('removeExtension.action')}
              onClick={extension.remove}
            />
          </div>
        ))}
      </Section>
      <Section title={t('history.title')}>
        <Card variant="list">
          {actions.history.map((change) => (
            <div
              key={change.revision}
              className="flex items-center justify-between gap-3 px-4 py-3"
            >
              <div>
                <p className="font-medium">{change.title}</p>
                <p className="text-xs text-muted">{change.details}</p>
              </div>
              {change.canRestore && (
                <Button variant="secondary" size="sm" onClick={change.restore}>
                  {t('restore.action')}
                </Button>
              )}
            </div>
          ))}
        </Card>
      </Section>
      {!isRemoved && (
        <Button
          variant="secondary"
          icon={Trash2}
          className="self-start text-danger"
          onClick={actions.removeDeadline}
        >
          {t('remove.action')}
        </Button>
      )}
      <ExtensionDialog
        deadline={detail.deadline}
        isOpen={actions.isExtending}
        onClose={closeDialog}
      />
      <ConfirmationDialog {...actions.confirmation} />
    </div>
  )
}
