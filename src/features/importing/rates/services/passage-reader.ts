import {
  buildPassage,
  splitClauseKey,
} from '#/features/rates/services/passage-outline.ts'
import { joinLines } from '../../source/pdf-lines.ts'
import type { Passage } from '#/features/rates/services/service-table.ts'
import type { TextLine } from '../../source/pdf-lines.ts'

export type PassageLine = Pick<TextLine, 'text' | 'right' | 'fontSize'>

/** After these words a label is a cross-reference that happened to wrap. */
const REFERENCE_LEAD =
  /(?:section|clauses?|items?|entry|entries|column|than|refer to|relating to|no\.|Explanation|\(\w{1,4}\),? ?(?:and|or|to)?)$/i
const REFERENCE_TAIL =
  /^(?:[,.;\])]|(?:and|or|to) ?\(|above|below|of (?:section|sub-|clause|item|paragraph))/
const PARAGRAPH_ENDING = /(?:[.,;\]]|\b(?:and|or))$/
/** The width of an average character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.55

function startsParagraph(
  line: PassageLine,
  previous: PassageLine,
  rightMargin: number,
): boolean {
  const { key, rest } = splitClauseKey(line.text)
  if (key !== '')
    return (
      !REFERENCE_LEAD.test(previous.text.slice(-20)) &&
      !REFERENCE_TAIL.test(rest)
    )
  const firstWordLength = `${line.text} `.indexOf(' ')
  const hadRoom =
    rightMargin - previous.right >
    (firstWordLength + 2) * line.fontSize * CHARACTER_WIDTH
  return hadRoom && PARAGRAPH_ENDING.test(previous.text.slice(-5))
}

/** Reads the wrapped lines of a cell or quotation into clauses. */
export function readPassage(allLines: ReadonlyArray<PassageLine>): Passage {
  const lines = allLines.filter((line) => line.text !== '')
  const rightMargin = lines.reduce(
    (margin, line) => Math.max(margin, line.right),
    0,
  )
  const paragraphs: Array<Array<PassageLine>> = []
  lines.forEach((line, index) => {
    const previous = lines[index - 1]
    if (previous && !startsParagraph(line, previous, rightMargin))
      paragraphs.at(-1)?.push(line)
    else paragraphs.push([line])
  })
  return buildPassage(paragraphs.map(joinLines))
}

/** Applies `transform` to the lines' text as a whole. It may remove text from the end, and must keep other line breaks. */
export function transformLines(
  lines: ReadonlyArray<PassageLine>,
  transform: (text: string) => string,
): Array<PassageLine> {
  const texts = transform(lines.map((line) => line.text).join('\n')).split('\n')
  return lines.map((line, index) => ({
    ...line,
    text: texts[index]?.trim() ?? '',
  }))
}
