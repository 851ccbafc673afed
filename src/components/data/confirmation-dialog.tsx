import { ConfirmDialog } from '../ui/dialog.tsx'
import { FormError } from '../ui/form.tsx'
import type { Confirmation } from '@kardhara/client/state/use-confirmation.ts'

export function ConfirmationDialog({
  action,
  isPending,
  errorMessage,
  confirm,
  cancel,
}: Confirmation) {
  if (!action) return null
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={action.title}
      confirmLabel={action.confirmLabel}
      isLoading={isPending}
      onConfirm={confirm}
      onClose={cancel}
    >
      <p className="text-muted">{action.message}</p>
      <FormError message={errorMessage} />
    </ConfirmDialog>
  )
}
