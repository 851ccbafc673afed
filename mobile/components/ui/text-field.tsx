import { TextInput } from 'react-native-css/components'
import { useColors } from '@/theme/use-colors.ts'
import { cn } from './class-names.ts'
import { FieldFrame, getControlClassName } from './field-frame.tsx'
import type { Ref } from 'react'
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native'
import type { FieldFrameProps } from './field-frame.tsx'

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<NativeTextInput>
  inputClassName?: string
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  className,
  inputClassName,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors()
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, counter, className }}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={cn(
          getControlClassName(error),
          'font-sans text-[16px] text-ink focus:border-accent',
          inputProps.multiline && 'min-h-32',
          inputProps.editable === false && 'opacity-60',
          inputClassName,
        )}
        {...inputProps}
      />
    </FieldFrame>
  )
}
