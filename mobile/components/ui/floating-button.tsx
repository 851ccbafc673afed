import { Pressable } from 'react-native-css/components'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import type { LucideIcon } from 'lucide-react-native'

interface FloatingButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
}

/** The main action of a list. Pass it as `floatingButton` to `Screen`, which positions it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 rounded-summary bg-accent px-5 active:opacity-80"
      style={{ boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' }}
    >
      <Icon icon={icon} color="inverse" size={22} />
      <Text className="font-semibold text-inverse">{label}</Text>
    </Pressable>
  )
}
