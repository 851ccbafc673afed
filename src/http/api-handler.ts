import { fetchRequestHandler } from '@trpc/server/adapters/fetch'
import { RETRY_AFTER_SECONDS } from './error-handler.ts'
import {
  createProcedureErrorLogger,
  createRequestContext,
} from './request-context.ts'
import type { RequestHandler } from 'express'
import type { Backend } from '#/create-backend.ts'

/** Replies through Express instead of tRPC's own adapter, which would bypass ETags. */
export function createApiHandler(backend: Backend): RequestHandler {
  const onError = createProcedureErrorLogger(backend)

  return async (request, response) => {
    const reply = await fetchRequestHandler({
      endpoint: '/api/trpc',
      req: new Request(
        backend.dependencies.settings.PUBLIC_URL + request.originalUrl,
        {
          method: request.method,
          headers: { 'content-type': 'application/json' },
          body:
            request.method === 'POST'
              ? (request.body as string | undefined)
              : undefined,
        },
      ),
      router: backend.router,
      createContext: () => createRequestContext(backend, request),
      // A batch would count as one request against the rate limit.
      allowBatching: false,
      onError,
    })

    if (reply.status === 503) response.set('retry-after', RETRY_AFTER_SECONDS)
    response
      .status(reply.status)
      .set(
        'cache-control',
        request.get('authorization') ? 'no-store' : 'no-cache',
      )
      .type('json')
      .send(await reply.text())
  }
}
