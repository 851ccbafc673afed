import type { IsoDate } from '../format/dates.ts'
import type { Page } from '../library/resource.ts'
import type { EntryChange, NotificationReference } from './rate-replies.ts'
import type { RateEntry, RateVersion } from './rate-version.ts'

/** How an entry reads after an instruction that the replay could not apply, as an editor states it. */
export interface EntryRestatement {
  schedule: string | null
  serial: string
  item: string | null
  /** Null omits the entry. Otherwise the entry is replaced, or added if the table lacks it. */
  cells: {
    codeText: string
    description: string
    /** As the notification prints it: the central half of GST, or "Nil". Empty where the schedule sets the rate. */
    printedRate: string
    condition: string
  } | null
}

/**
 * Why a change is not in the rates: its instruction could not be read or did
 * not match the table, or its notification's text is not held, or is a draft.
 * A `listed_corrigendum` is mentioned to readers without putting answers in doubt.
 */
export type UnappliedReason =
  'unread' | 'mismatch' | 'not_held' | 'draft' | 'listed_corrigendum'

export interface InstructionKey {
  sourcePath: string
  targetPath: string
  /** Empty for a whole notification. */
  clause: string
}

export interface InstructionReview {
  key: InstructionKey
  source: NotificationReference
  target: NotificationReference
  text: string
  effectiveFrom: IsoDate
  /** Null once an editor has settled it. */
  reason: UnappliedReason | null
  /** What did not match. */
  cause: string | null
  restatements: Array<EntryRestatement>
}

export interface DatedEntryChange extends EntryChange<RateEntry> {
  effectiveFrom: IsoDate
  principal: NotificationReference
}

/** What publishing a notification would do to the rates. */
export interface RateChangePreview extends Page<DatedEntryChange> {
  unapplied: Array<InstructionReview>
}

export interface EditableRateVersion extends RateVersion {
  cessPct: string | null
  /** The day from which a notification imported later overrides this editor's version. */
  displacedFrom: IsoDate | null
}
