import { CIRCULAR_SERIES, NOTIFICATION_SERIES } from '../library/resource.ts'
import { OUTSIDE_TARGET } from './citation.ts'
import { matchAt, matchBefore } from './match-at.ts'
import {
  ORDER_SERIES,
  REMOVAL_ORDER_SERIES,
  buildCircularPath,
  buildNotificationPath,
  buildOrderPath,
} from './paths.ts'
import { parseSeries, readSeries } from './series-names.ts'
import type { CircularSeries, NotificationSeries } from '../library/resource.ts'
import type { Citation, CitationTarget, DocumentKind } from './citation.ts'
import type { OrderSeries } from './paths.ts'

type Suffix = NotificationSeries | 'gst' | 'outside'

interface DocumentMention {
  kind: DocumentKind
  start: number
  end: number
  number: number
  year: number | undefined
  suffix: Suffix | undefined
  /** True when the mention continues a list, as the second of "Nos. 1/2017 and 2/2017". */
  isListed: boolean
  /** True for a circular's three-part number, "183/15/2022". */
  hasSerial: boolean
}

const FIRST_GST_YEAR = 2017
/** The IGST and cess series of circulars ended below this number. */
const FIRST_UNSHARED_CIRCULAR = 10

const NUMBER =
  /(?<![\d/])(\d{1,4})(?:(\s?\/\s?\d{1,3}| \d\d(?=\/20\d\d\s?[-–]\s?GST))?(?:\s{0,2}(?:\/\/?|\sof\s)\s{0,2}((?:19|20)\d\d)|\s?\/\s?([12]\d)))?(?![\d/]|\.\d)/g
const KEYWORD =
  /\b(?:(notifications?|notfn|notifn?|notn|noti|ntf|n\/n|nn)|(circulars?|circ|cir)|(orders?|rod))\.?[\s:,-]{0,3}(?:(?:bearing\s)?(?:nos?|numbers?)\s?\.?[\s:.–-]{0,3})?$/i
const LEADING_SERIES =
  /\b(?:(?:central|integrated|union territory) tax|compensation cess|[ci]gst|utgst|cess)(?: \(?rate\)?)?\s$/i
const SUFFIX_SEPARATOR = /(?:\s{0,3}[-–—‐‑−,(]){0,2}\s{0,3}/y
const GST_SUFFIX = /(?:gst|dor|tru)(?![a-z])/iy
const OUTSIDE_SUFFIX =
  /(?:customs?|cus|service\s?tax|s\.?\s?t|central\s?excise|c\.?\s?e|cx|state\s?tax|sgst|income[\s-]tax|vat|ftp|dgft)(?![a-z])/iy
const REMOVAL_ORDER_NAME = /removal\s{1,3}of\s{1,3}difficult|\brod\b/i
const LIST_GAP =
  /^\s?,?\s?(?:(?:dated|dt\.?)\s[\w\s.,/-]{6,22}?)?(?:,|;|,?\s?(?:and|&|or))\s?(?:no\.?\s?)?$/i

const CIRCULAR_SERIES_BY_SUFFIX: Partial<Record<Suffix, CircularSeries>> = {
  gst: 'cgst',
  'central-tax': 'cgst',
  'integrated-tax': 'igst',
  'compensation-cess': 'cess',
}

function readSuffix(
  text: string,
  index: number,
): { suffix: Suffix; end: number } | undefined {
  const start =
    index + (matchAt(SUFFIX_SEPARATOR, text, index)?.[0].length ?? 0)
  const series = readSeries(text, start)
  const isPronoun = /^,?\s+[Ii]t\.?$/.test(
    text.slice(index, series?.end ?? index),
  )
  if (series && !isPronoun) return { suffix: series.series, end: series.end }
  const gst = matchAt(GST_SUFFIX, text, start)
  const other = gst ?? matchAt(OUTSIDE_SUFFIX, text, start)
  if (!other) return undefined
  return { suffix: gst ? 'gst' : 'outside', end: start + other[0].length }
}

/** Without a keyword, only a full number with a GST series is a citation. */
function inferKind(
  hasSerial: boolean,
  suffix: Suffix | undefined,
): DocumentKind | undefined {
  if (!suffix || suffix === 'outside') return undefined
  if (hasSerial) return 'circular'
  return suffix === 'gst' ? undefined : 'notification'
}

function readMention(
  text: string,
  match: RegExpExecArray,
  previous: DocumentMention | undefined,
): DocumentMention | undefined {
  const [matched, number, serial, fullYear, shortYear] = match
  const year = fullYear ?? (shortYear && `20${shortYear}`)
  const numberEnd = match.index + matched.length
  const keyword = matchBefore(KEYWORD, text, match.index, 40)
  // In "this circular. 3. Difficulty", the number starts the next paragraph.
  const isBareCircular =
    keyword?.[2] && !/circulars?[.:,]\s*$/i.test(keyword[0])
  if (!year && !isBareCircular) return undefined
  // A file number ("F. No. 354/17/2018-GST") has the shape of a circular's number.
  if (
    matchBefore(
      /(?:\bf(?:ile)?\.?\s?no\.?\s?|cb[ei]c\s?-\s?)$/i,
      text,
      match.index,
      12,
    )
  ) {
    return undefined
  }

  const trailing = readSuffix(text, numberEnd)
  const isListed =
    !keyword &&
    previous !== undefined &&
    match.index - previous.end < 50 &&
    LIST_GAP.test(text.slice(previous.end, match.index))
  const keywordKind =
    keyword && (keyword[1] ? 'notification' : keyword[2] ? 'circular' : 'order')
  const kind =
    keywordKind ??
    (isListed ? previous.kind : inferKind(Boolean(serial), trailing?.suffix))
  if (!kind || (serial && kind !== 'circular')) return undefined

  const start = match.index - (keyword?.[0].length ?? 0)
  const leading = keyword && matchBefore(LEADING_SERIES, text, start, 32)
  return {
    kind,
    start,
    end: trailing?.end ?? numberEnd,
    number: Number(number),
    // The second part of "circular 183/15" is its serial in the year.
    year:
      year && (fullYear || serial || kind !== 'circular')
        ? Number(year)
        : undefined,
    suffix: trailing?.suffix ?? (leading ? parseSeries(leading[0]) : undefined),
    isListed,
    hasSerial: serial !== undefined,
  }
}

function resolveCircular(mention: DocumentMention): CitationTarget {
  const { number, suffix, year, hasSerial } = mention
  const series = suffix && CIRCULAR_SERIES_BY_SUFFIX[suffix]
  const paths = CIRCULAR_SERIES.filter((each) =>
    series
      ? each === series
      : each === 'cgst' || number < FIRST_UNSHARED_CIRCULAR,
  ).map((each) => buildCircularPath(each, number))
  // "Circular No. 16/2021" is how Customs numbers its circulars.
  const mayBeCustoms = !series && year !== undefined && !hasSerial
  const isCertain = paths.length === 1 && !mayBeCustoms
  return { resolution: isCertain ? 'matched' : 'ambiguous', paths }
}

function listOrderSeries(
  text: string,
  { start, suffix }: DocumentMention,
): Array<OrderSeries> {
  const series = ORDER_SERIES.filter((each) => !suffix || each === suffix)
  if (suffix && suffix !== 'gst' && suffix !== 'central-tax') return series
  const context = text.slice(Math.max(0, start - 80), start + 4)
  if (REMOVAL_ORDER_NAME.test(context)) return [REMOVAL_ORDER_SERIES]
  return suffix === 'gst' ? series : [REMOVAL_ORDER_SERIES, ...series]
}

function resolveTarget(text: string, mention: DocumentMention): CitationTarget {
  const { kind, number, suffix, year = FIRST_GST_YEAR } = mention
  if (suffix === 'outside' || year < FIRST_GST_YEAR || number > 999) {
    return OUTSIDE_TARGET
  }
  if (kind === 'circular') return resolveCircular(mention)
  const paths =
    kind === 'order'
      ? listOrderSeries(text, mention).map((series) =>
          buildOrderPath(series, year, number),
        )
      : NOTIFICATION_SERIES.filter(
          (series) => !suffix || suffix === 'gst' || series === suffix,
        ).map((series) => buildNotificationPath(series, year, number))
  if (paths.length === 0) return OUTSIDE_TARGET
  return { resolution: paths.length === 1 ? 'matched' : 'ambiguous', paths }
}

export function findDocumentCitations(text: string): Array<Citation> {
  const mentions: Array<DocumentMention> = []
  for (const match of text.matchAll(NUMBER)) {
    const mention = readMention(text, match, mentions.at(-1))
    if (mention) mentions.push(mention)
  }

  // In "Nos. 11/2017 and 12/2017-Central Tax (Rate)", the last series covers the list.
  let next: DocumentMention | undefined
  for (const mention of [...mentions].reverse()) {
    if (next?.isListed) mention.suffix ??= next.suffix
    next = mention
  }

  return mentions.map((mention) => ({
    kind: mention.kind,
    start: mention.start,
    end: mention.end,
    qualifiedEnd: mention.end,
    clauseRef: '',
    isImplied: false,
    ...resolveTarget(text, mention),
  }))
}
