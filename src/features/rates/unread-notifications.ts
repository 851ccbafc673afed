import { isCorrigendumPath } from './notification-labels.ts'
import type { listUnreadNotifications } from './instrument-store.ts'
import type { UnreadNotification } from './replay/replay-types.ts'

/** Of the rate notifications without an instrument, selects those that may change a table. */
export function selectUnreadNotifications(
  rows: Awaited<ReturnType<typeof listUnreadNotifications>>,
): Array<UnreadNotification> {
  return rows.flatMap((row): Array<UnreadNotification> => {
    const { path, targetPaths, isReferenceOnly } = row
    const issuedOn = row.effectiveFrom ?? row.issuedOn
    if (!issuedOn || (!isReferenceOnly && targetPaths.length === 0)) return []
    if (!isReferenceOnly && row.status === 'draft')
      return [{ path, issuedOn, targetPaths, reason: 'draft' }]
    const reason =
      isReferenceOnly && isCorrigendumPath(path)
        ? 'listed_corrigendum'
        : 'not_held'
    return [{ path, issuedOn, targetPaths, reason }]
  })
}
