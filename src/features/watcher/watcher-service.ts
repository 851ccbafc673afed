import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import { createReferenceRecord } from '#/features/importing/documents/listing-reader.ts'
import { listFailedItems, listPendingItems } from './watcher-item-store.ts'
import { findWatcherState, updateWatcherState } from './watcher-state-store.ts'
import type { WatcherDependencies } from './poll-service.ts'

export const POLL_JOB = 'watcher.poll'

export async function getWatcherStatus({
  database,
  clock,
  settings,
}: WatcherDependencies) {
  const [state, pendingItems, failedItems] = await Promise.all([
    findWatcherState(database),
    listPendingItems(database),
    listFailedItems(database),
  ])
  const now = clock.now()
  return {
    isEnabled: Boolean(settings.CBIC_PORTAL_URL),
    isPolling: (state?.leaseExpiresAt ?? now) > now,
    lastSuccessAt: state?.lastSuccessAt?.toISOString() ?? null,
    /** Null when a poll is due now. */
    nextPollAt: state?.nextPollAt?.toISOString() ?? null,
    failure:
      state?.failureReason && state.lastFailureAt
        ? {
            reason: state.failureReason,
            failedAt: state.lastFailureAt.toISOString(),
          }
        : null,
    backfillYear: state?.backfillYear ?? null,
    pendingCount: pendingItems.length,
    failedItems: failedItems.map(({ key, record, reason }) => {
      const { number, title, officialUrl } = createReferenceRecord(record)
      return { key, number, title, officialUrl, reason }
    }),
  }
}

/** Makes a poll due now. With `backfillYear`, that poll lists every year since then. */
export async function requestPoll(
  { database, settings }: WatcherDependencies,
  backfillYear?: number,
): Promise<void> {
  if (!settings.CBIC_PORTAL_URL)
    throw createCommonError(
      'invalidInput',
      'The watcher is off, because CBIC_PORTAL_URL is not set.',
    )
  await database.transaction(async (transaction) => {
    await updateWatcherState(transaction, { nextPollAt: null, backfillYear })
    await enqueueJob(transaction, POLL_JOB, {}, { jobKey: POLL_JOB })
  })
}
