import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createAssistantJobs(
  _dependencies: Dependencies,
): JobDefinitions {
  return {}
}
