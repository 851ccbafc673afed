import { deleteExpiredSessions } from './session-store.ts'
import { deleteExpiredCodes } from './sign-in-code-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createAccountJobs({
  database,
  clock,
}: Dependencies): JobDefinitions {
  return {
    'account.prune': {
      schedule: '17 * * * *',
      async run() {
        await deleteExpiredCodes(database, clock.now())
        await deleteExpiredSessions(database, clock.now())
      },
    },
  }
}
