import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import {
  findUser,
  findUserByEmail,
  findUserForUpdate,
  updateUser,
  upsertUser,
} from './user-store.ts'
import type { Database } from '#/db/database.ts'
import type { User } from './user-store.ts'

export { findUser, updateUser } from './user-store.ts'

function requireUser(user: User | undefined): User {
  if (!user) {
    throw createCommonError('signInRequired', 'The account has been deleted.')
  }
  return user
}

export async function getUser(database: Database, userId: string) {
  return requireUser(await findUser(database, userId))
}

/** Serializes one member's writes with each other and with the account's deletion. */
export async function lockUser(transaction: Database, userId: string) {
  return requireUser(await findUserForUpdate(transaction, userId))
}

export async function getProfile(database: Database, userId: string) {
  const user = await getUser(database, userId)
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    isEditor: user.isEditor,
    isSuspended: user.suspendedAt !== null,
    hasAcceptedTerms: user.termsAcceptedAt !== null,
    topics: user.topics,
    readingSettings: user.readingSettings,
  }
}

export function grantEditorFlag(database: Database, email: string) {
  return upsertUser(database, email, { isEditor: true })
}

/** Returns false if `email` has no account. */
export async function revokeEditorFlag(
  database: Database,
  email: string,
): Promise<boolean> {
  const user = await findUserByEmail(database, email)
  if (user) await updateUser(database, user.id, { isEditor: false })
  return user !== undefined
}
