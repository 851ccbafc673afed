import { formatBody } from '@kardhara/core/library/blocks.ts'
import { createHandlerLink, createServerError } from './handler-link.ts'
import type { ApiInputs, ApiLink } from '@kardhara/client/api/trpc.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { SearchResponse } from '@kardhara/core/search/search-results.ts'

/** Keyed by procedure, such as "library.read". */
export type CallHandlers = Record<string, (input: never) => unknown>

type ListInput = Partial<ApiInputs['library']['list']>

function buildSinglePage<TItem>(items: Array<TItem>) {
  return { items, totalCount: items.length, nextPage: null }
}

/** Answers the library's read calls from `resources`, so that screens run without a server. */
export function createFixedLibraryLink(
  resources: Array<ResourceDetail>,
  overrides: CallHandlers = {},
): ApiLink {
  function listMatches({ type, query = '', year }: ListInput) {
    return resources
      .filter((resource) => !type || resource.type === type)
      .filter(
        (resource) => !year || resource.issuedOn?.startsWith(String(year)),
      )
      .filter(({ title, blocks }) =>
        `${title} ${formatBody(blocks)}`
          .toLowerCase()
          .includes(query.toLowerCase()),
      )
  }

  function searchResources(input: ListInput): SearchResponse {
    const results = listMatches(input).map((resource) => ({
      ...resource,
      snippet: formatBody(resource.blocks),
      snippetHighlights: [],
      titleHighlights: [],
      anchor: null,
      isCited: false,
    }))
    return {
      results,
      totalCount: results.length,
      nextPage: null,
      correctedQuery: null,
      citationChoices: [],
    }
  }

  const handlers: CallHandlers = {
    'shell.info': () => ({
      notice: null,
      publicUrl: 'https://kardhara.test',
      publisher: { name: 'Kardhara', email: null, address: null },
    }),
    'library.home': () => ({
      isEmpty: resources.length === 0,
      counts: {},
      news: listMatches({ type: 'news' }),
    }),
    'library.read': ({ path }: { path: string }) => {
      const resource = resources.find((candidate) => candidate.path === path)
      if (!resource) throw createServerError('common.notFound')
      return resource
    },
    'library.summaries': ({ ids }: { ids: Array<string> }) =>
      resources.filter(({ id }) => ids.includes(id)),
    'library.list': (input: ListInput) => buildSinglePage(listMatches(input)),
    'library.filters': (input: ListInput) => ({
      years: [
        ...new Set(
          listMatches(input).map(({ issuedOn }) =>
            Number(issuedOn?.slice(0, 4)),
          ),
        ),
      ],
      series: [],
    }),
    'search.query': searchResources,
    'search.suggest': (input: ListInput) => ({
      completions: [],
      results: searchResources(input).results,
    }),
    'deadlines.list': () => [],
    ...overrides,
  }

  return createHandlerLink(({ path: procedure, input }) => {
    const handleCall = handlers[procedure]
    if (!handleCall)
      throw new Error(`The fixed library has no handler for ${procedure}.`)
    return handleCall(input as never)
  })
}
