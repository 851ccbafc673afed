import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { findTopics } from '#/features/search/topics.ts'
import {
  excludesTerms,
  leadsWith,
  measureBreadth,
  measureFit,
  namesHeading,
} from './entry-ranking.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { listWordTerms, measureNaming, measureShare } from './product-naming.ts'
import { toCodeSummary } from './rate-lookup-service.ts'
import { listCodeVersions } from './rate-snapshot-service.ts'
import {
  getServicePrecedence,
  isCommonService,
} from './services/service-precedence.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { ResourceMatch } from '#/features/search/resource-matches.ts'
import type { WordTerms } from './product-naming.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const TOP_CODE_COUNT = 3
const WEIGHTS = {
  throughCode: 0.95,
  matchingCode: 0.1,
  phrase: 0.4,
  precedence: 0.3,
  fit: 0.15,
  leadingWord: 0.05,
  naming: 0.5,
  everydayName: 0.35,
  breadth: 0.2,
  excludedCode: -0.2,
  narrowExemption: -0.2,
  size: 0.9,
  packaging: 0.15,
  exclusion: -0.5,
  concession: -0.12,
}

const UNPACKAGED = /\b(?:loose(?![ -]leaf)|un-?(?:branded|packed|packaged))\b/i
const PACKAGED = /\b(?:(?:pre-? ?)?pack(?:ag)?ed(?: and labell?ed)?|branded)\b/i
const SMALL = /\b(?:small|cheap|budget) /i
const LARGE = /\b(?:large|big|luxury|expensive) /i
const QUESTION_WORDS = /\b(?:what is|(?:c|s|i)?gst|tax|rates?|hsn|sac|code)\b/gi
const UNPACKAGED_ENTRY =
  /other than (?:those )?(?:pre-?packaged|put up in unit)/i
const UPPER_LIMIT =
  /^.*\b(?:capacity|value)\b.{0,50}?\b(?:not exceeding|less than or equal)/i
const LOWER_LIMIT = /\b(?:capacity|value) exceeding/i

/** Packaging and size choose between the entries for some goods. As a search word, "loose" would find loose-leaf binders. */
export function getSearchSubject(query: string): string {
  return (
    query
      .replace(UNPACKAGED, '')
      .replace(PACKAGED, '')
      .replace(QUESTION_WORDS, '')
      .replace(SMALL, '')
      .replace(LARGE, '')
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
  words: ReadonlyArray<WordTerms>
  /** The codes that match the words, best first. */
  codes: ReadonlyArray<CodeSummary>
  /** The headings that the candidate entries name. */
  headings: ReadonlyArray<CodeSummary>
}

/** Returns the concepts that only the words together name: "electric car" is more than its two words. */
export function extractPhraseTerms(text: string): Set<string> {
  const wordTerms = new Set(text.split(' ').flatMap(extractTerms))
  return new Set(extractTerms(text).filter((term) => !wordTerms.has(term)))
}

export function scoreWording(
  version: RateVersion,
  wordingQuery: WordingQuery,
): number {
  const { query, terms, phraseTerms, words } = wordingQuery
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
  const fitsSize = SMALL.test(query)
    ? UPPER_LIMIT.test(description)
    : LARGE.test(query) && LOWER_LIMIT.test(description)
  return (
    WEIGHTS.fit * measureFit(version, terms) +
    WEIGHTS.leadingWord * Number(leadsWith(version, terms)) +
    WEIGHTS.phrase * Number(leadsWith(version, phraseTerms)) +
    WEIGHTS.naming * measureNaming(description, words) +
    WEIGHTS.size * Number(fitsSize) +
    WEIGHTS.packaging * Number(fitsPackaging) +
    WEIGHTS.exclusion * Number(excludesTerms(version, terms)) +
    WEIGHTS.concession * Number(isUnaskedConcession) +
    scoreHeadings(version, wordingQuery) +
    scoreMatchedCode(version, wordingQuery)
  )
}

/** Favours the heading that people call by these words and, for goods, that heading's general entry. */
function scoreHeadings(
  version: RateVersion,
  { headings, words, terms }: WordingQuery,
): number {
  const isNamed = measureFit(version, terms) > 0
  const scores = headings
    .filter(({ code }) => namesCode(version, code))
    // A chapter-wide entry is mostly for one product, so it shares in a heading only by naming the query.
    .filter(({ code }) => (namesHeading(version) ? code.length > 2 : isNamed))
    .map(({ path, description }) => {
      const everydayNames = findTopics(path)
        .flatMap(({ phrases }) => phrases)
        .join('; ')
      const breadth =
        version.kind === 'hsn' ? measureBreadth(version, description) : 0
      return (
        WEIGHTS.everydayName * measureNaming(everydayNames, words) +
        WEIGHTS.breadth * breadth
      )
    })
  return Math.max(0, ...scores)
}

/** Weighs the entry against the best matching code that it covers. */
function scoreMatchedCode(
  version: RateVersion,
  { codes, words }: WordingQuery,
): number {
  const coveredCodes = codes
    .slice(0, TOP_CODE_COUNT)
    .filter(({ code }) => namesCode(version, code))
  const match =
    coveredCodes.find(({ code }) => code.length > 4) ?? coveredCodes[0]
  if (version.kind === 'hsn') {
    const codeTerms = new Set(extractTerms(match?.description ?? ''))
    return WEIGHTS.excludedCode * Number(excludesTerms(version, codeTerms))
  }
  if (
    match &&
    isCommonService(version) &&
    measureShare(words, listWordTerms(version.description)) === 1
  )
    return WEIGHTS.precedence
  const precedence = match ? getServicePrecedence(version, match.code) : 0
  // Most exemptions are for one scheme or supplier, and their long wording matches by chance.
  return precedence === 0 && version.treatment === 'exempt'
    ? WEIGHTS.narrowExemption
    : WEIGHTS.precedence * precedence
}
