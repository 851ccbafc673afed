import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './account.ts'
import type {
  DeadlineContent,
  ExtensionContent,
  FilerType,
  StateGroup,
} from '@kardhara/core/deadlines/deadline.ts'

export type DeadlineAction =
  | 'generated'
  | 'created'
  | 'edited'
  | 'extended'
  | 'extension_removed'
  | 'removed'
  | 'restored'

export const deadlines = pgTable(
  'deadlines',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a deadline that an editor added. */
    occurrenceKey: text().unique(),
    title: text().notNull(),
    form: text().notNull(),
    period: text().notNull(),
    originalDueOn: date().notNull(),
    /** Derived from `originalDueOn` and `extensions` on every write. */
    dueOn: date().notNull(),
    appliesTo: text().notNull(),
    filerTypes: text().array().$type<Array<FilerType>>().notNull(),
    stateGroup: text().$type<StateGroup>().notNull(),
    note: text().notNull(),
    source: text().notNull(),
    extensions: jsonb().$type<Array<ExtensionContent>>().notNull(),
    isRemoved: boolean().notNull(),
    revision: integer().notNull().default(1),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('deadlines_due').on(table.dueOn)],
)

export const deadlineChanges = pgTable(
  'deadline_changes',
  {
    deadlineId: uuid()
      .notNull()
      .references(() => deadlines.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    action: text().$type<DeadlineAction>().notNull(),
    /** Null for the standard calendar, and once the editor's account is deleted. */
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The state after the change. */
    content: jsonb().$type<DeadlineContent>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deadlineId, table.revision] }),
    index('deadline_changes_editor').on(table.editorId),
  ],
)
