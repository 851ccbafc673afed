import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { translateError } from './api-errors.ts'

/** Returns a function that words any failed call for the user. */
export function useErrorTranslator() {
  const { i18n } = useTranslation()
  return useCallback((error: unknown) => translateError(i18n, error), [i18n])
}
