import { beforeEach, expect, test } from 'vitest'
import { findUserByEmail } from '#/features/account/user-store.ts'
import { signInEditor } from '../../test/support/test-accounts.ts'
import { createTestBackend } from '../../test/support/test-backend.ts'
import { startTestProcess } from '../../test/support/test-process.ts'

let backend

beforeEach(async () => {
  backend = await createTestBackend()
})

async function runCommand(...commandArguments) {
  const { DATABASE_URL } = backend.dependencies.settings
  const { exitCode, lines } = startTestProcess(
    ['src/commands/editor-grant.ts', ...commandArguments],
    { DATABASE_URL },
  )
  return { exitCode: await exitCode, output: lines.join('\n') }
}

test('creates the account of a new editor', async () => {
  await runCommand('Editor@Example.org')
  expect(
    await findUserByEmail(backend.database, 'editor@example.org'),
  ).toMatchObject({ isEditor: true })
})

test('--revoke takes the flag back', async () => {
  const { email } = await signInEditor(backend)
  await runCommand('--revoke', email)
  expect(await findUserByEmail(backend.database, email)).toMatchObject({
    isEditor: false,
  })
})

test('a mistyped option prints the usage instead of granting', async () => {
  expect(await runCommand('editor@example.org', '--revok')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Usage'),
  })
})
