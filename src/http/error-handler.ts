import { getTRPCErrorFromUnknown, getTRPCErrorShape } from '@trpc/server'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { mapTransportError } from '#/integrations/trpc/error-mapping.ts'
import type { ErrorRequestHandler } from 'express'
import type { Backend } from '#/create-backend.ts'

export const RETRY_AFTER_SECONDS = '2'

/** Express and its body parsers mark a caller's mistake with a 4xx `status`. */
function mapExpressError(error: unknown): unknown {
  if (
    !(error instanceof Error) ||
    !('status' in error) ||
    typeof error.status !== 'number'
  )
    return error
  if (error.status === 413)
    return createCommonError(
      'tooLarge',
      'The request body is over the size limit.',
    )
  return error.status < 500
    ? createCommonError('invalidInput', error.message)
    : error
}

/** Answers failures outside procedures in tRPC's error format, so that clients handle one format. */
export function createErrorHandler({
  router,
  dependencies: { logger },
}: Backend): ErrorRequestHandler {
  return (cause, request, response, _next) => {
    const error = mapTransportError(
      getTRPCErrorFromUnknown(mapExpressError(cause)),
    )
    if (error.code === 'INTERNAL_SERVER_ERROR')
      logger.error({ err: error }, 'Request failed')
    if (response.headersSent) {
      response.destroy()
      return
    }

    const shape = getTRPCErrorShape({
      config: router._def._config,
      error,
      type: 'unknown',
      path: undefined,
      input: undefined,
      ctx: undefined,
    })
    const { httpStatus, params } = shape.data
    if (httpStatus === 429 || httpStatus === 503)
      response.set(
        'retry-after',
        String(params.retryAfterSeconds ?? RETRY_AFTER_SECONDS),
      )
    response.status(httpStatus)
    if (request.path.startsWith('/api/')) response.json({ error: shape })
    else response.type('text').send(shape.message)
  }
}
