import { getDaysInMonth } from 'date-fns'
import { formatMonth } from '../format/dates.ts'
import type { IsoDate } from '../format/dates.ts'

export interface Recurrence {
  /** Periods are aligned to the financial year, which starts in April. */
  periodMonthCount: 1 | 3 | 6 | 12
  /** Months from the period's last month to the month of the due date. */
  monthOffset: number
  /** The due day, or the month's last day where the month is shorter. */
  day: number
  /** True where only the first two months of each quarter have a due date. */
  skipsQuarterEnd?: boolean
}

export interface Occurrence {
  /** The period's first month, as YYYY-MM. */
  periodStart: string
  period: string
  dueOn: IsoDate
}

const APRIL_INDEX = 3

/** Counts months from April of year 0, so that each period starts at a multiple of its length. */
function getMonthIndex(date: IsoDate): number {
  return (
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 - APRIL_INDEX
  )
}

function buildDate(monthIndex: number, day: number): IsoDate {
  const year = Math.floor((monthIndex + APRIL_INDEX) / 12)
  const month = ((monthIndex + APRIL_INDEX) % 12) + 1
  const dayOfMonth = Math.min(day, getDaysInMonth(new Date(year, month - 1)))
  return `${year}-${String(month).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}`
}

function formatPeriod(firstIndex: number, monthCount: number): string {
  const firstMonth = formatMonth(buildDate(firstIndex, 1))
  const lastMonth = formatMonth(buildDate(firstIndex + monthCount - 1, 1))
  if (monthCount === 1) return firstMonth
  if (monthCount === 12)
    return `FY ${firstMonth.slice(-4)}-${lastMonth.slice(-2)}`
  const lastYear = lastMonth.slice(-4)
  return `${firstMonth.replace(` ${lastYear}`, '')} to ${lastMonth}`
}

/** Lists the occurrences due from `start` to `end` inclusive. A Sunday or holiday moves no date. */
export function listOccurrences(
  recurrence: Recurrence,
  start: IsoDate,
  end: IsoDate,
): Array<Occurrence> {
  const { periodMonthCount, monthOffset, day, skipsQuarterEnd } = recurrence
  const occurrences: Array<Occurrence> = []
  for (
    let dueIndex = getMonthIndex(start);
    dueIndex <= getMonthIndex(end);
    dueIndex++
  ) {
    const firstIndex = dueIndex - monthOffset - periodMonthCount + 1
    const dueOn = buildDate(dueIndex, day)
    const isSkipped = skipsQuarterEnd && firstIndex % 3 === 2
    if (
      firstIndex % periodMonthCount === 0 &&
      !isSkipped &&
      dueOn >= start &&
      dueOn <= end
    ) {
      occurrences.push({
        periodStart: buildDate(firstIndex, 1).slice(0, 7),
        period: formatPeriod(firstIndex, periodMonthCount),
        dueOn,
      })
    }
  }
  return occurrences
}
