import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import type { Confirmation } from '@kardhara/client/state/use-confirmation.ts'

export function ConfirmationSheet({
  action,
  isPending,
  errorMessage,
  confirm,
  cancel,
}: Confirmation) {
  if (!action) return null
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      isPending={isPending}
      onConfirm={confirm}
      onCancel={cancel}
      {...action}
    >
      <FormError message={errorMessage} />
    </ConfirmSheet>
  )
}
