import { countDaysBetween, shiftDate } from '@kardhara/core/format/dates.ts'
import {
  GST_START_DATE,
  isInEffect,
} from '@kardhara/core/rates/rate-version.ts'
import { listChangeDates } from './rate-history.ts'
import { assessReliability, mayChangeAnswer } from './rate-reliability.ts'
import { doPeriodsOverlap } from './version-overlap.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateAnswer } from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { AnswerSubject } from './rate-reliability.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const NEARBY_DAY_COUNT = 31

/** Builds the answer that shows `subject.versions`. `timeline` holds the versions of the same goods on any day. */
export function buildAnswer(
  snapshot: RateSnapshot,
  on: IsoDate,
  subject: AnswerSubject,
  timeline: ReadonlyArray<RateVersion>,
): RateAnswer {
  const { versions } = subject
  return {
    ...assessReliability(snapshot, on, (instruction) =>
      instruction.reason === 'listed_corrigendum'
        ? versions.some(
            ({ principalPath }) => principalPath === instruction.targetPath,
          ) && mayChangeAnswer(instruction, subject)
        : mayChangeAnswer(instruction, subject),
    ),
    entries: versions.filter(({ levy }) => levy === 'gst'),
    cess: versions
      .filter(({ levy }) => levy === 'cess')
      .map((version) => ({ ...version, text: version.rateText ?? '' })),
    reverseCharge: versions.filter(({ levy }) => levy === 'reverse_charge'),
    nearbyChangeOn: findNearbyChange(timeline, on),
  }
}

function findNearbyChange(
  timeline: ReadonlyArray<RateVersion>,
  on: IsoDate,
): IsoDate | null {
  const window = {
    effectiveFrom: shiftDate(on, -NEARBY_DAY_COUNT - 1),
    effectiveTo: shiftDate(on, NEARBY_DAY_COUNT),
  }
  const versions = timeline.filter(
    (version) =>
      version.levy !== 'reverse_charge' && doPeriodsOverlap(version, window),
  )
  const formatRates = (date: IsoDate) =>
    versions
      .filter((version) => isInEffect(version, date))
      .map(
        ({ treatment, ratePct, rateText }) =>
          `${treatment} ${ratePct} ${rateText}`,
      )
      .sort()
      .join()
  const measureDistance = (date: IsoDate) =>
    Math.abs(countDaysBetween(on, date))
  const changeDates = listChangeDates(versions)
    .filter(
      (date) =>
        date > GST_START_DATE &&
        date > window.effectiveFrom &&
        date <= window.effectiveTo,
    )
    .filter((date) => formatRates(date) !== formatRates(shiftDate(date, -1)))
  return (
    changeDates.sort((a, b) => measureDistance(a) - measureDistance(b))[0] ??
    null
  )
}
