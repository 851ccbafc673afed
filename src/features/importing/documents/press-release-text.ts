import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { joinLines } from '../source/pdf-lines.ts'
import {
  findLineIndex,
  getLineText,
  joinLineTexts,
} from './layout/document-layout.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { DocumentLine, DocumentPart } from './layout/document-layout.ts'

export interface PressReleaseText {
  title: string
  issuedOn: IsoDate | undefined
  issuer: string
  parts: Array<DocumentPart>
}

const MAX_HEADING_LINE_COUNT = 80
const MAX_LETTERHEAD_LINE_COUNT = 10
const PIB_DATELINE = /\d ?[AP]M by PIB\b/i
const PIB_CLOSING = /^\(?Release ID|^[A-Z]{2,3}(?:\/[A-Z]{2,4}){1,3}$/
const MINISTRY = /^Ministry of [\w ,&]+$/i

/** A page saved through a Latin-1 converter has a middle dot for each rupee sign, quotation mark and dash. */
function restorePunctuation(part: DocumentPart): DocumentPart {
  if (part.kind === 'table') return part
  const text = part.text
    .replace(/·(?= ?\d[\d,.]* ?(?:crore|lakh|$))/g, '₹')
    .replace(/(?<=^|[ (])·(?=\w)/g, '‘')
    .replace(/(?<=[\w.,)%])·/g, '’')
    .replaceAll('·', '–')
  return { ...part, text }
}

function getLines(parts: Array<DocumentPart>): Array<DocumentLine> {
  return parts
    .filter((part) => part.kind === 'line')
    .filter(({ text }) => /\w/.test(text))
}

/** A saved web page repeats its headline at the very top. A printed one sets it apart by size or space. */
function countHeadlineLines(
  lines: Array<DocumentLine>,
  pageTitle: Array<DocumentLine>,
): number {
  if (pageTitle[0] && pageTitle[0].text === lines[0]?.text)
    return pageTitle.length
  const nextIndex = lines.findIndex(
    (line, index) =>
      index > 0 && (line.isAfterGap || line.fontScale !== lines[0]?.fontScale),
  )
  return nextIndex === -1 ? lines.length : nextIndex
}

function readPibRelease(
  sourceParts: Array<DocumentPart>,
): PressReleaseText | undefined {
  const datelineIndex = findLineIndex(
    sourceParts,
    PIB_DATELINE,
    MAX_HEADING_LINE_COUNT,
  )
  const ministryIndex = findLineIndex(
    sourceParts,
    MINISTRY,
    MAX_HEADING_LINE_COUNT,
  )
  if (ministryIndex === -1 || datelineIndex < ministryIndex) return undefined
  const parts = sourceParts.map(restorePunctuation)
  const headingLines = getLines(parts.slice(ministryIndex + 1, datelineIndex))
  const headlineLineCount = countHeadlineLines(
    headingLines,
    getLines(parts.slice(0, ministryIndex)),
  )
  const closingIndex = findLineIndex(parts, PIB_CLOSING)
  const [opening, ...rest] = parts.slice(
    datelineIndex + 1,
    closingIndex === -1 ? undefined : closingIndex,
  )
  if (!opening) return undefined
  return {
    title: joinLines(headingLines.slice(0, headlineLineCount)),
    issuedOn: parseDate(getLineText(parts[datelineIndex])),
    issuer: `Press Information Bureau, ${getLineText(parts[ministryIndex])}`,
    parts: [
      ...headingLines.slice(headlineLineCount),
      opening.kind === 'line' ? { ...opening, isAfterGap: true } : opening,
      ...rest,
    ],
  }
}

/** The Council's own releases put the meeting and its date above the words "Press Release". */
function readCouncilRelease(
  parts: Array<DocumentPart>,
): PressReleaseText | undefined {
  const labelIndex = findLineIndex(
    parts,
    /^press (?:release|note)$/i,
    MAX_LETTERHEAD_LINE_COUNT,
  )
  if (labelIndex === -1) return undefined
  const titleIndex = parts.findIndex((part, index) => {
    const text = getLineText(part)
    return (
      index !== labelIndex &&
      /[a-z]{3}/i.test(text) &&
      !parseDate(text) &&
      !/^(?:government|ministry|department|central board) of/i.test(text)
    )
  })
  const title = getLineText(parts[titleIndex])
  const bodyIndex = Math.max(labelIndex, titleIndex) + 1
  return {
    title,
    issuedOn: parseDate(joinLineTexts(parts.slice(0, bodyIndex))),
    issuer: /GST Council/i.test(title) ? 'GST Council' : 'Ministry of Finance',
    parts: parts.slice(bodyIndex),
  }
}

/** Since mid-2024 the monthly collections are published as bare tables under a dated title. */
function readRevenueStatement(
  parts: Array<DocumentPart>,
): PressReleaseText | undefined {
  const [first] = parts
  const title = first?.kind === 'table' ? first.rows[0]?.join('') : first?.text
  if (!title || !/^GST\b.{0,40}\bCollections? as on/i.test(title))
    return undefined
  return {
    title: title.replace(/ \(.*/, ''),
    issuedOn: parseDate(title),
    issuer: 'Goods and Services Tax Network',
    parts,
  }
}

/** Separates a press release's text from its headline, dateline and the web page around it. */
export function readPressReleaseText(
  parts: Array<DocumentPart>,
): PressReleaseText | undefined {
  return (
    readPibRelease(parts) ??
    readCouncilRelease(parts) ??
    readRevenueStatement(parts)
  )
}
