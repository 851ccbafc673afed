import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { buildBlocks } from './layout/block-builder.ts'
import { findLineIndex, joinLineTexts } from './layout/document-layout.ts'
import { createCitedText } from './links/cited-text.ts'
import { repairFigures } from './masthead.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { DocumentLayout, DocumentPart } from './layout/document-layout.ts'
import type { CitedText, TextRange } from './links/cited-text.ts'

/** An official document, split where its masthead ends. */
export interface DocumentText {
  /** One line of the masthead on each line. */
  masthead: string
  blocks: Array<Block>
  body: CitedText
  isMachineRead: boolean
}

export const MAX_MASTHEAD_LINE_COUNT = 60

const GAZETTE_MARK = String.raw`\[?(?:G ?\.? ?S ?\.? ?R|S ?\. ?O)(?![a-z])`
const OPENING_WORDS = String.raw`in ?ex(?:er)?cise|in ?pursuance|whereas|in ?the ?(?:English |notification)`
const OPENING_LINE = new RegExp(
  String.raw`^\W{0,3}(?:${GAZETTE_MARK}|${OPENING_WORDS})`,
  'i',
)
/** The Board publishes its copy before the press fills in the number: "G.S.R. ....(E).-". */
const BLANK_GAZETTE_NUMBER = new RegExp(
  String.raw`^\W{0,3}${GAZETTE_MARK}[^a-z\d]{0,30}(?:E\b[^a-z\d]{0,12})?(?=[a-z]{2}|$)`,
  'i',
)
const COMMENCEMENT =
  /(?:th(?:is|e) (?:notification|order)|these rules|they) shall (?:be deemed to have )?(?:come into (?:force|effect)|take effect|be effective)([^\n]{0,60})/gi
const DATED_CLAUSE =
  /namely\W{1,8}in the said notification[^“"]{0,80}?with effect from([^\n]{0,50})/gi

export function createDocumentText(
  layout: DocumentLayout,
  mastheadParts: Array<DocumentPart>,
  bodyParts: Array<DocumentPart>,
): DocumentText {
  const blocks = buildBlocks(bodyParts)
  return {
    masthead: repairFigures(joinLineTexts(mastheadParts, '\n')),
    blocks,
    body: createCitedText(formatBody(blocks)),
    isMachineRead: layout.isMachineRead,
  }
}

/** Splits a document in the Gazette's form, whose text opens "G.S.R. (E).- In exercise of". */
export function readInstrumentText(
  layout: DocumentLayout,
): DocumentText | undefined {
  const { parts } = layout
  const openingIndex = findLineIndex(
    parts,
    OPENING_LINE,
    MAX_MASTHEAD_LINE_COUNT,
  )
  const [opening, ...rest] = parts.slice(openingIndex)
  if (openingIndex < 1 || opening?.kind !== 'line') return undefined
  const text = opening.text.replace(BLANK_GAZETTE_NUMBER, '')
  return createDocumentText(
    layout,
    parts.slice(0, openingIndex),
    text ? [{ ...opening, text }, ...rest] : rest,
  )
}

/** The preamble is the enacting sentence, up to "namely" or its full stop. */
export function findPreamble(text: string): TextRange {
  const start = Math.max(
    0,
    text.search(/^.{0,30}in ?pursuance|in ?(?:the )?ex(?:er)?cise/i),
  )
  const length = text.slice(start).search(/namely|(?<=[a-z]{3}|\d{4}|\))\.\n/)
  return {
    start: text.lastIndexOf('\n', start) + 1,
    end: length === -1 ? text.length : start + length,
  }
}

/** Reads the day from "This notification shall come into force on …", or else from a date that heads the first amending clause. */
export function findCommencementDate(text: string): IsoDate | undefined {
  return [...text.matchAll(COMMENCEMENT), ...text.matchAll(DATED_CLAUSE)]
    .map(([, phrase = '']) => parseDate(phrase))
    .find(Boolean)
}
