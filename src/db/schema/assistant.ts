import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'

export const assistantExchanges = pgTable(
  'assistant_exchanges',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: integer().notNull().generatedAlwaysAsIdentity(),
    deviceId: uuid().notNull(),
    requestId: uuid(),
    question: text().notNull(),
    /** The question with whatever a follow-up took from the one before it. */
    standaloneQuestion: text().notNull(),
    statements: jsonb().$type<Array<SourcedStatement>>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('assistant_exchanges_request').on(table.deviceId, table.requestId),
    index('assistant_exchanges_created').on(table.createdAt),
  ],
)

/** Kept apart from the history, so that clearing it does not reset the limit. */
export const assistantUsage = pgTable(
  'assistant_usage',
  {
    day: date().notNull(),
    /** A hash of a device id or of a client address. */
    subjectHash: text().notNull(),
    questionCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.subjectHash] })],
)

/** A report copies the exchange, so that it outlives the reader's history. It names no device. */
export const answerReports = pgTable('answer_reports', {
  id: uuid().primaryKey(),
  question: text().notNull(),
  statements: jsonb().$type<Array<SourcedStatement>>().notNull(),
  comment: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
})
