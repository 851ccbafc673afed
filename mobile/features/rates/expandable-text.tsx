import { Pressable, View } from 'react-native-css/components'
import { useTextExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import type { Expander } from '@kardhara/client/rates/use-excerpts.ts'

export function ExpanderButton({
  expander,
  className,
}: {
  expander: Expander
  className?: string
}) {
  return (
    <Pressable
      role="button"
      onPress={expander.toggle}
      className={cn('min-h-11 justify-center active:opacity-60', className)}
    >
      <Text className="font-medium text-sm text-accent">{expander.label}</Text>
    </Pressable>
  )
}

export function ExpandableText({
  text,
  className,
}: {
  text: string
  className?: string
}) {
  const { paragraphs, expander } = useTextExcerpt(text, 240)
  return (
    <View className="gap-1">
      {paragraphs.map((paragraph, index) => (
        <Text
          key={index}
          selectable
          className={className}
          style={{ paddingLeft: paragraph.depth * 16 }}
        >
          {paragraph.text}
        </Text>
      ))}
      {expander && <ExpanderButton expander={expander} className="-my-2" />}
    </View>
  )
}
