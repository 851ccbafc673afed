import { useEffect } from 'react'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { LeaveGuard } from '@/components/data/leave-guard.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { goBack } from '@/navigation/open-path.ts'
import type { Confirmation } from '@kardhara/client/state/use-confirmation.ts'
import type { ReactNode } from 'react'

interface RateFormScreenProps {
  title: string
  submitLabel: string
  submit: () => void
  isPending: boolean
  isComplete: boolean
  hasUnsavedChanges: boolean
  errorMessage: string | undefined
  confirmation: Confirmation
  children: ReactNode
}

export function RateFormScreen({
  title,
  errorMessage,
  isComplete,
  children,
  ...editor
}: RateFormScreenProps) {
  useEffect(() => {
    if (isComplete) goBack()
  }, [isComplete])

  const footer = (
    <>
      {errorMessage ? (
        <Notice role="alert" tone="danger" message={errorMessage} />
      ) : null}
      <Button
        label={editor.submitLabel}
        isPending={editor.isPending}
        onPress={editor.submit}
      />
    </>
  )
  return (
    <Screen title={title} footer={footer}>
      {children}
      <ConfirmationSheet {...editor.confirmation} />
      <LeaveGuard isActive={editor.hasUnsavedChanges} />
    </Screen>
  )
}
