import { assertEditor, requireUser } from '#/integrations/trpc/procedures.ts'
import { createRequestContext } from './request-context.ts'
import type { RequestHandler } from 'express'
import type { Backend } from '#/create-backend.ts'

/** Sets `locals.editorId`. It runs before a body parser, so that only an editor can make the server buffer a large body. */
export function createEditorGuard(backend: Backend): RequestHandler {
  return async (request, response, next) => {
    const user = await requireUser(createRequestContext(backend, request))
    assertEditor(user)
    response.locals.editorId = user.id
    next()
  }
}
