import { advanceStandardCalendar } from './deadline-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createDeadlineJobs(dependencies: Dependencies): JobDefinitions {
  return {
    'deadlines.advance': {
      // 00:05 in India.
      schedule: '35 18 * * *',
      run: () => advanceStandardCalendar(dependencies),
    },
  }
}
