import type { IsoDate } from '../format/dates.ts'
import type { Page } from '../library/resource.ts'
import type { RateEntry, RateVersion } from './rate-version.ts'

export interface NotificationReference {
  path: string
  label: string
}

export interface UnappliedNotification extends NotificationReference {
  /** False for a draft, which has no page to link to. */
  isPublished: boolean
}

/** How far an answer can be relied on. */
export interface RateReliability {
  on: IsoDate
  checkedUpTo: IsoDate | null
  /** True when `on` is over a week past `checkedUpTo` or anything is `unapplied`: show "last recorded rate". */
  isLastRecorded: boolean
  /** Paths of notifications, in force by `on`, that may change this answer and are not applied. */
  unapplied: Array<string>
  unappliedNotifications: Array<UnappliedNotification>
  /** Corrigenda known only from CBIC's index. They are mentioned, and not counted as unapplied. */
  listedCorrigenda: Array<NotificationReference>
}

export interface CessVersion extends RateVersion {
  /** The rate in the notification's words: "5% + Rs.2076 per thousand", "Nil". */
  text: string
}

export interface CodeSummary {
  code: string
  path: string
  description: string
}

export interface RateAnswer extends RateReliability {
  /** Ordered by how well their words fit. None of them is "the" answer. */
  entries: Array<RateVersion>
  cess: Array<CessVersion>
  reverseCharge: Array<RateVersion>
  /** A day within a month of `on` when these rates changed: link section 14 of the CGST Act. */
  nearbyChangeOn: IsoDate | null
}

/** `rates.lookup`. `entries` name the code, a code above or below it, or its chapter. */
export interface RateLookup extends RateAnswer {
  /** Digits only. */
  code: string
  /** The code's own record in the HSN/SAC list, or else the nearest above it. */
  nearestCode: CodeSummary | null
  /** "Any Chapter", "Chapter 99" and residual entries, the residual ones last. */
  general: Array<RateVersion>
}

/** `rates.search`, for plain words. */
export interface RateSearch extends RateAnswer {
  /** Codes that match the words, best first. */
  codes: Array<CodeSummary>
}

export const ENTRY_FIELDS = [
  'rate',
  'codes',
  'description',
  'condition',
  'notes',
] as const
export type EntryField = (typeof ENTRY_FIELDS)[number]

/** An added entry has no `before`, and an ended one no `after`. */
export interface EntryChange<TEntry extends RateEntry = RateVersion> {
  before: TEntry | null
  after: TEntry | null
  /** Empty unless both are present. Also empty for an entry that only moved to another serial or table. */
  changedFields: Array<EntryField>
}

/** `rates.history` returns these newest first. */
export interface RateHistoryEvent {
  date: IsoDate
  /** Empty when an entry lapsed by its own terms. */
  sources: Array<NotificationReference>
  changes: Array<EntryChange>
}

/** `rates.table`: a notification's table as it stood on a day. */
export interface RateTable extends RateReliability, Page<RateVersion> {
  /** The days on which the table began or changed, oldest first. */
  changeDates: Array<IsoDate>
  /** The table's last day, if it has ended. */
  endedOn: IsoDate | null
}
