import type { WordEdit } from '../word-edits.ts'

/** One paragraph of a cell. */
export interface Clause {
  /** A label without brackets ("da"), "proviso", "explanation" or "illustration". Empty for plain text. */
  key: string
  depth: number
  /** As printed, with the label. */
  text: string
}

export type Passage = Array<Clause>

export type ServiceColumn =
  | 'serial'
  | 'code'
  | 'description'
  | 'rate'
  | 'condition'
  | 'supplier'
  | 'recipient'

/**
 * One rate of one item. A cell that spans several rows of the printed table is
 * repeated in each. The paragraphs after the table are rows too, with only a description.
 */
export interface ServiceRow {
  /** "9", "31A", or "paragraph 4". Empty in a quoted row that takes the serial of its target. */
  serial: string
  /** ["iii", "b"] for item (iii)(b). */
  itemKeys: Array<string>
  cells: Partial<Record<ServiceColumn, Passage>>
}

export interface ServiceTable {
  levy: 'gst' | 'reverse_charge'
  rows: Array<ServiceRow>
}

export interface TargetStep {
  key: string
  /** From 1, as in "the second proviso". */
  ordinal?: number
}

export interface ServiceTarget {
  serial: string
  /** Items, then clauses within the cell, outermost first. */
  steps: Array<TargetStep>
  column: ServiceColumn
  /** Selects one of an item's alternative rates by its printed figure. */
  printedRate?: string
}

/** With no clause in `target`, `insertPassage` appends to the cell and `replacePassage` replaces it. */
export type ServiceEdit = { target: ServiceTarget } & (
  | { type: 'insertRows' | 'replaceRows'; rows: Array<ServiceRow> }
  | { type: 'insertPassage' | 'replacePassage'; passage: Passage }
  | { type: 'omit' }
  | { type: 'editWords'; wordEdit: WordEdit }
)

const UNLABELLED_KEYS = new Set(['', 'proviso', 'explanation', 'illustration'])

export function isUnlabelled(clause: Pick<Clause, 'key'>): boolean {
  return UNLABELLED_KEYS.has(clause.key)
}

const PARAGRAPH_PREFIX = 'paragraph '

/** An Explanation that follows the table without a number belongs to paragraph 1. */
export function buildParagraphSerial(paragraphNumber: string): string {
  return PARAGRAPH_PREFIX + paragraphNumber
}

export function isParagraphSerial(serial: string): boolean {
  return serial.startsWith(PARAGRAPH_PREFIX)
}

/** Formats one line a clause. Labelled clauses below the first level are indented by two spaces a level. */
export function formatPassage(passage: Passage = []): string {
  return passage
    .map(
      ({ key, depth, text }) =>
        '  '.repeat(isUnlabelled({ key }) ? 0 : Math.max(depth - 1, 0)) + text,
    )
    .join('\n')
}

/** Formats ["iii", "b"] as "(iii)(b)". */
export function formatKeys(keys: ReadonlyArray<string>): string {
  return keys.map((key) => `(${key})`).join('')
}

/** Formats a row's serial and item as "9(iii)(b)". */
export function formatEntryNumber(row: Omit<ServiceRow, 'cells'>): string {
  return row.serial + formatKeys(row.itemKeys)
}
