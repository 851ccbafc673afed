import type { Database } from '#/db/database.ts'

/** Runs `prepare` once for each database, because building and planning a search's statements takes as long as running them. */
export function memoizeStatement<TStatement>(
  prepare: (database: Database) => TStatement,
): (database: Database) => TStatement {
  const statementsByDatabase = new WeakMap<Database, TStatement>()
  return (database) => {
    const statement = statementsByDatabase.get(database) ?? prepare(database)
    statementsByDatabase.set(database, statement)
    return statement
  }
}
