import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native-css/components'
import { TONE_FILL_CLASSES, TONE_TEXT_CLASSES, cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import { useAnnouncement } from './use-announcement.ts'
import type { Tone } from '@kardhara/tokens/colors.ts'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface NoticeProps {
  tone?: Tone
  icon?: LucideIcon
  title?: string
  message?: string
  role?: 'alert' | 'status' | 'note'
  className?: string
  /** An icon button at the end of the notice. */
  action?: ReactNode
  /** Links or buttons below the message. */
  children?: ReactNode
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  role = 'note',
  className,
  action,
  children,
}: NoticeProps) {
  useAnnouncement(role === 'alert' ? (message ?? title) : undefined)
  const defaultIcon =
    tone === 'warning' || tone === 'danger' ? TriangleAlert : Info
  return (
    <View
      role={role}
      className={cn(
        'flex-row gap-2.5 rounded-card p-3',
        TONE_FILL_CLASSES[tone],
        className,
      )}
    >
      <View className={title ? 'pt-0.5' : undefined}>
        <Icon
          icon={icon ?? defaultIcon}
          color={tone === 'neutral' ? 'muted' : tone}
          size={18}
        />
      </View>
      <View className="flex-1 gap-1">
        {title ? (
          <Text
            className={cn(
              'font-semibold',
              tone !== 'neutral' && TONE_TEXT_CLASSES[tone],
            )}
          >
            {title}
          </Text>
        ) : null}
        {message ? <Text className="text-sm">{message}</Text> : null}
        {children}
      </View>
      {action ? <View className="-m-2 self-center">{action}</View> : null}
    </View>
  )
}
