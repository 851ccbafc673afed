import { shiftDate } from '@kardhara/core/format/dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Period } from '@kardhara/core/rates/rate-version.ts'
import type { TableEntry } from '../table-kind.ts'
import type { ReplayedVersion } from './replay-types.ts'

export interface TableLifetime extends Period {
  principalPath: string
  endedByPath: string | null
}

/** What an entry became on a day. It has no `entry` if it was omitted. */
export interface EntryRevision {
  date: IsoDate
  entry: TableEntry | undefined
  /** The last notification to change the entry on that day. */
  sourcePath: string
  /** The first to do so, which ended the previous version. */
  firstSourcePath: string
}

type Ending = Pick<ReplayedVersion, 'effectiveTo' | 'endedByPath'>

/** Of equal endings, the first is returned. */
export function selectEarliestEnding(endings: Array<Ending>): Ending {
  return endings.reduce(
    (earliest, { effectiveTo, endedByPath }) =>
      effectiveTo !== null &&
      (earliest.effectiveTo === null || effectiveTo < earliest.effectiveTo)
        ? { effectiveTo, endedByPath }
        : earliest,
    { effectiveTo: null, endedByPath: null },
  )
}

/** Turns one entry's revisions, oldest first, into versions that never overlap. */
export function buildVersions(
  revisions: Array<EntryRevision>,
  lifetime: TableLifetime,
): Array<ReplayedVersion> {
  const versions: Array<ReplayedVersion> = []
  let ending: Ending = lifetime
  for (const [index, { date, entry, sourcePath, firstSourcePath }] of [
    ...revisions.entries(),
  ].reverse()) {
    const effectiveFrom = getStartDate(date, entry, revisions[index - 1]?.entry)
    if (entry) {
      const { validFrom: _, validUntil = null, ...fields } = entry
      const end = selectEarliestEnding([
        ending,
        { effectiveTo: validUntil, endedByPath: null },
      ])
      if (effectiveFrom <= (end.effectiveTo ?? effectiveFrom)) {
        versions.unshift({
          ...fields,
          ...end,
          effectiveFrom,
          sourcePath,
          principalPath: lifetime.principalPath,
        })
      }
    }
    if (index === 0) break
    ending = selectEarliestEnding([
      {
        effectiveTo: shiftDate(effectiveFrom, -1),
        endedByPath: firstSourcePath,
      },
      ending,
    ])
  }
  return versions
}

/** Only the revision that introduces a back-dated start reaches back to it. */
function getStartDate(
  date: IsoDate,
  entry: TableEntry | undefined,
  previous: TableEntry | undefined,
): IsoDate {
  if (!entry?.validFrom) return date
  return entry.validFrom > date || entry.validFrom !== previous?.validFrom
    ? entry.validFrom
    : date
}
