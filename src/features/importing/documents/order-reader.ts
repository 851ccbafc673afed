import { ORDER_SERIES, buildOrderPath } from '@kardhara/core/citations/paths.ts'
import {
  SERIES_NAMES,
  parseSeries,
} from '@kardhara/core/citations/series-names.ts'
import { readInstrumentEffects } from './instrument-effects.ts'
import { composeInstrumentTitle } from './instrument-title.ts'
import { mergeLinks } from './links/link-list.ts'
import { readIssuer, readMastheadDate } from './masthead.ts'
import {
  UNKNOWN_TARGET,
  UNREADABLE_DATE,
  createReview,
} from './review-reasons.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { DocumentText } from './instrument-text.ts'

const ORDER_NUMBER =
  /^(?:removalofdifficult\w+?)?order\n?no\W{0,3}(\d{1,3})\/(20\d\d)\W{0,3}(.*)/im
const REMOVAL_OF_DIFFICULTIES = /remov(?:al ?of|e) ?(?:the ?)?difficult/i

/**
 * The Board's orders and the Removal of Difficulties orders are numbered apart under one
 * suffix: there are two of "2/2018-Central Tax". The latter therefore have a path of their own.
 */
function toRemovalOrderPath(path: string): string {
  return path.replace(
    /^\/orders\/(?:gst|central-tax)\//,
    '/orders/removal-of-difficulties/',
  )
}

/** An order changes only orders, but cites them by a bare number that reads as a notification's. */
function getTargetPath({ relation, path }: OutgoingLink): string {
  return relation === 'related'
    ? path
    : path.replace(/^\/notifications\//, '/orders/')
}

export function readOrder(
  text: DocumentText & { subject?: string },
): ImportedResource | undefined {
  const [, serial, year, suffix = ''] =
    ORDER_NUMBER.exec(text.masthead.replaceAll(' ', '')) ?? []
  const printedSeries = /^gst/i.test(suffix) ? 'gst' : parseSeries(suffix)
  const series = ORDER_SERIES.find((each) => each === printedSeries)
  if (!series) return undefined

  const isRemovalOrder =
    !text.subject && REMOVAL_OF_DIFFICULTIES.test(text.body.text)
  const convertPath = isRemovalOrder
    ? toRemovalOrderPath
    : (path: string) => path
  const path = convertPath(buildOrderPath(series, Number(year), Number(serial)))
  const effects = readInstrumentEffects(text.body, '/orders', series)
  const links = mergeLinks(
    path,
    effects.links.map((link) => ({
      ...link,
      path: convertPath(getTargetPath(link)),
    })),
  )
  const issuedOn = readMastheadDate(text.masthead)
  return {
    path,
    type: 'order',
    number: `${Number(serial)}/${year}-${series === 'gst' ? 'GST' : SERIES_NAMES[series]}`,
    title: text.subject ?? composeInstrumentTitle(text.body.text, links),
    blocks: text.blocks,
    issuedOn: issuedOn ?? null,
    issuer: readIssuer(text.masthead),
    links,
    amendmentNotes: [],
    series: isRemovalOrder ? 'Removal of Difficulties' : 'Orders of the Board',
    sortOrder: Number(serial),
    effectiveFrom: effects.effectiveFrom,
    isMachineRead: text.isMachineRead,
    review: createReview({
      blocking: [!issuedOn && UNREADABLE_DATE],
      advisory: [effects.hasUnknownTarget && UNKNOWN_TARGET],
    }),
  }
}
