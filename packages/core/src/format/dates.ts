import { tz } from '@date-fns/tz'
import {
  addDays,
  differenceInCalendarDays,
  formatISO,
  parseISO,
} from 'date-fns'

/** A calendar day as YYYY-MM-DD. Such strings sort and compare in date order. */
export type IsoDate = string

export const INDIA_TIME_ZONE = 'Asia/Kolkata'

const inIndia = { in: tz(INDIA_TIME_ZONE) }

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: INDIA_TIME_ZONE,
})

const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: INDIA_TIME_ZONE,
})

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  timeZone: INDIA_TIME_ZONE,
})

export function getIndianDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date', ...inIndia })
}

/** Returns the instant at which `date` starts in India. */
export function getIndianMidnight(date: IsoDate): Date {
  return new Date(parseISO(date, inIndia).getTime())
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return getIndianDate(addDays(getIndianMidnight(date), dayCount, inIndia))
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(
    getIndianMidnight(end),
    getIndianMidnight(start),
    inIndia,
  )
}

/** Formats "2025-09-22" as "22 Sep 2025". */
export function formatDate(date: IsoDate): string {
  // ICU versions disagree on this abbreviation, which would break hydration.
  return dateFormat.format(getIndianMidnight(date)).replace('Sept', 'Sep')
}

/** Formats "2025-09-22" as "September 2025". */
export function formatMonth(date: IsoDate): string {
  return monthFormat.format(getIndianMidnight(date))
}

/** Formats an ISO timestamp in Indian time, as "22 Sep 2025, 14:30". */
export function formatTimestamp(timestamp: string): string {
  const instant = new Date(timestamp)
  return `${formatDate(getIndianDate(instant))}, ${timeFormat.format(instant)}`
}
