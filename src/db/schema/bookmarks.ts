import {
  boolean,
  index,
  pgTable,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './account.ts'
import { createResourceReference } from './library.ts'

/** Members' bookmarks. A guest's never leave the device. */
export const bookmarks = pgTable(
  'bookmarks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The device that made the latest change. */
    deviceId: uuid(),
    resourceId: createResourceReference(),
    isRemoved: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    changedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('bookmarks_user_resource').on(table.userId, table.resourceId),
    index('bookmarks_resource').on(table.resourceId),
  ],
)
