import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { CONCEPTS } from '@kardhara/core/search/concepts.ts'
import {
  chooseStatutes,
  listCitationChoices,
  lookUpResources,
  resolveCitation,
} from './citation-lookup-service.ts'
import { findGoverningLaw } from './governing-law.ts'
import { findQuotedPhrases } from './quoted-phrases.ts'
import { diversifyMatches } from './ranking.ts'
import { retrieveResources } from './retrieval-service.ts'
import { getPassageTexts } from './search-store.ts'
import {
  createSnippet,
  findHighlights,
  findTitleHighlights,
} from './snippets.ts'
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
import type { QuotedPhrase } from './quoted-phrases.ts'
import type { ResourceMatch } from './resource-matches.ts'
import type { SearchDependencies } from './retrieval-service.ts'

const SUGGESTED_RESULT_COUNT = 6
const COMPLETION_COUNT = 4

/** A resource opens at its top when its title holds the whole query. */
function choosePassage(
  { signals, firstPassageId, passages: [best] }: ResourceMatch,
  isExact: boolean,
) {
  const isTitleMatch =
    signals.titleCoverage === 1 && !signals.topicMatch && !isExact
  return best && !isTitleMatch
    ? best
    : { passageId: firstPassageId, anchor: null }
}

async function presentMatches(
  database: Database,
  matches: ReadonlyArray<ResourceMatch>,
  terms: ReadonlyArray<QueryTerm>,
  phrase?: QuotedPhrase,
): Promise<Array<SearchResult>> {
  const choices = matches.map((match) => ({
    resource: match.resource,
    passage: choosePassage(match, phrase !== undefined),
  }))
  const textsById = await getPassageTexts(
    database,
    choices.map(({ passage }) => passage.passageId),
  )
  return choices.map(({ resource, passage }) => ({
    ...resource,
    ...createSnippet(textsById.get(passage.passageId) ?? '', terms, phrase),
    titleHighlights: findTitleHighlights(resource.title, terms),
    anchor: passage.anchor,
    isCited: false,
  }))
}

async function listGoverningResults(
  database: Database,
  { query, type, within }: SearchInput,
  terms: ReadonlyArray<QueryTerm>,
): Promise<Array<SearchResult>> {
  const results = await lookUpResources(
    database,
    findGoverningLaw(query),
    within,
  )
  return results
    .filter((result) => !type || result.type === type)
    .filter(
      ({ displayStatus }) =>
        displayStatus === 'in_force' || displayStatus === 'amended',
    )
    .map((result) => ({
      ...result,
      snippetHighlights: findHighlights(result.snippet, terms),
      titleHighlights: findTitleHighlights(result.title, terms),
      isCited: false,
    }))
}

/** Returns one page of results: what the query cites or what governs its subject, then what it matches. */
export async function searchLibrary(
  dependencies: SearchDependencies,
  input: SearchInput,
  pageSize = PAGE_SIZE,
): Promise<SearchResponse> {
  const { readings, citations, isCitationOnly } = await resolveCitation(
    dependencies.database,
    input,
  )
  const { analysis, matches } = await retrieveResources(dependencies, {
    ...input,
    types: input.type && [input.type],
    citations,
    isCitationOnly,
  })
  const cited = isCitationOnly ? readings : chooseStatutes(readings, matches)
  const leading = [
    ...cited,
    ...(await listGoverningResults(
      dependencies.database,
      input,
      analysis.terms,
    )),
  ]
  const ranked = diversifyMatches(
    matches.filter(
      ({ resource }) => !leading.some(({ id }) => id === resource.id),
    ),
  )

  const start = (input.page - 1) * pageSize
  const end = start + pageSize
  const leadingCount = leading.length
  const pageMatches = ranked.slice(
    Math.max(start - leadingCount, 0),
    Math.max(end - leadingCount, 0),
  )
  const totalCount = leadingCount + ranked.length
  return {
    results: [
      ...leading.slice(start, end),
      ...(await presentMatches(
        dependencies.database,
        pageMatches,
        analysis.terms,
        findQuotedPhrases(input.query)[0],
      )),
    ],
    totalCount,
    nextPage: end < totalCount ? input.page + 1 : null,
    correctedQuery: ranked.length > 0 ? analysis.correctedQuery : null,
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
  const phrases = listCompletions(input.query)
  // Several words that start a glossary phrase are enough to guess the rest.
  const [phrase] = input.query.includes(' ') ? phrases : []
  const query =
    phrase ?? (await completeLastWord(dependencies.database, input.query))
  const { results } = await searchLibrary(
    dependencies,
    { ...input, query, page: 1, correctSpelling: true },
    SUGGESTED_RESULT_COUNT,
  )
  if (results.length === 0) return { completions: [], results }
  const completions = new Set([query.toLowerCase(), ...phrases])
  completions.delete(input.query.toLowerCase())
  return { completions: [...completions].slice(0, COMPLETION_COUNT), results }
}
