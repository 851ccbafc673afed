import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { appendAnchor, splitAnchor } from '@kardhara/core/citations/paths.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { listCitedResources } from './search-store.ts'
import { createSnippet } from './snippets.ts'
import type { CitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import type { SuggestInput } from '@kardhara/core/search/search-inputs.ts'
import type { SearchResult } from '@kardhara/core/search/search-results.ts'
import type { Database } from '#/db/database.ts'
import type { ResourceMatch } from './resource-matches.ts'

const MAX_CANDIDATE_COUNT = 16

/** Inside one Act or the Rules, "16(2)" alone cites a provision of that statute. */
export function parseTypedCitation({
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

/** Finds the published resources that `citation` may mean, likeliest first. */
export async function lookUpCitation(
  database: Database,
  { candidates }: CitationQuery,
  { type, within }: SuggestInput,
): Promise<Array<SearchResult>> {
  const rows = await listCitedResources(
    database,
    candidates.map(({ path }) => path),
    candidates.map(({ anchor }) => anchor),
  )
  const results = rows
    .filter(
      ({ resource }) =>
        (!type || resource.type === type) &&
        (!within || resource.path.startsWith(`${within}/`)),
    )
    .map(({ resource, openingText, clauseText, anchor: citedAnchor }) => {
      const anchor = clauseText === null ? null : citedAnchor
      return {
        ...resource,
        path: appendAnchor(resource.path, anchor),
        anchor,
        snippet: createSnippet(clauseText || openingText, []),
        snippetHighlights: [],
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
