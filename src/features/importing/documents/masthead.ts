import { closest, distance } from 'fastest-levenshtein'
import { findDates } from '@kardhara/core/format/parse-dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export const REVENUE_DEPARTMENT = 'Ministry of Finance (Department of Revenue)'

const MAX_DATELINE_LENGTH = 70
const MAX_MONTH_TYPO_COUNT = 2
const LONG_MONTH_NAMES = [
  'january',
  'february',
  'august',
  'september',
  'october',
  'november',
  'december',
]

/** Undoes what kerning ("2 8th June, 201 7") and OCR ("l2/2O19") do to figures. */
export function repairFigures(masthead: string): string {
  return masthead
    .replace(/(?<=\d)O|(?<![A-Za-z])O(?=\d)/g, '0')
    .replace(/(?<=\d)[lI](?![A-Za-z]{2})|(?<![A-Za-z])[lI](?=\d|st\b)/g, '1')
    .replace(/\b(\d) (\d ?(?:st|nd|rd|th))/g, '$1$2')
    .replace(/\b2 ?0 ?([12]) ?(\d)\b/g, '20$1$2')
}

function correctMonthName(word: string): string {
  const month = closest(word.toLowerCase(), LONG_MONTH_NAMES)
  return distance(word.toLowerCase(), month) <= MAX_MONTH_TYPO_COUNT
    ? month
    : word
}

/** Reads the dateline. A Gazette copy prints its own day of issue first, so the last one counts. */
export function readMastheadDate(masthead: string): IsoDate | undefined {
  const text = masthead
    // "Circular No. 2/2/2017" has the form of a date.
    .replace(/\bno[ .:-]{0,3}\d[\d/ ]*/gi, '')
    .replace(/\b[a-z]{6,11}(?=[ ,.]{0,3}20\d\d)/gi, correctMonthName)
  const dates = findDates(text)
  const placeIndex = text.toLowerCase().lastIndexOf('delhi')
  const dateline = dates.find(
    ({ start }) =>
      start > placeIndex && start < placeIndex + MAX_DATELINE_LENGTH,
  )
  return (dateline ?? dates.at(-1))?.date
}

export function readIssuer(masthead: string): string {
  if (/board ?of ?excise/i.test(masthead)) {
    return 'Central Board of Excise and Customs'
  }
  return /board ?of ?indirect/i.test(masthead)
    ? 'Central Board of Indirect Taxes and Customs'
    : REVENUE_DEPARTMENT
}
