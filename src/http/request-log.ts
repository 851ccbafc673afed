import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the path alone: query strings and bodies hold searches, questions and sign-in codes. */
export function createRequestLog(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now()
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime)
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        'Request',
      )
    })
    next()
  }
}
