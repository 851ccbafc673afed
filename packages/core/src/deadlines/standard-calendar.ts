import { listOccurrences } from './recurrence.ts'
import { STANDARD_RULES } from './standard-rules.ts'
import type { IsoDate } from '../format/dates.ts'
import type { DeadlineContent } from './deadline.ts'

export interface StandardDeadline extends DeadlineContent {
  /** The rule and the period, such as "gstr-3b-monthly:2026-12". */
  occurrenceKey: string
}

/** Generates every standard deadline due from `start` to `end` inclusive. */
export function generateStandardDeadlines(
  start: IsoDate,
  end: IsoDate,
): Array<StandardDeadline> {
  return STANDARD_RULES.flatMap(
    ({ key, recurrence, stateGroup = 'all', note = '', ...wording }) =>
      listOccurrences(recurrence, start, end).map(
        ({ periodStart, period, dueOn }) => ({
          ...wording,
          occurrenceKey: `${key}:${periodStart}`,
          period,
          originalDueOn: dueOn,
          stateGroup,
          note,
          extensions: [],
          isRemoved: false,
        }),
      ),
  )
}
