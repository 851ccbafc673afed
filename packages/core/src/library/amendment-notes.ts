import type { IsoDate } from '../format/dates.ts'

export const NOTE_ACTIONS = [
  'inserted',
  'substituted',
  'omitted',
  'renumbered',
  'commenced',
  'other',
] as const
export type NoteAction = (typeof NOTE_ACTIONS)[number]

export interface AmendmentNote {
  /** "(4)(b)", or "" for the whole provision. */
  clauseRef: string
  /** Anchors of the blocks that carry the note's marker. Empty for a note on the heading. */
  anchors: Array<string>
  action: NoteAction
  text: string
  /** Null when the source gives no date or the date is yet to be notified. */
  effectiveFrom: IsoDate | null
  /** The date of the amending instrument. A retrospective amendment is made after `effectiveFrom`. */
  madeOn: IsoDate | null
  isNotInForce: boolean
  formerWording: string | null
  /** "Finance Act, 2021" or "Notification 12/2024-Central Tax". */
  sourceLabel: string | null
  sourcePath: string | null
}
