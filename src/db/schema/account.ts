import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { Appearance } from '@kardhara/core/shell/appearance.ts'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case, without whitespace. Returned only to its owner. */
  email: text().notNull().unique(),
  /** Null until the member has chosen one. */
  displayName: text(),
  isEditor: boolean().notNull().default(false),
  topics: text().array().$type<Array<Topic>>().notNull().default([]),
  /** Null until a device has saved them, so that a guest's choice is adopted at sign-in. */
  readingSettings: jsonb().$type<Appearance>(),
  termsAcceptedAt: timestamp({ withTimezone: true }),
  suspendedAt: timestamp({ withTimezone: true }),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

/** A session token is valid only while its row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceId: uuid().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
)

/** The latest unused one-time code of each address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})
