import { defineErrors } from './app-error.ts'

export const createCommonError = defineErrors('common', {
  invalidInput: 'invalid',
  invalidCharacter: 'invalid',
  deviceIdRequired: 'invalid',
  signInRequired: 'unauthenticated',
  editorsOnly: 'forbidden',
  notFound: 'not_found',
  tooLarge: 'too_large',
  tooManyRequests: 'rate_limited',
  unavailable: 'unavailable',
})
