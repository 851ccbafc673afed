import { getQualifiedKey } from './entry-comparison.ts'
import type { Period } from '@kardhara/core/rates/rate-version.ts'
import type { ReplayedVersion } from './replay/replay-types.ts'

export function doPeriodsOverlap(first: Period, second: Period): boolean {
  return (
    (second.effectiveTo === null ||
      first.effectiveFrom <= second.effectiveTo) &&
    (first.effectiveTo === null || second.effectiveFrom <= first.effectiveTo)
  )
}

/**
 * Returns the earliest of `others` that `version` may not overlap. Versions of
 * one code may share a day only when each comes from a different schedule entry.
 */
export function findClash<TVersion extends ReplayedVersion>(
  version: ReplayedVersion,
  others: ReadonlyArray<TVersion>,
): TVersion | undefined {
  return others
    .filter(
      (other) =>
        other.levy === version.levy && doPeriodsOverlap(version, other),
    )
    .filter((other) =>
      version.serial !== null && other.serial !== null
        ? getQualifiedKey(version) === getQualifiedKey(other)
        : version.codes.some((code) => other.codes.includes(code)),
    )
    .sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom))[0]
}
