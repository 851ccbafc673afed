import { shiftDate } from '@kardhara/core/format/dates.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { getQualifiedKey, listChangedFields } from './entry-comparison.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { createReference } from './notification-labels.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  EntryChange,
  RateHistoryEvent,
} from '@kardhara/core/rates/rate-replies.ts'
import type { Period } from '@kardhara/core/rates/rate-version.ts'
import type { SnapshotVersion } from './rate-snapshot-service.ts'
import type { ReplayedVersion } from './replay/replay-types.ts'

/** Entries of different serials count as one that moved if this share of their words is common. */
const MIN_SIMILARITY = 0.6
const TIE_BREAK_BONUS = 0.01
const NEGATION = /\b(?:other than|not exceeding)\b/gi

/** Lists the days on which any of `periods` starts, or has just ended, oldest first. */
export function listChangeDates(
  periods: ReadonlyArray<Period>,
): Array<IsoDate> {
  const lastDays = new Set(
    periods.flatMap(({ effectiveTo }) => effectiveTo ?? []),
  )
  const dates = [
    ...periods.map(({ effectiveFrom }) => effectiveFrom),
    ...[...lastDays].map((date) => shiftDate(date, 1)),
  ]
  return [...new Set(dates)].sort()
}

/** Builds the timeline of every entry that has covered `code`, newest first. */
export function buildHistory(
  versions: ReadonlyArray<SnapshotVersion>,
  code: string,
): Array<RateHistoryEvent> {
  const events: Array<RateHistoryEvent> = []
  let previous: Array<SnapshotVersion> = []
  for (const date of listChangeDates(versions)) {
    const current = selectNamedVersions(versions, code, date)
    const changes = pairChanges(
      previous.filter((version) => !current.includes(version)),
      current.filter((version) => !previous.includes(version)),
    )
    const sourcePaths = [
      ...changes.flatMap(({ before }) => before?.endedByPath ?? []),
      ...changes.flatMap(({ after }) => after?.sourcePath ?? []),
    ]
    if (changes.length > 0)
      events.unshift({
        date,
        sources: [...new Set(sourcePaths)].map(createReference),
        changes,
      })
    previous = current
  }
  return events
}

/** Pairs each started version with the ended one that it replaces: the same entry, or one worded alike. */
export function pairChanges<TVersion extends ReplayedVersion>(
  ended: ReadonlyArray<TVersion>,
  started: ReadonlyArray<TVersion>,
): Array<EntryChange<TVersion>> {
  const profile = (version: TVersion) => ({
    version,
    key: getQualifiedKey(version),
    terms: getComparisonTerms(version),
  })
  const endedProfiles = ended.map(profile)
  const candidates = started.map(profile).flatMap((after) =>
    endedProfiles.flatMap((before) => {
      const isSameEntry = before.key === after.key
      if (!isSameEntry && !shareCode(before.version, after.version)) return []
      const score =
        measureSimilarity(before.terms, after.terms) +
        (isSameEntry ? getSameEntryBonus(before.version, after.version) : 0)
      return score >= MIN_SIMILARITY
        ? [{ before: before.version, after: after.version, score }]
        : []
    }),
  )

  const predecessors = new Map<TVersion, TVersion>()
  const unpaired = new Set(ended)
  for (const { before, after } of candidates.sort(
    (a, b) => b.score - a.score,
  )) {
    if (!predecessors.has(after) && unpaired.delete(before))
      predecessors.set(after, before)
  }
  return [
    ...started.map((after) => {
      const before = predecessors.get(after) ?? null
      return {
        before,
        after,
        changedFields: before ? listChangedFields(before, after) : [],
      }
    }),
    ...[...unpaired].map((before) => ({
      before,
      after: null,
      changedFields: [],
    })),
  ]
}

/** Amendments reuse item numbers for other services, so there a change of rate must also keep the wording. */
function getSameEntryBonus(
  before: ReplayedVersion,
  after: ReplayedVersion,
): number {
  const mayBeReused =
    before.kind === 'sac' &&
    before.item !== null &&
    before.ratePct !== after.ratePct
  return mayBeReused ? TIE_BREAK_BONUS : MIN_SIMILARITY
}

function shareCode(first: ReplayedVersion, second: ReplayedVersion): boolean {
  if (first.levy !== second.levy) return false
  return (
    first.codes.length + second.codes.length === 0 ||
    first.codes.some((code) => namesCode(second, code))
  )
}

/** Search drops "other than" as stop words, but it is all that separates a taxed entry from its exempt twin. */
function getComparisonTerms({ description }: ReplayedVersion): Set<string> {
  return new Set([
    ...extractTerms(description),
    ...(description.toLowerCase().match(NEGATION) ?? []),
  ])
}

function measureSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((term) => second.has(term)).length
  return (2 * sharedCount) / (first.size + second.size || 1)
}
