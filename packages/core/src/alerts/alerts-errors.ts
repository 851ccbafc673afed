import { defineErrors } from '../errors/app-error.ts'

export const createAlertsError = defineErrors('alerts', {
  unsupportedToken: 'invalid',
})
