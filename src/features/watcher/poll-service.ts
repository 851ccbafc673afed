import { addMinutes } from 'date-fns'
import { getIndianDate, shiftDate } from '@kardhara/core/format/dates.ts'
import { advanceCheckedDate } from '#/features/rates/rate-replay-service.ts'
import { reportToEditors } from './editor-report-service.ts'
import {
  describeError,
  importItem,
  queueUnseenRecords,
} from './item-import-service.ts'
import { PortalError, connectPortal } from './portal-client.ts'
import { listPendingItems, listUnpublishedItems } from './watcher-item-store.ts'
import {
  claimPoll,
  completeBackfill,
  updateWatcherState,
} from './watcher-state-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { Portal } from './portal-client.ts'

export type WatcherDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'settings' | 'logger' | 'mailer'
>

/** Longer than listing one year or importing one file can take. It is renewed before each. */
const LEASE_MINUTES = 30
const MAX_BACKOFF_MINUTES = 12 * 60
const MAX_CONSECUTIVE_ITEM_FAILURES = 3
/** The notifications that the rate tables are built from. A corrigendum's path is longer. */
const RATE_NOTIFICATION_PATH =
  /^\/notifications\/(?:central-tax|compensation-cess)-rate\/\d+\/\d+$/

function renewLease({ database, clock }: WatcherDependencies): Promise<void> {
  return updateWatcherState(database, {
    leaseExpiresAt: addMinutes(clock.now(), LEASE_MINUTES),
  })
}

/** Lists the last year too, because a December document may be uploaded in February. */
async function listRecords(
  dependencies: WatcherDependencies,
  portal: Portal,
  backfillYear: number | null,
) {
  const { database, clock } = dependencies
  const currentYear = Number(getIndianDate(clock.now()).slice(0, 4))
  const firstYear = Math.min(backfillYear ?? currentYear, currentYear - 1)
  for (let year = currentYear; year >= firstYear; year--) {
    await renewLease(dependencies)
    const records = await portal.listYear(year)
    if (records.length === 0 && year < currentYear) {
      throw new PortalError(
        `The portal listed nothing at all for ${year}, so its service has probably changed.`,
      )
    }
    await queueUnseenRecords(database, records)
  }
  if (backfillYear) await completeBackfill(database, backfillYear)
}

async function importPendingItems(
  dependencies: WatcherDependencies,
  portal: Portal,
) {
  let failureCount = 0
  for (const item of await listPendingItems(dependencies.database)) {
    await renewLease(dependencies)
    failureCount = (await importItem(dependencies, portal, item))
      ? 0
      : failureCount + 1
    if (failureCount === MAX_CONSECUTIVE_ITEM_FAILURES) {
      throw new PortalError(
        `${failureCount} documents in a row could not be fetched or saved.`,
      )
    }
  }
}

/** The rates are checked up to today, or up to the eve of the first rate notification that readers cannot see yet. */
async function advanceRateCheck({ database, clock }: WatcherDependencies) {
  const unpublishedItems = await listUnpublishedItems(database)
  const checkedDate = unpublishedItems
    .filter(({ path }) => RATE_NOTIFICATION_PATH.test(path))
    .map(({ record }) => shiftDate(record.issuedOn, -1))
    .reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      getIndianDate(clock.now()),
    )
  await advanceCheckedDate(database, checkedDate)
}

/** Polls the portal if the watcher is on and a poll is due. Each failure doubles the wait before the next. */
export async function pollPortal(
  dependencies: WatcherDependencies,
): Promise<void> {
  const { database, clock, settings, logger } = dependencies
  if (!settings.CBIC_PORTAL_URL) return
  const state = await claimPoll(
    database,
    clock.now(),
    addMinutes(clock.now(), LEASE_MINUTES),
  )
  if (!state) return

  try {
    const portal = await connectPortal(settings.CBIC_PORTAL_URL, {
      requestDelayMs: settings.CBIC_REQUEST_DELAY_MS,
      contactUrl: settings.PUBLIC_URL,
    })
    await listRecords(dependencies, portal, state.backfillYear)
    await importPendingItems(dependencies, portal)
    await advanceRateCheck(dependencies)
    await updateWatcherState(database, {
      lastSuccessAt: clock.now(),
      failureReason: null,
      consecutiveFailureCount: 0,
      nextPollAt: addMinutes(clock.now(), settings.CBIC_POLL_MINUTES),
    })
  } catch (error) {
    logger.warn({ err: error }, "Polling CBIC's portal failed")
    const delayMinutes =
      settings.CBIC_POLL_MINUTES * 2 ** state.consecutiveFailureCount
    await updateWatcherState(database, {
      lastFailureAt: clock.now(),
      failureReason: describeError(error),
      consecutiveFailureCount: state.consecutiveFailureCount + 1,
      nextPollAt: addMinutes(
        clock.now(),
        Math.max(
          settings.CBIC_POLL_MINUTES,
          Math.min(delayMinutes, MAX_BACKOFF_MINUTES),
        ),
      ),
    })
  }
  await reportToEditors(dependencies)
  await updateWatcherState(database, { leaseExpiresAt: null })
}
