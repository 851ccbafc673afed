import { buildNotificationPath } from '@kardhara/core/citations/paths.ts'
import {
  SERIES_NAMES,
  parseSeries,
} from '@kardhara/core/citations/series-names.ts'
import { NOTIFICATION_SERIES } from '@kardhara/core/library/resource.ts'
import { FileRefusedError } from '../imported-resource.ts'
import {
  createTextDigest,
  formatIdentity,
  parseNotificationPath,
} from './document-paths.ts'
import { readInstrumentEffects } from './instrument-effects.ts'
import { composeInstrumentTitle } from './instrument-title.ts'
import { getSeriesStatute } from './links/authority-links.ts'
import { mergeLinks } from './links/link-list.ts'
import { readIssuer, readMastheadDate } from './masthead.ts'
import {
  UNKNOWN_TARGET,
  UNREADABLE_DATE,
  UNREADABLE_NUMBER,
  createReview,
  describeYearMismatch,
} from './review-reasons.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { NotificationSeries } from '@kardhara/core/library/resource.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { DocumentText } from './instrument-text.ts'

// These match text without spaces, since kerning splits numbers and words.
const MASTHEAD_NUMBER =
  /(?:^|notification|(?<!f\.?|file)no|number)[^a-z\d\n]{0,6}(\d{1,3})(?:\/|of)(20\d\d)(?![\d/])[^a-z\d]{0,4}(.*\n?(?:\(rate\))?)/im
const FOOTER_NUMBER =
  /\[(?:notification)?no\.?(\d{1,3})\/(20\d\d)[^a-z\d]{0,4}([^\]/]*)/i
const OTHER_TAX = /^(?:cus|service|centralexcise|statetax|c\.?e\b|s\.?t\b)/i

function readPrintedNumber({ masthead, body }: DocumentText) {
  const [, number, year, suffix = ''] =
    MASTHEAD_NUMBER.exec(masthead.replaceAll(' ', '')) ??
    FOOTER_NUMBER.exec(body.text.replaceAll(' ', '')) ??
    []
  if (OTHER_TAX.test(suffix)) {
    throw new FileRefusedError(
      'The notification belongs to customs, excise, service tax or a State, not to central GST law.',
    )
  }
  return number
    ? {
        number: Number(number),
        year: Number(year),
        series: parseSeries(suffix.replace(/newdelhi.*/i, '')),
      }
    : undefined
}

/** Takes the series from the first Act that the text cites. */
function inferSeries({ body }: DocumentText): NotificationSeries {
  const path = body.citations.find(
    ({ kind, resolution }) => kind === 'section' && resolution === 'matched',
  )?.paths[0]
  return (
    NOTIFICATION_SERIES.find((series) =>
      path?.startsWith(getSeriesStatute(series)),
    ) ?? 'central-tax'
  )
}

/** Finds the other series where every amended notification lies in one: a sign of a misprinted masthead. */
function findConflictingSeries(
  series: NotificationSeries,
  links: Array<OutgoingLink>,
) {
  const amendedSeries = links
    .filter((link) => link.relation === 'amends')
    .flatMap((link) => parseNotificationPath(link.path)?.series ?? [])
  return amendedSeries.includes(series) ? undefined : amendedSeries[0]
}

export function readNotification(
  text: DocumentText,
): ImportedResource | undefined {
  const printed = readPrintedNumber(text)
  const isGstNotification =
    /notification/i.test(text.masthead) &&
    /goods ?(?:and|&) ?services? ?tax/i.test(text.body.text)
  if (!printed?.series && !isGstNotification) return undefined

  const series = printed?.series ?? inferSeries(text)
  const path = printed
    ? buildNotificationPath(series, printed.year, printed.number)
    : `/notifications/${series}/unnumbered/${createTextDigest(text.body.text)}`
  const issuedOn = readMastheadDate(text.masthead)
  const effects = readInstrumentEffects(text.body, '/notifications', series)
  const links = mergeLinks(path, effects.links)
  const conflictingSeries = findConflictingSeries(series, links)
  return {
    path,
    type: 'notification',
    number: printed ? formatIdentity({ ...printed, series }) : null,
    title: composeInstrumentTitle(text.body.text, links),
    blocks: text.blocks,
    issuedOn: issuedOn ?? null,
    issuer: readIssuer(text.masthead),
    links,
    amendmentNotes: [],
    series,
    sortOrder: printed?.number,
    effectiveFrom: effects.effectiveFrom,
    isMachineRead: text.isMachineRead,
    review: createReview({
      blocking: [
        !printed && UNREADABLE_NUMBER,
        !issuedOn && UNREADABLE_DATE,
        printed &&
          !printed.series &&
          `The heading names no series, so ${SERIES_NAMES[series]} was assumed.`,
        describeYearMismatch(printed?.year, issuedOn),
        conflictingSeries &&
          `It is headed ${SERIES_NAMES[series]}, but amends a notification of ${SERIES_NAMES[conflictingSeries]}.`,
      ],
      advisory: [effects.hasUnknownTarget && UNKNOWN_TARGET],
    }),
  }
}
