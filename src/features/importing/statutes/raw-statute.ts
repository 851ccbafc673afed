import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'

/**
 * A provision as either layout prints it. Footnote markers in `heading` and
 * `paragraphs` are written with `formatMarker`, and table rows as "| a | b |".
 */
export interface RawProvision {
  kind: 'provision' | 'schedule' | 'chapter_explanation'
  /** "74A"; for a schedule, its Roman numeral or "". */
  number: string
  heading: string
  chapter: Chapter
  paragraphs: Array<string>
  /** Note texts by marker id. A note's paragraphs are separated by newlines. */
  notes: Map<string, string>
}

export interface Chapter {
  numeral: string
  title: string
}

export const NO_CHAPTER: Chapter = { numeral: '', title: '' }

/** Private-use delimiters, so that a marker cannot be mistaken for wording. */
export const MARKER = '\uE000[^\uE001]{1,12}\uE001'

export function formatMarker(id: string): string {
  return `\uE000${id}\uE001`
}

export function findMarkerIds(text: string): Array<string> {
  return (text.match(new RegExp(MARKER, 'g')) ?? []).map((marker) =>
    marker.slice(1, -1),
  )
}

/** Reduces wording to what does not depend on layout. */
export function toLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '')
}

export function formatTableRow(cells: ReadonlyArray<string>): string {
  return `| ${cells.join(' | ')} |`
}

export function normalizeLine(line: string): string {
  return (
    line
      .replace(/[\u200B-\u200D\uFEFF\u00AD]/g, '')
      // The portal's own mis-decoding of an em dash.
      .replaceAll('â€”', '—')
      .replace(/\s+/g, ' ')
      .replace(/\[ ?(?:\* ?){3,9}\.?\]|\*(?: ?\*){2,8}/g, OMISSION)
      .trim()
  )
}

const CHAPTER_HEADING = new RegExp(
  String.raw`^(?:${MARKER}\[ ?)?chapter ([ivx]{1,6})(?:\.? ([^.;]{0,80}))?\.?$`,
  'i',
)
const SCHEDULE_HEADING = /^(?:the schedule|schedule ([ivx]{1,4})) ?\.?$/i

export function readChapterHeading(line: string): Chapter | undefined {
  const [, numeral, title = ''] = CHAPTER_HEADING.exec(line) ?? []
  return numeral ? { numeral: numeral.toUpperCase(), title } : undefined
}

/** Returns the schedule's numeral, which is "" for an Act's only schedule. */
export function readScheduleHeading(line: string): string | undefined {
  const match = SCHEDULE_HEADING.exec(line)
  return match ? (match[1]?.toUpperCase() ?? '') : undefined
}

/** Orders provision numbers: 74 < 74A < 75. */
export function compareProvisionNumbers(left: string, right: string): number {
  return left.localeCompare(right, 'en', { numeric: true })
}
