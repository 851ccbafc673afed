import Inbox from 'lucide-react-native/icons/inbox'
import { View } from 'react-native-css/components'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface EmptyStateProps {
  icon?: LucideIcon
  title: string
  message?: string
  role?: 'status' | 'alert'
  /** The next actions to offer. */
  children?: ReactNode
}

export function EmptyState({
  icon = Inbox,
  title,
  message,
  role = 'status',
  children,
}: EmptyStateProps) {
  return (
    <View
      role={role}
      className="items-center gap-2 rounded-card border border-line-strong px-6 py-8"
      // As a class, the border style would be inherited by the buttons inside on a phone.
      style={{ borderStyle: 'dashed' }}
    >
      <View className="mb-1 h-12 w-12 items-center justify-center rounded-summary bg-accent-tint">
        <Icon icon={icon} color="accent" size={24} />
      </View>
      <Text className="text-center font-semibold">{title}</Text>
      {message ? (
        <Text variant="caption" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-2 gap-2">{children}</View> : null}
    </View>
  )
}
