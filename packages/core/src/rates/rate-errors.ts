import { defineErrors } from '../errors/app-error.ts'

export const createRateEditorError = defineErrors('rateEditor', {
  overlap: 'conflict',
  overlapOpenEnded: 'conflict',
  unknownNotification: 'invalid',
  versionChanged: 'conflict',
  restatementMismatch: 'invalid',
  futureDate: 'invalid',
})
