import { UnsecuredJWT, decodeJwt } from 'jose'
import { beforeEach, expect, test } from 'vitest'
import { getOutcome } from '../../../test/support/call-outcomes.ts'
import {
  createSignedInAccount,
  signInEditor,
  signInMember,
} from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { grantEditorFlag, revokeEditorFlag } from './profile-service.ts'
import { findUserByEmail } from './user-store.ts'

const DAY_MS = 86_400_000

let backend, member

beforeEach(async () => {
  backend = await createTestBackend()
  member = await signInMember(backend)
})

const tryToken = (token) =>
  getOutcome(backend.createCaller({ token }).account.profile())

test("signing out revokes this device's token only", async () => {
  const otherDevice = await signInMember(backend, { email: member.email })
  await member.caller.account.signOut()
  expect(await tryToken(member.token)).toBe('common.signInRequired')
  expect(await tryToken(otherDevice.token)).toBe('ok')
})

test('deleting the account revokes every token and forgets the address', async () => {
  const otherDevice = await signInMember(backend, { email: member.email })
  await member.caller.account.delete()
  expect(await tryToken(otherDevice.token)).toBe('common.signInRequired')
  expect(await findUserByEmail(backend.database, member.email)).toBeUndefined()
})

test('losing the editor flag takes effect on an existing token', async () => {
  const editor = await signInEditor(backend)
  await revokeEditorFlag(backend.database, editor.email)
  expect(await getOutcome(editor.caller.discussions.suspendedMembers())).toBe(
    'common.editorsOnly',
  )
})

test('a renewed token carries a newly granted editor flag', async () => {
  await grantEditorFlag(backend.database, member.email)
  const { token } = await member.caller.account.renewSession()
  expect(decodeJwt(token).is_editor).toBe(true)
})

test('a token expires 90 days after it was issued', async () => {
  backend.clock.advanceTime(89 * DAY_MS)
  const renewed = await member.caller.account.renewSession()
  backend.clock.advanceTime(2 * DAY_MS)
  await backend.jobs['account.prune'].run()
  expect(await tryToken(member.token)).toBe('common.signInRequired')
  expect(await tryToken(renewed.token)).toBe('ok')
})

test('refuses a token signed with another secret', async () => {
  const { token } = await createSignedInAccount({
    ...backend.dependencies,
    settings: { SESSION_SECRET: 'x'.repeat(32) },
  })
  expect(await tryToken(token)).toBe('common.signInRequired')
})

test('refuses an unsigned token', async () => {
  expect(
    await tryToken(new UnsecuredJWT(decodeJwt(member.token)).encode()),
  ).toBe('common.signInRequired')
})

test('a new display name is normalized and returned in the token', async () => {
  const { token } = await member.caller.account.setDisplayName({
    displayName: '  कर \n सलाहकार ',
  })
  expect(decodeJwt(token).name).toBe('कर सलाहकार')
})

test.each(['A', 'A'.repeat(41), '\u200b\u200b\u200b', 'reader@example.org'])(
  'refuses the display name %j',
  async (displayName) => {
    expect(
      await getOutcome(member.caller.account.setDisplayName({ displayName })),
    ).toBe('common.invalidInput')
  },
)

test("reading settings reach the member's other devices", async () => {
  const readingSettings = { textSize: 'large', typeface: 'sans', theme: 'dark' }
  await member.caller.account.setReadingSettings(readingSettings)
  const otherDevice = await signInMember(backend, { email: member.email })
  expect(await otherDevice.caller.account.profile()).toMatchObject({
    readingSettings,
  })
})
