import { View } from 'react-native-css/components'
import { Text } from '@/components/ui/text.tsx'
import type { ReactNode } from 'react'

interface SectionProps {
  title: string
  /** A compact button opposite the title. */
  action?: ReactNode
  children: ReactNode
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="min-h-8 flex-row items-center justify-between gap-2">
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}
