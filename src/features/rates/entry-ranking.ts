import { EXCLUSION } from '@kardhara/core/search/exclusions.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const WHOLE_HEADING = /^all (?:goods|services)\b/i
const LEADING_WORDS = /(?<=^|[;\n])(?:\W*\w+){1,3}/g
const PACKAGING = /pre-?packaged and labell?ed/gi
const HEADING_BONUS = 0.25

interface EntryTerms {
  named: Set<string>
  /** The opening words of each limb, which say what the goods are. */
  leading: Set<string>
  excluded: Set<string>
}

const termsByVersion = new WeakMap<RateVersion, EntryTerms>()

function getTerms(version: RateVersion): EntryTerms {
  const cachedTerms = termsByVersion.get(version)
  if (cachedTerms) return cachedTerms
  const description = version.description
    .replace(/\nExplanation[^]*/, '')
    .replace(/^\(\w+\)/gm, '')
  const namedText = description.replace(EXCLUSION, ' ').replace(PACKAGING, ' ')
  const terms = {
    named: new Set(extractTerms(namedText)),
    leading: new Set(namedText.match(LEADING_WORDS)?.flatMap(extractTerms)),
    excluded: new Set(description.match(EXCLUSION)?.flatMap(extractTerms)),
  }
  termsByVersion.set(version, terms)
  return terms
}

function countShared(
  first: ReadonlySet<string>,
  second: ReadonlySet<string>,
): number {
  return [...first].filter((term) => second.has(term)).length
}

/** Returns the cosine similarity, from 0 to 1, of `terms` and the goods or services that the entry names. */
export function measureFit(
  version: RateVersion,
  terms: ReadonlySet<string>,
): number {
  const { named } = getTerms(version)
  return countShared(terms, named) / (Math.sqrt(terms.size * named.size) || 1)
}

export function getLeadingTerms(version: RateVersion): ReadonlySet<string> {
  return getTerms(version).leading
}

/** Returns how much of a heading's `title` the entry restates: near 1 for the heading's general entry, near 0 for one narrow product. */
export function measureBreadth(version: RateVersion, title: string): number {
  const titleTerms = new Set(extractTerms(title.replace(EXCLUSION, ' ')))
  const { named, excluded } = getTerms(version)
  const coveredCount = WHOLE_HEADING.test(version.description)
    ? titleTerms.size - countShared(titleTerms, excluded)
    : countShared(titleTerms, named)
  return coveredCount / (titleTerms.size || 1)
}

export function leadsWith(
  version: RateVersion,
  terms: ReadonlySet<string>,
): boolean {
  return countShared(terms, getLeadingTerms(version)) > 0
}

/** True when the entry mentions `terms` mainly to leave them out: "Cheese, other than paneer". */
export function excludesTerms(
  version: RateVersion,
  terms: ReadonlySet<string>,
): boolean {
  const { named, excluded } = getTerms(version)
  return countShared(terms, excluded) > countShared(terms, named)
}

export function namesHeading({ codes }: RateVersion): boolean {
  return codes.some((code) => code.length > 2)
}

/** Orders versions by how well they fit a code's `description`. Ties keep table order. */
export function rankByDescription(
  versions: ReadonlyArray<RateVersion>,
  description: string,
): Array<RateVersion> {
  const terms = new Set(extractTerms(description))
  return versions
    .map((version) => {
      const fit = WHOLE_HEADING.test(version.description)
        ? 1
        : measureFit(version, terms)
      return {
        version,
        score: fit + (namesHeading(version) ? HEADING_BONUS : 0),
      }
    })
    .sort((a, b) => b.score - a.score)
    .map(({ version }) => version)
}
