import { defineErrors } from '../errors/app-error.ts'

export const createDeadlineError = defineErrors('deadlines', {
  editConflict: 'conflict',
  extensionNotLater: 'invalid',
})
