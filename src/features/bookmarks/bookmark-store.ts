import { eq, sql } from 'drizzle-orm'
import { buildUpsertSet, matchAny } from '#/db/batches.ts'
import { bookmarks } from '#/db/schema/bookmarks.ts'
import { resources } from '#/db/schema/library.ts'
import type { BookmarkEntry } from '@kardhara/core/bookmarks/bookmark-entries.ts'
import type { Database } from '#/db/database.ts'

/**
 * Stores each change that is later than the stored one. Changes to deleted resources are
 * skipped. An unpublished resource keeps its bookmarks, in case it is published again.
 */
export function saveBookmarkChanges(
  database: Database,
  owner: Pick<typeof bookmarks.$inferInsert, 'userId' | 'deviceId'>,
  changes: Array<BookmarkEntry>,
): Promise<void> {
  const changesById = new Map(
    changes.map((change) => [change.resourceId, change]),
  )
  return database.transaction(async (transaction) => {
    const existingResources = await transaction
      .select({ id: resources.id })
      .from(resources)
      .where(matchAny(resources.id, [...changesById.keys()]))
      // A fixed row order keeps two devices that sync at once from deadlocking.
      .orderBy(resources.id)
      .for('key share')
    const rows = existingResources
      .flatMap(({ id }) => changesById.get(id) ?? [])
      .map((change) => ({
        ...change,
        ...owner,
        createdAt: new Date(change.createdAt),
        changedAt: new Date(change.changedAt),
      }))
    if (rows.length === 0) return

    await transaction
      .insert(bookmarks)
      .values(rows)
      .onConflictDoUpdate({
        target: [bookmarks.userId, bookmarks.resourceId],
        set: buildUpsertSet(bookmarks, [
          'deviceId',
          'isRemoved',
          'createdAt',
          'changedAt',
        ]),
        setWhere: sql`(excluded.changed_at, excluded.is_removed) > (${bookmarks.changedAt}, ${bookmarks.isRemoved})`,
      })
  })
}

export async function listBookmarkEntries(
  database: Database,
  userId: string,
): Promise<Array<BookmarkEntry>> {
  const rows = await database
    .select()
    .from(bookmarks)
    .where(eq(bookmarks.userId, userId))
  return rows.map(({ resourceId, isRemoved, createdAt, changedAt }) => ({
    resourceId,
    isRemoved,
    createdAt: createdAt.toISOString(),
    changedAt: changedAt.toISOString(),
  }))
}
