import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { appendAnchor, splitAnchor } from '@kardhara/core/citations/paths.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { listCitedResources } from './search-store.ts'
import { createSnippet } from './snippets.ts'
import { listCodeAncestors } from './tariff.ts'
import type {
  CitationCandidate,
  CitationQuery,
} from '@kardhara/core/citations/parse-citation-query.ts'
import type { SuggestInput } from '@kardhara/core/search/search-inputs.ts'
import type { SearchResult } from '@kardhara/core/search/search-results.ts'
import type { Database } from '#/db/database.ts'
import type { ResourceMatch } from './resource-matches.ts'

export interface ResolvedCitation {
  /** The published resources that the query may cite, likeliest first. */
  readings: Array<SearchResult>
  citations: Array<CitationCandidate>
  isCitationOnly: boolean
}

const MAX_CANDIDATE_COUNT = 16

/** Inside one Act or the Rules, "16(2)" alone cites a provision of that statute. */
function parseTypedCitation({
  query,
  within,
}: SuggestInput): CitationQuery | undefined {
  const statute = within && findStatute(within)
  const isBareNumber = /^\d{1,3}[a-z]?(?: ?\(\w{1,4}\)){0,4}$/i.test(query)
  const keyword = statute?.provisionType === 'rule' ? 'rule' : 'section'
  const citation = parseCitationQuery(
    statute && isBareNumber
      ? `${keyword} ${query} ${statute.shortTitle}`
      : query,
  )
  if (!citation?.candidates.length) return undefined
  const candidates = citation.candidates
    .flatMap((candidate) => [
      candidate,
      ...listCodeAncestors(candidate.path).map(splitAnchor),
    ])
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      ({ path }, index, all) =>
        all.findIndex((other) => other.path === path) === index,
    )
  return { ...citation, candidates }
}

/** The path without its statute or series, which the readings of one typed number have in common. */
function getNumberKey({ path }: SearchResult): string {
  return splitAnchor(path).path.replace(/^(\/\w+)\/[^/]+\//, '$1/')
}

function listReadings(
  result: SearchResult,
  results: ReadonlyArray<SearchResult>,
): Array<SearchResult> {
  return results.filter((other) => getNumberKey(other) === getNumberKey(result))
}

/** Reads the published resources among `candidates`, as results that open at the clause. */
export async function lookUpResources(
  database: Database,
  candidates: ReadonlyArray<CitationCandidate>,
  within: SuggestInput['within'],
): Promise<Array<SearchResult>> {
  if (candidates.length === 0) return []
  const rows = await listCitedResources(
    database,
    candidates.map(({ path }) => path),
    candidates.map(({ anchor }) => anchor),
  )
  const results = rows
    .filter(({ resource }) => !within || resource.path.startsWith(`${within}/`))
    .map(({ resource, openingText, clauseText, anchor: citedAnchor }) => {
      const anchor = clauseText === null ? null : citedAnchor
      return {
        ...resource,
        path: appendAnchor(resource.path, anchor),
        anchor,
        ...createSnippet(clauseText || openingText, []),
        titleHighlights: [],
        isCited: true,
      }
    })
  // "13(8)" can only mean the section 13 that has such a clause.
  return results.filter(
    (result) =>
      result.anchor !== null ||
      listReadings(result, results).every(({ anchor }) => anchor === null),
  )
}

export async function resolveCitation(
  database: Database,
  input: SuggestInput,
): Promise<ResolvedCitation> {
  const citation = parseTypedCitation(input)
  if (!citation) return { readings: [], citations: [], isCitationOnly: false }
  const held = await lookUpResources(
    database,
    citation.candidates,
    input.within,
  )
  const isCode = citation.kind === 'code'
  // A bare number that is no code is an amount or a year. A missing document may still be cited by others.
  const citations =
    held.length > 0 || isCode
      ? held.map(({ path }) => splitAnchor(path))
      : citation.candidates
  return {
    readings: (isCode ? held.slice(0, 1) : held).filter(
      ({ type }) => !input.type || type === input.type,
    ),
    citations,
    isCitationOnly: citation.remainder === '' && citations.length > 0,
  }
}

/** Where several Acts have the cited section, keeps the one that the query's other words match best. */
export function chooseStatutes(
  cited: ReadonlyArray<SearchResult>,
  matches: ReadonlyArray<ResourceMatch>,
): Array<SearchResult> {
  const getScore = ({ id }: SearchResult) =>
    matches.find(({ resource }) => resource.id === id)?.score ?? 0
  return cited.filter((result) => {
    const [best] = listReadings(result, cited).sort(
      (left, right) => getScore(right) - getScore(left),
    )
    return result.type !== 'act_section' || result === best
  })
}

/** Lists the documents that share a cited number. A bare section number is taken as the CGST Act's. */
export function listCitationChoices(
  cited: ReadonlyArray<SearchResult>,
): Array<SearchResult> {
  return cited.filter(
    (result) =>
      result.type !== 'act_section' && listReadings(result, cited).length > 1,
  )
}
