import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native-css/components'
import { useColors } from '@/theme/use-colors.ts'
import { cn } from './class-names.ts'
import { IconButton } from './icon-button.tsx'
import { Icon } from './icon.tsx'
import type { Ref } from 'react'
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native'

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string
  value: string
  onChangeText: (text: string) => void
  ref?: Ref<NativeTextInput>
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={cn(
        'flex-row items-center gap-2.5 rounded-control border bg-card pl-3.5',
        isFocused ? 'border-accent' : 'border-line-strong',
      )}
    >
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-12 min-w-0 flex-1 font-sans text-[16px] text-ink web:outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}
