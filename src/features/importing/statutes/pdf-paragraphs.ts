import { readLeadingLabel } from '@kardhara/core/library/clause-labels.ts'
import { joinLines } from '../source/pdf-lines.ts'
import { MARKER } from './raw-statute.ts'
import type { PageLine } from '../source/pdf-tables.ts'

export interface PdfParagraph {
  text: string
  fontSize: number
}

/** A line that ends this many points short of the margin was not wrapped. */
const SHORT_LINE_SLACK = 90
const CLAUSE_END = /(?:[.:;,—–\]"-]|[;,] (?:and|or))$/
const OPENING_MARKERS = new RegExp(
  String.raw`^(?:\*|${MARKER}|\d{1,2} ?\[|[[ ])+`,
)
const OPENING_WORD =
  /^(?:Provided|Explanation|Illustration|(?:Section |Rule ?)?\d{1,3} ?[A-Z]{0,2} ?\.|CHAPTER|SCHEDULE)/

function startsParagraphOnNewPage(
  line: PageLine,
  previous: PageLine,
  rightMargin: number,
): boolean {
  if (previous.right < rightMargin - SHORT_LINE_SLACK) return true
  if (Math.abs(previous.fontSize - line.fontSize) > 1) return true
  const text = line.text.replace(OPENING_MARKERS, '')
  return (
    CLAUSE_END.test(previous.text) &&
    (OPENING_WORD.test(text) || readLeadingLabel(text) !== undefined)
  )
}

/** Joins wrapped lines. A gap of more than `maxLineSpacing` font sizes starts a paragraph. */
export function groupIntoParagraphs(
  lines: ReadonlyArray<PageLine>,
  maxLineSpacing: number,
): Array<PdfParagraph> {
  const rightEdges = lines.map((line) => line.right).sort((a, b) => a - b)
  const rightMargin = rightEdges[Math.floor(rightEdges.length * 0.9)] ?? 0

  const groups: Array<Array<PageLine>> = []
  lines.forEach((line, index) => {
    const previous = lines[index - 1]
    const startsParagraph =
      !previous ||
      (line.pageIndex === previous.pageIndex
        ? line.y - previous.y > line.fontSize * maxLineSpacing
        : startsParagraphOnNewPage(line, previous, rightMargin))
    if (startsParagraph) groups.push([])
    groups.at(-1)?.push(line)
  })
  return groups.map((group) => ({
    text: joinLines(group),
    fontSize: group[0]?.fontSize ?? 0,
  }))
}
