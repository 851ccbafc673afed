import { expect, it } from 'vitest'
import { createSignedInAccount } from '../test/support/test-accounts.ts'
import { startTestHttpApp } from '../test/support/test-http-app.ts'

/** Every procedure that neither list names is for editors alone. */
const GUEST_PROCEDURES = {
  account: 'requestCode verifyCode',
  alerts: 'webPushKey register unregister',
  assistant: 'ask history clear report checkCitations',
  cases: 'list filters',
  codes: 'top read',
  deadlines: 'list exportCalendar',
  discussions: 'list get replies',
  library:
    'read get preview edition related outline list filters home updates summaries',
  rates: 'lookup search history table',
  search: 'query suggest',
  shell: 'info',
}

const MEMBER_PROCEDURES = {
  account:
    'renewSession profile setDisplayName setReadingSettings signOut delete',
  alerts: 'changeTopics',
  bookmarks: 'sync',
  discussions:
    'save saveReply vote deletePost report blockedMembers setBlocked',
}

function listPaths(namesByRouter: Record<string, string>) {
  return Object.entries(namesByRouter).flatMap(([router, names]) =>
    names.split(' ').map((name) => `${router}.${name}`),
  )
}

/** Calls every procedure without input. Access is checked before input, so any other failure means that the caller was let in. */
async function callEveryProcedure(role: 'guest' | 'member' | 'editor') {
  const { backend, url } = await startTestHttpApp()
  const admittedPaths: Array<string> = []
  const refusedPaths: Array<string> = []
  for (const [path, procedure] of Object.entries(
    backend.router._def.procedures,
  )) {
    // A new account each time, since some procedures end the session.
    const account =
      role === 'guest'
        ? null
        : await createSignedInAccount(backend.dependencies, {
            isEditor: role === 'editor',
          })
    const { status } = await fetch(`${url}/api/trpc/${path}`, {
      method: Reflect.get(procedure, '_def').type === 'query' ? 'GET' : 'POST',
      headers: {
        'x-device-id': crypto.randomUUID(),
        ...(account && { authorization: `Bearer ${account.token}` }),
      },
    })
    const paths =
      status === 401 || status === 403 ? refusedPaths : admittedPaths
    paths.push(path)
  }
  return { admittedPaths: admittedPaths.sort(), refusedPaths }
}

it('lets a guest into the public procedures only', async () => {
  expect((await callEveryProcedure('guest')).admittedPaths).toEqual(
    listPaths(GUEST_PROCEDURES).sort(),
  )
})

it("lets a member into no editor's procedure", async () => {
  expect((await callEveryProcedure('member')).admittedPaths).toEqual(
    [...listPaths(GUEST_PROCEDURES), ...listPaths(MEMBER_PROCEDURES)].sort(),
  )
})

it('lets an editor into every procedure', async () => {
  const { admittedPaths, refusedPaths } = await callEveryProcedure('editor')

  expect(admittedPaths).toContain('editorial.save')
  expect(refusedPaths).toEqual([])
})
