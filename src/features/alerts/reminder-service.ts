import { addHours } from 'date-fns'
import { formatDeadlineName } from '@kardhara/core/deadlines/deadline.ts'
import {
  formatDate,
  getIndianDate,
  getIndianMidnight,
  shiftDate,
} from '@kardhara/core/format/dates.ts'
import { listDeadlinesDueOn } from '#/features/deadlines/deadline-service.ts'
import { enqueuePush } from './push-queue-service.ts'
import { claimReminderDay } from './reminder-store.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'
import type { Dependencies } from '#/dependencies.ts'

const DAYTIME_START_HOUR = 9
const DAYTIME_END_HOUR = 20

// Today's is queued last, because an offline phone keeps only the latest push.
const REMINDERS = [
  { daysAhead: 3, heading: 'Due in 3 days' },
  { daysAhead: 0, heading: 'Due today' },
]

function describeDeadline(deadline: Deadline): string {
  const name = formatDeadlineName(deadline)
  return deadline.stateGroup === 'all' ? name : `${name} (some States)`
}

/** Queues the day's reminders on the first call in Indian daytime. Other calls do nothing. */
export async function queueDeadlineReminders({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.now()
  const today = getIndianDate(now)
  const daytimeStart = addHours(getIndianMidnight(today), DAYTIME_START_HOUR)
  const daytimeEnd = addHours(getIndianMidnight(today), DAYTIME_END_HOUR)
  if (now < daytimeStart || now >= daytimeEnd) return

  await database.transaction(async (transaction) => {
    if (!(await claimReminderDay(transaction, today))) return

    for (const { daysAhead, heading } of REMINDERS) {
      const dueOn = shiftDate(today, daysAhead)
      const deadlines = await listDeadlinesDueOn(transaction, dueOn)
      if (deadlines.length === 0) continue
      const title = `${heading}: ${formatDate(dueOn)}`
      const body = [...new Set(deadlines.map(describeDeadline))].join('; ')
      await enqueuePush(
        transaction,
        {
          topic: 'deadlines',
          title,
          body,
          resourceId: null,
          path: '/deadlines',
        },
        daytimeEnd,
      )
    }
  })
}
