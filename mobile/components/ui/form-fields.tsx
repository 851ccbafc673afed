import { useFieldError } from '@kardhara/client/forms/use-field-error.ts'
import { DateField } from './date-field.tsx'
import { SelectField } from './select.tsx'
import { TextField } from './text-field.tsx'
import type { AnyFieldApi } from '@tanstack/react-form'
import type { Option } from './chips.tsx'
import type { DateFieldProps } from './date-field.tsx'
import type { FieldFrameProps } from './field-frame.tsx'
import type { TextFieldProps } from './text-field.tsx'

/** The props of a control whose value and validation error come from a TanStack Form field. */
type BoundProps<TProps> = Omit<TProps, 'value' | 'onChange'> & {
  field: AnyFieldApi
}

function useFieldState(field: AnyFieldApi, error: string | undefined) {
  const validationError = useFieldError(field)
  return { value: field.state.value ?? '', error: error ?? validationError }
}

export function FormTextField({
  field,
  error,
  ...props
}: BoundProps<TextFieldProps>) {
  return (
    <TextField
      {...useFieldState(field, error)}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  )
}

export function FormDateField({
  field,
  error,
  ...props
}: BoundProps<DateFieldProps>) {
  return (
    <DateField
      {...useFieldState(field, error)}
      onChange={field.handleChange}
      {...props}
    />
  )
}

export function FormSelectField({
  field,
  error,
  ...props
}: BoundProps<FieldFrameProps> & {
  options: ReadonlyArray<Option<unknown>>
  isDisabled?: boolean
}) {
  return (
    <SelectField
      {...useFieldState(field, error)}
      value={field.state.value}
      onChange={field.handleChange}
      {...props}
    />
  )
}
