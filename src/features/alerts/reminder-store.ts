import { reminderDays } from '#/db/schema/alerts.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'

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
