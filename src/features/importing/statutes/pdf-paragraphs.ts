import { readLeadingLabel } from '@kardhara/core/library/clause-labels.ts'
import { joinLines } from '../source/pdf-lines.ts'
import { MARKER } from './raw-statute.ts'
import type { PageLine } from '../source/pdf-tables.ts'

/** A line that ends this many points short of the margin was not wrapped. */
const SHORT_LINE_SLACK = 90
const CLAUSE_END = /(?:[.:;,—–\]"-]|[;,] (?:and|or))$/
const OPENING_MARKERS = new RegExp(
  String.raw`^(?:\*|${MARKER}|\d{1,2} ?\[|[[ ])+`,
)
const OPENING_WORD =
  /^(?:Provided|Explanation|Illustration|(?:Section |Rule ?)?\d{1,3} ?[A-Z]{0,2} ?\.|CHAPTER|SCHEDULE)/

const OMISSION_LINE = /^[^a-z]{0,12}\* \* \* \*[^a-z]*$/i

/** Decides by wording where the gap cannot: at a page break, or in a tightly set passage. */
function startsClause(line: PageLine, previous: PageLine): boolean {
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
): Array<string> {
  const rightEdges = lines.map((line) => line.right).sort((a, b) => a - b)
  const rightMargin = rightEdges[Math.floor(rightEdges.length * 0.9)] ?? 0

  function startsParagraph(line: PageLine, previous: PageLine) {
    if (OMISSION_LINE.test(line.text) || OMISSION_LINE.test(previous.text))
      return true
    const followsShortLine = previous.right < rightMargin - SHORT_LINE_SLACK
    if (line.pageIndex === previous.pageIndex) {
      const isIndented = line.x > previous.x + line.fontSize
      return (
        line.y - previous.y > line.fontSize * maxLineSpacing ||
        ((followsShortLine || isIndented) && startsClause(line, previous))
      )
    }
    const changesFont = Math.abs(previous.fontSize - line.fontSize) > 1
    return followsShortLine || changesFont || startsClause(line, previous)
  }

  const groups: Array<Array<PageLine>> = []
  lines.forEach((line, index) => {
    const previous = lines[index - 1]
    // A line that straddles a page break is printed on both pages.
    if (previous?.text === line.text && previous.pageIndex < line.pageIndex)
      return
    if (!previous || startsParagraph(line, previous)) groups.push([])
    groups.at(-1)?.push(line)
  })
  return groups.map(joinLines)
}
