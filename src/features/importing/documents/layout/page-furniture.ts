import { groupIntoLines } from '../../source/pdf-lines.ts'
import { isPageNumber } from '../../source/pdf-tables.ts'
import { countValues } from './statistics.ts'
import type { TextLine } from '../../source/pdf-lines.ts'
import type { PageLine } from '../../source/pdf-tables.ts'
import type { PdfPage } from '../../source/source-file.ts'

const MARGIN_FRACTION = 0.15
const MIN_REPEAT_SHARE = 0.4
/** An amending notification repeats its formulas, and one of them may end several pages. */
const SENTENCE_FRAGMENT = /^[a-z(“]|[,;:”-]$|\bshall\b/

const PAGE_MARK_PATTERNS = [
  /^(?:.{0,60} )?p ?a ?g ?e ?[\dl]{1,3} ?of ?\w{1,3}$/i,
  /^\d{1,3} ?\| ?p ?a ?g ?e$|^page ?\|? ?\d{0,3}$/i,
  /^scanned (?:with|by) \w+$/i,
  /^(?:\d+ )?THE GAZETTE OF INDIA ?: ?EXTRAORDINARY/,
  // A browser's print header and footer.
  /^\d{1,2}\/\d{1,2}\/\d{2,4}, \d{1,2}:\d\d/,
  /^https?:\/\/\S+ \d+\/\d+$/,
]

/** True for a page count, scanner stamp or similar mark, wherever it stands. */
export function isPageMark(text: string): boolean {
  return PAGE_MARK_PATTERNS.some((pattern) => pattern.test(text))
}

function isInMargin({ y }: { y: number }, page: PdfPage): boolean {
  const margin = page.height * MARGIN_FRACTION
  return y < margin || y > page.height - margin
}

function getRepeatKey(line: TextLine, page: PdfPage): string {
  const side = line.y < page.height / 2 ? 'top' : 'bottom'
  return `${side} ${line.text.replaceAll(' ', '')}`
}

/**
 * Returns a test for page numbers and running headers and footers. The first
 * page keeps its header, which is often the only place with a circular's number.
 */
export function createFurnitureTest(pages: ReadonlyArray<PdfPage>) {
  const repeatCounts = countValues(
    pages.flatMap((page) =>
      groupIntoLines(page.items.filter((item) => isInMargin(item, page))).map(
        (line) => getRepeatKey(line, page),
      ),
    ),
  )
  const minRepeatCount = Math.max(2, pages.length * MIN_REPEAT_SHARE)
  return (line: PageLine, page: PdfPage): boolean => {
    if (isPageNumber(line, page) || isPageMark(line.text)) return true
    const isFirstHeader = line.pageIndex === 0 && line.y < page.height / 2
    return (
      !isFirstHeader &&
      !SENTENCE_FRAGMENT.test(line.text) &&
      isInMargin(line, page) &&
      (repeatCounts.get(getRepeatKey(line, page)) ?? 0) >= minRepeatCount
    )
  }
}
