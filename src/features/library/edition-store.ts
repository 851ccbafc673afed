import { and, desc, eq } from 'drizzle-orm'
import { buildUpsertSet, matchAny, splitIntoBatches } from '#/db/batches.ts'
import { editions, resources } from '#/db/schema/library.ts'
import { isPublished } from './summary-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'

export type Edition = typeof editions.$inferSelect

/** Returns every edition of every provision of a statute, newest first, drafts included. */
export async function listStatuteEditions(
  database: Database,
  statutePath: string,
): Promise<Array<Edition>> {
  const rows = await database
    .select({ edition: editions })
    .from(editions)
    .innerJoin(resources, eq(resources.id, editions.resourceId))
    .where(eq(resources.parentPath, statutePath))
    .orderBy(desc(editions.editionDate))
  return rows.map((row) => row.edition)
}

/** Includes drafts. */
export async function listProvisionPaths(
  database: Database,
  statutePaths: ReadonlyArray<string>,
): Promise<Array<string>> {
  const rows = await database
    .select({ path: resources.path })
    .from(resources)
    .where(matchAny(resources.parentPath, statutePaths))
  return rows.map((row) => row.path)
}

export async function findPublishedEdition(
  database: Database,
  path: string,
  editionDate: IsoDate,
): Promise<Edition | undefined> {
  const [row] = await database
    .select({ edition: editions })
    .from(editions)
    .innerJoin(resources, eq(resources.id, editions.resourceId))
    .where(
      and(
        isPublished,
        eq(resources.path, path),
        eq(editions.editionDate, editionDate),
      ),
    )
  return row?.edition
}

export async function upsertEditions(database: Database, rows: Array<Edition>) {
  for (const batch of splitIntoBatches(rows)) {
    await database
      .insert(editions)
      .values(batch)
      .onConflictDoUpdate({
        target: [editions.resourceId, editions.editionDate],
        set: buildUpsertSet(editions),
      })
  }
}
