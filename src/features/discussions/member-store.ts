import { and, desc, eq, isNotNull, sql } from 'drizzle-orm'
import { users } from '#/db/schema/account.ts'
import { memberBlocks } from '#/db/schema/discussions.ts'
import type { Column } from 'drizzle-orm'
import type { Author } from '@kardhara/core/discussions/discussion.ts'
import type { Database } from '#/db/database.ts'

type Block = typeof memberBlocks.$inferSelect

/** Only a member with a display name can post. */
export const authorColumns = {
  id: users.id,
  displayName: sql<string>`coalesce(${users.displayName}, '')`,
}

/** Matches posts whose author the viewer has not blocked. A guest has blocked nobody. */
export function matchUnblockedAuthor(
  authorId: Column,
  viewerId: string | null,
) {
  if (!viewerId) return undefined
  return sql`not exists (
    select 1 from ${memberBlocks}
    where ${memberBlocks.userId} = ${viewerId} and ${memberBlocks.blockedId} = ${authorId})`
}

export async function insertBlock(database: Database, block: Block) {
  await database.insert(memberBlocks).values(block).onConflictDoNothing()
}

export async function deleteBlock(
  database: Database,
  { userId, blockedId }: Block,
) {
  await database
    .delete(memberBlocks)
    .where(
      and(
        eq(memberBlocks.userId, userId),
        eq(memberBlocks.blockedId, blockedId),
      ),
    )
}

export function listBlockedMembers(
  database: Database,
  userId: string,
): Promise<Array<Author>> {
  return database
    .select(authorColumns)
    .from(memberBlocks)
    .innerJoin(users, eq(users.id, memberBlocks.blockedId))
    .where(eq(memberBlocks.userId, userId))
    .orderBy(users.displayName)
}

export function listSuspendedMembers(
  database: Database,
): Promise<Array<Author>> {
  return database
    .select(authorColumns)
    .from(users)
    .where(isNotNull(users.suspendedAt))
    .orderBy(desc(users.suspendedAt))
}
