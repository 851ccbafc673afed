import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  EntryRestatement,
  InstructionKey,
  UnappliedReason,
} from '@kardhara/core/rates/rate-review.ts'
import type {
  CodeKind,
  Period,
  RateEntry,
} from '@kardhara/core/rates/rate-version.ts'
import type { RateInstrument } from '../rate-instrument.ts'
import type { InstructionScope, RateInstruction } from '../table-kind.ts'

export function isSameInstruction(
  first: InstructionKey,
  second: InstructionKey,
): boolean {
  return (
    first.sourcePath === second.sourcePath &&
    first.targetPath === second.targetPath &&
    first.clause === second.clause
  )
}

/** An editor's reading of an instruction. With no restatements, it changes no entry. */
export interface Settlement extends InstructionKey {
  id: string
  effectiveFrom: IsoDate
  restatements: Array<EntryRestatement>
}

/** A rate notification that the library knows of, but has not read from a file. */
export interface UnreadNotification {
  path: string
  issuedOn: IsoDate
  /** The notifications that it is known to amend, supersede or rescind. */
  targetPaths: Array<string>
  reason: Extract<UnappliedReason, 'not_held' | 'draft' | 'listed_corrigendum'>
}

export interface ReplayInput {
  published: ReadonlyArray<RateInstrument>
  drafts: ReadonlyArray<RateInstrument>
  unreadNotifications: ReadonlyArray<UnreadNotification>
  settlements: ReadonlyArray<Settlement>
}

/** An instruction in its place in the chain of one table. */
export interface ScheduledInstruction<TEdit>
  extends RateInstruction<TEdit>, InstructionKey {
  issuedOn: IsoDate
  effectiveFrom: IsoDate
  /** Why `edits` is null, if it is. */
  reason: UnappliedReason
  /** Takes the place of `edits`. */
  settlement?: Settlement
}

export interface ReplayedVersion extends RateEntry, Period {
  principalPath: string
  sourcePath: string
  /** The notification that amended or omitted the entry, or ended its table. */
  endedByPath: string | null
}

/** Its period is the one in which answers may be wrong. */
export interface UnappliedInstruction<TReason = UnappliedReason>
  extends InstructionKey, Period {
  text: string
  reason: TReason
  cause: string | null
  /** Set when it is an editor's settlement that no longer applies. */
  settlementId?: string
  /** Null when not even the target is known. */
  kind: CodeKind | null
  scope: InstructionScope
}

/** What the last replay left unapplied, or a notification written since that replay. */
export type UnappliedChange =
  UnappliedInstruction | UnappliedInstruction<'awaiting_replay'>

export interface ReplayResult {
  versions: Array<ReplayedVersion>
  unapplied: Array<UnappliedInstruction>
}

export const UNKNOWN_SCOPE: InstructionScope = {
  schedule: null,
  serials: null,
  codes: [],
}
