import { Pressable } from 'react-native-css/components'
import { Text } from '@/components/ui/text.tsx'

interface TextLinkProps {
  label: string
  detail?: string | null
  onPress: () => void
}

/** A link on a line of its own, tall enough for a thumb. */
export function TextLink({ label, detail, onPress }: TextLinkProps) {
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-11 justify-center py-0.5 active:opacity-60"
    >
      <Text className="font-medium text-sm text-accent underline">{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Pressable>
  )
}
