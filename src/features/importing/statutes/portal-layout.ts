import { splitNotes } from './portal-notes.ts'
import { MARKER } from './raw-statute.ts'
import { splitProvisions } from './split-provisions.ts'
import type { RawProvision } from './raw-statute.ts'
import type { ProvisionHeading } from './split-provisions.ts'

const OPENING = String.raw`(?:${MARKER}\[ ?)*`
const HEADING = new RegExp(
  String.raw`^\*{0,2} ?(${OPENING})(?:(section|rule) ?)?(${OPENING})(\d{1,3} ?[a-z]{0,2}) ?\. ?(?=[a-z[\uE000])`,
  'i',
)
/** The dash after a heading, where the text starts on the same line. */
const HEADING_END = /[.:] ?[-–—]+ ?(?=[(\uE000A-Z])/

function readHeading(line: string): ProvisionHeading | undefined {
  const [matched, before = '', keyword, after = '', number = ''] =
    HEADING.exec(line) ?? []
  if (!matched) return undefined
  const rest = line.slice(matched.length)
  const end = HEADING_END.exec(rest)
  // Some substituted rules lack the word "Rule", but have a marker and the dash.
  if (!keyword && !(before && end)) return undefined
  return {
    number: number.replace(' ', '').toUpperCase(),
    heading: before + after + rest.slice(0, end?.index),
    text: end ? rest.slice(end.index + end[0].length) : '',
  }
}

/** Reads the layout of CBIC's portal, in which notes follow each provision and restart at 1. */
export function readPortalLayout(lines: Array<string>): Array<RawProvision> {
  return splitProvisions(lines, readHeading).map((provision) => ({
    ...provision,
    ...splitNotes(provision.heading, provision.paragraphs),
  }))
}
