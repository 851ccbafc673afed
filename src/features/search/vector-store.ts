import { sql } from 'drizzle-orm'
import { formatVector } from './index-store.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

/** The HNSW candidate list. It must exceed any `limitPerType`, which it otherwise caps. */
const HNSW_EF_SEARCH = 300

/** Returns the ids of each type's nearest passages: by HNSW for case law, and by exact scan for the rest. */
export function listNearestPassageIds(
  database: Database,
  queryVector: Float32Array,
  types: ReadonlyArray<ResourceType>,
  limitPerType: number,
): Promise<Array<number>> {
  const vector = formatVector(queryVector)
  const scans = types.map(
    (type) => sql`(
      select passage_id from search_vectors where type = ${type}
      order by embedding <#> ${vector}::halfvec limit ${limitPerType})`,
  )
  return database.transaction(async (transaction) => {
    await transaction.execute(
      sql.raw(
        `set local hnsw.ef_search = ${HNSW_EF_SEARCH}; set local max_parallel_workers_per_gather = 0`,
      ),
    )
    const { rows } = await transaction.execute<{ passage_id: number }>(
      sql.join(scans, sql` union all `),
    )
    return rows.map((row) => row.passage_id)
  })
}
