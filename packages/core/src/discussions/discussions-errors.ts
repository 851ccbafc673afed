import { defineErrors } from '../errors/app-error.ts'

export const createDiscussionsError = defineErrors('discussions', {
  removed: 'conflict',
  notAuthor: 'forbidden',
  displayNameRequired: 'forbidden',
  termsRequired: 'forbidden',
  suspended: 'forbidden',
  tooManyPosts: 'rate_limited',
  tooManyReports: 'rate_limited',
  resourceUnavailable: 'invalid',
  pollLocked: 'conflict',
  pollChanged: 'conflict',
  ownAccount: 'invalid',
})
