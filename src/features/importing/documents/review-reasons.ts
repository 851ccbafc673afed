import { formatDate } from '@kardhara/core/format/dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ImportedResource } from '../imported-resource.ts'

/** A reason, or a falsy value where its condition does not hold. */
type OptionalReason = string | false | undefined

/** `blocking` reasons put the identity in doubt. `advisory` ones leave the resource fit to publish. */
export function createReview(reasons: {
  blocking?: Array<OptionalReason>
  advisory?: Array<OptionalReason>
}): ImportedResource['review'] {
  const { blocking = [], advisory = [] } = reasons
  const reason = [...blocking, ...advisory].filter(Boolean).join(' ')
  return reason
    ? { reason, blocksPublishing: blocking.some(Boolean) }
    : undefined
}

export const UNREADABLE_DATE = 'The date could not be read.'
export const UNREADABLE_NUMBER = 'The number could not be read.'
export const UNKNOWN_TARGET =
  'It changes a document that could not be identified. Add that link, so that the status of the other document is right.'

export function describeYearMismatch(
  year: number | undefined,
  issuedOn: IsoDate | undefined,
): OptionalReason {
  if (!year || !issuedOn || issuedOn.startsWith(String(year))) return undefined
  return `The number is of ${year}, but the date is printed as ${formatDate(issuedOn)}.`
}
