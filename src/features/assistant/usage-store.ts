import { and, eq, lt, sql } from 'drizzle-orm'
import { assistantUsage } from '#/db/schema/assistant.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'

export interface UsageKey {
  day: IsoDate
  subjectHash: string
}

const { questionCount } = assistantUsage

const matchKey = ({ day, subjectHash }: UsageKey) =>
  and(eq(assistantUsage.day, day), eq(assistantUsage.subjectHash, subjectHash))

/** Counts one question in a single statement, or returns false if `limit` are counted already. */
export async function incrementUsage(
  database: Database,
  key: UsageKey,
  limit: number,
): Promise<boolean> {
  const rows = await database
    .insert(assistantUsage)
    .values({ ...key, questionCount: 1 })
    .onConflictDoUpdate({
      target: [assistantUsage.day, assistantUsage.subjectHash],
      set: { questionCount: sql`${questionCount} + 1` },
      setWhere: lt(questionCount, limit),
    })
    .returning({ questionCount })
  return rows.length > 0
}

export async function decrementUsage(
  database: Database,
  key: UsageKey,
): Promise<void> {
  await database
    .update(assistantUsage)
    .set({ questionCount: sql`${questionCount} - 1` })
    .where(matchKey(key))
}

export async function getUsage(
  database: Database,
  key: UsageKey,
): Promise<number> {
  const [row] = await database
    .select({ questionCount })
    .from(assistantUsage)
    .where(matchKey(key))
  return row?.questionCount ?? 0
}

export async function deleteUsageBefore(
  database: Database,
  day: IsoDate,
): Promise<void> {
  await database.delete(assistantUsage).where(lt(assistantUsage.day, day))
}
