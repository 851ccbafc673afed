import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import {
  getLeadingTerms,
  leadsWith,
  measureFit,
  namesHeading,
} from './entry-ranking.ts'
import { selectNamedVersions } from './entry-selection.ts'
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
import type { RateSearch } from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ResourceMatch } from '#/features/search/resource-matches.ts'

const MAX_CODE_COUNT = 8
const MAX_MATCH_COUNT = 8
const MAX_COMPANION_COUNT = 6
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
  const terms = new Set(extractTerms(analysis.correctedQuery ?? subject))
  const phraseTerms = extractPhraseTerms(analysis.correctedQuery ?? subject)
  const codeMatches = matches
    .filter(({ resource }) => resource.type === 'hsn_sac')
    .filter(
      ({ resource }, index, all) =>
        all.findIndex((other) => other.resource.title === resource.title) ===
        index,
    )
    .slice(0, MAX_CODE_COUNT)

  const relevances = collectCandidates(snapshot, matches, codeMatches, on)
  const topCode = codeMatches[0]?.resource.number ?? ''
  const getScore = (version: RateVersion) =>
    (relevances.get(version) ?? 0) +
    scoreWording(version, { query, terms, phraseTerms, topCode })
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
  // The same goods under a price or packaging test must stand beside the best entry: 5% shoes beside 18% shoes.
  const alternatives = companions.filter(
    (version) =>
      version.kind === 'hsn' && version.condition && !isConcession(version),
  )
  const otherCompanions = rank(
    companions.filter((version) => !matched.includes(version)),
  ).slice(0, MAX_COMPANION_COUNT)
  const versions = [
    ...new Set([
      ...(best ? [best] : []),
      ...alternatives,
      ...matched,
      ...otherCompanions,
    ]),
  ]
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
