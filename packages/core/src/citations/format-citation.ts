import { formatDate } from '../format/dates.ts'
import { findStatute } from '../library/statutes.ts'
import { REMOVAL_ORDER_SERIES } from './paths.ts'
import { SERIES_NAMES, parseSeries } from './series-names.ts'
import type { ResourceSummary, ResourceType } from '../library/resource.ts'

export type CitableResource = Pick<
  ResourceSummary,
  'path' | 'type' | 'number' | 'title' | 'issuedOn' | 'issuer'
>

const NUMBER_PREFIXES: Partial<Record<ResourceType, string>> = {
  notification: 'Notification No.',
  circular: 'Circular No.',
  order: 'Order No.',
}

function formatDocumentName({ type, number, title }: CitableResource): string {
  const prefix = NUMBER_PREFIXES[type]
  if (!prefix || !number) return title
  return /^\d/.test(number) ? `${prefix} ${number}` : number
}

/** A schedule has paragraphs: "Schedule II, paragraph 5(b)". */
function formatClause(number: string, clauseRef: string): string {
  return (
    number +
    (number.startsWith('Schedule')
      ? clauseRef.replace(/^\((\d\w*)\)/, ', paragraph $1')
      : clauseRef)
  )
}

/** Formats a short reference: "Section 16(2)(aa), CGST Act" or "Circular No. 183/15/2022-GST". */
export function formatShortCitation(
  resource: CitableResource,
  clauseRef = '',
): string {
  const statute = findStatute(resource.path)
  return statute && resource.number
    ? `${formatClause(resource.number, clauseRef)}, ${statute.shortTitle}`
    : formatDocumentName(resource)
}

/** Formats a resource as a reply to a notice would cite it. */
export function formatCitation(
  resource: CitableResource,
  clauseRef = '',
): string {
  const { type, number, title, issuer, issuedOn } = resource
  const statute = findStatute(resource.path)
  if (statute && number)
    return `${formatClause(number, clauseRef)} of the ${statute.title}`
  if (type === 'hsn_sac' && number) {
    return `${number.startsWith('99') ? 'SAC' : 'HSN'} ${number} (${title})`
  }

  const date = issuedOn && formatDate(issuedOn)
  const parts =
    type === 'case_law'
      ? [title, number, issuer, date && `decided on ${date}`]
      : [
          formatDocumentName(resource),
          NUMBER_PREFIXES[type] ? null : issuer,
          date && `dated ${date}`,
        ]
  return parts.filter(Boolean).join(', ')
}

/** Names a notification or order from its path alone, for one that the library may not hold. */
export function describePath(path: string): string {
  const [, collection, series = '', year, number] = path.split('/')
  if (series === REMOVAL_ORDER_SERIES)
    return `Removal of Difficulties Order ${number}/${year}`
  const knownSeries = parseSeries(series.replaceAll('-', ' '))
  const seriesName = knownSeries
    ? SERIES_NAMES[knownSeries]
    : series.toUpperCase()
  return `${collection === 'orders' ? 'Order' : 'Notification'} ${number}/${year}-${seriesName}`
}
