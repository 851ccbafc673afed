import { defineErrors } from '../errors/app-error.ts'

export const createAssistantError = defineErrors('assistant', {
  dailyLimit: 'rate_limited',
  addressLimit: 'rate_limited',
})
