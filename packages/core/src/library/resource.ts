import type { IsoDate } from '../format/dates.ts'

export const RESOURCE_TYPES = [
  'act_section',
  'rule',
  'rate_entry',
  'hsn_sac',
  'case_law',
  'notification',
  'circular',
  'order',
  'faq',
  'news',
] as const
export type ResourceType = (typeof RESOURCE_TYPES)[number]

export const RESOURCE_STATUSES = [
  'draft',
  'in_force',
  'amended',
  'superseded',
  'withdrawn',
] as const
export type ResourceStatus = (typeof RESOURCE_STATUSES)[number]

/**
 * The status that screens show. It refines `status` wherever "in force" would
 * claim more than the library knows: `unverified` for a record whose text is not
 * held, and `dated` for an FAQ, case or news item, which speaks as of its date.
 */
export type DisplayStatus =
  | ResourceStatus
  | 'omitted'
  | 'not_in_force'
  | 'ended'
  | 'unverified'
  | 'dated'
  | 'reversed'
  | 'modified'
  | 'remanded'

export const NOTIFICATION_SERIES = [
  'central-tax',
  'central-tax-rate',
  'integrated-tax',
  'integrated-tax-rate',
  'union-territory-tax',
  'union-territory-tax-rate',
  'compensation-cess',
  'compensation-cess-rate',
] as const
export type NotificationSeries = (typeof NOTIFICATION_SERIES)[number]

export const CIRCULAR_SERIES = ['cgst', 'igst', 'cess'] as const
export type CircularSeries = (typeof CIRCULAR_SERIES)[number]

export const PAGE_SIZE = 20

/** The fields of a resource row, in every list. */
export interface ResourceSummary {
  id: string
  path: string
  type: ResourceType
  /** As cited: "Section 16", "Rule 86B", "9/2025-Central Tax (Rate)", "183/15/2022-GST", "0406". */
  number: string | null
  title: string
  issuedOn: IsoDate | null
  issuer: string | null
  status: ResourceStatus
  displayStatus: DisplayStatus
}

export interface Page<TItem> {
  items: Array<TItem>
  totalCount: number
  /** Pages are numbered from 1. */
  nextPage: number | null
}
