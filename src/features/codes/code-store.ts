import { and, eq, inArray, isNull, like, or, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { links, resources } from '#/db/schema/library.ts'
import { isPublished, summaryColumns } from '../library/summary-store.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'
import type { SQL } from 'drizzle-orm'
import type { Database } from '#/db/database.ts'

const SERVICES_CHAPTER_PATH = '/codes/99'
const MAX_RULING_COUNT = 50

function findCodes(
  database: Database,
  filter: SQL | undefined,
): Promise<Array<CodeSummary>> {
  return database
    .select({
      code: sql<string>`${resources.number}`,
      path: resources.path,
      description: resources.body,
    })
    .from(resources)
    .where(and(isPublished, eq(resources.type, 'hsn_sac'), filter))
    .orderBy(resources.path)
}

export function findCodesByPaths(
  database: Database,
  paths: ReadonlyArray<string>,
) {
  return findCodes(database, matchAny(resources.path, paths))
}

export function findCodesByParents(
  database: Database,
  parentPaths: ReadonlyArray<string>,
) {
  return findCodes(database, matchAny(resources.parentPath, parentPaths))
}

/** Returns the chapters of goods and, since services have only one chapter, the headings of services. */
export function findTopCodes(database: Database) {
  return findCodes(
    database,
    or(
      isNull(resources.parentPath),
      eq(resources.parentPath, SERVICES_CHAPTER_PATH),
    ),
  )
}

/** Returns the newest decisions that link to `path`, a path that extends it, or one of `parentPaths`. */
export function findRulings(
  database: Database,
  path: string,
  parentPaths: ReadonlyArray<string>,
): Promise<Array<ResourceSummary>> {
  const linkingIds = database
    .select({ id: links.fromId })
    .from(links)
    .where(
      or(like(links.toPath, `${path}%`), matchAny(links.toPath, parentPaths)),
    )
  return database
    .select(summaryColumns)
    .from(resources)
    .where(
      and(
        isPublished,
        eq(resources.type, 'case_law'),
        inArray(resources.id, linkingIds),
      ),
    )
    .orderBy(sql`${resources.issuedOn} desc nulls last`, resources.path)
    .limit(MAX_RULING_COUNT)
}
