import { findDates } from '@kardhara/core/format/parse-dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export const REVENUE_DEPARTMENT = 'Ministry of Finance (Department of Revenue)'

const MAX_DATELINE_LENGTH = 70

/** Reads the dateline. A Gazette copy prints its own day of issue first, so the last one counts. */
export function readMastheadDate(masthead: string): IsoDate | undefined {
  // Kerning splits digits: "2 8th June, 201 7".
  const text = masthead
    .replace(/\b(\d) (\d ?(?:st|nd|rd|th))/g, '$1$2')
    .replace(/\b2 ?0 ?([12]) ?(\d)\b/g, '20$1$2')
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
