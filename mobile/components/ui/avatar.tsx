import { getInitial } from '@kardhara/core/account/member-text.ts'
import { View } from 'react-native-css/components'
import { Text } from './text.tsx'

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center overflow-hidden rounded-sheet bg-accent-tint"
    >
      <Text maxFontSizeMultiplier={1.2} className="font-semibold text-accent">
        {getInitial(name)}
      </Text>
    </View>
  )
}
