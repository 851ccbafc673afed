import { createDetailReader } from '#/features/library/detail-service.ts'
import { createLibraryCache } from '#/features/library/library-cache-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import { findTopics } from '#/features/search/topics.ts'
import { buildSearchQuery, isRomanisedHindi } from './search-query.ts'
import { readPartyWords } from './case-question.ts'
import { findPathsByClauseTopic } from './answering/clause-topics.ts'
import { listParentLinks } from './amendment-store.ts'
import type {
  EvidenceSource,
  QuestionWord,
} from '@kardhara/core/assistant/evidence.ts'
import type { CitationCandidate } from '@kardhara/core/citations/parse-citation-query.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { QueryAnalysis } from '#/features/search/query-analysis.ts'
import type { ResourceMatch } from '#/features/search/resource-matches.ts'
import type { SearchDependencies } from '#/features/search/retrieval-service.ts'

const SOURCE_COUNTS: Partial<Record<ResourceType, number>> = {
  act_section: 8,
  rule: 7,
  circular: 4,
  notification: 5,
  faq: 5,
}
const UNRANKED_RELEVANCE = 0.5
/** Everyday words are rare in the law, and would otherwise outweigh a question's legal terms. */
const MAX_IDF = 5
const CASE_COUNTS = { case_law: 5 }
const LATER_NOTIFICATION_COUNT = 4
/** The notification that made the CGST Rules. Its amendments are read in the Rules themselves. */
const RULES_NOTIFICATION_PATH = '/notifications/central-tax/2017/3'

export function toQuestionWords({
  units,
  unknownWords,
}: QueryAnalysis): Array<QuestionWord> {
  return units.map((unit) => ({
    ...unit,
    idf: Math.min(unit.idf, MAX_IDF),
    isKnown: !unknownWords.includes(unit.text),
  }))
}

function selectMatches(
  matches: Array<ResourceMatch>,
  counts: typeof SOURCE_COUNTS,
) {
  // A rate notification's own text is out of date; its entries are read from the rate tables.
  const quotable = matches.filter(
    ({ resource }) =>
      resource.type !== 'notification' ||
      (resource.displayStatus !== 'unverified' &&
        !resource.path.includes('-rate/')),
  )
  return Object.entries(counts).flatMap(([type, count]) =>
    quotable.filter(({ resource }) => resource.type === type).slice(0, count),
  )
}

/** Returns a function that loads the resources that a question cites or that search finds for it. */
export function createSourceFinder(dependencies: SearchDependencies) {
  const { database } = dependencies
  const readDetail = createDetailReader(database)
  const readCached = createLibraryCache(database)
  const loadResource = (path: string) =>
    readCached([path], () => readDetail(path))

  async function loadLaterNotifications(
    resource: ResourceDetail,
    principalPaths: Array<string>,
  ) {
    if (resource.type !== 'notification') return []
    const summaries = await findSummariesByPaths(database, principalPaths)
    const principals = await Promise.all(
      summaries.map(({ path }) => loadResource(path)),
    )
    const later = [resource, ...principals]
      .flatMap(({ statusCauses }) =>
        statusCauses.map((cause) => cause.resource),
      )
      .filter(({ issuedOn }) => (issuedOn ?? '') > (resource.issuedOn ?? ''))
      .sort((left, right) =>
        (right.issuedOn ?? '').localeCompare(left.issuedOn ?? ''),
      )
    return Promise.all(
      later
        .slice(0, LATER_NOTIFICATION_COUNT)
        .map(({ path }) => loadResource(path)),
    )
  }

  return async function findSources(
    question: string,
    cited: Array<CitationCandidate>,
  ) {
    const counts =
      readPartyWords(question).length > 0 ? CASE_COUNTS : SOURCE_COUNTS
    const { analysis, matches } = await retrieveResources(dependencies, {
      query: buildSearchQuery(question),
      types: Object.keys(counts) as Array<ResourceType>,
    })
    const paths = [
      ...cited,
      ...selectMatches(matches, counts).map(({ resource }) => resource),
    ].map(({ path }) => path)
    // The library lacks most Hindi verbs, which says nothing about the question's subject.
    const words = toQuestionWords(analysis).filter(
      ({ isKnown }) => isKnown || !isRomanisedHindi(question),
    )
    const topical = await findSummariesByPaths(
      database,
      findPathsByClauseTopic(words),
    )
    const resources = await Promise.all(
      [...new Set([...paths, ...topical.map(({ path }) => path)])].map(
        loadResource,
      ),
    )
    const parentLinks = await listParentLinks(
      database,
      resources.map(({ id }) => id),
    )

    const sources: Array<EvidenceSource> = []
    for (const resource of resources) {
      const match = matches.find((each) => each.resource.id === resource.id)
      const citation = cited.find(({ path }) => path === resource.path) ?? null
      const listLinkedPaths = (relation: 'amends' | 'issued_under') =>
        parentLinks
          .filter(
            (link) =>
              link.resourceId === resource.id && link.relation === relation,
          )
          .map(({ path }) => path)
      const principalPaths = listLinkedPaths('amends')
      if (!citation && principalPaths.includes(RULES_NOTIFICATION_PATH))
        continue
      sources.push({
        resource,
        citation,
        relevance: match
          ? match.score / (matches[0]?.score ?? 1)
          : UNRANKED_RELEVANCE,
        similarity: match?.similarity ?? 0,
        passages: match?.passages ?? [],
        topics: findTopics(resource.path),
        enablingPaths:
          resource.type === 'notification'
            ? listLinkedPaths('issued_under')
            : [],
        laterNotifications: await loadLaterNotifications(
          resource,
          principalPaths,
        ),
      })
    }
    return { words, sources }
  }
}
