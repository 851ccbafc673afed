import { and, eq, ne } from 'drizzle-orm'
import { reminderDays } from '#/db/schema/alerts.ts'
import { resources } from '#/db/schema/library.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'

export async function isResourcePublished(
  database: Database,
  resourceId: string,
): Promise<boolean> {
  const isMatch = and(
    eq(resources.id, resourceId),
    ne(resources.status, 'draft'),
  )
  return (await database.$count(resources, isMatch)) > 0
}

/** Returns true for exactly one caller a day, across all copies of the server. */
export async function claimReminderDay(
  transaction: Database,
  day: IsoDate,
): Promise<boolean> {
  const insertedRows = await transaction
    .insert(reminderDays)
    .values({ day })
    .onConflictDoNothing()
    .returning()
  return insertedRows.length > 0
}
