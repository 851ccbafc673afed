import { countDaysBetween } from '@kardhara/core/format/dates.ts'
import { areCodesRelated } from '@kardhara/core/rates/code-coverage.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { createReference } from './notification-labels.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateReliability } from '@kardhara/core/rates/rate-replies.ts'
import type {
  CodeKind,
  RateVersion,
} from '@kardhara/core/rates/rate-version.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'
import type { UnappliedChange } from './replay/replay-types.ts'

const GRACE_DAY_COUNT = 7

/** What an answer is about. */
export interface AnswerSubject {
  kinds: ReadonlyArray<CodeKind>
  codes: ReadonlyArray<string>
  versions: ReadonlyArray<RateVersion>
}

export function mayChangeAnswer(
  { kind, scope, targetPath }: UnappliedChange,
  subject: AnswerSubject,
): boolean {
  // An instruction of unknown scope may insert an entry for any code.
  if (scope.serials === null && scope.schedule === null)
    return kind === null || subject.kinds.includes(kind)
  return (
    scope.codes.some((code) =>
      subject.codes.some((other) => areCodesRelated(code, other)),
    ) ||
    subject.versions.some(
      ({ principalPath, schedule, serial }) =>
        principalPath === targetPath &&
        (scope.schedule ?? schedule) === schedule &&
        (scope.serials?.includes(serial ?? '') ?? true),
    )
  )
}

export function assessReliability(
  { checkedUpTo, unapplied }: RateSnapshot,
  on: IsoDate,
  isRelevant: (instruction: UnappliedChange) => boolean,
): RateReliability {
  const relevant = unapplied.filter(
    (each) => isInEffect(each, on) && isRelevant(each),
  )
  const sources = [
    ...new Map(relevant.map((each) => [each.sourcePath, each])).values(),
  ]
  const unappliedNotifications = sources
    .filter(({ reason }) => reason !== 'listed_corrigendum')
    .map(({ sourcePath, isPublished }) => ({
      ...createReference(sourcePath),
      isPublished,
    }))
  const isUnchecked =
    checkedUpTo === null || countDaysBetween(checkedUpTo, on) > GRACE_DAY_COUNT
  return {
    on,
    checkedUpTo,
    isLastRecorded: isUnchecked || unappliedNotifications.length > 0,
    unapplied: unappliedNotifications.map(({ path }) => path),
    unappliedNotifications,
    listedCorrigenda: sources
      .filter(
        ({ reason, isPublished }) =>
          reason === 'listed_corrigendum' && isPublished,
      )
      .map(({ sourcePath }) => createReference(sourcePath)),
  }
}
