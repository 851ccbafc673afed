import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'

/** `made` stands in where a note gives the date of its instrument but no day of effect. */
type TimelinePosition =
  | { kind: 'effective' | 'made'; date: IsoDate }
  | { kind: 'pending' | 'undated'; date?: undefined }

export type TimelineStop = TimelinePosition & { notes: Array<AmendmentNote> }

function getPosition({
  isNotInForce,
  effectiveFrom,
  madeOn,
}: AmendmentNote): TimelinePosition {
  if (isNotInForce) return { kind: 'pending' }
  if (effectiveFrom) return { kind: 'effective', date: effectiveFrom }
  return madeOn ? { kind: 'made', date: madeOn } : { kind: 'undated' }
}

/** Groups notes by day: pending ones first, then newest to oldest, then undated ones. */
export function buildTimeline(
  notes: ReadonlyArray<AmendmentNote>,
): Array<TimelineStop> {
  const stops: Array<TimelineStop> = []
  for (const note of notes) {
    const position = getPosition(note)
    const stop = stops.find(
      ({ kind, date }) => kind === position.kind && date === position.date,
    )
    if (stop) stop.notes.push(note)
    else stops.push({ ...position, notes: [note] })
  }
  return stops.sort(
    (left, right) =>
      Number(right.kind === 'pending') - Number(left.kind === 'pending') ||
      (right.date ?? '').localeCompare(left.date ?? ''),
  )
}
