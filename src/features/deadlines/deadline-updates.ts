import { isDeepStrictEqual } from 'node:util'
import { formatDeadlineName } from '@kardhara/core/deadlines/deadline.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import type { Update } from '#/features/library/update-service.ts'
import type { DeadlineRow } from './deadline-store.ts'

/** A change to any other field is only one of wording, and is not worth a push. */
const ANNOUNCED_FIELDS = [
  'form',
  'period',
  'dueOn',
  'appliesTo',
  'extensions',
  'isRemoved',
] as const

function describeChange(
  before: DeadlineRow | undefined,
  after: DeadlineRow,
): string {
  if (after.isRemoved)
    return `The deadline of ${formatDate(after.dueOn)} has been removed`
  const extension = after.extensions[before?.extensions.length ?? 0]
  return extension
    ? `Extended to ${formatDate(extension.dueOn)}. ${extension.appliesTo || after.appliesTo}`
    : `Due on ${formatDate(after.dueOn)}. ${after.appliesTo}`
}

/** Words an editor's change for the Updates screen and the push, or returns undefined if readers need not be told. */
export function describeUpdate(
  before: DeadlineRow | undefined,
  after: DeadlineRow,
): Update | undefined {
  const isUnchanged = ANNOUNCED_FIELDS.every((field) =>
    isDeepStrictEqual(before?.[field], after[field]),
  )
  if (isUnchanged || (before?.isRemoved && after.isRemoved)) return undefined
  return {
    topic: 'deadlines',
    kind: before ? 'changed' : 'added',
    resourceId: null,
    path: '/deadlines',
    heading: formatDeadlineName(after),
    title: describeChange(before, after),
  }
}
