import type { ResourceType } from '@kardhara/core/library/resource.ts'

export function isTariffType(type: ResourceType): boolean {
  return type === 'hsn_sac' || type === 'rate_entry'
}

/** Returns the path of the four-digit heading that the code at `path` is, or lies under. */
export function getHeadingPath(path: string): string | undefined {
  return /^\/codes\/\d{4}/.exec(path)?.[0]
}

/** Lists the subheading and heading above the code at `path`, nearest first. */
export function listCodeAncestors(path: string): Array<string> {
  const subheadingPath = /^\/codes\/\d{6}/.exec(path)?.[0]
  return [subheadingPath, getHeadingPath(path)].flatMap((ancestor) =>
    ancestor && ancestor !== path ? ancestor : [],
  )
}
