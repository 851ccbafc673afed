import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core'
import type { Database } from './database.ts'

// Keeps a statement of up to 65 columns under PostgreSQL's 65,535 parameters.
const BATCH_ROW_COUNT = 1000

export function splitIntoBatches<TItem>(
  items: ReadonlyArray<TItem>,
  batchSize = BATCH_ROW_COUNT,
): Array<Array<TItem>> {
  const batches: Array<Array<TItem>> = []
  for (let start = 0; start < items.length; start += batchSize)
    batches.push(items.slice(start, start + batchSize))
  return batches
}

export async function insertRows<TTable extends PgTable>(
  database: Database,
  table: TTable,
  rows: Array<PgInsertValue<TTable>>,
): Promise<void> {
  for (const batch of splitIntoBatches(rows))
    await database.insert(table).values(batch)
}

/** Like Drizzle's `inArray`, but binds one parameter however many `values` there are. */
export function matchAny(
  column: SQLWrapper,
  values: ReadonlyArray<string | number>,
): SQL {
  return sql`${column} = any(${sql.param(values)})`
}

/** Builds the `set` of an upsert that takes `columnNames` from the proposed row. */
export function buildUpsertSet(
  table: PgTable,
  columnNames = Object.keys(getTableColumns(table)),
) {
  return Object.fromEntries(
    columnNames.map((name) => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  )
}
