import { GST_START_DATE } from '@kardhara/core/rates/rate-version.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import {
  listCurrentInstruments,
  listUnreadNotifications,
} from './instrument-store.ts'
import { findRateState, updateRateState } from './rate-store.ts'
import { describeNotification } from './replay/rate-replay.ts'
import { selectUnreadNotifications } from './unread-notifications.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'
import type { RateInstrument } from './rate-instrument.ts'

/** A notification that was written after the last replay, and the first day whose rates it may change. */
export interface PendingChange {
  path: string
  effectiveFrom: IsoDate
}

/** Requests a replay for the notifications at `paths`, which the transaction has just written. */
export async function requestReplayForPaths(
  transaction: Database,
  paths: Array<string>,
): Promise<void> {
  if (paths.length === 0) return
  const instruments = await listCurrentInstruments(transaction, paths)
  const unreadNotifications = selectUnreadNotifications(
    await listUnreadNotifications(transaction, paths),
  )
  await requestReplay(transaction, [
    ...instruments.map(({ instrument }) => toPendingChange(instrument)),
    ...unreadNotifications
      .filter(({ reason }) => reason !== 'listed_corrigendum')
      .map(({ path, issuedOn }) => ({ path, effectiveFrom: issuedOn })),
  ])
}

/**
 * Enqueues the replay, and lists `changes` as unapplied until it succeeds.
 * Call it inside `runLibraryTransaction`, whose lock the replay also takes.
 */
export async function requestReplay(
  transaction: Database,
  changes: Array<PendingChange>,
): Promise<void> {
  await enqueueJob(transaction, 'rates.replay', {}, { jobKey: 'rates.replay' })
  const state = await findRateState(transaction)
  if (!state) return
  const additions = changes
    .filter(
      ({ path, effectiveFrom }) =>
        !state.unapplied.some(
          (listed) =>
            listed.reason === 'awaiting_replay' &&
            listed.sourcePath === path &&
            listed.effectiveFrom <= effectiveFrom,
        ),
    )
    .map(({ path, effectiveFrom }) =>
      describeNotification(path, effectiveFrom, 'awaiting_replay'),
    )
  if (additions.length === 0) return
  await updateRateState(transaction, {
    unapplied: [...state.unapplied, ...additions],
  })
}

export function toPendingChange({
  path,
  effectiveFrom,
  correctedPath,
  instructions,
}: RateInstrument): PendingChange {
  // A corrigendum counts from the start of the notification that it corrects.
  if (correctedPath) return { path, effectiveFrom: GST_START_DATE }
  const clauseDates = instructions.flatMap((each) => each.effectiveFrom ?? [])
  const [firstDate = effectiveFrom] = [effectiveFrom, ...clauseDates].sort()
  return { path, effectiveFrom: firstDate }
}
