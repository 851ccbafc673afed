import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import type { NavigationAction } from 'expo-router/react-navigation'

interface LeaveGuardProps {
  isActive: boolean
  onDiscard?: () => void
}

/** While `isActive`, asks before the back button or gesture would discard unsaved text. */
export function LeaveGuard({ isActive, onDiscard }: LeaveGuardProps) {
  const { t } = useTranslation('discussions')
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  )
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null)
        onDiscard?.()
        navigation.dispatch(blockedAction)
      }}
    />
  )
}
