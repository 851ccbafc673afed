import { and, arrayOverlaps, eq, isNotNull, or, sql } from 'drizzle-orm'
import { insertRows } from '#/db/batches.ts'
import { resources } from '#/db/schema/library.ts'
import { rateState, rateVersions } from '#/db/schema/rates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'

export type StoredVersion = typeof rateVersions.$inferSelect
export type NewVersion = typeof rateVersions.$inferInsert
type RateState = typeof rateState.$inferSelect

export function listVersions(
  database: Database,
): Promise<Array<StoredVersion>> {
  return database.select().from(rateVersions)
}

export function listEditorVersions(
  database: Database,
): Promise<Array<StoredVersion>> {
  return database
    .select()
    .from(rateVersions)
    .where(eq(rateVersions.origin, 'editor'))
}

/** Lists the versions that share a code or the entry of `version`. */
export function listClashCandidates(
  database: Database,
  version: NewVersion,
): Promise<Array<StoredVersion>> {
  return database
    .select()
    .from(rateVersions)
    .where(
      or(
        version.codes.length > 0
          ? arrayOverlaps(rateVersions.codes, version.codes)
          : undefined,
        eq(rateVersions.overlapKey, version.overlapKey),
      ),
    )
}

export function insertVersions(
  database: Database,
  versions: Array<NewVersion>,
): Promise<void> {
  return insertRows(database, rateVersions, versions)
}

export async function deleteEditorVersion(
  database: Database,
  id: string,
): Promise<StoredVersion | undefined> {
  const [version] = await database
    .delete(rateVersions)
    .where(and(eq(rateVersions.id, id), eq(rateVersions.origin, 'editor')))
    .returning()
  return version
}

export async function replaceVersions(
  database: Database,
  versions: Array<NewVersion>,
): Promise<void> {
  await database.delete(rateVersions)
  await insertVersions(database, versions)
}

export async function findRateState(
  database: Database,
): Promise<RateState | undefined> {
  return (await database.select().from(rateState))[0]
}

export async function findVersionToken(
  database: Database,
): Promise<string | undefined> {
  const [row] = await database
    .select({ versionToken: rateState.versionToken })
    .from(rateState)
  return row?.versionToken
}

/** Renews the version token. `checkedUpTo` only moves forward. */
export async function updateRateState(
  database: Database,
  changes: Partial<Pick<RateState, 'replayHash' | 'unapplied'>> & {
    checkedUpTo?: IsoDate | null
  },
): Promise<void> {
  await database
    .insert(rateState)
    .values(changes)
    .onConflictDoUpdate({
      target: rateState.isSingleton,
      set: {
        ...changes,
        versionToken: sql`gen_random_uuid()`,
        checkedUpTo: sql`greatest(${rateState.checkedUpTo}, excluded.checked_up_to)`,
      },
    })
}

/** Generated rate entries have a parent; those that editors write have none. */
export async function listGeneratedEntryPaths(
  database: Database,
): Promise<Array<string>> {
  const rows = await database
    .select({ path: resources.path })
    .from(resources)
    .where(
      and(eq(resources.type, 'rate_entry'), isNotNull(resources.parentPath)),
    )
  return rows.map(({ path }) => path)
}
