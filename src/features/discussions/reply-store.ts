import { and, eq } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { users } from '#/db/schema/account.ts'
import { replies } from '#/db/schema/discussions.ts'
import { authorColumns, matchUnblockedAuthor } from './member-store.ts'
import type { Column } from 'drizzle-orm'
import type { Database } from '#/db/database.ts'

export function matchVisibleReplies(
  discussionId: Column | string,
  viewerId: string | null,
) {
  return and(
    eq(replies.discussionId, discussionId),
    eq(replies.deleted, false),
    matchUnblockedAuthor(replies.authorId, viewerId),
  )
}

export async function listVisibleReplies(
  database: Database,
  { discussionId, page }: { discussionId: string; page: number },
  viewerId: string | null,
) {
  const isMatch = matchVisibleReplies(discussionId, viewerId)
  const rows = await database
    .select({
      discussionId: replies.discussionId,
      replyId: replies.id,
      author: authorColumns,
      body: replies.body,
      createdAt: replies.createdAt,
      editedAt: replies.editedAt,
    })
    .from(replies)
    .innerJoin(users, eq(users.id, replies.authorId))
    .where(isMatch)
    .orderBy(replies.createdAt, replies.id)
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
  return buildPage(rows, await database.$count(replies, isMatch), page)
}

export async function findReplyForUpdate(
  transaction: Database,
  replyId: string,
) {
  const [reply] = await transaction
    .select()
    .from(replies)
    .where(eq(replies.id, replyId))
    .for('no key update')
  return reply
}

export async function insertReply(
  database: Database,
  reply: typeof replies.$inferInsert,
) {
  await database.insert(replies).values(reply)
}

export async function updateReply(
  database: Database,
  replyId: string,
  changes: { body: string; editedAt: Date },
) {
  await database.update(replies).set(changes).where(eq(replies.id, replyId))
}

/** Erases the replies whose `column` equals `value`. */
export async function eraseReplies(
  database: Database,
  column: 'id' | 'authorId',
  value: string,
) {
  await database
    .update(replies)
    .set({ deleted: true, authorId: null, body: '' })
    .where(eq(replies[column], value))
}
