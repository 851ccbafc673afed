import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const EXCLUDED_GOODS =
  /[[(](?:other than|except|excluding)[^\])]*|\nExplanation[^]*/gi
const WHOLE_HEADING = /^all (?:goods|services)\b/i
const HEADING_BONUS = 0.25

const termsByVersion = new WeakMap<RateVersion, Set<string>>()

function getTerms(version: RateVersion): Set<string> {
  const terms =
    termsByVersion.get(version) ??
    new Set(extractTerms(version.description.replace(EXCLUDED_GOODS, ' ')))
  termsByVersion.set(version, terms)
  return terms
}

/** Returns the cosine similarity, from 0 to 1, of `terms` and the goods or services that the entry names. */
export function measureFit(
  version: RateVersion,
  terms: ReadonlySet<string>,
): number {
  const entryTerms = getTerms(version)
  const sharedCount = [...terms].filter((term) => entryTerms.has(term)).length
  return sharedCount / (Math.sqrt(terms.size * entryTerms.size) || 1)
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
      const namesHeading = version.codes.some((code) => code.length > 2)
      return { version, score: fit + (namesHeading ? HEADING_BONUS : 0) }
    })
    .sort((a, b) => b.score - a.score)
    .map(({ version }) => version)
}
