import { isDeepStrictEqual } from 'node:util'
import { getIndianDate } from '@kardhara/core/format/dates.ts'
import {
  deleteResources,
  saveResources,
} from '#/features/library/resource-save-service.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import { hashValue } from '#/features/library/stored-resource.ts'
import { getQualifiedKey } from './entry-comparison.ts'
import { buildEntryResource } from './entry-resources.ts'
import {
  listCurrentInstruments,
  listPendingInstruments,
  listSettlements,
  listUnreadNotifications,
  upsertInstrument,
} from './instrument-store.ts'
import { OUTSIDE_GST_VERSIONS } from './outside-gst.ts'
import { getRateSnapshot } from './rate-snapshot-service.ts'
import {
  findRateState,
  listEditorVersions,
  listGeneratedEntryPaths,
  replaceVersions,
  updateRateState,
} from './rate-store.ts'
import { findCheckedDate } from './replay/checked-date.ts'
import { replayInstruments } from './replay/rate-replay.ts'
import { requestReplay, toPendingChange } from './replay-request-service.ts'
import { selectUnreadNotifications } from './unread-notifications.ts'
import { findClash } from './version-overlap.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { RateInstrument } from './rate-instrument.ts'
import type { NewVersion } from './rate-store.ts'
import type { ReplayInput, ReplayedVersion } from './replay/replay-types.ts'

/** Stores what a file does to the rates. It takes effect at the next `replayRates`. */
export async function saveRateInstrument(
  transaction: Database,
  instrument: RateInstrument,
  sourceFileId: string,
): Promise<void> {
  if (await upsertInstrument(transaction, sourceFileId, instrument))
    await requestReplay(transaction, [toPendingChange(instrument)])
}

export async function loadReplayInput(
  database: Database,
): Promise<ReplayInput> {
  const current = await listCurrentInstruments(database)
  const unreadNotifications = selectUnreadNotifications(
    await listUnreadNotifications(database),
  )
  return {
    published: current
      .filter(({ status }) => status !== 'draft')
      .map(({ instrument }) => instrument),
    drafts: [
      ...current
        .filter(({ status }) => status === 'draft')
        .map(({ instrument }) => instrument),
      ...(await listPendingInstruments(database)),
    ],
    unreadNotifications,
    settlements: await listSettlements(database),
  }
}

/** Rebuilds the rate versions and their searchable entries from the published notifications. */
export async function replayRates(
  dependencies: LibraryDependencies,
): Promise<{ versionCount: number; unappliedCount: number }> {
  // Replaying before taking the lock spares editors the wait, unless the input changes meanwhile.
  const earlyInput = await loadReplayInput(dependencies.database)
  const earlyResult = await replayInstruments(earlyInput)
  return runLibraryTransaction(dependencies, async ({ database, clock }) => {
    const input = await loadReplayInput(database)
    const { versions, unapplied } = isDeepStrictEqual(input, earlyInput)
      ? earlyResult
      : await replayInstruments(input)
    const replayHash = hashValue([versions, OUTSIDE_GST_VERSIONS])
    if (replayHash !== (await findRateState(database))?.replayHash) {
      await storeReplayedVersions(database, versions)
    }

    const checkedUpTo = findCheckedDate(input, getIndianDate(clock.now()))
    await updateRateState(database, { replayHash, unapplied, checkedUpTo })
    await refreshEntryResources({ database, clock })
    return {
      versionCount: versions.length,
      unappliedCount: unapplied.filter(
        ({ reason }) => reason !== 'listed_corrigendum',
      ).length,
    }
  })
}

/** Records that the library knows of every rate notification issued up to `date`. An earlier date changes nothing. */
export function advanceCheckedDate(
  database: Database,
  date: IsoDate,
): Promise<void> {
  return updateRateState(database, { checkedUpTo: date })
}

/** Brings all `rate_entry` resources, or those at `entryPaths`, in line with the versions. Call it inside `runLibraryTransaction`. */
export async function refreshEntryResources(
  dependencies: LibraryDependencies,
  entryPaths?: ReadonlyArray<string>,
): Promise<void> {
  const { database, clock } = dependencies
  const snapshot = await getRateSnapshot(database)
  const today = getIndianDate(clock.now())
  const paths = [
    ...new Set(
      entryPaths ?? [
        ...snapshot.versionsByEntryPath.keys(),
        ...(await listGeneratedEntryPaths(database)),
      ],
    ),
  ]
  await deleteResources(
    dependencies,
    paths.filter((path) => !snapshot.versionsByEntryPath.has(path)),
  )
  await saveResources(
    dependencies,
    paths.flatMap((path) => buildEntryResource(snapshot, path, today) ?? []),
    { publish: true },
  )
}

async function storeReplayedVersions(
  database: Database,
  versions: Array<ReplayedVersion>,
): Promise<void> {
  const toRow =
    (origin: NewVersion['origin']) => (version: ReplayedVersion) => ({
      ...version,
      origin,
      overlapKey: getQualifiedKey(version),
    })
  const outsideVersions = versions.some(({ kind }) => kind === 'hsn')
    ? OUTSIDE_GST_VERSIONS
    : []
  const derivedRows = [
    ...versions.map(toRow('replay')),
    ...outsideVersions.map(toRow('statute')),
  ]
  // An editor's version is kept, but a notification prevails from the first day on which they clash.
  const editorRows = (await listEditorVersions(database)).map((version) => {
    const clash = findClash(version, derivedRows)
    const displacedFrom = clash
      ? [clash.effectiveFrom, version.effectiveFrom].sort().at(-1)
      : null
    return { ...version, displacedFrom }
  })
  await replaceVersions(database, [...derivedRows, ...editorRows])
}
