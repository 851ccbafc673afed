import { Pressable, View } from 'react-native-css/components'
import { TONE_FILL_CLASSES, cn } from './class-names.ts'
import type { Tone } from '@kardhara/tokens/colors.ts'
import type { ReactNode } from 'react'

interface CardProps {
  /** A tinted summary in place of the outlined card. */
  tone?: Tone
  /** Makes the whole card one control. */
  onPress?: () => void
  role?: 'link' | 'button'
  className?: string
  children: ReactNode
}

export function Card({
  tone,
  onPress,
  role = 'link',
  className,
  children,
}: CardProps) {
  const cardClassName = cn(
    'p-4',
    tone
      ? ['rounded-summary', TONE_FILL_CLASSES[tone]]
      : 'rounded-card border border-line bg-card',
    className,
  )
  if (!onPress) return <View className={cardClassName}>{children}</View>
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={cn(cardClassName, 'active:bg-shell')}
    >
      {children}
    </Pressable>
  )
}
