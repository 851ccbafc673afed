import { and, desc, eq, inArray, ne, notExists } from 'drizzle-orm'
import { matchAny, splitIntoBatches } from '#/db/batches.ts'
import { users } from '#/db/schema/account.ts'
import { resources } from '#/db/schema/library.ts'
import { watcherItems } from '#/db/schema/watcher.ts'
import type { SQL } from 'drizzle-orm'
import type { Database } from '#/db/database.ts'
import type { ListingRecord } from '#/features/importing/documents/listing-records.ts'

export type WatcherItem = typeof watcherItems.$inferSelect & {
  record: ListingRecord
}

async function selectItems(database: Database, condition: SQL | undefined) {
  const rows = await database
    .select()
    .from(watcherItems)
    .where(condition)
    .orderBy(watcherItems.attemptCount, desc(watcherItems.key))
  return rows as Array<WatcherItem>
}

function lacksText(database: Database, resourceCondition?: SQL) {
  return notExists(
    database
      .select({ id: resources.id })
      .from(resources)
      .where(
        and(
          eq(resources.path, watcherItems.path),
          eq(resources.isReferenceOnly, false),
          resourceCondition,
        ),
      ),
  )
}

/** Leaves each item that is already stored as it is. */
export async function insertUnseenItems(
  database: Database,
  items: Array<typeof watcherItems.$inferInsert>,
): Promise<void> {
  for (const batch of splitIntoBatches(items))
    await database.insert(watcherItems).values(batch).onConflictDoNothing()
}

export async function updateItems(
  database: Database,
  keys: Array<string>,
  changes: Partial<WatcherItem>,
): Promise<void> {
  await database
    .update(watcherItems)
    .set(changes)
    .where(matchAny(watcherItems.key, keys))
}

/** Items that have failed least often come first, so one missing file holds up no other. */
export function listPendingItems(database: Database) {
  return selectItems(database, eq(watcherItems.state, 'pending'))
}

export function listUnreportedItems(database: Database) {
  return selectItems(
    database,
    and(
      inArray(watcherItems.state, ['imported', 'failed']),
      eq(watcherItems.isReported, false),
    ),
  )
}

/** Lists failed items until an editor supplies their text. */
export function listFailedItems(database: Database) {
  return selectItems(
    database,
    and(eq(watcherItems.state, 'failed'), lacksText(database)),
  )
}

export function listUnpublishedItems(database: Database) {
  return selectItems(
    database,
    lacksText(database, ne(resources.status, 'draft')),
  )
}

/** Maps each of `paths` whose text is held, drafts included, to its date of issue. */
export async function findHeldDates(database: Database, paths: Array<string>) {
  const rows = await database
    .select({ path: resources.path, issuedOn: resources.issuedOn })
    .from(resources)
    .where(
      and(
        matchAny(resources.path, paths),
        eq(resources.isReferenceOnly, false),
      ),
    )
  return new Map(rows.map(({ path, issuedOn }) => [path, issuedOn]))
}

export async function listEditorEmails(
  database: Database,
): Promise<Array<string>> {
  const rows = await database
    .select({ email: users.email })
    .from(users)
    .where(eq(users.isEditor, true))
  return rows.map(({ email }) => email)
}
