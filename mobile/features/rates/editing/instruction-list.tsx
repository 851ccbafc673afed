import { View } from 'react-native-css/components'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { InstructionCard } from '@kardhara/client/rates/editing/instruction-cards.ts'

/** With `isLinked`, each instruction is shortened and opens its form. */
export function InstructionList({
  cards,
  isLinked,
}: {
  cards: Array<InstructionCard>
  isLinked?: boolean
}) {
  return (
    <View className="gap-2">
      {cards.map(({ editorPath, title, subtitle, badge, text, remark }) => (
        <Card
          key={editorPath}
          className="gap-1.5"
          onPress={isLinked ? () => openPath(editorPath) : undefined}
        >
          <Badge {...badge} className="self-start" />
          <Text className="font-semibold">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
          {text ? (
            <View className="border-l-2 border-line pl-2.5">
              <Text
                className="font-serif"
                numberOfLines={isLinked ? 3 : undefined}
              >
                {text}
              </Text>
            </View>
          ) : null}
          {remark ? (
            <Text className="text-sm text-warning">{remark}</Text>
          ) : null}
        </Card>
      ))}
    </View>
  )
}
