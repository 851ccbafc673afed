import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { Pressable, View } from 'react-native-css/components'
import { cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import type { ReactNode } from 'react'

interface DisclosureProps {
  summary: string
  summaryClassName?: string
  children: ReactNode
}

/** A folded section, whose children mount only while it is open. */
export function Disclosure({
  summary,
  summaryClassName,
  children,
}: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <Icon icon={isOpen ? ChevronDown : ChevronRight} size={18} />
        <Text variant="label" className={cn('flex-1', summaryClassName)}>
          {summary}
        </Text>
      </Pressable>
      {isOpen && <View className="gap-3 pb-2">{children}</View>}
    </View>
  )
}
