import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createRateJobs(_dependencies: Dependencies): JobDefinitions {
  return {}
}
