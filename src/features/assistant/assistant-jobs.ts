import { HISTORY_RETENTION_DAYS } from '@kardhara/core/assistant/assistant-limits.ts'
import {
  getIndianDate,
  getIndianMidnight,
  shiftDate,
} from '@kardhara/core/format/dates.ts'
import { deleteExchangesBefore } from './exchange-store.ts'
import { deleteUsageBefore } from './usage-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from '#/integrations/jobs/job-definitions.ts'

export function createAssistantJobs({
  database,
  clock,
}: Dependencies): JobDefinitions {
  return {
    'assistant.prune': {
      schedule: '15 21 * * *',
      async run() {
        const today = getIndianDate(clock.now())
        await deleteUsageBefore(database, today)
        await deleteExchangesBefore(
          database,
          getIndianMidnight(shiftDate(today, -HISTORY_RETENTION_DAYS)),
        )
      },
    },
  }
}
