import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { EntryRestatement } from '@kardhara/core/rates/rate-review.ts'
import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'

/** Schedule, serial, item and option index identify an entry within its table. */
export interface TableEntry extends RateEntry {
  /** The first day, where the entry's own terms give one. It may precede the edit that inserted it. */
  validFrom?: IsoDate
  /** The last day, where the entry lapses by its own terms. */
  validUntil?: IsoDate
}

/** The entries that an instruction may touch. With no serials and no codes, it touches none. */
export interface InstructionScope {
  /** Null for every schedule. */
  schedule: string | null
  /** Null when unknown, which means every serial. */
  serials: Array<string> | null
  /** Codes that the instruction brings into the table. */
  codes: Array<string>
}

/** One "shall be inserted, substituted, omitted…" of an amending notification. */
export interface RateInstruction<TEdit> {
  /** "(A)(iv)". Unique within the notification. */
  clause: string
  /** The wording, for the editor who reviews it. */
  text: string
  /** The notification whose table it edits. */
  targetPath: string
  /** Null unless the clause has a start date of its own. */
  effectiveFrom: IsoDate | null
  /** Applied all or none. Null when the instruction could not be read. */
  edits: Array<TEdit> | null
  scope: InstructionScope
}

/** What a reader finds in one notification. It is stored as JSON. */
export interface InstrumentContent<TTable, TEdit> {
  /** Null unless the notification is a principal one. */
  table: TTable | null
  instructions: Array<RateInstruction<TEdit>>
  /** Faults in `table`, such as a gap in the serials. Any keeps the notification a draft. */
  tableFaults: Array<string>
}

/** Thrown when an edit does not fit the table. The editor reads the message. */
export class EditMismatchError extends Error {
  override name = 'EditMismatchError'
}

/** The pure operations that the replay needs for one kind of table. */
export interface TableKind<TTable, TEdit> {
  /** Returns a new table, or throws `EditMismatchError`. */
  applyEdit: (table: TTable, edit: TEdit) => TTable
  /** Returns a new table with an editor's restatement made, or throws `EditMismatchError`. */
  restateEntry: (table: TTable, restatement: EntryRestatement) => TTable
  listEntries: (table: TTable) => Array<TableEntry>
}
