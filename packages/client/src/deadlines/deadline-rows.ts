import {
  countDaysBetween,
  formatDate,
  formatMonth,
} from '@kardhara/core/format/dates.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { TFunction } from 'i18next'

const DUE_SOON_DAY_COUNT = 3

const weekdayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  timeZone: 'UTC',
})

function formatTimeLeft(
  t: TFunction<'deadlines'>,
  dayCount: number,
): string | null {
  if (dayCount < 0) return null
  if (dayCount === 0) return t('due.today')
  return dayCount === 1
    ? t('due.tomorrow')
    : t('due.inDays', { count: dayCount })
}

/** Adds the labels that both platforms draw. */
export function buildDeadlineRow(
  t: TFunction<'deadlines'>,
  deadline: Deadline,
  today: IsoDate,
) {
  const dayCount = countDaysBetween(today, deadline.dueOn)
  const dateLabel = formatDate(deadline.dueOn)
  const [day = '', month = ''] = dateLabel.split(' ')
  return {
    ...deadline,
    dateLabel,
    day,
    month,
    weekday: weekdayFormat.format(new Date(deadline.dueOn)),
    timeLeft: formatTimeLeft(t, dayCount),
    tone:
      dayCount >= 0 && dayCount <= DUE_SOON_DAY_COUNT
        ? ('warning' as const)
        : ('neutral' as const),
    extensions: deadline.extensions.map((extension) => {
      const to = formatDate(extension.dueOn)
      const label = extension.appliesTo
        ? t('extension.partial', { to, appliesTo: extension.appliesTo })
        : t('extension.general', {
            to,
            from: formatDate(deadline.originalDueOn),
          })
      return { ...extension, label }
    }),
  }
}

export type DeadlineRow = ReturnType<typeof buildDeadlineRow>

export interface DeadlineMonth {
  heading: string
  rows: Array<DeadlineRow>
}

/** Groups rows that are already in date order. */
export function groupByMonth(rows: Array<DeadlineRow>): Array<DeadlineMonth> {
  const months: Array<DeadlineMonth> = []
  for (const row of rows) {
    const heading = formatMonth(row.dueOn)
    const month = months.at(-1)
    if (month?.heading === heading) month.rows.push(row)
    else months.push({ heading, rows: [row] })
  }
  return months
}
