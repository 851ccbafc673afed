export const MAX_BOOKMARK_COUNT = 1000
export const MAX_CHANGES_PER_SYNC = 500

/**
 * The latest change to one bookmark. Devices converge because the later change
 * always wins, and a removal is kept so that an older addition cannot undo it.
 */
export interface BookmarkEntry {
  resourceId: string
  isRemoved: boolean
  /** Orders the list. */
  createdAt: string
  changedAt: string
}

/** A removal wins a tie. */
export function isLaterChange(
  change: BookmarkEntry,
  other: BookmarkEntry,
): boolean {
  const differenceMs =
    Date.parse(change.changedAt) - Date.parse(other.changedAt)
  return differenceMs === 0
    ? change.isRemoved && !other.isRemoved
    : differenceMs > 0
}

/** Returns a timestamp later than that of `previous`, even when the device's clock is behind. */
export function getNextChangeTime(
  now: Date,
  previous: BookmarkEntry | undefined,
): string {
  const earliestMs = previous ? Date.parse(previous.changedAt) + 1 : 0
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString()
}
