import { getQualifiedKey, listChangedFields } from './entry-comparison.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const SUBHEADING_LENGTH = 6

/**
 * Keeps an entry findable under a tariff item that was split into new items.
 * Invoices and the code list go on using the former item, which would otherwise
 * be answered only by the other entries of its heading, at other rates.
 * `versions` must be oldest first within an entry.
 */
export function addFormerCodes<TVersion extends RateVersion>(
  versions: ReadonlyArray<TVersion>,
): Array<TVersion> {
  const latestByKey = new Map<string, TVersion>()
  return versions.map((version) => {
    const key = getQualifiedKey(version)
    const previous = latestByKey.get(key)
    const formerCodes = previous ? listSplitItems(previous, version) : []
    const extended = { ...version, codes: [...version.codes, ...formerCodes] }
    latestByKey.set(key, extended)
    return extended
  })
}

/** Lists the items that `current` replaces with others of the same subheading, for the same goods. */
function listSplitItems(
  previous: RateVersion,
  current: RateVersion,
): Array<string> {
  const removedCodes = previous.codes.filter(
    (code) => !current.codes.includes(code),
  )
  // With an unchanged code cell, these come from an earlier split.
  if (previous.codeText === current.codeText) return removedCodes
  if (listChangedFields(previous, current).includes('description')) return []
  const splitSubheadings = current.codes
    .filter((code) => isTariffItem(code) && !previous.codes.includes(code))
    .map(getSubheading)
  return removedCodes.filter(
    (code) =>
      isTariffItem(code) && splitSubheadings.includes(getSubheading(code)),
  )
}

function isTariffItem(code: string): boolean {
  return code.length > SUBHEADING_LENGTH
}

function getSubheading(code: string): string {
  return code.slice(0, SUBHEADING_LENGTH)
}
