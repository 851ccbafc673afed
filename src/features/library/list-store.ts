import {
  and,
  between,
  count,
  eq,
  inArray,
  isNotNull,
  or,
  sql,
} from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { matchAny } from '#/db/batches.ts'
import { getPageOffset } from '#/db/paging.ts'
import { caseDetails, resources } from '#/db/schema/library.ts'
import { isPublished, summaryColumns } from './summary-store.ts'
import type { CaseCategory } from '@kardhara/core/library/cases.ts'
import type {
  DisplayStatus,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

export interface ListFilter {
  type: ResourceType
  year?: number
  series?: string
  status?: DisplayStatus
  category?: CaseCategory
  forum?: string
  /** Matches a resource whose number and title hold every word, or whose path is in `rankedPaths`. */
  search?: { query: string; rankedPaths: Array<string> }
}

export function matchHeadingWords(query: string) {
  const heading = sql`lower(concat_ws(' ', ${resources.number}, ${resources.title}))`
  return and(
    ...query
      .toLowerCase()
      .split(/\s+/)
      .map((word) => sql`strpos(${heading}, ${word}) > 0`),
  )
}

function buildListCondition(
  database: Database,
  { type, year, series, status, category, forum, search }: ListFilter,
) {
  const caseCondition = and(
    category && eq(caseDetails.category, category),
    forum ? eq(caseDetails.forum, forum) : undefined,
  )
  return and(
    isPublished,
    eq(resources.type, type),
    year
      ? between(resources.issuedOn, `${year}-01-01`, `${year}-12-31`)
      : undefined,
    series ? eq(resources.series, series) : undefined,
    status && eq(resources.displayStatus, status),
    caseCondition &&
      inArray(
        resources.id,
        database
          .select({ id: caseDetails.resourceId })
          .from(caseDetails)
          .where(caseCondition),
      ),
    search &&
      or(
        matchHeadingWords(search.query),
        matchAny(resources.path, search.rankedPaths),
      ),
  )
}

/** Best match first when searching, and otherwise newest first. */
export function listSummaries(
  database: Database,
  filter: ListFilter,
  page: number,
) {
  const rankOrder = filter.search
    ? [
        sql`array_position(${sql.param(filter.search.rankedPaths)}::text[], ${resources.path})`,
      ]
    : []
  return database
    .select(summaryColumns)
    .from(resources)
    .where(buildListCondition(database, filter))
    .orderBy(
      ...rankOrder,
      sql`${resources.issuedOn} desc nulls last`,
      resources.sortOrder,
      resources.path,
    )
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
}

export function countResources(
  database: Database,
  filter: ListFilter,
): Promise<number> {
  return database.$count(resources, buildListCondition(database, filter))
}

export async function countResourcesByType(
  database: Database,
): Promise<Partial<Record<ResourceType, number>>> {
  const rows = await database
    .select({ type: resources.type, rowCount: count() })
    .from(resources)
    .where(isPublished)
    .groupBy(resources.type)
  return Object.fromEntries(rows.map((row) => [row.type, row.rowCount]))
}

export async function listFilterValues(database: Database, type: ResourceType) {
  const rows = await database
    .selectDistinct({
      year: sql<number | null>`extract(year from ${resources.issuedOn})::int`,
      series: resources.series,
    })
    .from(resources)
    .where(and(isPublished, eq(resources.type, type)))
  return {
    years: [...new Set(rows.flatMap((row) => row.year ?? []))].sort(
      (first, second) => second - first,
    ),
    series: [...new Set(rows.flatMap((row) => row.series ?? []))].sort(),
  }
}

export function listProvisions(database: Database, statutePath: string) {
  return database
    .select({
      ...summaryColumns,
      provision: resources.provision,
      blocks: resources.blocks,
    })
    .from(resources)
    .where(
      and(
        isPublished,
        eq(resources.parentPath, statutePath),
        isNotNull(resources.provision),
      ),
    )
    .orderBy(resources.sortOrder, resources.path)
}
