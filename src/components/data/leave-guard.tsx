import { useBlocker } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../ui/dialog.tsx'
import type { ShouldBlockFn } from '@tanstack/react-router'

const isLeavingPage: ShouldBlockFn = ({ current, next }) =>
  current.pathname !== next.pathname

interface LeaveGuardProps {
  isActive: boolean
  onDiscard?: () => void
}

/** While `isActive`, asks before a navigation or reload would discard unsaved text. */
export function LeaveGuard({ isActive, onDiscard }: LeaveGuardProps) {
  const { t } = useTranslation('discussions')
  const blocker = useBlocker({
    shouldBlockFn: isLeavingPage,
    disabled: !isActive,
    withResolver: true,
  })
  if (blocker.status !== 'blocked') return null

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('leave.title')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onConfirm={() => {
        onDiscard?.()
        blocker.proceed()
      }}
      onClose={blocker.reset}
    >
      <p className="text-muted">{t('leave.message')}</p>
    </ConfirmDialog>
  )
}
