import { isExists } from 'date-fns'
import type { IsoDate } from './dates.ts'

export interface DateMatch {
  date: IsoDate
  start: number
  end: number
}

const MONTH_NAMES = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:tember|t)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
]

const MONTH = `(${MONTH_NAMES.join('|')})`
const DAY = String.raw`(\d{1,2})\s{0,3}(?:st|nd|rd|th)?`
const YEAR = String.raw`((?:19|20)\d\d)`
const GAP = String.raw`[\s,.–-]{0,4}`
const SEPARATOR = String.raw`\s?[./–-]\s?`

const DATE = new RegExp(
  [
    String.raw`(?<!\d)${DAY}${GAP}(?:day\s{1,3})?(?:of\s{1,3})?${MONTH}${GAP}${YEAR}`,
    String.raw`\b${MONTH}${GAP}${DAY}[\s,]{1,4}${YEAR}`,
    String.raw`(?<![\d/]|\d\.)(\d{1,2})${SEPARATOR}(\d{1,2})${SEPARATOR}${YEAR}`,
    String.raw`(?<![\d/]|\d\.)(\d\d)[./-](\d\d)[./-]([123]\d)(?![./-]\d)`,
  ]
    .map((form) => String.raw`${form}(?!\d)`)
    .join('|'),
  'gi',
)

function parseMonth(month: string): number {
  const prefix = month.slice(0, 3).toLowerCase()
  return (
    Number(month) ||
    MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1
  )
}

function toIsoDate(match: RegExpExecArray): IsoDate | undefined {
  const [first = '', second = '', yearText = ''] = match
    .slice(1)
    .filter(Boolean)
  const [dayText, monthText] = match[4] ? [second, first] : [first, second]
  const year = Number(yearText.padStart(4, '20'))
  const month = parseMonth(monthText)
  if (!isExists(year, month - 1, Number(dayText))) return undefined
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
}

/**
 * Finds dates as official texts write them: "5th January,2024", "17th day of
 * September 2025", "08.05.2026", "June 28, 2017". In digits, the day comes first.
 */
export function findDates(text: string): Array<DateMatch> {
  return [...text.matchAll(DATE)].flatMap((match) => {
    const date = toIsoDate(match)
    const start = match.index
    return date ? [{ date, start, end: start + match[0].length }] : []
  })
}

/** Returns the first valid date in `text`. */
export function parseDate(text: string): IsoDate | undefined {
  return findDates(text)[0]?.date
}
