import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core'

/** The layout that rate-limiter-flexible's PostgreSQL store expects, in its column order. */
function createLimiterColumns() {
  return {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
  }
}

export const rateLimits = pgTable('rate_limits', createLimiterColumns())

/** Written by every request, so a migration makes it unlogged. A database crash resets the minute's counts. */
export const requestCounts = pgTable('request_counts', createLimiterColumns())
