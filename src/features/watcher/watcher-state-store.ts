import { and, eq, isNull, lte, or } from 'drizzle-orm'
import { watcherState } from '#/db/schema/watcher.ts'
import type { Database } from '#/db/database.ts'

export type WatcherState = typeof watcherState.$inferSelect

export async function findWatcherState(
  database: Database,
): Promise<WatcherState | undefined> {
  const [state] = await database.select().from(watcherState)
  return state
}

export async function updateWatcherState(
  database: Database,
  changes: Partial<WatcherState>,
): Promise<void> {
  await database
    .insert(watcherState)
    .values(changes)
    .onConflictDoUpdate({ target: watcherState.isSingleton, set: changes })
}

/** Returns the state if a poll is due and no other server holds the lease. */
export async function claimPoll(
  database: Database,
  now: Date,
  leaseExpiresAt: Date,
): Promise<WatcherState | undefined> {
  const [state] = await database
    .insert(watcherState)
    .values({ leaseExpiresAt })
    .onConflictDoUpdate({
      target: watcherState.isSingleton,
      set: { leaseExpiresAt },
      setWhere: and(
        or(isNull(watcherState.nextPollAt), lte(watcherState.nextPollAt, now)),
        or(
          isNull(watcherState.leaseExpiresAt),
          lte(watcherState.leaseExpiresAt, now),
        ),
      ),
    })
    .returning()
  return state
}

/** Leaves a back-fill from another year, requested in the meantime, in place. */
export async function completeBackfill(
  database: Database,
  year: number,
): Promise<void> {
  await database
    .update(watcherState)
    .set({ backfillYear: null })
    .where(eq(watcherState.backfillYear, year))
}
