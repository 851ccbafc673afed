import { sql } from 'drizzle-orm'
import { formatVector } from './index-store.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

/** HNSW candidates for each neighbour asked for. */
const EF_SEARCH_FACTOR = 15
const MAX_EF_SEARCH = 300

/** Returns the ids of each type's nearest passages: by HNSW for case law, and by exact scan for the rest. */
export async function listNearestPassageIds(
  database: Database,
  queryVector: Float32Array,
  types: ReadonlyArray<ResourceType>,
  limitPerType: number,
): Promise<Array<number>> {
  const vector = formatVector(queryVector)
  const efSearch = Math.min(limitPerType * EF_SEARCH_FACTOR, MAX_EF_SEARCH)
  const scans = types.map(
    (type) => sql`(
      select passage_id from search_vectors where type = ${type}
      order by embedding <#> ${vector}::halfvec limit ${limitPerType})`,
  )
  // The filter is evaluated once, before the scans, which saves the round trips of a transaction.
  const { rows } = await database.execute<{ passage_id: number }>(sql`
    select passage_id from (${sql.join(scans, sql` union all `)}) nearest
    where (select set_config('hnsw.ef_search', ${String(efSearch)}, true)) is not null`)
  return rows.map((row) => row.passage_id)
}
