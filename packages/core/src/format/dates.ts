import {
  addDays,
  addMinutes,
  differenceInCalendarDays,
  formatISO,
  parseISO,
} from 'date-fns'

/** A calendar day as YYYY-MM-DD. Such strings sort and compare in date order. */
export type IsoDate = string

export const INDIA_TIME_ZONE = 'Asia/Kolkata'

/**
 * India has no daylight saving time, so a fixed offset is exact. `Intl` is not given the zone's name,
 * because Hermes does not resolve named zones and their offsets reliably.
 */
const INDIA_OFFSET_MINUTES = 330

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
})

const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
})

function getUtcMidnight(date: IsoDate): Date {
  return parseISO(`${date}T00:00Z`)
}

/** Returns the date (YYYY-MM-DD) and time (HH:mm) in India at `instant`. */
function getIndianDateTime(instant: Date) {
  const text = addMinutes(instant, INDIA_OFFSET_MINUTES).toISOString()
  return { date: text.slice(0, 10), time: text.slice(11, 16) }
}

export function getIndianDate(instant: Date): IsoDate {
  return getIndianDateTime(instant).date
}

/** Returns the instant at which `date` starts in India. */
export function getIndianMidnight(date: IsoDate): Date {
  return addMinutes(getUtcMidnight(date), -INDIA_OFFSET_MINUTES)
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return formatISO(addDays(parseISO(date), dayCount), {
    representation: 'date',
  })
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start))
}

/** Formats "2025-09-22" as "22 Sep 2025". */
export function formatDate(date: IsoDate): string {
  // ICU versions disagree on this abbreviation, which would break hydration.
  return dateFormat.format(getUtcMidnight(date)).replace('Sept', 'Sep')
}

/** Formats "2025-09-22" as "September 2025". */
export function formatMonth(date: IsoDate): string {
  return monthFormat.format(getUtcMidnight(date))
}

/** Formats an ISO timestamp in Indian time, as "22 Sep 2025, 14:30". */
export function formatTimestamp(timestamp: string): string {
  const { date, time } = getIndianDateTime(new Date(timestamp))
  return `${formatDate(date)}, ${time}`
}
