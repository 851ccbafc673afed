import { localLink } from '@trpc/client'
import { NodeRequest } from 'srvx/node'
import {
  createProcedureErrorLogger,
  getClientAddress,
} from './request-context.ts'
import { getNonce } from './security-headers.ts'
import type { RequestHandler } from 'express'
import type { Backend } from '#/create-backend.ts'
import type { WebsiteEntry } from './website-context.ts'

export function createWebsiteHandler(
  backend: Backend,
  website: WebsiteEntry,
): RequestHandler {
  const onError = createProcedureErrorLogger(backend)

  return async (request, response) => {
    const guestContext = backend.createContext({
      clientAddress: getClientAddress(request),
    })
    const page = await website.fetch(
      new NodeRequest({ req: request, res: response }),
      {
        context: {
          apiLink: localLink({
            router: backend.router,
            createContext: async () => guestContext,
            onError,
          }),
          nonce: getNonce(response),
          publicUrl: backend.dependencies.settings.PUBLIC_URL,
        },
      },
    )
    // One write: streaming through the compression middleware is slower, and leaks a listener for each chunk.
    const body = Buffer.from(await page.arrayBuffer())
    response.status(page.status).setHeaders(page.headers).end(body)
  }
}
