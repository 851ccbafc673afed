import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'

export interface TimelineStop {
  /** Null for amendments that are pending or whose note gives no date. */
  date: IsoDate | null
  isPending: boolean
  notes: Array<AmendmentNote>
}

/** Groups notes by the day they have effect from: pending ones first, then newest to oldest, then undated ones. */
export function buildTimeline(
  notes: ReadonlyArray<AmendmentNote>,
): Array<TimelineStop> {
  const startedNotes = notes.filter((note) => !note.isNotInForce)
  const getDate = (note: AmendmentNote) => note.effectiveFrom ?? note.madeOn
  const dates = [...new Set(startedNotes.map(getDate))].sort((left, right) =>
    (right ?? '').localeCompare(left ?? ''),
  )

  return [
    {
      date: null,
      isPending: true,
      notes: notes.filter((note) => note.isNotInForce),
    },
    ...dates.map((date) => ({
      date,
      isPending: false,
      notes: startedNotes.filter((note) => getDate(note) === date),
    })),
  ].filter((stop) => stop.notes.length > 0)
}
