import { and, inArray } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { links } from '#/db/schema/library.ts'
import type { Database } from '#/db/database.ts'

/** Lists the paths that each of `resourceIds` amends or was issued under. */
export function listParentLinks(
  database: Database,
  resourceIds: ReadonlyArray<string>,
) {
  return database
    .select({
      resourceId: links.fromId,
      relation: links.relation,
      path: links.toPath,
    })
    .from(links)
    .where(
      and(
        inArray(links.relation, ['amends', 'issued_under']),
        matchAny(links.fromId, resourceIds),
      ),
    )
}
