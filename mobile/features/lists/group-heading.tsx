import { Text } from '@/components/ui/text.tsx'

export function GroupHeading({ label }: { label: string | undefined }) {
  if (!label) return null
  return (
    <Text variant="overline" role="heading" className="py-2">
      {label}
    </Text>
  )
}
