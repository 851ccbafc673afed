import { and, ne, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { resources } from '#/db/schema/library.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

export const isPublished = ne(resources.status, 'draft')

export const summaryColumns = {
  id: resources.id,
  path: resources.path,
  type: resources.type,
  number: resources.number,
  title: resources.title,
  issuedOn: resources.issuedOn,
  issuer: resources.issuer,
  status: resources.status,
  displayStatus: resources.displayStatus,
}

/** The `ResourceSummary` of a subquery's `resources` row aliased as `other`. */
export const otherSummaryJson = sql<ResourceSummary>`json_build_object(
  'id', other.id, 'path', other.path, 'type', other.type, 'number', other.number, 'title', other.title,
  'issuedOn', other.issued_on, 'issuer', other.issuer, 'status', other.status, 'displayStatus', other.display_status)`

export function findSummariesByIds(
  database: Database,
  ids: ReadonlyArray<string>,
): Promise<Array<ResourceSummary>> {
  return database
    .select(summaryColumns)
    .from(resources)
    .where(and(isPublished, matchAny(resources.id, ids)))
}

export function findSummariesByPaths(
  database: Database,
  paths: ReadonlyArray<string>,
): Promise<Array<ResourceSummary>> {
  return database
    .select(summaryColumns)
    .from(resources)
    .where(and(isPublished, matchAny(resources.path, paths)))
}
