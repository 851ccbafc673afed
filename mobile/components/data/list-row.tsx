import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Children } from 'react'
import { Pressable, View } from 'react-native-css/components'
import { cn } from '@/components/ui/class-names.ts'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface ListRowProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  onPress: () => void
  /** A link ends in a chevron; a button, such as a menu item, does not. */
  role?: 'link' | 'button'
  isDestructive?: boolean
  /** Replaces the chevron. It must not be a control of its own. */
  trailing?: ReactNode
  className?: string
}

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  role = 'link',
  isDestructive = false,
  trailing,
  className,
}: ListRowProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={cn(
        'min-h-13 flex-row items-center gap-3 px-4 py-3 active:bg-shell',
        className,
      )}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text
          variant="label"
          numberOfLines={3}
          className={cn(isDestructive && 'text-danger')}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing ?? (role === 'link' && <Icon icon={ChevronRight} size={18} />)}
    </Pressable>
  )
}

/** An outlined card with a rule between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <View className="-mt-px">
        {Children.map(
          children,
          (row) => row && <View className="border-t border-line">{row}</View>,
        )}
      </View>
    </View>
  )
}
