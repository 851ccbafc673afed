import { pgTable, text, timestamp } from 'drizzle-orm/pg-core'

export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerPoolId: text().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})
