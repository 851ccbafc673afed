import { useTranslation } from 'react-i18next'
import { Button } from './button.tsx'
import { Sheet } from './sheet.tsx'
import { Text } from './text.tsx'
import type { ReactNode } from 'react'

interface ConfirmSheetProps {
  isOpen: boolean
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isPending?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet
      role="alertdialog"
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isPending={props.isPending}
            onPress={props.onConfirm}
          />
          <Button
            variant="secondary"
            label={props.cancelLabel ?? t('actions.cancel')}
            onPress={props.onCancel}
          />
        </>
      }
    >
      {props.message ? (
        <Text className="text-muted">{props.message}</Text>
      ) : null}
      {props.children}
    </Sheet>
  )
}
