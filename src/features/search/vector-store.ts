import { sql } from 'drizzle-orm'
import { searchVectors } from '#/db/schema/search.ts'
import { formatVector } from './index-store.ts'
import { memoizeStatement } from './prepared-statements.ts'
import type { Database } from '#/db/database.ts'

/** HNSW candidates for each neighbour asked for. */
const EF_SEARCH_FACTOR = 15
const MAX_EF_SEARCH = 300

/** Returns the ids of the nearest case law passages, by HNSW. */
export async function listNearestCasePassageIds(
  database: Database,
  queryVector: Float32Array,
  limit: number,
): Promise<Array<number>> {
  const efSearch = Math.min(limit * EF_SEARCH_FACTOR, MAX_EF_SEARCH)
  // The filter is evaluated once, before the scan, which saves the round trips of a transaction.
  const { rows } = await database.execute<{ passage_id: number }>(sql`
    select passage_id from (
      select passage_id from search_vectors where type = 'case_law'
      order by embedding <#> ${formatVector(queryVector)}::halfvec limit ${limit}) nearest
    where (select set_config('hnsw.ef_search', ${String(efSearch)}, true)) is not null`)
  return rows.map((row) => row.passage_id)
}

const getSimilaritiesStatement = memoizeStatement((database) =>
  database
    .select({
      passageId: searchVectors.passageId,
      similarity: sql<number>`-(${searchVectors.embedding} <#> ${sql.placeholder('vector')}::halfvec)`,
    })
    .from(searchVectors)
    .where(
      sql`${searchVectors.passageId} = any(${sql.placeholder('passageIds')})`,
    )
    .prepare('search_similarities'),
)

/** Returns the cosine between `queryVector` and each of `passageIds` that has a vector. */
export async function getSimilarities(
  database: Database,
  queryVector: Float32Array,
  passageIds: Array<number>,
): Promise<Map<number, number>> {
  const rows = await getSimilaritiesStatement(database).execute({
    passageIds,
    vector: formatVector(queryVector),
  })
  return new Map(
    rows.map(({ passageId, similarity }) => [passageId, similarity]),
  )
}
