import {
  ORDER_SERIES,
  REMOVAL_ORDER_SERIES,
  buildOrderPath,
} from '@kardhara/core/citations/paths.ts'
import {
  SERIES_NAMES,
  parseSeries,
} from '@kardhara/core/citations/series-names.ts'
import { parseNotificationPath } from './document-paths.ts'
import { readInstrumentEffects } from './instrument-effects.ts'
import { composeInstrumentTitle } from './instrument-title.ts'
import { mergeLinks } from './links/link-list.ts'
import { readIssuer, readMastheadDate } from './masthead.ts'
import {
  UNKNOWN_TARGET,
  UNREADABLE_DATE,
  createReview,
} from './review-reasons.ts'
import type { OrderSeries } from '@kardhara/core/citations/paths.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { DocumentText } from './instrument-text.ts'

const ORDER_NUMBER =
  /^(?:removalofdifficult\w+?)?order\n?no\W{0,3}(\d{1,3})\/(20\d\d)\W{0,3}(.*)/im
const REMOVAL_OF_DIFFICULTIES = /remov(?:al ?of|e) ?(?:the ?)?difficult/i

/** An order changes only orders of its own kind, but may cite one by a bare number that reads as a notification's. */
function moveTargetToSeries(
  link: OutgoingLink,
  series: OrderSeries,
): OutgoingLink {
  const target =
    link.relation === 'related' ? undefined : parseNotificationPath(link.path)
  return target
    ? { ...link, path: buildOrderPath(series, target.year, target.number) }
    : link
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
  const isCentral = series === 'central-tax' || series === 'gst'
  const pathSeries = isRemovalOrder && isCentral ? REMOVAL_ORDER_SERIES : series
  const path = buildOrderPath(pathSeries, Number(year), Number(serial))
  const effects = readInstrumentEffects(text.body, '/orders', pathSeries)
  const links = mergeLinks(
    path,
    effects.links.map((link) => moveTargetToSeries(link, pathSeries)),
  )
  const issuedOn = readMastheadDate(text.masthead)
  return {
    path,
    type: 'order',
    number: `${Number(serial)}/${year}-${series === 'gst' ? 'GST' : SERIES_NAMES[series]}`,
    title: text.subject || composeInstrumentTitle(text.body.text, links),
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
