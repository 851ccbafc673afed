import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { CONCEPTS } from '@kardhara/core/search/concepts.ts'
import {
  chooseStatutes,
  listCitationChoices,
  lookUpCitation,
  parseTypedCitation,
} from './citation-lookup-service.ts'
import { diversifyMatches } from './ranking.ts'
import { retrieveResources } from './retrieval-service.ts'
import { getPassageTexts } from './search-store.ts'
import { createSnippet, findHighlights } from './snippets.ts'
import { completeLastWord } from './spelling-service.ts'
import type {
  SearchInput,
  SuggestInput,
} from '@kardhara/core/search/search-inputs.ts'
import type {
  SearchResponse,
  SearchResult,
  SearchSuggestions,
} from '@kardhara/core/search/search-results.ts'
import type { Database } from '#/db/database.ts'
import type { QueryTerm } from './query-analysis.ts'
import type { ResourceMatch } from './resource-matches.ts'
import type { SearchDependencies } from './retrieval-service.ts'

const SUGGESTED_RESULT_COUNT = 6
const COMPLETION_COUNT = 4

async function presentMatches(
  database: Database,
  matches: ReadonlyArray<ResourceMatch>,
  terms: ReadonlyArray<QueryTerm>,
): Promise<Array<SearchResult>> {
  const textsById = await getPassageTexts(
    database,
    matches.flatMap(({ passages }) => passages[0]?.passageId ?? []),
  )
  return matches.map(({ resource, passages: [passage] }) => {
    const snippet = createSnippet(
      (passage && textsById.get(passage.passageId)) ?? '',
      terms,
    )
    return {
      ...resource,
      snippet,
      snippetHighlights: findHighlights(snippet, terms),
      titleHighlights: findHighlights(resource.title, terms),
      anchor: passage?.anchor ?? null,
      isCited: false,
    }
  })
}

/** Returns one page of results: the resources that the query cites by number, then those that it matches. */
export async function searchLibrary(
  dependencies: SearchDependencies,
  input: SearchInput,
  pageSize = PAGE_SIZE,
): Promise<SearchResponse> {
  const citation = parseTypedCitation(input)
  const [readings, { analysis, matches }] = await Promise.all([
    citation ? lookUpCitation(dependencies.database, citation, input) : [],
    retrieveResources(dependencies, {
      ...input,
      types: input.type && [input.type],
      citation,
    }),
  ])
  const cited = citation?.remainder
    ? chooseStatutes(readings, matches)
    : readings
  const uncited = diversifyMatches(
    matches.filter(
      ({ resource }) => !cited.some(({ id }) => id === resource.id),
    ),
  )

  const start = (input.page - 1) * pageSize
  const end = start + pageSize
  const citedCount = cited.length
  const pageMatches = uncited.slice(
    Math.max(start - citedCount, 0),
    Math.max(end - citedCount, 0),
  )
  const totalCount = citedCount + uncited.length
  return {
    results: [
      ...cited.slice(start, end),
      ...(await presentMatches(
        dependencies.database,
        pageMatches,
        analysis.terms,
      )),
    ],
    totalCount,
    nextPage: end < totalCount ? input.page + 1 : null,
    correctedQuery: uncited.length > 0 ? analysis.correctedQuery : null,
    citationChoices: listCitationChoices(cited),
  }
}

/** Lists the glossary phrases that start with `query`, one for each concept. */
function listCompletions(query: string): Array<string> {
  const typed = query.toLowerCase()
  return CONCEPTS.flatMap(
    ({ synonyms }) =>
      synonyms.find(
        (phrase) =>
          phrase.startsWith(typed) && phrase !== typed && phrase.includes(' '),
      ) ?? [],
  )
}

export async function suggestResults(
  dependencies: SearchDependencies,
  input: SuggestInput,
): Promise<SearchSuggestions> {
  const query = await completeLastWord(dependencies.database, input.query)
  const { results } = await searchLibrary(
    dependencies,
    { ...input, query, page: 1, correctSpelling: true },
    SUGGESTED_RESULT_COUNT,
  )
  if (results.length === 0) return { completions: [], results }
  const completions = new Set([
    query.toLowerCase(),
    ...listCompletions(input.query),
  ])
  completions.delete(input.query.toLowerCase())
  return { completions: [...completions].slice(0, COMPLETION_COUNT), results }
}
