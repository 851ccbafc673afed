import type { CircularSeries, NotificationSeries } from '../library/resource.ts'
import type { StatutePath } from '../library/statutes.ts'

/** The suffixes of order numbers: "1/2017-Central Tax", "1/2017-GST". */
export const ORDER_SERIES = [
  'central-tax',
  'gst',
  'union-territory-tax',
  'integrated-tax',
] as const

/** Removal of Difficulties orders share those suffixes with the Board's orders, but are numbered apart. */
export const REMOVAL_ORDER_SERIES = 'removal-of-difficulties'
export type OrderSeries =
  (typeof ORDER_SERIES)[number] | typeof REMOVAL_ORDER_SERIES

/** Builds "/acts/cgst/74a" from "74A" or "74-A". */
export function buildProvisionPath(
  statutePath: StatutePath,
  number: string,
): string {
  const slug = number.toLowerCase().replace(/[^a-z0-9]/g, '')
  return `${statutePath}/${slug.replace(/^0+/, '')}`
}

/** The Compensation Act's only schedule has no `ordinal`. */
export function buildSchedulePath(
  statutePath: StatutePath,
  ordinal?: number,
): string {
  return `${statutePath}/schedule${ordinal ? `-${ordinal}` : ''}`
}

export function buildNotificationPath(
  series: NotificationSeries,
  year: number,
  number: number,
): string {
  return `/notifications/${series}/${year}/${number}`
}

export function buildCircularPath(
  series: CircularSeries,
  number: number,
): string {
  return `/circulars/${series}/${number}`
}

export function buildOrderPath(
  series: OrderSeries,
  year: number,
  number: number,
): string {
  return `/orders/${series}/${year}/${number}`
}

export function buildCodePath(code: string): string {
  return `/codes/${code.replace(/\D/g, '')}`
}

/** Builds the anchor "2-aa" from the clause reference "(2)(aa)". */
export function buildClauseAnchor(clauseRef: string): string {
  return (clauseRef.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-')
}

export function appendAnchor(path: string, anchor?: string | null): string {
  return anchor ? `${path}#${anchor}` : path
}

export function splitAnchor(address: string): {
  path: string
  anchor: string | null
} {
  const [path = '', anchor] = address.split('#')
  return { path, anchor: anchor || null }
}
