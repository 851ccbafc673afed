import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import {
  excludesTerms,
  getLeadingTerms,
  isAbout,
  leadsWith,
  measureFit,
  namesHeading,
} from './entry-ranking.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { buildAnswer } from './rate-answer.ts'
import { toCodeSummary } from './rate-lookup-service.ts'
import { getRateSnapshot, listCodeVersions } from './rate-snapshot-service.ts'
import { getServicePrecedence } from './services/service-precedence.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateSearch } from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ResourceMatch } from '#/features/search/resource-matches.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const MAX_CODE_COUNT = 8
const MAX_MATCH_COUNT = 8
const MAX_COMPANION_COUNT = 6
/** Entries this far below the best are dropped. */
const SCORE_WINDOW = 0.4
const WEIGHTS = {
  throughCode: 0.95,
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

/** Returns the entries that fit plain words, best first. `on` defaults to today in India. */
export async function searchRates(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'embedder'>,
  {
    query,
    on = getIndianDate(dependencies.clock.now()),
  }: { query: string; on?: IsoDate },
): Promise<RateSearch> {
  // Packaging chooses between the entries for some goods. As a search word it would find loose-leaf binders.
  const subject =
    query
      .replace(UNPACKAGED, '')
      .replace(PACKAGED, '')
      .replace(QUESTION_WORDS, '')
      .trim() || query
  const [snapshot, { matches, analysis }] = await Promise.all([
    getRateSnapshot(dependencies.database),
    retrieveResources(dependencies, {
      query: subject,
      types: ['rate_entry', 'hsn_sac'],
    }),
  ])
  const terms = new Set(extractTerms(analysis.correctedQuery ?? subject))
  const codeMatches = matches
    .filter(({ resource }) => resource.type === 'hsn_sac')
    .slice(0, MAX_CODE_COUNT)

  const relevances = collectCandidates(snapshot, matches, codeMatches, on)
  const topCode = codeMatches[0]?.resource.number ?? ''
  const getScore = (version: RateVersion) =>
    (relevances.get(version) ?? 0) +
    scoreWording(version, terms, query) +
    (topCode.length > 4
      ? WEIGHTS.precedence * getServicePrecedence(version, topCode)
      : 0)
  const rank = (versions: Iterable<RateVersion>) =>
    [...versions].sort((a, b) => getScore(b) - getScore(a))
  const ranked = rank(relevances.keys())
  const best = ranked.find(({ levy }) => levy === 'gst')
  const matched = ranked
    .filter(
      (version) => !best || getScore(best) - getScore(version) <= SCORE_WINDOW,
    )
    .slice(0, MAX_MATCH_COUNT)

  const bestCode = best && selectCode(best, codeMatches)
  const timeline = bestCode ? listCodeVersions(snapshot, bestCode) : []
  const companions =
    best && bestCode
      ? selectNamedVersions(timeline, bestCode, on).filter((version) =>
          isCompanion(version, best, bestCode, terms),
        )
      : []
  const versions = rank(
    new Set([
      ...matched,
      ...rank(companions.filter((version) => !matched.includes(version))).slice(
        0,
        MAX_COMPANION_COUNT,
      ),
    ]),
  )
  return {
    codes: codeMatches.map(({ resource }) => toCodeSummary(resource)),
    ...buildAnswer(
      snapshot,
      on,
      {
        kinds: versions.map(({ kind }) => kind),
        codes: versions.flatMap(({ codes }) => codes),
        versions,
      },
      timeline,
    ),
  }
}

/** Gives each entry that matched, or that covers a code that matched, its share of the top search score. */
function collectCandidates(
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
  return relevances
}

function scoreWording(
  version: RateVersion,
  terms: ReadonlySet<string>,
  query: string,
): number {
  const { description, notes } = version
  const isUnpackagedEntry = UNPACKAGED_ENTRY.test(description)
  const fitsPackaging = UNPACKAGED.test(query)
    ? isUnpackagedEntry
    : PACKAGED.test(query) &&
      !isUnpackagedEntry &&
      /pre-?packaged|unit container/.test(description)
  // A concession for handicrafts or used vehicles leads only when the query asks for one.
  const isConcession =
    notes.some(({ label }) => /^(?:Handicraft|Margin)/.test(label)) &&
    !/hand|used|old/i.test(query)
  return (
    WEIGHTS.fit * measureFit(version, terms) +
    WEIGHTS.leadingWord * Number(leadsWith(version, terms)) +
    WEIGHTS.subject * Number(isAbout(version, terms)) +
    WEIGHTS.packaging * Number(fitsPackaging) +
    WEIGHTS.exclusion * Number(excludesTerms(version, terms)) +
    WEIGHTS.concession * Number(isConcession)
  )
}

/** Returns the best matching code under `version`, or else its own first code. */
function selectCode(
  { codes }: RateVersion,
  codeMatches: Array<ResourceMatch>,
): string | undefined {
  const matchedCodes = codeMatches.map(
    ({ resource }) => toCodeSummary(resource).code,
  )
  return (
    matchedCodes.find((code) =>
      codes.some((named) => code.startsWith(named)),
    ) ?? codes[0]
  )
}

/** True for the cess on the best entry's goods, and for the same goods under another condition. */
function isCompanion(
  version: RateVersion,
  best: RateVersion,
  code: string,
  terms: ReadonlySet<string>,
): boolean {
  if (leadsWith(version, getLeadingTerms(best))) return true
  const coversCode =
    namesHeading(version) &&
    version.codes.some((named) => code.startsWith(named))
  return (
    version.levy === 'cess' && (coversCode || measureFit(version, terms) > 0)
  )
}
