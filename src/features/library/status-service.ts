import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { deriveStatuses } from './resource-status.ts'
import { listStatusFacts, updateStatuses } from './status-store.ts'
import type { Dependencies } from '#/dependencies.ts'

/** Derives the statuses of `ids` from their links and today's date. Returns how many changed. */
export async function refreshStatuses(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  ids: Array<string>,
): Promise<number> {
  const today = getIndianDate(clock.now())
  const changes = (await listStatusFacts(database, ids)).flatMap((facts) => {
    const { status, displayStatus } = deriveStatuses(facts, today)
    return status === facts.status && displayStatus === facts.displayStatus
      ? []
      : [{ id: facts.id, status, displayStatus }]
  })
  if (changes.length > 0) await updateStatuses(database, changes, clock.now())
  return changes.length
}
