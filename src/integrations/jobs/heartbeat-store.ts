import { lt, sql } from 'drizzle-orm'
import { workerHeartbeats } from '#/db/schema/jobs.ts'
import type { Database } from '#/db/database.ts'

export async function recordHeartbeat(
  database: Database,
  workerPoolId: string,
) {
  await database
    .insert(workerHeartbeats)
    .values({ workerPoolId })
    .onConflictDoUpdate({
      target: workerHeartbeats.workerPoolId,
      set: { seenAt: sql`now()` },
    })
}

/** graphile-worker would otherwise keep a killed server's jobs locked for four hours. */
export async function unlockAbandonedJobs(
  database: Database,
  timeoutSeconds: number,
) {
  await database.transaction(async (transaction) => {
    const expiredPools = await transaction
      .delete(workerHeartbeats)
      .where(
        lt(
          workerHeartbeats.seenAt,
          sql`now() - make_interval(secs => ${timeoutSeconds})`,
        ),
      )
      .returning()
    for (const { workerPoolId } of expiredPools) {
      await transaction.execute(
        sql`select graphile_worker.force_unlock_workers(array[${workerPoolId}::text])`,
      )
    }
  })
}
