import { upsertUser } from '#/features/account/user-store.ts'
import type { Database } from '#/db/database.ts'

/** They sign in like anyone else, with a code from the development mailbox. */
export const TEST_LOGINS = {
  editor: {
    email: 'editor@example.org',
    displayName: 'Test Editor',
    isEditor: true,
  },
  member: {
    email: 'member@example.org',
    displayName: 'Test Member',
    isEditor: false,
  },
}

export async function seedTestLogins(database: Database) {
  const { editor, member } = TEST_LOGINS
  return {
    editor: await upsertUser(database, editor.email, editor),
    member: await upsertUser(database, member.email, member),
  }
}
