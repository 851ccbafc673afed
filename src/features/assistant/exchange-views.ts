import { formatAnswerText } from '@kardhara/core/assistant/answers.ts'
import { appendAnchor } from '@kardhara/core/citations/paths.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import type {
  AnswerCitation,
  Exchange,
  Statement,
} from '@kardhara/core/assistant/answers.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'
import type { ExchangeRow } from './exchange-store.ts'

type StoredExchange = Pick<
  ExchangeRow,
  'id' | 'question' | 'statements' | 'createdAt'
>

function buildExchange(
  row: StoredExchange,
  resources: Array<ResourceSummary>,
): Exchange {
  const citationsByPath = new Map<string, AnswerCitation>()
  const statements = row.statements.flatMap(
    ({ source, ...content }): Array<Statement> => {
      if (!source) return [{ ...content, citationNumber: null }]
      const resource = resources.find(({ path }) => path === source.path)
      if (!resource) return []
      const path = appendAnchor(source.path, source.anchor)
      const citation = citationsByPath.get(path) ?? {
        ...resource,
        path,
        clauseRef: source.clauseRef,
        citationNumber: citationsByPath.size + 1,
      }
      citationsByPath.set(path, citation)
      return [{ ...content, citationNumber: citation.citationNumber }]
    },
  )
  const supportedStatements = citationsByPath.size > 0 ? statements : []
  return {
    id: row.id,
    question: row.question,
    askedAt: row.createdAt.toISOString(),
    text: formatAnswerText(supportedStatements),
    statements: supportedStatements,
    citations: [...citationsByPath.values()],
  }
}

/**
 * Returns a function that numbers the citations of any of `rows`. Statuses are
 * today's, and a statement whose source is not published is dropped.
 */
export async function loadExchangeBuilder(
  database: Database,
  rows: ReadonlyArray<StoredExchange>,
): Promise<(row: StoredExchange) => Exchange> {
  const paths = rows.flatMap((row) =>
    row.statements.flatMap(({ source }) => source?.path ?? []),
  )
  const resources = await findSummariesByPaths(database, paths)
  return (row) => buildExchange(row, resources)
}
