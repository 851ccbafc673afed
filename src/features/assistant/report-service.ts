import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { buildPage } from '#/db/paging.ts'
import { findExchange } from './exchange-store.ts'
import { loadExchangeBuilder } from './exchange-views.ts'
import { listReports, upsertReport } from './report-store.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'

export async function reportAnswer(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  deviceId: string,
  { exchangeId, comment }: { exchangeId: string; comment: string },
): Promise<void> {
  const exchange = await findExchange(database, deviceId, 'id', exchangeId)
  if (!exchange) {
    throw createCommonError(
      'notFound',
      `This device has no exchange with the id ${exchangeId}.`,
    )
  }
  const { id, standaloneQuestion: question, statements } = exchange
  await upsertReport(database, {
    id,
    question,
    statements,
    comment,
    createdAt: clock.now(),
  })
}

/** Lists the reported answers that wait for an editor, oldest first. */
export async function listAnswerReports(database: Database, page: number) {
  const { rows, totalCount } = await listReports(database, page)
  const buildExchange = await loadExchangeBuilder(database, rows)
  const reports = rows.map((row) => ({
    ...buildExchange(row),
    comment: row.comment,
  }))
  return buildPage(reports, totalCount, page)
}
