import { and, desc, eq, exists, inArray, or } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { users } from '#/db/schema/account.ts'
import { discussions, polls, replies } from '#/db/schema/discussions.ts'
import { authorColumns, matchUnblockedAuthor } from './member-store.ts'
import { matchVisibleReplies } from './reply-store.ts'
import type { Database } from '#/db/database.ts'

type NewDiscussion = typeof discussions.$inferInsert

/** A deleted discussion stays visible only while it has replies. */
function matchVisibleDiscussions(database: Database, viewerId: string | null) {
  const hasReplies = exists(
    database
      .select({ id: replies.id })
      .from(replies)
      .where(matchVisibleReplies(discussions.id, viewerId)),
  )
  return and(
    or(eq(discussions.deleted, false), hasReplies),
    matchUnblockedAuthor(discussions.authorId, viewerId),
  )
}

function selectDiscussions(database: Database, viewerId: string | null) {
  return database
    .select({
      discussion: discussions,
      author: authorColumns,
      pollId: polls.id,
      replyCount: database.$count(
        replies,
        matchVisibleReplies(discussions.id, viewerId),
      ),
    })
    .from(discussions)
    .leftJoin(users, eq(users.id, discussions.authorId))
    .leftJoin(polls, eq(polls.discussionId, discussions.id))
}

export type DiscussionRow = Awaited<
  ReturnType<typeof selectDiscussions>
>[number]

export async function listVisibleDiscussions(
  database: Database,
  { resourceId, page }: { resourceId?: string; page: number },
  viewerId: string | null,
) {
  const isMatch = and(
    matchVisibleDiscussions(database, viewerId),
    resourceId ? eq(discussions.resourceId, resourceId) : undefined,
  )
  const rows = await selectDiscussions(database, viewerId)
    .where(isMatch)
    .orderBy(desc(discussions.createdAt), desc(discussions.id))
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
  return buildPage(rows, await database.$count(discussions, isMatch), page)
}

export async function findVisibleDiscussion(
  database: Database,
  discussionId: string,
  viewerId: string | null,
) {
  const [row] = await selectDiscussions(database, viewerId).where(
    and(
      eq(discussions.id, discussionId),
      matchVisibleDiscussions(database, viewerId),
    ),
  )
  return row
}

/** Votes and replies take `share` and so run in parallel; an edit or deletion excludes them. */
export async function lockDiscussion(
  transaction: Database,
  discussionId: string,
  strength: 'share' | 'no key update',
) {
  const [discussion] = await transaction
    .select()
    .from(discussions)
    .where(eq(discussions.id, discussionId))
    .for(strength)
  return discussion
}

export async function insertDiscussion(
  database: Database,
  discussion: NewDiscussion,
) {
  await database.insert(discussions).values(discussion)
}

export async function updateDiscussion(
  database: Database,
  discussionId: string,
  changes: Partial<NewDiscussion>,
) {
  await database
    .update(discussions)
    .set(changes)
    .where(eq(discussions.id, discussionId))
}

/** Erases the discussions whose `column` equals `value`, with their polls. */
export async function eraseDiscussions(
  transaction: Database,
  column: 'id' | 'authorId',
  value: string,
) {
  const erasedRows = await transaction
    .update(discussions)
    .set({ deleted: true, authorId: null, title: '', body: '' })
    .where(eq(discussions[column], value))
    .returning({ id: discussions.id })
  const discussionIds = erasedRows.map((row) => row.id)
  await transaction
    .delete(polls)
    .where(inArray(polls.discussionId, discussionIds))
}
