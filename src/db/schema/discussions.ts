import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './account.ts'
import { resources } from './library.ts'
import type { ReportReason } from '@kardhara/core/discussions/discussion.ts'

/** Deleting a post erases its text and author. The row stays, so a late retry cannot post it again. */
function createPostColumns() {
  return {
    id: uuid().primaryKey(),
    authorId: uuid().references(() => users.id),
    body: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    editedAt: timestamp({ withTimezone: true }),
    deleted: boolean().notNull().default(false),
  }
}

function createUserReference() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })
}

function createDiscussionReference() {
  return uuid()
    .notNull()
    .references(() => discussions.id, { onDelete: 'cascade' })
}

function createPollReference() {
  return uuid()
    .notNull()
    .references(() => polls.id, { onDelete: 'cascade' })
}

export const discussions = pgTable(
  'discussions',
  {
    ...createPostColumns(),
    title: text().notNull(),
    resourceId: uuid().references(() => resources.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('discussions_created').on(table.createdAt, table.id),
    index('discussions_resource').on(table.resourceId, table.createdAt),
    index('discussions_author').on(table.authorId),
  ],
)

export const replies = pgTable(
  'replies',
  { ...createPostColumns(), discussionId: createDiscussionReference() },
  (table) => [
    index('replies_discussion').on(table.discussionId, table.createdAt),
    index('replies_author').on(table.authorId),
  ],
)

export const polls = pgTable('polls', {
  id: uuid().primaryKey().defaultRandom(),
  discussionId: createDiscussionReference().unique(),
  question: text().notNull(),
})

export const pollOptions = pgTable(
  'poll_options',
  {
    id: uuid().primaryKey().defaultRandom(),
    pollId: createPollReference(),
    label: text().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('poll_options_poll').on(table.pollId)],
)

export const votes = pgTable(
  'votes',
  {
    pollId: createPollReference(),
    userId: createUserReference(),
    optionId: uuid()
      .notNull()
      .references(() => pollOptions.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.userId] }),
    index('votes_option').on(table.optionId),
    index('votes_user').on(table.userId),
  ],
)

export const memberBlocks = pgTable(
  'member_blocks',
  { userId: createUserReference(), blockedId: createUserReference() },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('member_blocks_blocked').on(table.blockedId),
  ],
)

/** Open reports only: an editor's decision deletes the rows. */
export const postReports = pgTable(
  'post_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    discussionId: createDiscussionReference(),
    replyId: uuid().references(() => replies.id, { onDelete: 'cascade' }),
    authorId: createUserReference(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().$type<ReportReason>().notNull(),
    /** The post as it read when reported, so that editing or deleting it hides nothing. */
    reportedText: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex('post_reports_once').on(
      table.discussionId,
      sql`coalesce(reply_id, discussion_id)`,
      table.reporterId,
    ),
  ],
)
