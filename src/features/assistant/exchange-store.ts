import { and, desc, eq, lt } from 'drizzle-orm'
import { assistantExchanges } from '#/db/schema/assistant.ts'
import type { Database } from '#/db/database.ts'

export type ExchangeRow = typeof assistantExchanges.$inferSelect

const isOfDevice = (deviceId: string) =>
  eq(assistantExchanges.deviceId, deviceId)

/** Lists a device's exchanges, newest first. */
export function listExchanges(
  database: Database,
  deviceId: string,
  limit: number,
) {
  return database
    .select()
    .from(assistantExchanges)
    .where(isOfDevice(deviceId))
    .orderBy(desc(assistantExchanges.sequence))
    .limit(limit)
}

export async function findExchange(
  database: Database,
  deviceId: string,
  column: 'id' | 'requestId',
  value: string,
): Promise<ExchangeRow | undefined> {
  const [row] = await database
    .select()
    .from(assistantExchanges)
    .where(and(isOfDevice(deviceId), eq(assistantExchanges[column], value)))
  return row
}

/** Returns undefined when the device already has an exchange with this `requestId`. */
export async function insertExchange(
  database: Database,
  values: typeof assistantExchanges.$inferInsert,
): Promise<ExchangeRow | undefined> {
  const [row] = await database
    .insert(assistantExchanges)
    .values(values)
    .onConflictDoNothing()
    .returning()
  return row
}

export async function deleteExchanges(
  database: Database,
  deviceId: string,
): Promise<void> {
  await database.delete(assistantExchanges).where(isOfDevice(deviceId))
}

export async function deleteExchangesBefore(
  database: Database,
  instant: Date,
): Promise<void> {
  await database
    .delete(assistantExchanges)
    .where(lt(assistantExchanges.createdAt, instant))
}
