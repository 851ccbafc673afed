import {
  date,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import type { PushToken } from '@kardhara/core/alerts/alert-inputs.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'

export const pushSubscriptions = pgTable('push_subscriptions', {
  deviceId: uuid().primaryKey(),
  pushToken: jsonb().$type<PushToken>().notNull(),
  /** A copy of `pushToken.address`, so that a reinstalled app is not subscribed twice. */
  address: text().notNull().unique(),
  topics: text().array().$type<Array<Topic>>().notNull(),
  /** When the device last registered this token. */
  updatedAt: timestamp({ withTimezone: true }).notNull(),
})

/** One row for each Indian day whose deadline reminders have been queued. */
export const reminderDays = pgTable('reminder_days', {
  day: date().primaryKey(),
})
