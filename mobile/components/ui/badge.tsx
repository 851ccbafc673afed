import { View } from 'react-native-css/components'
import { TONE_FILL_CLASSES, TONE_TEXT_CLASSES, cn } from './class-names.ts'
import { Text } from './text.tsx'
import type { Tone } from '@kardhara/tokens/colors.ts'

interface BadgeProps {
  label: string
  tone?: Tone
  className?: string
}

export function Badge({ label, tone = 'neutral', className }: BadgeProps) {
  return (
    <View
      className={cn(
        'rounded-sheet px-2 py-0.75',
        TONE_FILL_CLASSES[tone],
        className,
      )}
    >
      <Text className={cn('font-medium text-xs', TONE_TEXT_CLASSES[tone])}>
        {label}
      </Text>
    </View>
  )
}
