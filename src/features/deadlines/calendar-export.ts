import createCalendar, { ICalEventTransparency } from 'ical-generator'
import { formatDeadlineName } from '@kardhara/core/deadlines/deadline.ts'
import { formatDate, shiftDate } from '@kardhara/core/format/dates.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'

function describeDeadline(deadline: Deadline): string {
  const extensions = deadline.extensions.map(
    ({ dueOn, appliesTo, source }) =>
      `Extended from ${formatDate(deadline.originalDueOn)} to ${formatDate(dueOn)} by ${source}. Covers: ${appliesTo || 'everyone'}`,
  )
  return [
    deadline.title,
    `Who files: ${deadline.appliesTo}`,
    deadline.note,
    ...extensions,
    `Source: ${deadline.source}`,
  ]
    .filter(Boolean)
    .join('\n')
}

/** Writes all-day events. Their ids are stable, so importing a newer file updates the earlier events. */
export function formatCalendarFile(
  deadlines: Array<Deadline>,
  publicUrl: string,
): string {
  return createCalendar({
    name: 'GST deadlines',
    prodId: { company: 'Kardhara', product: 'GST deadlines' },
    events: deadlines.map((deadline) => ({
      id: deadline.id,
      sequence: deadline.revision,
      stamp: new Date(deadline.updatedAt),
      allDay: true,
      // Without a time zone, ical-generator writes a date's UTC fields. The end is exclusive.
      start: new Date(deadline.dueOn),
      end: new Date(shiftDate(deadline.dueOn, 1)),
      summary: formatDeadlineName(deadline),
      description: describeDeadline(deadline),
      url: `${publicUrl}/deadlines`,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  }).toString()
}
