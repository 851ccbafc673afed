import { defineErrors } from '../errors/app-error.ts'

export const createLibraryError = defineErrors('editorial', {
  appealCycle: 'invalid',
  incompleteEdition: 'invalid',
})
