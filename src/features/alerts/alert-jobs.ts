import {
  DELIVERY_JOB,
  FAN_OUT_JOB,
  deliverPush,
  fanOutPush,
} from './push-queue-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createAlertJobs(dependencies: Dependencies): JobDefinitions {
  return {
    [FAN_OUT_JOB]: { run: (payload) => fanOutPush(dependencies, payload) },
    [DELIVERY_JOB]: { run: (payload) => deliverPush(dependencies, payload) },
  }
}
