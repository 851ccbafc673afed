import { finished } from 'node:stream'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { getClientAddress } from './request-context.ts'
import type { RequestHandler } from 'express'
import type { Dependencies } from '#/dependencies.ts'

/** Refuses at once when the server is full, so that requests do not queue until they time out. */
export function createConcurrencyLimit(
  maxRequestCount: number,
): RequestHandler {
  let activeRequestCount = 0
  return (_request, response, next) => {
    if (activeRequestCount >= maxRequestCount) {
      throw createCommonError(
        'unavailable',
        'The server is at capacity. Retry shortly.',
      )
    }
    activeRequestCount += 1
    // Unlike a 'close' listener, this also fires if the client has already disconnected.
    finished(response, () => (activeRequestCount -= 1))
    next()
  }
}

/** Counts in PostgreSQL, so the limit holds across copies of the server. */
export function createRateLimit({
  pool,
  settings,
}: Dependencies): RequestHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'request_counts',
    tableCreated: true,
    points: settings.REQUESTS_PER_MINUTE,
    duration: 60,
    inMemoryBlockOnConsumed: settings.REQUESTS_PER_MINUTE + 1,
  })

  return async (request, _response, next) => {
    try {
      await limiter.consume(getClientAddress(request))
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection
      throw createCommonError(
        'tooManyRequests',
        `More than ${settings.REQUESTS_PER_MINUTE} requests a minute from this address.`,
        {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        },
      )
    }
    next()
  }
}
