import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { appendAnchor } from '@kardhara/core/citations/paths.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { listCitedResources } from './search-store.ts'
import { createSnippet } from './snippets.ts'
import type { CitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import type { SuggestInput } from '@kardhara/core/search/search-inputs.ts'
import type { SearchResult } from '@kardhara/core/search/search-results.ts'
import type { Database } from '#/db/database.ts'

export interface CitationLookup {
  results: Array<SearchResult>
  /** True when one typed number names several documents. */
  isAmbiguous: boolean
}

const MAX_CITED_COUNT = 10

/** Inside one Act or the Rules, "16(2)" alone cites a provision of that statute. */
function parseCitation({
  query,
  within,
}: SuggestInput): CitationQuery | undefined {
  const statute = within && findStatute(within)
  if (!statute) return parseCitationQuery(query)
  const keyword = statute.provisionType === 'rule' ? 'rule' : 'section'
  const isBareNumber = /^\d{1,3}[a-z]?(?: ?\(\w{1,4}\)){0,4}$/i.test(query)
  return parseCitationQuery(`${isBareNumber ? keyword : ''} ${query}`)
}

/** Finds the published resources that the query cites by number, likeliest first. */
export async function lookUpCitation(
  database: Database,
  input: SuggestInput,
): Promise<CitationLookup> {
  const citation = parseCitation(input)
  if (!citation) return { results: [], isAmbiguous: false }

  const candidates = citation.candidates.filter(
    ({ path }, index, all) =>
      all.findIndex((other) => other.path === path) === index &&
      (!input.within || path.startsWith(`${input.within}/`)),
  )
  const rows = await listCitedResources(
    database,
    candidates.map(({ path }) => path),
    candidates.map(({ anchor }) => anchor),
  )
  const results = rows
    .filter(({ resource }) => !input.type || resource.type === input.type)
    .slice(0, MAX_CITED_COUNT)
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
  return {
    results,
    isAmbiguous:
      results.length > 1 && ['notification', 'order'].includes(citation.kind),
  }
}
