import { indexPendingResources } from './index-service.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'
import type { SearchDependencies } from './retrieval-service.ts'

export function createSearchJobs(
  dependencies: SearchDependencies,
): JobDefinitions {
  return {
    'search.index': {
      run: () => indexPendingResources(dependencies),
      // Each save enqueues this job. The schedule catches a new model or glossary.
      schedule: '*/5 * * * *',
    },
  }
}
