import { eq, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { caseDetails, resources } from '#/db/schema/library.ts'
import { listFilterValues } from '#/features/library/list-store.ts'
import { isPublished } from '#/features/library/summary-store.ts'
import type { Database } from '#/db/database.ts'

const hasAppeal = sql<boolean>`
  exists (select from appeals where appeals.resource_id = resources.id)
  or exists (
    select from appeals join resources higher on higher.id = appeals.resource_id
    where appeals.lower_path = resources.path and higher.status <> 'draft')`

export async function findCaseDetailsByIds(
  database: Database,
  ids: Array<string>,
) {
  const rows = await database
    .select({
      id: resources.id,
      category: caseDetails.category,
      forum: caseDetails.forum,
      partiesLabel: caseDetails.partiesLabel,
      hasAppeal,
    })
    .from(caseDetails)
    .innerJoin(resources, eq(resources.id, caseDetails.resourceId))
    .where(matchAny(caseDetails.resourceId, ids))
  return new Map(rows.map((row) => [row.id, row]))
}

export async function listCaseFilterValues(database: Database) {
  const [{ years }, forumRows] = await Promise.all([
    listFilterValues(database, 'case_law'),
    database
      .select({ forum: caseDetails.forum, category: caseDetails.category })
      .from(caseDetails)
      .innerJoin(resources, eq(resources.id, caseDetails.resourceId))
      .where(isPublished)
      .groupBy(caseDetails.forum, caseDetails.category)
      .orderBy(caseDetails.forum),
  ])
  return {
    years,
    forums: [...new Set(forumRows.map((row) => row.forum))],
    categories: [...new Set(forumRows.map((row) => row.category))],
  }
}
