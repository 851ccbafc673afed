import { pickSummary } from '@kardhara/core/library/pick-summary.ts'
import { hashKey } from '@tanstack/react-query'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { SavedCopy } from './offline-cache.ts'

/** Rate lookups are absent on purpose: a saved answer could pass for today's rate. */
const OFFLINE_PROCEDURES = [
  'library.read',
  'library.home',
  'deadlines.list',
  'shell.info',
] as const
export type OfflineProcedure = (typeof OFFLINE_PROCEDURES)[number]

export function isOfflineProcedure(
  procedure: string,
): procedure is OfflineProcedure {
  return OFFLINE_PROCEDURES.some((name) => name === procedure)
}

export function buildCopyKey(
  procedure: OfflineProcedure,
  input?: unknown,
): string {
  return hashKey([procedure, input]).toLowerCase()
}

export function buildSavedCopy(
  procedure: OfflineProcedure,
  input: unknown,
  data: unknown,
  fetchedAt: Date,
): SavedCopy {
  const detail = procedure === 'library.read' ? (data as ResourceDetail) : null
  return {
    key: buildCopyKey(procedure, input),
    savedAt: fetchedAt.toISOString(),
    resource: detail && { ...pickSummary(detail), updatedAt: detail.updatedAt },
    data,
  }
}

export function isRateSource({ type, path }: ResourceSummary): boolean {
  return type === 'rate_entry' || /^\/notifications\/[a-z-]+-rate\//.test(path)
}

/** Without the server, a rate that was in force when it was saved cannot be shown as in force now. */
export function markRateUnverified<TResource extends ResourceSummary>(
  resource: TResource,
): TResource {
  return isRateSource(resource) && resource.displayStatus === 'in_force'
    ? { ...resource, displayStatus: 'unverified' }
    : resource
}
