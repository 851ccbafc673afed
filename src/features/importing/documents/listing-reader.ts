import { buildNotificationPath } from '@kardhara/core/citations/paths.ts'
import { parseSeries } from '@kardhara/core/citations/series-names.ts'
import { FileRefusedError } from '../imported-resource.ts'
import { parseCircularNumber } from './circular-number.ts'
import {
  buildCorrigendumPath,
  formatCorrigendumNumber,
  formatIdentity,
} from './document-paths.ts'
import { mergeLinks } from './links/link-list.ts'
import { findSubjectLinks } from './links/subject-links.ts'
import { listingSchema } from './listing-records.ts'
import { REVENUE_DEPARTMENT } from './masthead.ts'
import { createReview } from './review-reasons.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { ListingRecord } from './listing-records.ts'

const PORTAL_URL = 'https://taxinformation.cbic.gov.in'

type Identity = Pick<ImportedResource, 'path' | 'series' | 'sortOrder'> & {
  number: string
}

/** Takes the series from the category, which the portal spells reliably, and the number from `text`. */
function parseIdentity(
  record: ListingRecord,
  text: string,
): Identity | undefined {
  if (record.kind === 'circular') {
    const numberText = /\d[\d/ ]{0,16}\d/.exec(text)?.[0]
    const circular = parseCircularNumber(
      `${numberText}-${record.category.slice(-20)}`,
    )
    if (!circular) return undefined
    const { path, series, number, serial } = circular
    return { path, series, number, sortOrder: serial }
  }
  const series = parseSeries(record.category)
  const match = /\b(\d{1,3}) ?\/ ?(20\d\d)/.exec(text)
  if (!series || !match) return undefined
  const [number, year] = [Number(match[1]), Number(match[2])]
  return {
    path: buildNotificationPath(series, year, number),
    series,
    number: formatIdentity({ series, year, number }),
    sortOrder: number,
  }
}

/** Converts one row of CBIC's listing to a record that says the text is not held. */
export function createReferenceRecord(
  record: ListingRecord,
  isCorrection = false,
): ImportedResource & { officialUrl: string } {
  const title = record.subject.replace(/ ?\.$/, '') || record.number
  const isCircular = record.kind === 'circular'
  const fields = {
    type: record.kind,
    title,
    blocks: [],
    issuedOn: record.issuedOn,
    issuer: REVENUE_DEPARTMENT,
    amendmentNotes: [],
    officialUrl: `${PORTAL_URL}/view-pdf/${record.id}/ENG/${isCircular ? 'Circulars' : 'Notifications'}`,
    isReferenceOnly: true,
  }

  const series = isCircular ? undefined : parseSeries(record.category)
  const own = parseIdentity(record, record.number)
  if (
    own &&
    !isCorrection &&
    !/^corrigend/im.test(`${record.number}\n${title}`)
  ) {
    const links = series ? findSubjectLinks(title, series) : []
    return { ...fields, ...own, links: mergeLinks(own.path, links) }
  }

  const target = own ?? parseIdentity(record, title)
  if (!target) {
    return {
      ...fields,
      path: `/${record.kind}s/unnumbered/${record.id}`,
      number: null,
      series,
      links: [],
      review: createReview({
        blocking: [
          'The index gives no number for it, nor for a document that it corrects.',
        ],
      }),
    }
  }
  const isAnnexure = /^annexure/i.test(record.number)
  return {
    ...fields,
    ...target,
    path: isAnnexure
      ? `${target.path}/annexure`
      : buildCorrigendumPath(target.path, record.issuedOn),
    number: isAnnexure
      ? `${target.number} (Annexure)`
      : formatCorrigendumNumber(target.number),
    links: [{ relation: isAnnexure ? 'related' : 'amends', path: target.path }],
  }
}

function parseListing(text: string): Array<ListingRecord> {
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch (error) {
    throw new FileRefusedError('The listing is not complete, valid JSON.', {
      cause: error,
    })
  }
  const result = listingSchema.safeParse(json)
  if (result.success) return result.data
  const rowNumber = Number(result.error.issues[0]?.path[0]) + 1
  throw new FileRefusedError(
    `Row ${rowNumber} of the listing lacks an id, number, subject, category or a date written as YYYY-MM-DD.`,
  )
}

/** Reads CBIC's JSON index of notifications or circulars. */
export function readListing(text: string): Array<ImportedResource> | undefined {
  if (!/^\s*\[/.test(text) || !/"(?:notification|circular)No"/.test(text))
    return undefined
  const resourcesByPath = new Map<string, ImportedResource>()
  const records = parseListing(text).sort(
    (a, b) => a.issuedOn.localeCompare(b.issuedOn) || a.id - b.id,
  )
  for (const record of records) {
    let resource = createReferenceRecord(record)
    // The index lists some corrigenda under the corrected notification's number, with a later date.
    const original = resourcesByPath.get(resource.path)
    if (original && original.issuedOn !== record.issuedOn) {
      resource = createReferenceRecord(record, true)
    }
    if (!resourcesByPath.has(resource.path))
      resourcesByPath.set(resource.path, resource)
  }
  return [...resourcesByPath.values()]
}
