import express from 'express'
import { z } from 'zod'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { isEditorTicketValid } from '#/features/importing/file-access-service.ts'
import {
  findSourceFile,
  isSourceFilePublished,
} from '#/features/importing/source-file-store.ts'
import { MAX_FILE_BYTES } from '@kardhara/core/editorial/upload-limits.ts'
import { receiveUpload } from '#/features/importing/upload-service.ts'
import { createEditorGuard } from './editor-guard.ts'
import type { Backend } from '#/create-backend.ts'

const uploadQuerySchema = z.object({
  name: z
    .string()
    .min(1)
    .max(255)
    .regex(/^\P{Cc}+$/u),
})
const downloadSchema = z.object({ id: z.guid(), ticket: z.string().optional() })

/** Files travel as raw bytes beside tRPC, which carries only JSON. */
export function createFileRoutes(backend: Backend) {
  const { dependencies } = backend
  const { database } = dependencies

  const router = express.Router()
  router.post(
    '/api/uploads',
    createEditorGuard(backend),
    express.raw({ type: () => true, limit: MAX_FILE_BYTES }),
    async (request, response) => {
      const { name } = uploadQuerySchema.parse(request.query)
      const bytes = (request.body as Buffer | undefined) ?? new Uint8Array()
      response.status(202).json({
        id: await receiveUpload(
          database,
          { name, bytes },
          response.locals.editorId as string,
        ),
      })
    },
  )

  router.get('/api/files/:id', async (request, response) => {
    const { id, ticket } = downloadSchema.parse({
      ...request.query,
      ...request.params,
    })
    const isAllowed =
      (await isSourceFilePublished(database, id)) ||
      (ticket && (await isEditorTicketValid(dependencies, id, ticket)))
    const file = isAllowed ? await findSourceFile(database, id) : undefined
    if (!file)
      throw createCommonError('notFound', `No published file has the id ${id}.`)

    if (!['application/pdf', 'text/plain'].includes(file.mediaType))
      response.attachment(file.name)
    response
      .type(file.mediaType)
      // The pages' policy would block the browser's PDF viewer, and the editor's frame.
      .set({
        'content-security-policy': "frame-ancestors 'self'",
        'cache-control': 'private, no-cache',
        etag: `"${file.sha256}"`,
      })
      .send(file.bytes)
  })
  return router
}
