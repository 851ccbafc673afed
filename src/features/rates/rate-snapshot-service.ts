import { LRUCache } from 'lru-cache'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { compareEntries } from './entry-order.ts'
import { buildEntryPath } from './entry-paths.ts'
import { addFormerCodes } from './former-codes.ts'
import { createReference } from './notification-labels.ts'
import { findRateState, findVersionToken, listVersions } from './rate-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Database } from '#/db/database.ts'
import type { StoredVersion } from './rate-store.ts'
import type { UnappliedChange } from './replay/replay-types.ts'

export interface SnapshotVersion extends RateVersion {
  endedByPath: string | null
}

type VersionIndex = Map<string, [SnapshotVersion, ...Array<SnapshotVersion>]>

/** All that readers may see of the rates. It is a few megabytes, so each server keeps it in memory. */
export interface RateSnapshot {
  checkedUpTo: IsoDate | null
  /** In table order, and oldest first within an entry. */
  versions: Array<SnapshotVersion>
  /** Versions under each chapter that they name. Those that reach any chapter are also under `ANY_CHAPTER`. */
  versionsByChapter: VersionIndex
  versionsByEntryPath: VersionIndex
  unapplied: Array<UnappliedChange & { isPublished: boolean }>
}

export const ANY_CHAPTER = 'any'

const EMPTY_SNAPSHOT: RateSnapshot = {
  checkedUpTo: null,
  versions: [],
  versionsByChapter: new Map(),
  versionsByEntryPath: new Map(),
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
  const sortedVersions = storedVersions
    .filter(
      ({ origin, sourcePath }) =>
        origin !== 'editor' || publishedPaths.has(sourcePath),
    )
    .flatMap(expandVersion)
    .sort(
      (a, b) =>
        compareEntries(a, b) || a.effectiveFrom.localeCompare(b.effectiveFrom),
    )
  const versions = addFormerCodes(sortedVersions)
  return {
    checkedUpTo,
    versions,
    versionsByChapter: groupVersions(versions, listChapters),
    versionsByEntryPath: groupVersions(versions, listEntryPaths),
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

function groupVersions(
  versions: Array<SnapshotVersion>,
  getKeys: (version: SnapshotVersion) => Array<string>,
): VersionIndex {
  const index: VersionIndex = new Map()
  for (const version of versions) {
    for (const key of new Set(getKeys(version))) {
      const group = index.get(key)
      if (group) group.push(version)
      else index.set(key, [version])
    }
  }
  return index
}

function listChapters({ codes, codeScope }: SnapshotVersion): Array<string> {
  return [
    ...codes.map((code) => code.slice(0, 2)),
    ...(codeScope === 'listed' ? [] : [ANY_CHAPTER]),
  ]
}

/** The cess of an editor's version has no page of its own. */
function listEntryPaths(version: SnapshotVersion): Array<string> {
  return version.origin === 'editor' && version.levy === 'cess'
    ? []
    : [buildEntryPath(version)]
}

/** Lists the versions of any day that name `code`, a code above or below it, or its chapter. */
export function listCodeVersions(
  snapshot: RateSnapshot,
  code: string,
): Array<SnapshotVersion> {
  return (
    snapshot.versionsByChapter
      .get(code.slice(0, 2))
      ?.filter((version) => namesCode(version, code)) ?? []
  )
}
