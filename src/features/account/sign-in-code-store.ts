import { and, eq, lt, sql } from 'drizzle-orm'
import { signInCodes } from '#/db/schema/account.ts'
import type { Database } from '#/db/database.ts'

export async function replaceCode(
  database: Database,
  code: Omit<typeof signInCodes.$inferSelect, 'attemptCount'>,
) {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: { ...code, attemptCount: 0 },
    })
}

/** Counts an attempt before it is checked, so parallel guesses cannot exceed the limit. */
export async function recordAttempt(database: Database, email: string) {
  const [code] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning()
  return code
}

/** Deletes the code if it matches. Of several parallel calls, one returns true. */
export async function consumeCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const deletedRows = await database
    .delete(signInCodes)
    .where(
      and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)),
    )
    .returning()
  return deletedRows.length > 0
}

export async function deleteExpiredCodes(database: Database, now: Date) {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now))
}
