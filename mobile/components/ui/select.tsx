import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Chip } from './chips.tsx'
import { cn } from './class-names.ts'
import { FieldFrame, PickerButton } from './field-frame.tsx'
import { Icon } from './icon.tsx'
import { SearchField } from './search-field.tsx'
import { Sheet } from './sheet.tsx'
import { Text } from './text.tsx'
import type { Option } from './chips.tsx'
import type { FieldFrameProps } from './field-frame.tsx'

const MIN_SEARCHABLE_OPTION_COUNT = 13

interface SelectProps<TValue> {
  label: string
  options: ReadonlyArray<Option<TValue>>
  value: TValue
  onChange: (value: TValue) => void
}

function OptionList<TValue>({
  label,
  options,
  value,
  onChange,
}: SelectProps<TValue>) {
  const { t } = useTranslation()
  const [filterText, setFilterText] = useState('')
  const matchingOptions = options.filter((option) =>
    option.label.toLowerCase().includes(filterText.trim().toLowerCase()),
  )
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('actions.search')}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View role="radiogroup" aria-label={label} className="-mx-4">
        {matchingOptions.map((option) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-shell"
          >
            <Text
              className={cn(
                'flex-1',
                option.value === value && 'font-medium text-accent',
              )}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="caption">{option.count}</Text>
            )}
            {option.value === value && <Icon icon={Check} color="accent" />}
          </Pressable>
        ))}
      </View>
    </>
  )
}

export function SelectSheet<TValue>({
  isOpen,
  onClose,
  ...props
}: SelectProps<TValue> & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.label}>
      <OptionList
        {...props}
        onChange={(value) => {
          onClose()
          props.onChange(value)
        }}
      />
    </Sheet>
  )
}

export function SelectField<TValue>(
  props: SelectProps<TValue> & FieldFrameProps & { isDisabled?: boolean },
) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const selected = props.options.find((option) => option.value === props.value)
  return (
    <FieldFrame {...props}>
      <PickerButton
        {...props}
        text={selected?.label ?? t('actions.choose')}
        isPlaceholder={!selected}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  )
}

/** A list filter. The chip shows `label` while `value` is undefined. */
export function SelectChip<TValue>(props: SelectProps<TValue>) {
  const [isOpen, setIsOpen] = useState(false)
  const isSelected = props.value !== undefined
  const selectedLabel =
    props.options.find((option) => option.value === props.value)?.label ??
    String(props.value)
  return (
    <View>
      <Chip
        label={isSelected ? selectedLabel : props.label}
        aria-label={
          isSelected ? `${props.label}: ${selectedLabel}` : props.label
        }
        isSelected={isSelected}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  )
}
