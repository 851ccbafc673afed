import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { getQualifiedKey, listChangedFields } from '../entry-comparison.ts'
import { createReference } from '../notification-labels.ts'
import { pairChanges } from '../rate-history.ts'
import { loadReplayInput } from '../rate-replay-service.ts'
import { selectPage } from '../rate-table-service.ts'
import { replayInstruments } from '../replay/rate-replay.ts'
import { toInstructionReview } from './settlement-service.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  DatedEntryChange,
  RateChangePreview,
} from '@kardhara/core/rates/rate-review.ts'
import type { Database } from '#/db/database.ts'
import type { ReplayedVersion } from '../replay/replay-types.ts'

/** Replays the rates with and without the draft at `path`, and returns each entry that differs. */
export async function previewRateChanges(
  database: Database,
  { path, page }: { path: string; page: number },
): Promise<RateChangePreview> {
  const input = await loadReplayInput(database)
  const draft = input.drafts.find((each) => each.path === path)
  if (!draft) return { ...selectPage([], page), unapplied: [] }

  const targetPaths = [
    path,
    ...draft.supersededPaths,
    ...draft.instructions.map(({ targetPath }) => targetPath),
  ]
  // A draft that corrects or supersedes an amendment changes that amendment's table.
  const principalPaths = input.published
    .filter((each) => targetPaths.includes(each.path))
    .flatMap(({ instructions }) =>
      instructions.map(({ targetPath }) => targetPath),
    )
    .concat(targetPaths)
  const published = [
    ...input.published.filter((each) => each.path !== path),
    draft,
  ]
  const before = await replayInstruments(input, principalPaths)
  const after = await replayInstruments({ ...input, published }, principalPaths)

  const ownVersions = after.versions.filter(
    ({ sourcePath }) => sourcePath === path,
  )
  const startDates = [draft, ...draft.instructions, ...ownVersions].flatMap(
    ({ effectiveFrom }) => effectiveFrom ?? [],
  )
  const changesByKey = new Map<string, DatedEntryChange>()
  for (const date of new Set(startDates.sort())) {
    const ended = listDifferences(before.versions, after.versions, date)
    for (const change of pairChanges(
      ended,
      listDifferences(after.versions, before.versions, date),
    )) {
      const version = change.after ?? change.before
      const key =
        version && `${getQualifiedKey(version)} ${change.after?.effectiveFrom}`
      if (!key || changesByKey.has(key)) continue
      changesByKey.set(key, {
        ...change,
        effectiveFrom: date,
        principal: createReference(version.principalPath),
      })
    }
  }
  return {
    ...selectPage([...changesByKey.values()], page),
    unapplied: after.unapplied
      .filter(({ sourcePath }) => sourcePath === path)
      .map(toInstructionReview),
  }
}

/** Lists the `versions` in effect on `date` that `others` lacks or words differently on that day. */
function listDifferences(
  versions: Array<ReplayedVersion>,
  others: Array<ReplayedVersion>,
  date: IsoDate,
): Array<ReplayedVersion> {
  const othersByKey = new Map(
    others
      .filter((other) => isInEffect(other, date))
      .map((other) => [getQualifiedKey(other), other]),
  )
  return versions.filter((version) => {
    if (!isInEffect(version, date)) return false
    const other = othersByKey.get(getQualifiedKey(version))
    return !other || listChangedFields(version, other).length > 0
  })
}
