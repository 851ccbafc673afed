import { createHash } from 'node:crypto'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { AppError, ErrorParams } from '@kardhara/core/errors/app-error.ts'
import type { Pool } from 'pg'

export interface ActionLimit {
  name: string
  maxCount: number
  windowMinutes: number
  createError: (message: string, params: ErrorParams) => AppError
}

// Keys are e-mail and network addresses, which must not outlive an account.
const hashKey = (key: string) =>
  createHash('sha256').update(key).digest('base64url')

/** Counts in PostgreSQL, so the limit holds across copies of the server. */
export function createActionLimiter(pool: Pool, limit: ActionLimit) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMinutes * 60,
  })

  return {
    /** Counts one action by `key`, and throws the limit's error past `maxCount`. */
    async consume(key: string): Promise<void> {
      try {
        await limiter.consume(hashKey(key))
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection
        throw limit.createError(
          `The limit ${limit.name} is ${limit.maxCount} in ${limit.windowMinutes} minutes.`,
          { minutes: Math.ceil(rejection.msBeforeNext / 60_000) },
        )
      }
    },
    async refund(key: string): Promise<void> {
      await limiter.reward(hashKey(key))
    },
  }
}
