import { eq } from 'drizzle-orm'
import { users } from '#/db/schema/account.ts'
import type { Database } from '#/db/database.ts'

export type User = typeof users.$inferSelect
type UserChanges = Partial<Omit<User, 'id' | 'email' | 'createdAt'>>

/** Creates the account of `email` if there is none, and applies `changes`. */
export async function upsertUser(
  database: Database,
  email: string,
  changes: UserChanges = {},
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ email, ...changes })
    .onConflictDoUpdate({ target: users.email, set: { email, ...changes } })
    .returning()
  if (!user) throw new Error('The upsert into users returned no row.')
  return user
}

export async function findUser(
  database: Database,
  userId: string,
): Promise<User | undefined> {
  const [user] = await database.select().from(users).where(eq(users.id, userId))
  return user
}

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, email))
  return user
}

export async function findUserForUpdate(
  transaction: Database,
  userId: string,
): Promise<User | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update')
  return user
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await database.update(users).set(changes).where(eq(users.id, userId))
}

export async function deleteUser(database: Database, userId: string) {
  await database.delete(users).where(eq(users.id, userId))
}
