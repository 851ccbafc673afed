import { and, desc, eq, gte, isNotNull, lte } from 'drizzle-orm'
import { getGeneralDueDate } from '@kardhara/core/deadlines/deadline.ts'
import { insertRows } from '#/db/batches.ts'
import { users } from '#/db/schema/account.ts'
import { deadlineChanges, deadlines } from '#/db/schema/deadlines.ts'
import type { DeadlineRevision } from '@kardhara/core/deadlines/deadline-inputs.ts'
import type { DeadlineContent } from '@kardhara/core/deadlines/deadline.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'
import type { DeadlineAction } from '#/db/schema/deadlines.ts'

export type DeadlineRow = typeof deadlines.$inferSelect

export interface DeadlineChange {
  action: DeadlineAction
  editorId: string | null
  createdAt: Date
}

export interface DeadlineFilter {
  start: IsoDate
  end?: IsoDate
  includesRemoved?: boolean
}

export function pickContent(row: DeadlineRow): DeadlineContent {
  const { id, occurrenceKey, dueOn, revision, updatedAt, ...content } = row
  return content
}

export function findDeadlineRows(
  database: Database,
  { start, end, includesRemoved }: DeadlineFilter,
): Promise<Array<DeadlineRow>> {
  return database
    .select()
    .from(deadlines)
    .where(
      and(
        gte(deadlines.dueOn, start),
        end ? lte(deadlines.dueOn, end) : undefined,
        includesRemoved ? undefined : eq(deadlines.isRemoved, false),
      ),
    )
    .orderBy(deadlines.dueOn, deadlines.form, deadlines.title, deadlines.id)
}

export async function findDeadlineRow(
  database: Database,
  id: string,
): Promise<DeadlineRow | undefined> {
  const [row] = await database
    .select()
    .from(deadlines)
    .where(eq(deadlines.id, id))
  return row
}

export async function hasStandardDeadlines(
  database: Database,
): Promise<boolean> {
  return (
    (await database.$count(deadlines, isNotNull(deadlines.occurrenceKey))) > 0
  )
}

function buildColumns<TContent extends DeadlineContent>(
  content: TContent,
  change: DeadlineChange,
) {
  return {
    ...content,
    dueOn: getGeneralDueDate(content),
    updatedAt: change.createdAt,
  }
}

function insertChanges(
  transaction: Database,
  rows: Array<DeadlineRow>,
  change: DeadlineChange,
) {
  return insertRows(
    transaction,
    deadlineChanges,
    rows.map((row) => ({
      ...change,
      deadlineId: row.id,
      revision: row.revision,
      content: pickContent(row),
    })),
  )
}

/** Skips each occurrence that is already stored, and returns the new rows. */
export async function insertDeadlines(
  transaction: Database,
  contents: Array<DeadlineContent & { occurrenceKey?: string }>,
  change: DeadlineChange,
): Promise<Array<DeadlineRow>> {
  const rows = await transaction
    .insert(deadlines)
    .values(contents.map((content) => buildColumns(content, change)))
    .onConflictDoNothing({ target: deadlines.occurrenceKey })
    .returning()
  await insertChanges(transaction, rows, change)
  return rows
}

/** Returns undefined, and writes nothing, when the stored revision is no longer `revision`. */
export async function updateDeadlineRow(
  transaction: Database,
  { id, revision }: DeadlineRevision,
  content: DeadlineContent,
  change: DeadlineChange,
): Promise<DeadlineRow | undefined> {
  const rows = await transaction
    .update(deadlines)
    .set({ ...buildColumns(content, change), revision: revision + 1 })
    .where(and(eq(deadlines.id, id), eq(deadlines.revision, revision)))
    .returning()
  await insertChanges(transaction, rows, change)
  return rows[0]
}

/** Lists a deadline's revisions, newest first. */
export async function listDeadlineChanges(database: Database, id: string) {
  const rows = await database
    .select({
      revision: deadlineChanges.revision,
      action: deadlineChanges.action,
      editorName: users.displayName,
      content: deadlineChanges.content,
      createdAt: deadlineChanges.createdAt,
    })
    .from(deadlineChanges)
    .leftJoin(users, eq(users.id, deadlineChanges.editorId))
    .where(eq(deadlineChanges.deadlineId, id))
    .orderBy(desc(deadlineChanges.revision))
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
}
