import { randomUUID } from 'node:crypto'
import { startSession } from '#/features/account/session-service.ts'
import { upsertUser } from '#/features/account/user-store.ts'
import type { SessionDependencies } from '#/features/account/session-service.ts'
import type { User } from '#/features/account/user-store.ts'
import type { TestBackend } from './test-backend.ts'

type CallableBackend = Pick<TestBackend, 'dependencies' | 'createCaller'>

export type AccountOptions = Partial<
  Pick<User, 'email' | 'displayName' | 'isEditor' | 'termsAcceptedAt'>
>

/** Signs a member in on a new device. Repeat `email` for a second device of the same account. */
export async function createSignedInAccount(
  dependencies: SessionDependencies,
  { email = `${randomUUID()}@example.org`, ...options }: AccountOptions = {},
) {
  const user = await upsertUser(dependencies.database, email, {
    displayName: 'Test Member',
    termsAcceptedAt: dependencies.clock.now(),
    ...options,
  })
  const deviceId = randomUUID()
  const token = await startSession(dependencies, user, deviceId)
  return { id: user.id, email, deviceId, token }
}

export async function signInMember(
  backend: CallableBackend,
  options?: AccountOptions,
) {
  const account = await createSignedInAccount(backend.dependencies, options)
  return { ...account, caller: backend.createCaller(account) }
}

export function signInEditor(
  backend: CallableBackend,
  options?: AccountOptions,
) {
  return signInMember(backend, {
    displayName: 'Test Editor',
    isEditor: true,
    ...options,
  })
}
