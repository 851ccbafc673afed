import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { buildPage } from '#/db/paging.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import {
  countResources,
  countResourcesByType,
  listSummaries,
} from './list-store.ts'
import type {
  Page,
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ListFilter } from './list-store.ts'

type ListDependencies = Pick<Dependencies, 'database' | 'embedder'>

const HOME_NEWS_COUNT = 10

async function rankPaths(
  dependencies: ListDependencies,
  query: string,
  type: ResourceType,
): Promise<Array<string>> {
  const citation = parseCitationQuery(query)
  const citedPaths =
    citation?.candidates.map((candidate) => candidate.path) ?? []
  if (citation?.remainder === '') return citedPaths
  const { matches } = await retrieveResources(dependencies, {
    query,
    types: [type],
  })
  return [...citedPaths, ...matches.map((match) => match.resource.path)]
}

export async function listResources(
  dependencies: ListDependencies,
  {
    query,
    page,
    ...fields
  }: Omit<ListFilter, 'search'> & { query?: string; page: number },
): Promise<Page<ResourceSummary>> {
  const search = query
    ? { query, rankedPaths: await rankPaths(dependencies, query, fields.type) }
    : undefined
  const filter = { ...fields, search }
  const [items, totalCount] = await Promise.all([
    listSummaries(dependencies.database, filter, page),
    countResources(dependencies.database, filter),
  ])
  return buildPage(items, totalCount, page)
}

export async function readHome(database: Database) {
  const [counts, news] = await Promise.all([
    countResourcesByType(database),
    listSummaries(database, { type: 'news' }, 1),
  ])
  return {
    isEmpty: Object.keys(counts).length === 0,
    counts,
    news: news.slice(0, HOME_NEWS_COUNT),
  }
}
