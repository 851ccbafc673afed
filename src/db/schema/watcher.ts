import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'

/** `skipped`: the library already held the text. `failed`: an editor must add the document. */
export type WatcherItemState = 'pending' | 'imported' | 'skipped' | 'failed'

/** One row. */
export const watcherState = pgTable('watcher_state', {
  isSingleton: boolean().primaryKey().default(true),
  nextPollAt: timestamp({ withTimezone: true }),
  /** Set while a server is polling. It expires, so a crash does not stop the watcher. */
  leaseExpiresAt: timestamp({ withTimezone: true }),
  lastSuccessAt: timestamp({ withTimezone: true }),
  lastFailureAt: timestamp({ withTimezone: true }),
  /** Null once a later poll succeeds. */
  failureReason: text(),
  consecutiveFailureCount: integer().notNull().default(0),
  /** Cleared once every year since this one has been listed. */
  backfillYear: integer(),
})

/** Every record that the portal has listed. */
export const watcherItems = pgTable('watcher_items', {
  /** The kind and the portal's id, such as "circular:1003335". */
  key: text().primaryKey(),
  record: jsonb().notNull(),
  path: text().notNull(),
  state: text().$type<WatcherItemState>().notNull(),
  attemptCount: integer().notNull().default(0),
  /** What an editor should know about the import. */
  reason: text(),
  isReported: boolean().notNull().default(false),
})
