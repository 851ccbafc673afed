import { createHash } from 'node:crypto'
import { formatNotificationNumber } from '@kardhara/core/citations/series-names.ts'
import { NOTIFICATION_SERIES } from '@kardhara/core/library/resource.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { NotificationSeries } from '@kardhara/core/library/resource.ts'

export interface NotificationIdentity {
  series: NotificationSeries
  year: number
  number: number
}

/** Identifies a document that has no legible number. Layout and letter case do not change it. */
export function createTextDigest(text: string): string {
  return createHash('sha256')
    .update(text.toLowerCase().replace(/[^a-z0-9]/g, ''))
    .digest('hex')
    .slice(0, 8)
}

export function buildCorrigendumPath(
  targetPath: string,
  issuedOn: IsoDate,
): string {
  return `${targetPath}/corrigendum-${issuedOn}`
}

export function parseNotificationPath(
  path: string,
): NotificationIdentity | undefined {
  const [, root, seriesName, year, number] = path.split('/')
  const series = NOTIFICATION_SERIES.find((each) => each === seriesName)
  return root === 'notifications' && series
    ? { series, year: Number(year), number: Number(number) }
    : undefined
}

export function formatIdentity({
  series,
  year,
  number,
}: NotificationIdentity): string {
  return formatNotificationNumber(series, year, number)
}

export function formatCorrigendumNumber(targetNumber: string): string {
  return `${targetNumber} (Corrigendum)`
}
