import { beforeEach, expect, test, vi } from 'vitest'
import { signInCodes } from '#/db/schema/account.ts'
import {
  getErrorCodes,
  getOutcome,
} from '../../../test/support/call-outcomes.ts'
import { signInMember } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

const email = 'reader@example.org'

let backend, account

beforeEach(async () => {
  backend = await createTestBackend({ environment: { LOG_LEVEL: 'silent' } })
  account = backend.createCaller().account
})

async function requestCode() {
  await account.requestCode({ email })
  return backend.mailer.findLatestCode(email)
}

const tryCode = (code) => getOutcome(account.verifyCode({ email, code }))
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000')

test('creates an account without a display name on first sign-in', async () => {
  const { token } = await account.verifyCode({
    email,
    code: await requestCode(),
  })
  const profile = await backend.createCaller({ token }).account.profile()
  expect(profile).toMatchObject({ email, displayName: null, isEditor: false })
})

test('ignores case and spaces in the address', async () => {
  const member = await signInMember(backend, { email })
  await account.requestCode({ email: ' Reader@Example.ORG\u00a0' })
  const { token } = await account.verifyCode({
    email: 'READER @example.org',
    code: backend.mailer.findLatestCode(email),
  })
  expect((await backend.createCaller({ token }).account.profile()).id).toBe(
    member.id,
  )
})

test('accepts a code pasted with spaces', async () => {
  const code = await requestCode()
  expect(await tryCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe('ok')
})

test.each([
  '',
  'reader',
  'a@example.org,b@example.org',
  'a@example.org\r\nBcc: b@example.org',
])('sends no mail to %j', async (address) => {
  expect(await getOutcome(account.requestCode({ email: address }))).toBe(
    'common.invalidInput',
  )
  expect(backend.mailer.messages).toEqual([])
})

test('stores only a hash of the code', async () => {
  await requestCode()
  expect(await backend.database.select().from(signInCodes)).toEqual([
    {
      email,
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.any(Date),
    },
  ])
})

test('accepts the right code after a wrong one', async () => {
  const code = await requestCode()
  expect(await tryCode(getWrongCode(code))).toBe('account.wrongCode')
  expect(await tryCode(code)).toBe('ok')
})

test.each([
  [599, 'ok'],
  [600, 'account.expiredCode'],
])(
  'answers a code that is %i seconds old with %s',
  async (seconds, expected) => {
    const code = await requestCode()
    backend.clock.advanceTime(seconds * 1000)
    expect(await tryCode(code)).toBe(expected)
  },
)

test('accepts a code once, also from concurrent calls', async () => {
  const code = await requestCode()
  const outcomes = await Promise.all([
    tryCode(code),
    tryCode(code),
    tryCode(code),
  ])
  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1)
})

test('refuses the right code after five concurrent wrong ones', async () => {
  const code = await requestCode()
  await Promise.all(
    Array.from({ length: 5 }, () => tryCode(getWrongCode(code))),
  )
  expect(await tryCode(code)).toBe('account.tooManyAttempts')
})

test('refuses a code that was sent to another address', async () => {
  const code = await requestCode()
  expect(
    await getOutcome(account.verifyCode({ email: 'other@example.org', code })),
  ).toBe('account.expiredCode')
})

test('replies alike whether or not the account exists', async () => {
  const collectReplies = async () => [
    await account.requestCode({ email }),
    await tryCode(getWrongCode(backend.mailer.findLatestCode(email))),
  ]
  const repliesWithoutAccount = await collectReplies()
  await signInMember(backend, { email })
  expect(await collectReplies()).toEqual(repliesWithoutAccount)
})

test('limits codes by address across two copies of the server', async () => {
  const backends = [backend, await createTestBackend({ keepData: true })]
  const calls = Array.from({ length: 7 }, (_, index) =>
    backends[index % 2]
      .createCaller({ clientAddress: `client-${index}` })
      .account.requestCode({ email }),
  )
  expect(await getErrorCodes(calls)).toEqual([
    'account.tooManyCodes',
    'account.tooManyCodes',
  ])
})

test('limits codes by client', async () => {
  const calls = Array.from({ length: 61 }, (_, index) =>
    account.requestCode({ email: `reader${index}@example.org` }),
  )
  expect(await getErrorCodes(calls)).toEqual(['account.tooManyCodes'])
})

test('does not count failed sends against the limit', async () => {
  const send = vi
    .spyOn(backend.mailer, 'send')
    .mockRejectedValue(new Error('Connection refused'))
  for (let count = 0; count < 6; count++) {
    expect(await getOutcome(requestCode())).toBe('account.mailUnavailable')
  }
  send.mockRestore()
  expect(await tryCode(await requestCode())).toBe('ok')
})

test('prunes expired codes with their addresses', async () => {
  await requestCode()
  backend.clock.advanceTime(601_000)
  await backend.jobs['account.prune'].run()
  expect(await backend.database.$count(signInCodes)).toBe(0)
})
