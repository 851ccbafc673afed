import { and, eq } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { links } from '#/db/schema/library.ts'
import type { Database } from '#/db/database.ts'

/** Lists the paths that each of `resourceIds` amends. */
export function listAmendedPaths(
  database: Database,
  resourceIds: ReadonlyArray<string>,
) {
  return database
    .select({ resourceId: links.fromId, path: links.toPath })
    .from(links)
    .where(
      and(eq(links.relation, 'amends'), matchAny(links.fromId, resourceIds)),
    )
}
