import { eq, lt } from 'drizzle-orm'
import { sessions, users } from '#/db/schema/account.ts'
import type { Database } from '#/db/database.ts'

export async function insertSession(
  database: Database,
  session: typeof sessions.$inferSelect,
) {
  await database.insert(sessions).values(session)
}

export async function findSessionUser(database: Database, sessionId: string) {
  const [user] = await database
    .select({ id: users.id, sessionId: sessions.id, isEditor: users.isEditor })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId))
  return user
}

export async function extendSession(
  database: Database,
  sessionId: string,
  expiresAt: Date,
) {
  await database
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.id, sessionId))
}

export async function listSessionDeviceIds(
  database: Database,
  userId: string,
): Promise<Array<string>> {
  const rows = await database
    .select({ deviceId: sessions.deviceId })
    .from(sessions)
    .where(eq(sessions.userId, userId))
  return rows.map((row) => row.deviceId)
}

/** Returns the id of the device that held the session. */
export async function deleteSession(database: Database, sessionId: string) {
  const [session] = await database
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning()
  return session?.deviceId
}

export async function deleteExpiredSessions(database: Database, now: Date) {
  await database.delete(sessions).where(lt(sessions.expiresAt, now))
}
