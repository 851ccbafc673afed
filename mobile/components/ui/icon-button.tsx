import { Pressable } from 'react-native-css/components'
import { cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import type { ColorName } from '@kardhara/tokens/colors.ts'
import type { LucideIcon } from 'lucide-react-native'

interface IconButtonProps {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  color?: ColorName
  fill?: ColorName
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  fill,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-sheet active:bg-line',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={color} fill={fill} size={22} />
    </Pressable>
  )
}
