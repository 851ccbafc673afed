import { idInput } from '@kardhara/core/editorial/editorial-inputs.ts'
import { PROCESS_UPLOAD_JOB, processUpload } from './upload-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createImportJobs(dependencies: Dependencies): JobDefinitions {
  return {
    [PROCESS_UPLOAD_JOB]: {
      run: (payload) => processUpload(dependencies, idInput.parse(payload).id),
    },
  }
}
