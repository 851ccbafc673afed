import { useId } from 'react'
import { useTranslation } from 'react-i18next'
import { useFieldError } from '@kardhara/client/forms/use-field-error.ts'
import { cn } from './class-names.ts'
import { Input, Textarea } from './input.tsx'
import { Select } from './select.tsx'
import type { AnyFieldApi } from '@tanstack/react-form'
import type { ComponentProps, ReactNode } from 'react'
import type { SelectProps } from './select.tsx'

interface ControlProps {
  id: string
  'aria-invalid': boolean
  'aria-describedby': string | undefined
}

interface FieldProps {
  label: string
  hint?: string
  error?: string
  counter?: { count: number; limit: number }
  className?: string
  children: (controlProps: ControlProps) => ReactNode
}

/** Lays out a label, hint, error and counter around any control. */
export function Field({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: FieldProps) {
  const { t } = useTranslation('shell')
  const id = useId()
  const messageId = error || hint ? `${id}-message` : undefined

  return (
    <div className={cn('flex min-w-0 flex-col gap-1.5', className)}>
      <div className="flex items-baseline justify-between gap-3">
        <label htmlFor={id} className="font-medium">
          {label}
        </label>
        {counter && (
          <span
            className={cn(
              'text-xs tabular-nums',
              counter.count > counter.limit ? 'text-danger' : 'text-muted',
            )}
          >
            {t('characterCount', {
              length: counter.count,
              limit: counter.limit,
            })}
          </span>
        )}
      </div>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': messageId,
      })}
      {error && (
        <p id={messageId} role="alert" className="text-danger">
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className="text-xs text-muted">
          {hint}
        </p>
      )}
    </div>
  )
}

interface FormFieldProps extends Omit<FieldProps, 'children'> {
  field: AnyFieldApi
}

/** Splits the props of a TanStack Form field into those of `Field` and those of its control. */
function useFormField<TProps extends FormFieldProps>({
  field,
  label,
  hint,
  error,
  counter,
  className,
  ...props
}: TProps) {
  const validationError = useFieldError(field)
  return {
    fieldProps: {
      label,
      hint,
      counter,
      className,
      error: error ?? validationError,
    },
    inputProps: {
      name: field.name,
      value: field.state.value ?? '',
      onBlur: field.handleBlur,
      ...props,
    },
  }
}

export function TextField(props: FormFieldProps & ComponentProps<'input'>) {
  const { fieldProps, inputProps } = useFormField(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <Input
          onChange={(event) => props.field.handleChange(event.target.value)}
          {...controlProps}
          {...inputProps}
        />
      )}
    </Field>
  )
}

export function TextareaField(
  props: FormFieldProps & ComponentProps<'textarea'>,
) {
  const { fieldProps, inputProps } = useFormField(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <Textarea
          onChange={(event) => props.field.handleChange(event.target.value)}
          {...controlProps}
          {...inputProps}
        />
      )}
    </Field>
  )
}

export function SelectField(
  props: FormFieldProps &
    Omit<SelectProps<string | number | null | undefined>, 'value' | 'onChange'>,
) {
  const { fieldProps, inputProps } = useFormField(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <Select
          onChange={props.field.handleChange}
          {...controlProps}
          {...inputProps}
        />
      )}
    </Field>
  )
}
