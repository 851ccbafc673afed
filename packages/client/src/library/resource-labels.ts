import { formatDate } from '@kardhara/core/format/dates.ts'
import { RESOURCE_TYPE_LABELS } from '@kardhara/core/library/resource-heading.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

/** Joins the parts that are present with middle dots. */
export function joinLabels(
  ...labels: Array<string | false | null | undefined>
): string {
  return labels.filter(Boolean).join(' · ')
}

/** Formats the last line of a resource row: a provision's statute, or a document's date and issuer. */
export function formatResourceByline({
  path,
  issuedOn,
  issuer,
}: Pick<ResourceSummary, 'path' | 'issuedOn' | 'issuer'>): string {
  return (
    findStatute(path)?.title ??
    joinLabels(issuedOn && formatDate(issuedOn), issuer)
  )
}

export function buildHistoryPath(
  provisionPath: string,
  editionDate?: IsoDate,
): string {
  return `/history${provisionPath}${editionDate ? `?view=editions&edition=${editionDate}` : ''}`
}

/** Formats the number that follows a type badge, so that "Section" is not said twice. */
export function formatNumberAfterBadge({
  type,
  number,
}: Pick<ResourceSummary, 'type' | 'number'>): string {
  const prefix = `${RESOURCE_TYPE_LABELS[type]} `
  return number?.startsWith(prefix)
    ? number.slice(prefix.length)
    : (number ?? '')
}
