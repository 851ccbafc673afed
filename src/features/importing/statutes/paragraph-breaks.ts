import {
  BRACKETED_LABEL,
  readLeadingLabel,
} from '@kardhara/core/library/clause-labels.ts'
import { MARKER } from './raw-statute.ts'

const OPENING = String.raw`(?:${MARKER}\[ ?){0,3}`
const KEYWORD = String.raw`Provided\]? (?:that|further|also)|Explanation(?=[\d .:\]]{0,6}[-–—])`
const CLAUSE_END = String.raw`(?:[.:;—–]|[a-z,:] ?-|[;,] ?(?:and|or))\]?`
/** In "clause (a), or (b)" and "sub-section-(1)", the label is a reference. */
const REFERENCE_END = String.raw`\) ?, ?(?:and|or) ?|(?:section|rule|clause)s? ?- ?`
const REFERENCE_TAIL = String.raw` ?(?:[,.;]|of (?:sub|section|rule|clause|this|the said)|(?:and|or|to) \()`

const RUN_ON_CLAUSE = new RegExp(
  `(?<=${CLAUSE_END}) ?(?<!${REFERENCE_END})(?=${OPENING}(?:${KEYWORD}|${BRACKETED_LABEL}(?!${REFERENCE_TAIL}|$)))`,
)
const RUN_ON_OMISSION = new RegExp(
  String.raw`(?<=[.:]\]?) (?=${MARKER}\[\*\*\*\](?:$| ${OPENING}[(P]))|(?<=\[\*\*\*\]) (?=${OPENING}(?:${KEYWORD}|\(\d{1,2}[A-Z]?\) [A-Z]))`,
)
const OPENING_AT_START = new RegExp(`^${OPENING}`)
const UNFINISHED_SENTENCE = /(?<![;,] (?:and|or))(?<=[a-z/])$/

function isWrappedLine(line: string, previousLine: string): boolean {
  if (/^\]\W*$/.test(line)) return !previousLine.endsWith('|')
  return (
    UNFINISHED_SENTENCE.test(previousLine.slice(-8)) &&
    /^(?:[a-z]{2}|\d{4})/.test(line) &&
    !/^(?:where|and)\W*$/.test(line) &&
    !readLeadingLabel(line)
  )
}

function splitRunOnClauses(paragraph: string): Array<string> {
  if (paragraph.startsWith('|')) return [paragraph]
  // The full stop of a leading "3." ends no clause.
  const openingLength = OPENING_AT_START.exec(paragraph)?.[0].length ?? 0
  const labelLength = readLeadingLabel(paragraph.slice(openingLength))?.length
  const textStart = labelLength ? openingLength + labelLength : 0
  const [first = '', ...rest] = paragraph
    .slice(textStart)
    .split(RUN_ON_CLAUSE)
    .flatMap((part) => part.split(RUN_ON_OMISSION))
  return [paragraph.slice(0, textStart) + first, ...rest]
}

/** Joins a sentence that the source broke in two, and splits clauses that it ran together. */
export function repairParagraphBreaks(
  paragraphs: Array<string>,
): Array<string> {
  const groups: Array<Array<string>> = []
  paragraphs.forEach((paragraph, index) => {
    const previous = paragraphs[index - 1]
    if (!previous || !isWrappedLine(paragraph, previous)) groups.push([])
    groups.at(-1)?.push(paragraph)
  })
  return groups.flatMap((group) => splitRunOnClauses(group.join(' ')))
}

/** Removes the spaces that the portal leaves around links and italics. */
export function tidySpacing(text: string): string {
  const tidied = text
    .replace(/ {2,}/g, ' ')
    .replace(/ (?=[,;:)\]]|\.(?!\d))/g, '')
    .replace(/(?<=[([]) /g, '')
    .replace(/(?<=\d) (?=(?:st|nd|rd|th)\b)/g, '')
    .trim()
  const hasPairedQuotes = tidied.split('"').length % 2 === 1
  return hasPairedQuotes
    ? tidied.replace(/"([^"]*)"/g, (_, quoted: string) => `"${quoted.trim()}"`)
    : tidied
}
