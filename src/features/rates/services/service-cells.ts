import { Decimal } from 'decimal.js'
import { formatPassage, isParagraphSerial } from './service-table.ts'
import type {
  CodeCoverage,
  RateEntry,
} from '@kardhara/core/rates/rate-version.ts'
import type { ServiceRow, ServiceTable } from './service-table.ts'

export type ServiceRate = Pick<RateEntry, 'treatment' | 'ratePct' | 'rateText'>

/** Section 9(1) of the CGST Act caps central tax at this rate, so a higher figure is a misreading. */
const MAX_CENTRAL_RATE_PCT = 20

/** Reads a rate cell, which prints central tax, as total GST. Returns undefined if it is not a rate. */
export function parseServiceRate(text: string): ServiceRate | undefined {
  if (/^nil\.?$/i.test(text))
    return { treatment: 'exempt', ratePct: null, rateText: null }
  if (/\brate of central tax\b/i.test(text))
    return { treatment: 'refers', ratePct: null, rateText: text }

  const figure = /^(\d{1,2}(?:\.\d{1,3})?) ?%?$/.exec(text)?.[1]
  if (!figure || new Decimal(figure).greaterThan(MAX_CENTRAL_RATE_PCT))
    return undefined
  return {
    treatment: 'taxable',
    ratePct: new Decimal(figure).times(2).toString(),
    rateText: null,
  }
}

/** Reads "Heading 9971 or Heading 9991", "Chapter 99" or "… or any other Heading of Section 9". */
export function parseServiceCodes(text: string): CodeCoverage | undefined {
  const codes = [...(text.match(/(?<!\d)99\d{2,4}(?!\d)/g) ?? [])]
  const coversAnyService = /chapter ?99(?!\d)|any other/i.test(text)
  if (codes.length === 0 && !coversAnyService) return undefined
  return {
    codes,
    excludedCodes: [],
    codeScope: coversAnyService ? 'any' : 'listed',
  }
}

/** Describes why `row` cannot stand in a table, if it cannot. */
export function findRowFault(
  { serial, cells }: ServiceRow,
  levy: ServiceTable['levy'],
): string | undefined {
  if (isParagraphSerial(serial)) return undefined
  if (!/^\d{1,3}[A-Z]{0,3}$/.test(serial))
    return `"${serial}" is not a serial number.`
  if (formatPassage(cells.description) === '')
    return `Entry ${serial} has no description.`
  if (levy === 'reverse_charge') return undefined

  const codeText = formatPassage(cells.code)
  if (!parseServiceCodes(codeText))
    return `Entry ${serial}: "${codeText}" names no service code.`
  const rateText = formatPassage(cells.rate)
  return parseServiceRate(rateText)
    ? undefined
    : `Entry ${serial}: "${rateText}" is not a rate.`
}
