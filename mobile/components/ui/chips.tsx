import { Pressable, ScrollView, View } from 'react-native-css/components'
import { cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import { useScrollToSelected } from './use-scroll-to-selected.ts'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode, Ref } from 'react'
import type {
  LayoutChangeEvent,
  ScrollView as NativeScrollView,
} from 'react-native'

export interface Option<TValue> {
  value: TValue
  label: string
  count?: number
}

interface ChipProps {
  label: string
  count?: number
  onPress: () => void
  isSelected?: boolean
  trailingIcon?: LucideIcon
  role?: 'button' | 'tab' | 'link'
  'aria-label'?: string
  onLayout?: (event: LayoutChangeEvent) => void
}

export function Chip({
  label,
  count,
  onPress,
  isSelected,
  trailingIcon,
  role = 'button',
  'aria-label': accessibleName,
  onLayout,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={role === 'button' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onLayout={onLayout}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1 rounded-sheet border px-3.5 py-1',
          isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-card',
        )}
      >
        <Text
          className={cn('font-medium text-sm', isSelected && 'text-accent')}
        >
          {label}
          {count !== undefined && (
            <Text
              variant="inline"
              className="font-sans text-xs"
            >{` ${count}`}</Text>
          )}
        </Text>
        {trailingIcon && (
          <Icon
            icon={trailingIcon}
            size={16}
            color={isSelected ? 'accent' : 'muted'}
          />
        )}
      </View>
    </Pressable>
  )
}

interface ChipRowProps {
  role?: 'group' | 'tablist'
  label?: string
  scrollRef?: Ref<NativeScrollView>
  children: ReactNode
}

/** A row that scrolls sideways into the screen's gutters. */
export function ChipRow({ role, label, scrollRef, children }: ChipRowProps) {
  return (
    <View className="-mx-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role={role} aria-label={label} className="flex-row gap-2 px-4">
          {children}
        </View>
      </ScrollView>
    </View>
  )
}

interface ChipsProps<TValue> {
  /** The group's accessible name. */
  label: string
  options: ReadonlyArray<Option<TValue>>
  value: TValue
  onChange: (value: TValue) => void
  itemRole?: 'button' | 'tab'
}

/** A single choice among a few options. */
export function Chips<TValue>({
  label,
  options,
  value,
  onChange,
  itemRole = 'button',
}: ChipsProps<TValue>) {
  const { scrollRef, recordLayout } = useScrollToSelected(value)
  return (
    <ChipRow
      role={itemRole === 'tab' ? 'tablist' : 'group'}
      label={label}
      scrollRef={scrollRef}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={itemRole}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onLayout={(event) => recordLayout(option.value, event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  )
}
