import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export interface VersionedSummary extends ResourceSummary {
  updatedAt: string
}

/** What the cache knows about a saved reply without reading it. */
export interface IndexEntry {
  key: string
  savedAt: string
  readAtMs: number
  byteCount: number
  isBookmarked: boolean
  /** Null for a reply that is not a resource, such as the deadlines. */
  resource: VersionedSummary | null
}

export interface CacheLimits {
  maxTotalBytes: number
  maxEntryBytes: number
  maxEntryCount: number
}

/** AsyncStorage on Android holds 6 MB in all and 2 MB an entry. The index and bookmarks take the rest. */
export const CACHE_LIMITS: CacheLimits = {
  maxTotalBytes: 3_500_000,
  maxEntryBytes: 1_800_000,
  maxEntryCount: 1_200,
}

/** Deadlines and other small replies go last, and bookmarked texts just before them. */
function getRetentionRank(entry: IndexEntry): number {
  if (!entry.resource) return 2
  return entry.isBookmarked ? 1 : 0
}

/** Returns the entries that fit within `limits`, ordered so that the last is the next to evict. */
export function selectRetainedEntries(
  entries: ReadonlyArray<IndexEntry>,
  limits: CacheLimits,
): Array<IndexEntry> {
  let totalBytes = 0
  return [...entries]
    .sort(
      (first, second) =>
        getRetentionRank(second) - getRetentionRank(first) ||
        second.readAtMs - first.readAtMs,
    )
    .slice(0, limits.maxEntryCount)
    .filter((entry) => {
      totalBytes += entry.byteCount
      return totalBytes <= limits.maxTotalBytes
    })
}
