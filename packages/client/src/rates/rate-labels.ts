import { formatDate } from '@kardhara/core/format/dates.ts'
import { Decimal } from 'decimal.js'
import type { Period, RateEntry } from '@kardhara/core/rates/rate-version.ts'
import type { TFunction } from 'i18next'

export type RatesTranslator = TFunction<'rates'>

/** Formats the headline: "5%", "0%", "Exempt", "Outside GST", or a cess in its own words. */
export function formatRate(
  t: RatesTranslator,
  { levy, treatment, ratePct, rateText }: RateEntry,
): string {
  if (levy === 'reverse_charge') return t('entry.recipientPays')
  if (levy === 'cess' && rateText) return rateText
  if (treatment !== 'taxable') return t(`entry.${treatment}`)
  return ratePct === null
    ? (rateText ?? '')
    : t('entry.percent', { value: new Decimal(ratePct).toString() })
}

/** Formats the line beside the headline, which for a percentage gives its two halves. */
export function formatRateDetail(
  t: RatesTranslator,
  { levy, treatment, ratePct, rateText }: RateEntry,
): string | null {
  if (levy !== 'gst') return null
  if (treatment === 'exempt' || treatment === 'outside')
    return t(`entry.${treatment}Detail`)
  return ratePct === null
    ? rateText
    : t('entry.halves', { half: new Decimal(ratePct).dividedBy(2).toString() })
}

/** Formats "Schedule I, S. No. 48" or "S. No. 9(iii)(b)". */
export function formatEntryNumber(
  t: RatesTranslator,
  { schedule, serial, item }: RateEntry,
): string {
  return [
    schedule && t('entry.schedule', { schedule }),
    serial && t('entry.serial', { serial: serial + (item ?? '') }),
  ]
    .filter(Boolean)
    .join(', ')
}

export function formatPeriod(
  t: RatesTranslator,
  { effectiveFrom, effectiveTo }: Period,
): string {
  const from = formatDate(effectiveFrom)
  return effectiveTo
    ? t('entry.period', { from, to: formatDate(effectiveTo) })
    : t('entry.since', { from })
}

/** Formats the code cell without the heading's title, which service tables print in brackets. */
export function formatEntryCodes({ kind, codeText }: RateEntry): string {
  if (!/\w/.test(codeText)) return ''
  return kind === 'sac' ? codeText.replace(/ \([A-Z].*/, '') : codeText
}
