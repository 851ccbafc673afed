import { pollPortal } from './poll-service.ts'
import { POLL_JOB } from './watcher-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createWatcherJobs(dependencies: Dependencies): JobDefinitions {
  return {
    // The stored `nextPollAt` decides which of these runs reaches the portal.
    [POLL_JOB]: {
      schedule: '*/5 * * * *',
      run: () => pollPortal(dependencies),
    },
  }
}
