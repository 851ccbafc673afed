import { ScrollView } from 'react-native'
import { Pressable, View } from 'react-native-css/components'
import { cn } from './class-names.ts'
import { Text } from './text.tsx'
import { useScrollToSelected } from './use-scroll-to-selected.ts'
import type { ReactNode } from 'react'
import type { Option } from './chips.tsx'

interface TabStripProps<TValue> {
  label: string
  options: ReadonlyArray<Option<TValue>>
  value: TValue
  onChange: (value: TValue) => void
  /** A control pinned at the end of the strip. */
  trailing?: ReactNode
}

/** Underlined tabs that scroll sideways. */
export function TabStrip<TValue extends string>({
  label,
  options,
  value,
  onChange,
  trailing,
}: TabStripProps<TValue>) {
  const { scrollRef, recordLayout } = useScrollToSelected(value)

  return (
    <View className="flex-row items-center border-b border-line bg-canvas pr-1.5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} className="flex-row px-1">
          {options.map((option) => {
            const isSelected = option.value === value
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={(event) => recordLayout(option.value, event)}
                onPress={() => onChange(option.value)}
                className={cn(
                  'min-h-11 justify-center border-b-2 px-3 active:opacity-60',
                  isSelected ? 'border-accent' : 'border-canvas',
                )}
              >
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.4}
                  className={isSelected ? 'text-accent' : 'text-muted'}
                >
                  {option.label}
                  {option.count !== undefined && (
                    <Text
                      variant="inline"
                      maxFontSizeMultiplier={1.4}
                      className="font-sans text-[12px]"
                    >{` ${option.count}`}</Text>
                  )}
                </Text>
              </Pressable>
            )
          })}
        </View>
      </ScrollView>
      {trailing}
    </View>
  )
}
