import { defineErrors } from '../errors/app-error.ts'

export const createEditorialError = defineErrors('editorial', {
  appealCycle: 'invalid',
  incompleteEdition: 'invalid',
  versionConflict: 'conflict',
  pathTaken: 'conflict',
  causeNotPublished: 'invalid',
  stillPublished: 'conflict',
  uploadNotReady: 'conflict',
})
