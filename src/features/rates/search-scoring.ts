import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import {
  excludesTerms,
  isAbout,
  leadsWith,
  measureFit,
  namesHeading,
} from './entry-ranking.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { toCodeSummary } from './rate-lookup-service.ts'
import { listCodeVersions } from './rate-snapshot-service.ts'
import { getServicePrecedence } from './services/service-precedence.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { ResourceMatch } from '#/features/search/resource-matches.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const TOP_CODE_COUNT = 3
const WEIGHTS = {
  throughCode: 0.95,
  matchingCode: 0.1,
  phrase: 0.4,
  precedence: 0.3,
  fit: 0.3,
  leadingWord: 0.1,
  subject: 0.15,
  packaging: 0.15,
  exclusion: -0.5,
  concession: -0.12,
}

const UNPACKAGED = /\b(?:loose(?![ -]leaf)|un-?(?:branded|packed|packaged))\b/i
const PACKAGED = /\b(?:(?:pre-? ?)?pack(?:ag)?ed(?: and labell?ed)?|branded)\b/i
const QUESTION_WORDS = /\b(?:what is|(?:c|s|i)?gst|tax|rates?|hsn|sac|code)\b/gi
const UNPACKAGED_ENTRY =
  /other than (?:those )?(?:pre-?packaged|put up in unit)/i

/** Packaging chooses between the entries for some goods. As a search word, "loose" would find loose-leaf binders. */
export function getSearchSubject(query: string): string {
  return (
    query
      .replace(UNPACKAGED, '')
      .replace(PACKAGED, '')
      .replace(QUESTION_WORDS, '')
      .trim() || query
  )
}

export function isConcession({ kind, notes, treatment }: RateVersion): boolean {
  return (
    (kind === 'hsn' && treatment === 'refers') ||
    notes.some(({ label }) => /^(?:Handicraft|Margin)/.test(label))
  )
}

/** Gives each entry that matched, or that covers a code that matched, its share of the top search score. */
export function collectCandidates(
  snapshot: RateSnapshot,
  matches: Array<ResourceMatch>,
  codeMatches: Array<ResourceMatch>,
  on: IsoDate,
): Map<RateVersion, number> {
  const relevances = new Map<RateVersion, number>()
  const addVersions = (versions: Array<RateVersion>, score: number) => {
    for (const version of versions) {
      relevances.set(
        version,
        Math.max(
          relevances.get(version) ?? 0,
          score / (matches[0]?.score ?? score),
        ),
      )
    }
  }
  for (const { resource, score } of matches) {
    const versions = snapshot.versionsByEntryPath.get(resource.path) ?? []
    addVersions(
      versions.filter(
        (version) =>
          isInEffect(version, on) &&
          version.codeScope !== 'residual' &&
          version.levy !== 'cess',
      ),
      score,
    )
  }
  for (const { resource, score } of codeMatches) {
    const { code } = toCodeSummary(resource)
    if (code.length < 4) continue
    const versions = selectNamedVersions(
      listCodeVersions(snapshot, code),
      code,
      on,
    ).filter(({ levy }) => levy === 'gst')
    // Most chapter-wide entries name one narrow product, so they count only where the heading has no entry.
    addVersions(
      versions.some(namesHeading) ? versions.filter(namesHeading) : versions,
      score * WEIGHTS.throughCode,
    )
  }
  // Agreement with the code list tells footwear from "Animal shoe nails".
  const topCodes = codeMatches
    .slice(0, TOP_CODE_COUNT)
    .map(({ resource }) => toCodeSummary(resource).code)
  for (const [version, relevance] of relevances) {
    if (topCodes.some((code) => namesCode(version, code)))
      relevances.set(version, relevance + WEIGHTS.matchingCode)
  }
  return relevances
}

export interface WordingQuery {
  query: string
  terms: ReadonlySet<string>
  phraseTerms: ReadonlySet<string>
  topCode: string
}

/** Returns the concepts that only the words together name: "electric car" is more than its two words. */
export function extractPhraseTerms(text: string): Set<string> {
  const wordTerms = new Set(text.split(' ').flatMap(extractTerms))
  return new Set(extractTerms(text).filter((term) => !wordTerms.has(term)))
}

export function scoreWording(
  version: RateVersion,
  { query, terms, phraseTerms, topCode }: WordingQuery,
): number {
  const { description } = version
  const isUnpackagedEntry = UNPACKAGED_ENTRY.test(description)
  const fitsPackaging = UNPACKAGED.test(query)
    ? isUnpackagedEntry
    : PACKAGED.test(query) &&
      !isUnpackagedEntry &&
      /pre-?packaged|unit container/.test(description)
  // A concession for handicrafts or used vehicles leads only when the query asks for one.
  const isUnaskedConcession =
    isConcession(version) && !/hand|used|old/i.test(query)
  return (
    WEIGHTS.fit * measureFit(version, terms) +
    WEIGHTS.leadingWord * Number(leadsWith(version, terms)) +
    WEIGHTS.phrase * Number(leadsWith(version, phraseTerms)) +
    WEIGHTS.subject * Number(isAbout(version, terms)) +
    WEIGHTS.packaging * Number(fitsPackaging) +
    WEIGHTS.exclusion * Number(excludesTerms(version, terms)) +
    WEIGHTS.concession * Number(isUnaskedConcession) +
    WEIGHTS.precedence *
      (topCode.length > 4 ? getServicePrecedence(version, topCode) : 0)
  )
}
