import { and, desc, eq, gte } from 'drizzle-orm'
import { insertRows, matchAny } from '#/db/batches.ts'
import { users } from '#/db/schema/account.ts'
import { resourceChanges } from '#/db/schema/editorial.ts'
import type { Database } from '#/db/database.ts'

export type ChangeRow = typeof resourceChanges.$inferInsert

export function insertChanges(database: Database, rows: Array<ChangeRow>) {
  return insertRows(database, resourceChanges, rows)
}

export async function findLatestSnapshots(
  database: Database,
  resourceIds: Array<string>,
) {
  const rows = await database
    .selectDistinctOn([resourceChanges.resourceId], {
      resourceId: resourceChanges.resourceId,
      contentHash: resourceChanges.contentHash,
      statusCauses: resourceChanges.statusCauses,
    })
    .from(resourceChanges)
    .where(matchAny(resourceChanges.resourceId, resourceIds))
    .orderBy(resourceChanges.resourceId, desc(resourceChanges.id))
  return new Map(rows.map((row) => [row.resourceId, row]))
}

/** Newest first. */
export async function listChanges(database: Database, resourceId: string) {
  const rows = await database
    .select({
      id: resourceChanges.id,
      action: resourceChanges.action,
      changedFields: resourceChanges.changedFields,
      editorName: users.displayName,
      createdAt: resourceChanges.createdAt,
    })
    .from(resourceChanges)
    .leftJoin(users, eq(users.id, resourceChanges.editorId))
    .where(eq(resourceChanges.resourceId, resourceId))
    .orderBy(desc(resourceChanges.id))
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

export async function findChange(
  database: Database,
  resourceId: string,
  changeId: number,
) {
  const [change] = await database
    .select()
    .from(resourceChanges)
    .where(
      and(
        eq(resourceChanges.resourceId, resourceId),
        eq(resourceChanges.id, changeId),
      ),
    )
  return change
}

/** Returns the status causes after `firstChangeId` and after each later change, newest first. */
export function listStatusHistory(
  database: Database,
  resourceId: string,
  firstChangeId: number,
) {
  return database
    .select({
      statusCauses: resourceChanges.statusCauses,
      changedFields: resourceChanges.changedFields,
    })
    .from(resourceChanges)
    .where(
      and(
        eq(resourceChanges.resourceId, resourceId),
        gte(resourceChanges.id, firstChangeId),
      ),
    )
    .orderBy(desc(resourceChanges.id))
}
