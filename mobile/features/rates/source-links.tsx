import { Pressable, View } from 'react-native-css/components'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { RateNotice } from '@kardhara/client/rates/rate-notices.ts'

export function SourceLinks({ links }: Pick<RateNotice, 'links'>) {
  if (links.length === 0) return null
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-4">
      {links.map(({ label, path }) =>
        path ? (
          <Pressable
            key={path}
            role="link"
            onPress={() => openPath(path)}
            className="min-h-11 shrink justify-center active:opacity-60"
          >
            <Text className="font-medium text-sm text-accent">{label}</Text>
          </Pressable>
        ) : (
          <Text key={label} className="font-medium text-sm">
            {label}
          </Text>
        ),
      )}
    </View>
  )
}
