import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { buildCodePath, splitAnchor } from '@kardhara/core/citations/paths.ts'
import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { listDeadlines } from '#/features/deadlines/deadline-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { lookupRates } from '#/features/rates/rate-lookup-service.ts'
import { searchRates } from '#/features/rates/rate-search-service.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import { findTopics } from '#/features/search/topics.ts'
import { createSourceFinder, toQuestionWords } from './source-service.ts'
import { readRateQuestion } from './rate-question.ts'
import {
  asksDueDate,
  filterByForm,
  selectOccurrences,
} from './deadline-question.ts'
import type {
  Evidence,
  RateEvidence,
} from '@kardhara/core/assistant/evidence.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { RateQuestion } from './rate-question.ts'

type EvidenceDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'embedder'
>

async function findRates(
  dependencies: EvidenceDependencies,
  { subject: query, code, on, asksWhoPays }: RateQuestion,
): Promise<RateEvidence> {
  if (code) {
    const { nearestCode, ...answer } = await lookupRates(dependencies, {
      code,
      on,
    })
    return {
      ...answer,
      codes: nearestCode ? [nearestCode] : [],
      subjectWords: [],
      namesByCode: {},
      asksWhoPays,
    }
  }
  const [answer, { analysis }] = await Promise.all([
    searchRates(dependencies, { query, on }),
    retrieveResources(dependencies, { query, types: ['rate_entry'] }),
  ])
  const codes = [
    ...answer.codes.map((each) => each.code),
    ...answer.entries.flatMap((entry) => entry.codes),
  ]
  const listNames = (each: string) =>
    [each, each.slice(0, 4)]
      .flatMap((prefix) => findTopics(buildCodePath(prefix)))
      .flatMap(({ phrases }) => phrases)
  return {
    ...answer,
    asksWhoPays,
    subjectWords: toQuestionWords(analysis),
    namesByCode: Object.fromEntries(
      codes.map((each) => [each, listNames(each)]),
    ),
  }
}

async function findCitedResources(database: Database, question: string) {
  const citation = parseCitationQuery(question)
  if (!citation || citation.kind === 'code')
    return { cited: [], citesMissingResource: false }
  const { candidates, kind } = citation
  const held = await findSummariesByPaths(
    database,
    candidates.map(({ path }) => path),
  )
  const getNumber = (path: string) =>
    kind === 'section' ? path.split('/').at(-1) : path
  // A bare "section 16" has a candidate in each Act, and means the first that exists.
  const cited = candidates
    .filter(({ path }) => held.some((resource) => resource.path === path))
    .filter(
      ({ path }, index, all) =>
        all.findIndex((other) => getNumber(other.path) === getNumber(path)) ===
        index,
    )
  return { cited, citesMissingResource: cited.length === 0 }
}

export function createEvidenceGatherer(dependencies: EvidenceDependencies) {
  const findSources = createSourceFinder(dependencies)

  return async function gatherEvidence(
    typedQuestion: string,
  ): Promise<Evidence> {
    const question = typedQuestion
      .normalize('NFKC')
      .replace(/\s+/g, ' ')
      .replaceAll('’', "'")
    const today = getIndianDate(dependencies.clock.now())
    const rateQuestion = readRateQuestion(question)
    const rateQuestions = rateQuestion
      ? [rateQuestion.subject, ...rateQuestion.products].map((subject) => ({
          ...rateQuestion,
          subject,
        }))
      : []
    const [
      { cited, citesMissingResource },
      [rates = null, ...productRates],
      allDeadlines,
    ] = await Promise.all([
      findCitedResources(dependencies.database, question),
      Promise.all(rateQuestions.map((each) => findRates(dependencies, each))),
      asksDueDate(question) ? listDeadlines(dependencies) : [],
    ])
    const deadlines = filterByForm(allDeadlines, question)
    const deadlineSources = (deadlines[0]?.sourceLinks ?? []).flatMap(
      ({ path }) =>
        path && !path.startsWith('/notifications/') ? [splitAnchor(path)] : [],
    )
    return {
      question,
      today,
      citesMissingResource,
      rates,
      productRates,
      deadlines: selectOccurrences(deadlines, question, today),
      ...(await findSources(question, [...cited, ...deadlineSources])),
    }
  }
}
