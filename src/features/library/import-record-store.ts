import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm'
import { buildUpsertSet, matchAny, splitIntoBatches } from '#/db/batches.ts'
import { resourceImports } from '#/db/schema/library.ts'
import type { Database } from '#/db/database.ts'

export type ImportRecord = typeof resourceImports.$inferInsert

/** Returns the hashes of the imports that were applied to these resources, or that an editor discarded. */
export async function findSettledImportHashes(
  database: Database,
  resourceIds: Array<string>,
): Promise<Set<string>> {
  const rows = await database
    .select({ importHash: resourceImports.importHash })
    .from(resourceImports)
    .where(
      and(
        matchAny(resourceImports.resourceId, resourceIds),
        isNull(resourceImports.pendingContent),
      ),
    )
  return new Set(rows.map((row) => row.importHash))
}

export async function upsertImportRecords(
  database: Database,
  records: Array<ImportRecord>,
) {
  for (const batch of splitIntoBatches(records)) {
    await database
      .insert(resourceImports)
      .values(batch)
      .onConflictDoUpdate({
        target: [resourceImports.resourceId, resourceImports.importHash],
        set: buildUpsertSet(resourceImports, ['pendingContent']),
      })
  }
}

/** An edition of a statute is accepted or discarded whole, so one of its provisions stands for all. */
function matchPendingImports(resourceIds: Array<string>) {
  return and(
    isNotNull(resourceImports.pendingContent),
    or(
      matchAny(resourceImports.resourceId, resourceIds),
      sql`${resourceImports.sourceFileId} in (
        select own.source_file_id from resource_imports own
        where ${matchAny(sql`own.resource_id`, resourceIds)} and own.pending_content -> 'provision' is not null)`,
    ),
  )
}

/** Oldest first. `sourceFileId` limits them to one file. */
export function listPendingImports(
  database: Database,
  resourceIds: Array<string>,
  sourceFileId?: string,
) {
  return database
    .select()
    .from(resourceImports)
    .where(
      and(
        matchPendingImports(resourceIds),
        sourceFileId
          ? eq(resourceImports.sourceFileId, sourceFileId)
          : undefined,
      ),
    )
    .orderBy(resourceImports.createdAt)
}

export async function discardPendingImports(
  database: Database,
  resourceId: string,
) {
  await database
    .update(resourceImports)
    .set({ pendingContent: null, isDiscarded: true })
    .where(matchPendingImports([resourceId]))
}

/** Lets the next import of a file offer again what an editor discarded from it. */
export async function deleteDiscardedImports(
  database: Database,
  sourceFileId: string,
) {
  await database
    .delete(resourceImports)
    .where(
      and(
        eq(resourceImports.sourceFileId, sourceFileId),
        eq(resourceImports.isDiscarded, true),
      ),
    )
}
