import type { IsoDate } from '../format/dates.ts'

export const GST_START_DATE: IsoDate = '2017-07-01'

export const CODE_KINDS = ['hsn', 'sac'] as const
export type CodeKind = (typeof CODE_KINDS)[number]

export const TREATMENTS = ['taxable', 'exempt', 'outside', 'refers'] as const
export type Treatment = (typeof TREATMENTS)[number]

/** A `reverse_charge` entry says who pays, and holds no rate. */
export const LEVIES = ['gst', 'cess', 'reverse_charge'] as const
export type Levy = (typeof LEVIES)[number]

/**
 * What an entry covers beyond its `codes`: nothing (`listed`), every code of its
 * kind (`any`: "any Chapter", "Chapter 99"), or whatever no other entry names (`residual`).
 */
export const CODE_SCOPES = ['listed', 'any', 'residual'] as const
export type CodeScope = (typeof CODE_SCOPES)[number]

export interface CodeCoverage {
  /** Digits only, from 2 to 8 of them. Each covers the codes below it. */
  codes: Array<string>
  excludedCodes: Array<string>
  codeScope: CodeScope
}

/** A definition, list or explanation that an entry depends on. */
export interface EntryNote {
  label: string
  text: string
}

/** One entry of a rate table as it reads at some time. */
export interface RateEntry extends CodeCoverage {
  kind: CodeKind
  levy: Levy
  /** A Roman numeral, where the table has schedules. */
  schedule: string | null
  serial: string | null
  /** "(iii)(b)". */
  item: string | null
  /** Separates alternative rates of one item. Otherwise 0. */
  optionIndex: number
  /** The code cell as printed: "2403 (other than 2403 19 21)". */
  codeText: string
  description: string
  condition: string | null
  notes: Array<EntryNote>
  treatment: Treatment
  /** Total GST, or a cess that is a plain percentage. Null unless `taxable`. */
  ratePct: string | null
  /** The rate cell's words, for every cess and for `refers`. */
  rateText: string | null
}

/** Both ends are inclusive. */
export interface Period {
  effectiveFrom: IsoDate
  effectiveTo: IsoDate | null
}

export interface RateVersion extends RateEntry, Period {
  id: string
  /** The notification that set this version; for goods outside GST, section 9 of the CGST Act. */
  sourcePath: string
  /** "9/2025-Central Tax (Rate)". */
  sourceLabel: string
  /** The notification whose table holds the entry. */
  principalPath: string
  principalLabel: string
  origin: 'replay' | 'editor' | 'statute'
}

export function isInEffect(period: Period, date: IsoDate): boolean {
  return (
    period.effectiveFrom <= date &&
    (period.effectiveTo === null || date <= period.effectiveTo)
  )
}
