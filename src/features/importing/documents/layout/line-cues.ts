import { isSuperscript, joinItems } from '../../source/pdf-lines.ts'
import { findMode, getQuantile } from './statistics.ts'
import { cleanText } from './text-cleaning.ts'
import type { PageLine } from '../../source/pdf-tables.ts'
import type { DocumentLine } from './document-layout.ts'

export interface BodyStyle {
  fontName: string | undefined
  fontSize: number
  /** The distance between baselines inside a paragraph. */
  lineSpacing: number
}

const GAP_FACTOR = 1.25
const JUSTIFIED_TOLERANCE = 1.5
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

export function measureBodyStyle(lines: Array<PageLine>): BodyStyle {
  const words = lines.flatMap((line) =>
    line.items.flatMap((item) => item.text.split(' ').map(() => item)),
  )
  // A line that starts in lower case continues the line above it.
  const spacings = lines.flatMap((line, index) => {
    const previous = lines[index - 1]
    return previous?.pageIndex === line.pageIndex && /^[a-z]{2}/.test(line.text)
      ? [Math.round(line.y - previous.y)]
      : []
  })
  const fontSize = findMode(words.map((item) => Math.round(item.fontSize))) ?? 1
  return {
    fontName: findMode(words.map((item) => item.fontName)),
    fontSize,
    // A judgment sets its quotations closer than its own text, so the wider spacing counts.
    lineSpacing: getQuantile(spacings, 0.85) || fontSize * 1.2,
  }
}

/** Keeps a footnote marker raised, so that "section 16" with note 2 is not "section 162". */
function getText(line: PageLine): string {
  const items = line.items.map((item) =>
    isSuperscript(item, line) && /^\d{1,3} ?$/.test(item.text)
      ? {
          ...item,
          text: item.text.replace(/\d/g, (digit) =>
            SUPERSCRIPT_DIGITS.charAt(Number(digit)),
          ),
        }
      : item,
  )
  return cleanText(joinItems(items))
}

function estimateFirstWordWidth(line: PageLine | undefined): number {
  if (!line) return 0
  const [firstWord = ''] = line.text.split(' ', 1)
  return (firstWord.length + 2) * line.fontSize * 0.55
}

/** `getRightMargin` gives the right edge of the column or cell that holds a line. */
export function describeLines(
  lines: Array<PageLine>,
  style: BodyStyle,
  getRightMargin: (line: PageLine) => number,
): Array<DocumentLine> {
  return lines.map((line, index) => {
    const previous = lines[index - 1]
    const next = lines[index + 1]
    const fontScale = line.fontSize / style.fontSize
    // An indented quotation has a right margin of its own.
    const isJustified =
      line.text.length > 30 &&
      [previous, next].some(
        (other) =>
          other && Math.abs(other.right - line.right) < JUSTIFIED_TOLERANCE,
      )
    return {
      kind: 'line',
      text: getText(line),
      isAfterGap:
        previous?.pageIndex === line.pageIndex &&
        line.y - previous.y >
          style.lineSpacing * Math.max(1, fontScale) * GAP_FACTOR,
      isShort:
        !isJustified &&
        line.right + estimateFirstWordWidth(next) < getRightMargin(line),
      isEmphasized: line.items.every(
        (item) =>
          item.fontName !== style.fontName || !/[a-z]{3}/i.test(item.text),
      ),
      fontScale,
    }
  })
}
