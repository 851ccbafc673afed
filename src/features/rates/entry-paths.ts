import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'

/** Builds "/rates/central-tax-rate/2025/9/i-48", or "/rates/code/1006" for a version that comes from no entry. */
export function buildEntryPath({
  principalPath,
  schedule,
  serial,
  item,
  optionIndex,
  codes,
}: RateEntry & { principalPath: string }): string {
  if (serial === null) return `/rates/code/${codes[0]}`
  const option = optionIndex > 0 ? `option ${optionIndex + 1}` : ''
  const slug = [schedule, serial, item, option]
    .join(' ')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    ?.join('-')
  return `${principalPath.replace(/^\/\w+/, '/rates')}/${slug}`
}
