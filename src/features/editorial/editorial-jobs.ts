import { z } from 'zod'
import { publishUploadInput } from '@kardhara/core/editorial/editorial-inputs.ts'
import { PUBLISH_UPLOAD_JOB, publishUpload } from './upload-publish-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

const payloadSchema = publishUploadInput.extend({ editorId: z.guid() })

export function createEditorialJobs({
  database,
  clock,
}: Dependencies): JobDefinitions {
  return {
    [PUBLISH_UPLOAD_JOB]: {
      run(payload) {
        const { editorId, ...publication } = payloadSchema.parse(payload)
        return publishUpload({ database, clock, editorId }, publication)
      },
    },
  }
}
