import type { CodeKind } from '@kardhara/core/rates/rate-version.ts'
import type { TextEdit } from './item-edits.ts'

export type ColumnRole =
  'code' | 'description' | 'rate' | 'condition' | 'recipient'
export type Cells = Partial<Record<ColumnRole, string>>

export interface GoodsRow {
  /** Null in a table that has a single schedule. */
  schedule: string | null
  serial: string
  cells: Cells
}

export interface GoodsSchedule {
  name: string | null
  /** The rate of its rows as printed: "2.5%" or "Nil". Null when the table has a rate column. */
  printedRate: string | null
}

/** Text outside the table: "Opening paragraph", "Explanation", "List 1", "Annexure II", "Condition 1". */
export interface GoodsPassage {
  name: string
  text: string
}

/** A goods, exemption, concessional or cess table as it reads at some time. */
export interface GoodsTable {
  kind: CodeKind
  levy: 'gst' | 'cess'
  /** The columns from (2) onwards; column (1) holds the serial. */
  columns: Array<ColumnRole>
  schedules: Array<GoodsSchedule>
  rows: Array<GoodsRow>
  passages: Array<GoodsPassage>
}

/** A row in an amendment, whose cells take their roles from the table that it enters. */
export interface PrintedRow {
  serial: string
  cells: Array<string>
}

/** One serial, or every row from `first` to `last`. */
export interface SerialRange {
  first: string
  last: string
}

interface InSchedule {
  schedule: string | null
}

export type GoodsEdit =
  | ({
      type: 'insertRows'
      side: 'before' | 'after'
      serial: string
      rows: Array<PrintedRow>
    } & InSchedule)
  /** With no `rows`, the serials are omitted. */
  | ({
      type: 'substituteRows'
      serials: Array<SerialRange>
      rows: Array<PrintedRow>
    } & InSchedule)
  | ({ type: 'renumber'; serial: string; newSerial: string } & InSchedule)
  /** A null `column` means the description. */
  | ({
      type: 'editCells'
      serials: Array<SerialRange>
      column: number | null
      edit: TextEdit
    } & InSchedule)
  /** For an instruction that names no place: it applies only if its words occur once in the notification. */
  | { type: 'editUniqueText'; edit: TextEdit }
  | { type: 'editPassage'; name: string; edit: TextEdit }
  | { type: 'addPassages'; passages: Array<GoodsPassage> }
  | { type: 'addSchedule'; schedule: GoodsSchedule; rows: Array<PrintedRow> }
  | { type: 'omitSchedule'; schedule: string }
  | ({ type: 'substituteSchedule'; rows: Array<PrintedRow> } & InSchedule)

export const OPENING_PARAGRAPH = 'Opening paragraph'
export const EXPLANATION = 'Explanation'

export function createRow(
  columns: ReadonlyArray<ColumnRole>,
  schedule: string | null,
  { serial, cells }: PrintedRow,
): GoodsRow {
  const entries = columns.map((role, index) => [role, cells[index]])
  return { schedule, serial, cells: Object.fromEntries(entries) }
}

export function formatSerial(schedule: string | null, serial: string): string {
  return schedule
    ? `S. No. ${serial} of Schedule ${schedule}`
    : `S. No. ${serial}`
}
