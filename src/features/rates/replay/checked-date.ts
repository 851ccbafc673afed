import { buildNotificationPath } from '@kardhara/core/citations/paths.ts'
import { parseNotificationPath } from '#/features/importing/documents/document-paths.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ReplayInput } from './replay-types.ts'

/** Returns the date of the latest published notification, unless the number before it is missing from the library. */
export function findCheckedDate(
  { published, drafts, unreadNotifications }: ReplayInput,
  today: IsoDate,
): IsoDate | undefined {
  const knownPaths = new Set(
    [...published, ...drafts, ...unreadNotifications].map(({ path }) => path),
  )
  const followsKnownNumber = (path: string) => {
    const identity = parseNotificationPath(path)
    if (!identity) return false
    const { series, year, number } = identity
    return (
      number === 1 ||
      knownPaths.has(buildNotificationPath(series, year, number - 1))
    )
  }
  return published
    .filter(
      ({ path, table, issuedOn }) =>
        issuedOn <= today && (table !== null || followsKnownNumber(path)),
    )
    .map(({ issuedOn }) => issuedOn)
    .sort()
    .at(-1)
}
