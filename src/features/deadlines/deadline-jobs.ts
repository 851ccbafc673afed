import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createDeadlineJobs(
  _dependencies: Dependencies,
): JobDefinitions {
  return {}
}
