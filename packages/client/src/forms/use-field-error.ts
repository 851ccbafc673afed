import { useTranslation } from 'react-i18next'
import type { AnyFieldApi } from '@tanstack/react-form'

type FieldError = string | { message: string } | undefined

/**
 * Returns the first validation error of a touched field. A message that is a
 * string key, such as "account:validation.email", is translated.
 */
export function useFieldError(field: AnyFieldApi): string | undefined {
  const { i18n } = useTranslation()
  const { errors, isTouched } = field.state.meta
  const error: FieldError = errors[0]
  if (!error || !isTouched) return undefined

  const message = typeof error === 'string' ? error : error.message
  return i18n.t(message, { defaultValue: message })
}
