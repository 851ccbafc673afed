import {
  buildCircularPath,
  buildCodePath,
  buildNotificationPath,
  buildProvisionPath,
} from '../citations/paths.ts'
import { createSlug } from '../format/slug.ts'
import { CIRCULAR_SERIES, NOTIFICATION_SERIES } from '../library/resource.ts'
import type { ResourceType } from '../library/resource.ts'
import type { StatutePath } from '../library/statutes.ts'

export interface ResourceIdentity {
  type: ResourceType
  number: string
  title: string
  issuedOn: string
  series: string
  statutePath: StatutePath
}

const MAX_SLUG_WORD_COUNT = 12

function buildSlugPath(
  prefix: string,
  ...parts: Array<string>
): string | undefined {
  const slugs = parts.map((part) =>
    createSlug(part, MAX_SLUG_WORD_COUNT).slice(0, 120),
  )
  return slugs.at(-1)
    ? `${prefix}/${slugs.filter(Boolean).join('-')}`
    : undefined
}

/** Derives the permanent path of a resource that an editor creates. Returns undefined if its number cannot be read. */
export function deriveResourcePath({
  type,
  number,
  title,
  issuedOn,
  series,
  statutePath,
}: ResourceIdentity): string | undefined {
  switch (type) {
    case 'act_section':
    case 'rule': {
      const provisionNumber =
        /^(?:section|rule)? ?(\d{1,3}-?[a-z]{0,3})$/i.exec(number)?.[1]
      return provisionNumber && buildProvisionPath(statutePath, provisionNumber)
    }
    case 'notification': {
      const notificationSeries = NOTIFICATION_SERIES.find(
        (name) => name === series,
      )
      const [, serial, year] = /^(\d{1,3}) ?\/ ?(20\d\d)\b/.exec(number) ?? []
      return (
        notificationSeries &&
        serial &&
        buildNotificationPath(notificationSeries, Number(year), Number(serial))
      )
    }
    case 'circular': {
      const circularSeries = CIRCULAR_SERIES.find((name) => name === series)
      const serial = /^\d{1,4}\b/.exec(number)?.[0]
      return (
        circularSeries &&
        serial &&
        buildCircularPath(circularSeries, Number(serial))
      )
    }
    case 'hsn_sac':
      return /^\d{2,8}$/.test(number.replace(/[ .]/g, ''))
        ? buildCodePath(number)
        : undefined
    case 'order':
      return buildSlugPath('/orders', number || title)
    case 'case_law':
      return buildSlugPath('/cases', issuedOn, title)
    case 'news':
      return buildSlugPath('/news', issuedOn, title)
    case 'faq':
      return buildSlugPath('/faqs', title)
    case 'rate_entry':
      return undefined
  }
}
