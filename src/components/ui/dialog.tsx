import { X } from 'lucide-react'
import { Dialog as DialogPrimitive } from 'radix-ui'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from './button.tsx'
import { cn } from './class-names.ts'
import { useFocusReturn } from './use-focus-return.ts'
import type { ComponentProps, ReactNode } from 'react'

interface OverlayProps {
  isOpen: boolean
  onClose: () => void
}

type PanelProps = ComponentProps<typeof DialogPrimitive.Content>

function ModalPanel({ className, ...props }: PanelProps) {
  return (
    <DialogPrimitive.Content
      aria-describedby={undefined}
      onCloseAutoFocus={useFocusReturn()}
      className={cn(
        'fixed z-40 flex flex-col bg-card shadow-raised outline-none',
        className,
      )}
      {...props}
    />
  )
}

/** A scrim and a focus-trapping panel, without a layout of its own. */
export function Modal({
  isOpen,
  onClose,
  ...props
}: OverlayProps & PanelProps) {
  return (
    <DialogPrimitive.Root open={isOpen} onOpenChange={onClose}>
      <DialogPrimitive.Portal>
        <DialogPrimitive.Overlay className="fixed inset-0 z-40 animate-fade-in bg-black/40 backdrop-blur-xs" />
        <ModalPanel {...props} />
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  )
}

interface DialogProps extends OverlayProps {
  title: string
  role?: 'dialog' | 'alertdialog'
  /** Buttons pinned beneath the scrolling content. */
  footer?: ReactNode
  className?: string
  children: ReactNode
}

function TitledModal({
  title,
  footer,
  children,
  ...props
}: DialogProps & PanelProps) {
  const { t } = useTranslation('common')
  return (
    <Modal {...props}>
      <DialogPrimitive.Title className="pt-4 pr-14 pb-2 pl-5 text-base font-semibold">
        {title}
      </DialogPrimitive.Title>
      <div className="flex min-h-0 grow flex-col gap-4 overflow-y-auto px-5 pt-2 pb-5">
        {children}
      </div>
      {footer && (
        <div className="flex flex-wrap justify-end gap-2 border-t px-5 py-3">
          {footer}
        </div>
      )}
      <IconButton
        label={t('actions.close')}
        icon={X}
        onClick={props.onClose}
        className="absolute top-2.5 right-2.5"
      />
    </Modal>
  )
}

export const DIALOG_CLASSES =
  'inset-x-4 top-[12dvh] mx-auto max-h-[76dvh] max-w-lg animate-pop-in rounded-summary'

export function Dialog({ className, ...props }: DialogProps) {
  return <TitledModal className={cn(DIALOG_CLASSES, className)} {...props} />
}

export const DRAWER_CLASSES = {
  left: 'inset-y-0 left-0 w-88 max-w-[88vw] animate-slide-in [--slide-from:-100%]',
  right:
    'inset-y-0 right-0 w-112 max-w-[92vw] animate-slide-in [--slide-from:100%]',
}

/** Focusing a drawer's first field instead would raise the keyboard over its content. */
function focusPanel(event: Event) {
  event.preventDefault()
  if (event.target instanceof HTMLElement) event.target.focus()
}

export function Drawer({
  side = 'right',
  className,
  ...props
}: DialogProps & { side?: keyof typeof DRAWER_CLASSES }) {
  return (
    <TitledModal
      onOpenAutoFocus={focusPanel}
      className={cn(DRAWER_CLASSES[side], className)}
      {...props}
    />
  )
}

interface ConfirmDialogProps extends Omit<DialogProps, 'footer' | 'role'> {
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  isDestructive?: boolean
  isLoading?: boolean
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation('common')
  return (
    <Dialog
      role="alertdialog"
      footer={
        <>
          <Button variant="secondary" onClick={props.onClose}>
            {cancelLabel ?? t('actions.cancel')}
          </Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </>
      }
      {...props}
    />
  )
}
