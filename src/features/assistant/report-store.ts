import { eq } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { getPageOffset } from '#/db/paging.ts'
import { answerReports } from '#/db/schema/assistant.ts'
import type { Database } from '#/db/database.ts'

export async function upsertReport(
  database: Database,
  report: typeof answerReports.$inferInsert,
): Promise<void> {
  await database
    .insert(answerReports)
    .values(report)
    .onConflictDoUpdate({
      target: answerReports.id,
      set: { comment: report.comment },
    })
}

export async function listReports(database: Database, page: number) {
  const rows = await database
    .select()
    .from(answerReports)
    .orderBy(answerReports.createdAt, answerReports.id)
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
  return { rows, totalCount: await database.$count(answerReports) }
}

export async function deleteReport(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(answerReports).where(eq(answerReports.id, id))
}
