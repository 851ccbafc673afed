import { defineErrors } from '../errors/app-error.ts'

export const createAccountError = defineErrors('account', {
  wrongCode: 'invalid',
  expiredCode: 'invalid',
  tooManyAttempts: 'invalid',
  tooManyCodes: 'rate_limited',
  mailUnavailable: 'unavailable',
})
