import { sql } from 'drizzle-orm'
import { libraryState } from '#/db/schema/library.ts'
import type { Database } from '#/db/database.ts'

/** Returns a function that reads the library's version token with a prepared statement. */
export function prepareLibraryVersionQuery(database: Database) {
  const query = database
    .select({ versionToken: libraryState.versionToken })
    .from(libraryState)
    .prepare('library_version')
  return async () => (await query.execute())[0]?.versionToken ?? ''
}

export async function renewLibraryVersion(database: Database): Promise<void> {
  await database
    .insert(libraryState)
    .values({})
    .onConflictDoUpdate({
      target: libraryState.isSingleton,
      set: { versionToken: sql`gen_random_uuid()` },
    })
}
