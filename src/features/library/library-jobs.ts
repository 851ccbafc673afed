import { runLibraryTransaction } from './resource-write-service.ts'
import { refreshStatuses } from './status-service.ts'
import { listDateDependentIds } from './status-store.ts'
import { renewLibraryVersion } from './version-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createLibraryJobs(dependencies: Dependencies): JobDefinitions {
  return {
    'library.refreshStatuses': {
      // Hourly, and 18:30 UTC is midnight in India.
      schedule: '30 * * * *',
      run: () =>
        runLibraryTransaction(dependencies, async ({ database, clock }) => {
          const changedCount = await refreshStatuses(
            { database, clock },
            await listDateDependentIds(database),
          )
          if (changedCount > 0) await renewLibraryVersion(database)
        }),
    },
  }
}
