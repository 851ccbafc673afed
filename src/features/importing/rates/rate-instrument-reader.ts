import { buildNotificationPath } from '@kardhara/core/citations/paths.ts'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { parseNotificationPath } from '../documents/document-paths.ts'
import { readGoodsInstrument } from './goods/goods-instrument-reader.ts'
import { readServiceInstrument } from './services/service-instrument-reader.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { NotificationSeries } from '@kardhara/core/library/resource.ts'
import type {
  RateInstrument,
  TypedInstrumentContent,
} from '#/features/rates/rate-instrument.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { PdfPage, SourceFile } from '../source/source-file.ts'

const MAX_REPORTED_FAULT_COUNT = 3

const COMMENCEMENT =
  /notification\b[^.]{0,120}?\b(?:come into|take) (?:force|effect)(.{0,160}?)(?: and remain|\.(?: |$)|\[|$)/i
const IMMEDIATE_START =
  /immediate effect|date of (?:its )?(?:publication|issue)/
const LAST_DAY =
  /(?:notification shall|and) remain in force (?:up ?to|till|until)(.{0,60})/i
const FIRST_EXCLUDED_DAY =
  /nothing contained in this notification shall apply on or after(.{0,40})/i
const PREVIOUS_AMENDMENT = /last amended.{0,40}?(\d{1,3}) ?\/ ?(20\d\d)/i

/**
 * Reads what a rate notification does to the rates. Integrated and Union
 * Territory Tax notifications mirror the Central Tax ones, and are not read.
 */
export function readRateInstrument(
  source: SourceFile,
  document: ImportedResource,
): RateInstrument | undefined {
  const { path, issuedOn, links } = document
  const identity = parseNotificationPath(path)
  if (source.format !== 'pdf' || !identity || !issuedOn) return undefined
  const content = readContent(source.pages, document, identity.series)
  if (!content) return undefined

  const text = formatBody(document.blocks).replace(/\s+/g, ' ')
  const numberedPath = buildNotificationPath(
    identity.series,
    identity.year,
    identity.number,
  )
  const [, previousNumber, previousYear] = PREVIOUS_AMENDMENT.exec(text) ?? []
  return {
    ...(isStartCertain(text, document)
      ? content
      : markUnread(content, 'The start date could not be read.')),
    path,
    issuedOn,
    effectiveFrom: document.effectiveFrom ?? issuedOn,
    validUntil: readLastDay(text),
    correctedPath: path === numberedPath ? null : numberedPath,
    supersededPaths: links
      .filter(
        ({ relation }) => relation === 'supersedes' || relation === 'rescinds',
      )
      .map((link) => link.path),
    previousAmendmentPath: previousNumber
      ? buildNotificationPath(
          identity.series,
          Number(previousYear),
          Number(previousNumber),
        )
      : null,
  }
}

/** A table with faults must not be published unseen. */
export function getInstrumentReview({
  tableFaults,
}: RateInstrument): ImportedResource['review'] {
  if (tableFaults.length === 0) return undefined
  return {
    reason: tableFaults.slice(0, MAX_REPORTED_FAULT_COUNT).join(' '),
    blocksPublishing: true,
  }
}

function readContent(
  pages: Array<PdfPage>,
  document: ImportedResource,
  series: NotificationSeries,
): TypedInstrumentContent | undefined {
  const services = readServiceInstrument(pages, document)
  if (services) return { tableKind: 'services', ...services }
  if (series !== 'central-tax-rate' && series !== 'compensation-cess-rate')
    return undefined
  const goods = readGoodsInstrument(
    pages,
    document,
    series === 'central-tax-rate' ? 'gst' : 'cess',
  )
  const content = { tableKind: 'goods' as const, ...goods }
  return pages.some((page) => page.isMachineRead)
    ? markUnread(
        content,
        'The table was read from a scan, so its figures must be checked.',
      )
    : content
}

/** False when the notification states a start that is not the one day that the replay would use. */
function isStartCertain(
  text: string,
  { effectiveFrom, issuedOn }: ImportedResource,
): boolean {
  const clause = COMMENCEMENT.exec(text)?.[1]
  if (clause === undefined) return true
  const dates = findDates(clause)
  return dates.length > 0
    ? dates.every(({ date }) => date === (effectiveFrom ?? issuedOn))
    : IMMEDIATE_START.test(clause)
}

/** Leaves a table, or every instruction, for an editor to settle. */
function markUnread(
  content: TypedInstrumentContent,
  fault: string,
): TypedInstrumentContent {
  return {
    ...content,
    tableFaults: content.table ? [...content.tableFaults, fault] : [],
    instructions: content.instructions.map((instruction) => ({
      ...instruction,
      edits: null,
    })),
  }
}

function readLastDay(text: string): IsoDate | null {
  const [lastDay] = findDates(LAST_DAY.exec(text)?.[1] ?? '')
  const [firstExcludedDay] = findDates(FIRST_EXCLUDED_DAY.exec(text)?.[1] ?? '')
  return (
    lastDay?.date ??
    (firstExcludedDay ? shiftDate(firstExcludedDay.date, -1) : null)
  )
}
