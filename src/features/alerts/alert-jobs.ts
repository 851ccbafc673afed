import {
  DELIVERY_JOB,
  FAN_OUT_JOB,
  deliverPush,
  fanOutPush,
} from './push-queue-service.ts'
import { queueDeadlineReminders } from './reminder-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createAlertJobs(dependencies: Dependencies): JobDefinitions {
  return {
    [FAN_OUT_JOB]: { run: (payload) => fanOutPush(dependencies, payload) },
    [DELIVERY_JOB]: { run: (payload) => deliverPush(dependencies, payload) },
    // Minute 30 in UTC is on the hour in India. Later runs cover a server that was down at nine.
    'alerts.remind': {
      schedule: '30 * * * *',
      run: () => queueDeadlineReminders(dependencies),
    },
  }
}
