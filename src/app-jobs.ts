import { createAccountJobs } from '#/features/account/account-jobs.ts'
import { createAlertJobs } from '#/features/alerts/alert-jobs.ts'
import { createAssistantJobs } from '#/features/assistant/assistant-jobs.ts'
import { createDeadlineJobs } from '#/features/deadlines/deadline-jobs.ts'
import { createEditorialJobs } from '#/features/editorial/editorial-jobs.ts'
import { createImportJobs } from '#/features/importing/import-jobs.ts'
import { createLibraryJobs } from '#/features/library/library-jobs.ts'
import { createRateJobs } from '#/features/rates/rate-jobs.ts'
import { createSearchJobs } from '#/features/search/search-jobs.ts'
import { createWatcherJobs } from '#/features/watcher/watcher-jobs.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'
import type { Dependencies } from './dependencies.ts'

export function createAppJobs(dependencies: Dependencies): JobDefinitions {
  return {
    ...createAccountJobs(dependencies),
    ...createAlertJobs(dependencies),
    ...createAssistantJobs(dependencies),
    ...createDeadlineJobs(dependencies),
    ...createEditorialJobs(dependencies),
    ...createImportJobs(dependencies),
    ...createLibraryJobs(dependencies),
    ...createRateJobs(dependencies),
    ...createSearchJobs(dependencies),
    ...createWatcherJobs(dependencies),
  }
}
