import { matchAt } from './match-at.ts'
import type { NotificationSeries } from '../library/resource.ts'

const TAX_NAMES = [
  ['central-tax', String.raw`central\s*-?tax(?:es)?|cgst|c\.?\s?t\.?`],
  ['integrated-tax', String.raw`inter?grated\s*-?tax|igst|i\.?\s?t\.?`],
  [
    'union-territory-tax',
    String.raw`union\s*ter+itory(?:\s*tax)?|utgst|u\.?t\.?\s?(?:tax|t\.?)?`,
  ],
  [
    'compensation-cess',
    String.raw`(?:comp(?:ensation|\.)?\s*)?cess|cc|goods\s?and\s?services\s?tax\s?\(?compensation\)?`,
  ],
] as const

const RATE_SUFFIX = String.raw`[\s,–-]{0,3}[([]\s?r(?:ates?)?\.?\s?[)\]]|[\s-]?rate|r`

const SERIES_PATTERN = new RegExp(
  `(?:${TAX_NAMES.map(([, name]) => `(${name})`).join('|')})(${RATE_SUFFIX})?(?:(?<![a-z])|(?![a-z])|(?=dated))`,
  'iy',
)

/** Reads a series name such as "Central Tax (Rate)" or "CT(R)" at `index`. */
export function readSeries(
  text: string,
  index: number,
): { series: NotificationSeries; end: number } | undefined {
  const match = matchAt(SERIES_PATTERN, text, index)
  const tax = TAX_NAMES.find((_, taxIndex) => match?.[taxIndex + 1])?.[0]
  if (!match || !tax) return undefined
  return {
    series: match[TAX_NAMES.length + 1] ? `${tax}-rate` : tax,
    end: index + match[0].length,
  }
}

export function parseSeries(name: string): NotificationSeries | undefined {
  return readSeries(name.trim(), 0)?.series
}

export const SERIES_NAMES: Record<NotificationSeries, string> = {
  'central-tax': 'Central Tax',
  'central-tax-rate': 'Central Tax (Rate)',
  'integrated-tax': 'Integrated Tax',
  'integrated-tax-rate': 'Integrated Tax (Rate)',
  'union-territory-tax': 'Union Territory Tax',
  'union-territory-tax-rate': 'Union Territory Tax (Rate)',
  'compensation-cess': 'Compensation Cess',
  'compensation-cess-rate': 'Compensation Cess (Rate)',
}

/** Formats a notification's number as cited: "9/2025-Central Tax (Rate)". */
export function formatNotificationNumber(
  series: NotificationSeries,
  year: number,
  number: number,
): string {
  return `${number}/${year}-${SERIES_NAMES[series]}`
}
