import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import {
  getLeadingTerms,
  leadsWith,
  measureFit,
  namesHeading,
} from './entry-ranking.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { listQueryWords } from './product-naming.ts'
import { buildAnswer } from './rate-answer.ts'
import { toCodeSummary } from './rate-lookup-service.ts'
import { getRateSnapshot, listCodeVersions } from './rate-snapshot-service.ts'
import {
  collectCandidates,
  extractPhraseTerms,
  getSearchSubject,
  isConcession,
  scoreWording,
} from './search-scoring.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  CodeSummary,
  RateSearch,
} from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const MAX_CODE_COUNT = 8
const MAX_MATCH_COUNT = 8
const MAX_COMPANION_COUNT = 6
const MAX_OTHER_RATE_COUNT = 2
/** Entries this far below the best are dropped. */
const SCORE_WINDOW = 0.4

/** Returns the entries that fit plain words, best first. `on` defaults to today in India. */
export async function searchRates(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'embedder'>,
  {
    query,
    on = getIndianDate(dependencies.clock.now()),
  }: { query: string; on?: IsoDate },
): Promise<RateSearch> {
  const subject = getSearchSubject(query)
  const [snapshot, { matches, analysis }] = await Promise.all([
    getRateSnapshot(dependencies.database),
    retrieveResources(dependencies, {
      query: subject,
      types: ['rate_entry', 'hsn_sac'],
    }),
  ])
  const correctedSubject = analysis.correctedQuery ?? subject
  const terms = new Set(extractTerms(correctedSubject))
  const codeMatches = matches
    .filter(({ resource }) => resource.type === 'hsn_sac')
    .filter(
      ({ resource }, index, all) =>
        all.findIndex((other) => other.resource.title === resource.title) ===
        index,
    )
    .slice(0, MAX_CODE_COUNT)

  const relevances = collectCandidates(snapshot, matches, codeMatches, on)
  const codes = codeMatches.map(({ resource }) => toCodeSummary(resource))
  const wordingQuery = {
    query,
    terms,
    phraseTerms: extractPhraseTerms(correctedSubject),
    words: listQueryWords(correctedSubject),
    codes,
    headings: await findHeadings(dependencies.database, [...relevances.keys()]),
  }
  const scores = new Map(
    [...relevances].map(([version, relevance]) => [
      version,
      relevance + scoreWording(version, wordingQuery),
    ]),
  )
  const getScore = (version: RateVersion) =>
    scores.get(version) ?? scoreWording(version, wordingQuery)
  const rank = (versions: Iterable<RateVersion>) =>
    [...versions].sort((a, b) => getScore(b) - getScore(a))
  const ranked = rank(relevances.keys())
  const best = ranked.find(({ levy }) => levy === 'gst')
  const matched = ranked
    .filter(
      (version) => !best || getScore(best) - getScore(version) <= SCORE_WINDOW,
    )
    .slice(0, MAX_MATCH_COUNT)

  const bestCode = best && selectCode(best, codes)
  const timeline = bestCode ? listCodeVersions(snapshot, bestCode) : []
  const companions =
    best && bestCode
      ? selectNamedVersions(timeline, bestCode, on).filter((version) =>
          isCompanion(version, best, bestCode, terms),
        )
      : []
  // The same goods under a price or packaging test must stand beside the best entry: 5% shoes beside 18% shoes.
  const alternatives = companions.filter(
    (version) =>
      version.kind === 'hsn' && version.condition && !isConcession(version),
  )
  // "Pesticides" must not show only the rate for bio-pesticides, however much better that entry's words fit.
  const otherRateEntries = rank(
    best && bestCode
      ? listOtherRates(snapshot, best, bestCode.slice(0, 4), on)
      : [],
  )
    .filter(
      (version, index, all) =>
        all.findIndex(({ ratePct }) => ratePct === version.ratePct) === index,
    )
    .slice(0, MAX_OTHER_RATE_COUNT)
  const otherCompanions = rank(
    companions.filter((version) => !matched.includes(version)),
  ).slice(0, MAX_COMPANION_COUNT)
  const versions = [
    ...new Set([
      ...(best ? [best] : []),
      ...alternatives,
      ...otherRateEntries,
      ...matched,
      ...otherCompanions,
    ]),
  ]
  return {
    codes,
    ...buildAnswer(
      snapshot,
      on,
      {
        kinds: versions.map(({ kind }) => kind),
        codes: versions.flatMap((version) => version.codes),
        versions,
      },
      timeline,
    ),
  }
}

async function findHeadings(
  database: Database,
  versions: Array<RateVersion>,
): Promise<Array<CodeSummary>> {
  const headings = new Set(
    versions.flatMap(({ codes }) => codes.map((code) => code.slice(0, 4))),
  )
  const records = await findSummariesByPaths(
    database,
    [...headings].map(buildCodePath),
  )
  return records.map(toCodeSummary)
}

/** Returns the best of `matchedCodes` under `version`, or else its own first code. */
function selectCode(
  { codes }: RateVersion,
  matchedCodes: Array<CodeSummary>,
): string | undefined {
  return (
    matchedCodes.find(({ code }) =>
      codes.some((named) => code.startsWith(named)),
    )?.code ?? codes[0]
  )
}

/** Lists the entries of `heading` that have another rate than `best`. */
function listOtherRates(
  snapshot: RateSnapshot,
  best: RateVersion,
  heading: string,
  on: IsoDate,
): Array<RateVersion> {
  if (heading.length < 4 || best.treatment === 'outside') return []
  return selectNamedVersions(
    listCodeVersions(snapshot, heading),
    heading,
    on,
  ).filter(
    (version) =>
      version.levy === 'gst' &&
      version.ratePct !== best.ratePct &&
      version.codes.some((code) => code.startsWith(heading)) &&
      !isConcession(version),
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
