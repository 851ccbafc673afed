import { and, arrayContains, eq, inArray, lte, ne, or } from 'drizzle-orm'
import { acquireTransactionLock } from '#/db/database.ts'
import { pushSubscriptions } from '#/db/schema/alerts.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { Database } from '#/db/database.ts'

export type PushSubscription = typeof pushSubscriptions.$inferSelect

export interface DeadToken {
  address: string
  /** A registration after this instant revives the token. */
  since: Date
}

export async function saveSubscription(
  database: Database,
  subscription: Omit<PushSubscription, 'address'>,
) {
  const row = { ...subscription, address: subscription.pushToken.address }
  await database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, `push:${row.address}`)
    await transaction
      .delete(pushSubscriptions)
      .where(
        and(
          eq(pushSubscriptions.address, row.address),
          ne(pushSubscriptions.deviceId, row.deviceId),
        ),
      )
    await transaction
      .insert(pushSubscriptions)
      .values(row)
      .onConflictDoUpdate({ target: pushSubscriptions.deviceId, set: row })
  })
}

export async function deleteSubscription(database: Database, deviceId: string) {
  await database
    .delete(pushSubscriptions)
    .where(eq(pushSubscriptions.deviceId, deviceId))
}

export async function updateSubscriptionTopics(
  database: Database,
  deviceIds: Array<string>,
  topics: Array<Topic>,
) {
  await database
    .update(pushSubscriptions)
    .set({ topics })
    .where(inArray(pushSubscriptions.deviceId, deviceIds))
}

export async function listSubscribedDeviceIds(
  database: Database,
  topic: Topic,
): Promise<Array<string>> {
  const rows = await database
    .select({ deviceId: pushSubscriptions.deviceId })
    .from(pushSubscriptions)
    .where(arrayContains(pushSubscriptions.topics, [topic]))
    .orderBy(pushSubscriptions.deviceId)
  return rows.map((row) => row.deviceId)
}

/** Omits devices that have left `topic` since the push was queued. */
export function listSubscriptions(
  database: Database,
  deviceIds: Array<string>,
  topic: Topic,
): Promise<Array<PushSubscription>> {
  return database
    .select()
    .from(pushSubscriptions)
    .where(
      and(
        inArray(pushSubscriptions.deviceId, deviceIds),
        arrayContains(pushSubscriptions.topics, [topic]),
      ),
    )
}

export async function deleteDeadTokens(
  database: Database,
  deadTokens: Array<DeadToken>,
) {
  // Without conditions, `or()` would match every row.
  if (deadTokens.length === 0) return
  const conditions = deadTokens.map(({ address, since }) =>
    and(
      eq(pushSubscriptions.address, address),
      lte(pushSubscriptions.updatedAt, since),
    ),
  )
  await database.delete(pushSubscriptions).where(or(...conditions))
}
