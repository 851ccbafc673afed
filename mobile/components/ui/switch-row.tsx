import { Switch } from 'react-native'
import { View } from 'react-native-css/components'
import { useColors } from '@/theme/use-colors.ts'
import { cn } from './class-names.ts'
import { Text } from './text.tsx'

// react-native-web takes the colour of the "on" thumb from a prop of its own.
const THUMB_COLORS = { thumbColor: 'white', activeThumbColor: 'white' }

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  className?: string
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  className,
}: SwitchRowProps) {
  const colors = useColors()
  return (
    <View
      className={cn('min-h-14 flex-row items-center gap-4 py-3', className)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors['line-strong'], true: colors.accent }}
        ios_backgroundColor={colors['line-strong']}
        {...THUMB_COLORS}
      />
    </View>
  )
}
