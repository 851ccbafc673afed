import { LRUCache } from 'lru-cache'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { compareEntries } from './entry-order.ts'
import { createReference } from './notification-labels.ts'
import { findRateState, findVersionToken, listVersions } from './rate-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Database } from '#/db/database.ts'
import type { StoredVersion } from './rate-store.ts'
import type { UnappliedInstruction } from './replay/replay-types.ts'

export interface SnapshotVersion extends RateVersion {
  endedByPath: string | null
}

/** All that readers may see of the rates. It is a few megabytes, so each server keeps it in memory. */
export interface RateSnapshot {
  checkedUpTo: IsoDate | null
  /** In table order, and oldest first within an entry. */
  versions: Array<SnapshotVersion>
  unapplied: Array<UnappliedInstruction & { isPublished: boolean }>
}

const EMPTY_SNAPSHOT: RateSnapshot = {
  checkedUpTo: null,
  versions: [],
  unapplied: [],
}

/** Keyed by version token, which is unique across databases. */
const snapshots = new LRUCache<string, RateSnapshot, Database>({
  max: 2,
  ignoreFetchAbort: true,
  fetchMethod: (_token, _stale, { context }) => loadSnapshot(context),
})

/** Returns the current snapshot at the cost of one trivial query, unless the rates have changed. */
export async function getRateSnapshot(
  database: Database,
): Promise<RateSnapshot> {
  const token = await findVersionToken(database)
  return token
    ? snapshots.forceFetch(token, { context: database })
    : EMPTY_SNAPSHOT
}

export function toRateVersion({
  overlapKey: _key,
  cessPct: _cess,
  displacedFrom: _from,
  ...version
}: StoredVersion): SnapshotVersion {
  return {
    ...version,
    sourceLabel: createReference(version.sourcePath).label,
    principalLabel: createReference(version.principalPath).label,
  }
}

async function loadSnapshot(database: Database): Promise<RateSnapshot> {
  const { checkedUpTo, unapplied } =
    (await findRateState(database)) ?? EMPTY_SNAPSHOT
  const storedVersions = await listVersions(database)
  const sourcePaths = new Set(
    [...storedVersions, ...unapplied].map(({ sourcePath }) => sourcePath),
  )
  const sources = await findSummariesByPaths(database, [...sourcePaths])
  const publishedPaths = new Set(sources.map(({ path }) => path))
  return {
    checkedUpTo,
    versions: storedVersions
      .filter(
        ({ origin, sourcePath }) =>
          origin !== 'editor' || publishedPaths.has(sourcePath),
      )
      .flatMap(expandVersion)
      .sort(
        (a, b) =>
          compareEntries(a, b) ||
          a.effectiveFrom.localeCompare(b.effectiveFrom),
      ),
    unapplied: unapplied.map((each) => ({
      ...each,
      isPublished: publishedPaths.has(each.sourcePath),
    })),
  }
}

/** Cuts an editor's version short where a notification displaces it, and gives its cess a version of its own. */
function expandVersion(stored: StoredVersion): Array<SnapshotVersion> {
  const { cessPct, displacedFrom } = stored
  const version = toRateVersion(stored)
  if (displacedFrom === version.effectiveFrom) return []
  if (displacedFrom) version.effectiveTo = shiftDate(displacedFrom, -1)
  if (cessPct === null) return [version]
  const cess = {
    levy: 'cess',
    treatment: 'taxable',
    ratePct: cessPct,
    rateText: `${cessPct}%`,
  } as const
  return [version, { ...version, ...cess, id: `${version.id}-cess` }]
}
