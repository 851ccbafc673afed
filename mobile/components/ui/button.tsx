import { ActivityIndicator } from 'react-native'
import { Pressable } from 'react-native-css/components'
import { useColors } from '@/theme/use-colors.ts'
import { cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import type { LucideIcon } from 'lucide-react-native'

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'inverse' },
  secondary: { className: 'border border-line-strong bg-card', color: 'ink' },
  ghost: { className: '', color: 'accent' },
  danger: { className: 'bg-danger', color: 'inverse' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  size?: 'regular' | 'compact'
  icon?: LucideIcon
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isPending?: boolean
  role?: 'button' | 'link'
  'aria-label'?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isPending = false,
  role = 'button',
  'aria-label': accessibleName,
  className,
}: ButtonProps) {
  const colors = useColors()
  const { className: variantClassName, color } = VARIANTS[variant]
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
        size === 'regular' ? 'min-h-12 px-5' : 'min-h-11 px-3',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        variant="label"
        className="shrink text-center"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  )
}
