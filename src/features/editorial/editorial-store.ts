import { and, desc, eq, gte, inArray, isNotNull, or, sql } from 'drizzle-orm'
import { STATUS_RELATIONS } from '@kardhara/core/editorial/resource-form.ts'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { matchAny } from '#/db/batches.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { answerReports } from '#/db/schema/assistant.ts'
import { links, resources } from '#/db/schema/library.ts'
import { matchHeadingWords } from '#/features/library/list-store.ts'
import {
  isPublished,
  summaryColumns,
} from '#/features/library/summary-store.ts'
import type { QueueView } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { StatusRelation } from '@kardhara/core/editorial/resource-form.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

const hasPendingImport = sql<boolean>`resources.id = any(array(select resource_id from resource_imports where pending_content is not null))`

const CONDITIONS_BY_VIEW = {
  drafts: or(eq(resources.status, 'draft'), hasPendingImport),
  review: isNotNull(resources.reviewReason),
  published: isPublished,
}

export async function listQueue(
  database: Database,
  {
    view,
    type,
    query,
    page,
  }: { view: QueueView; type?: ResourceType; query?: string; page: number },
) {
  const condition = and(
    CONDITIONS_BY_VIEW[view],
    type && eq(resources.type, type),
    query ? matchHeadingWords(query) : undefined,
  )
  const [rows, totalCount] = await Promise.all([
    database
      .select({
        ...summaryColumns,
        revision: resources.revision,
        reviewReason: resources.reviewReason,
        updatedAt: resources.updatedAt,
        hasPendingImport,
      })
      .from(resources)
      .where(condition)
      .orderBy(desc(resources.updatedAt), resources.sortOrder, resources.path)
      .limit(PAGE_SIZE)
      .offset(getPageOffset(page)),
    database.$count(resources, condition),
  ])
  return buildPage(
    rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() })),
    totalCount,
    page,
  )
}

export async function countQueue(database: Database) {
  const [drafts, review, reportedAnswers] = await Promise.all([
    database.$count(resources, CONDITIONS_BY_VIEW.drafts),
    database.$count(resources, CONDITIONS_BY_VIEW.review),
    database.$count(answerReports),
  ])
  return { drafts, review, reportedAnswers }
}

/** Returns, by target path, the published documents that amend, supersede or rescind each of `paths`. */
export async function listStatusCauses(
  database: Database,
  paths: Array<string>,
) {
  const rows = await database
    .select({
      targetPath: links.toPath,
      causes: sql<Array<{ relation: StatusRelation; path: string }>>`json_agg(
        json_build_object('relation', ${links.relation}, 'path', ${resources.path}) order by ${links.relation}, ${resources.path})`,
    })
    .from(links)
    .innerJoin(resources, eq(resources.id, links.fromId))
    .where(
      and(
        isPublished,
        matchAny(links.toPath, paths),
        inArray(links.relation, STATUS_RELATIONS),
      ),
    )
    .groupBy(links.toPath)
  return new Map(rows.map((row) => [row.targetPath, row.causes]))
}

export async function findPathsByIds(
  database: Database,
  ids: Array<string>,
): Promise<Array<string>> {
  const rows = await database
    .select({ path: resources.path })
    .from(resources)
    .where(matchAny(resources.id, ids))
  return rows.map((row) => row.path)
}

/** Includes drafts. */
export function listSiblingPositions(database: Database, parentPath: string) {
  return database
    .select({ path: resources.path, sortOrder: resources.sortOrder })
    .from(resources)
    .where(eq(resources.parentPath, parentPath))
    .orderBy(resources.sortOrder)
}

export async function shiftSiblings(
  database: Database,
  parentPath: string,
  fromSortOrder: number,
) {
  await database
    .update(resources)
    .set({ sortOrder: sql`${resources.sortOrder} + 1` })
    .where(
      and(
        eq(resources.parentPath, parentPath),
        gte(resources.sortOrder, fromSortOrder),
      ),
    )
}
