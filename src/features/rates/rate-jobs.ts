import { replayRates } from './rate-replay-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createRateJobs(dependencies: Dependencies): JobDefinitions {
  return {
    'rates.replay': {
      // At midnight in India, a post-dated version becomes its entry's searchable text.
      schedule: '30 18 * * *',
      run: () => replayRates(dependencies),
    },
  }
}
