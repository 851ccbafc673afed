import { randomUUID } from 'node:crypto'
import { addDays, getUnixTime } from 'date-fns'
import { SignJWT, jwtVerify } from 'jose'
import { getUser } from './profile-service.ts'
import {
  deleteSession,
  extendSession,
  findSessionUser,
  insertSession,
} from './session-store.ts'
import type { SessionClaims } from '@kardhara/core/account/session-claims.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { User } from './user-store.ts'

export { listSessionDeviceIds } from './session-store.ts'

const SESSION_LIFETIME_DAYS = 90
const SIGNING_ALGORITHM = 'HS256'

export interface Member {
  id: string
  sessionId: string
  isEditor: boolean
}

export type SessionDependencies = Pick<Dependencies, 'database' | 'clock'> & {
  settings: Pick<Dependencies['settings'], 'SESSION_SECRET'>
}

function signToken(
  { settings, clock }: SessionDependencies,
  user: User,
  session: { id: string; expiresAt: Date },
): Promise<string> {
  const claims: SessionClaims = {
    sub: user.id,
    sid: session.id,
    name: user.displayName,
    is_editor: user.isEditor,
    iat: getUnixTime(clock.now()),
    exp: getUnixTime(session.expiresAt),
  }
  return new SignJWT(claims)
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .sign(Buffer.from(settings.SESSION_SECRET))
}

/** Returns the new session's token. */
export async function startSession(
  dependencies: SessionDependencies,
  user: User,
  deviceId: string,
): Promise<string> {
  const session = {
    id: randomUUID(),
    userId: user.id,
    deviceId,
    expiresAt: addDays(dependencies.clock.now(), SESSION_LIFETIME_DAYS),
  }
  await insertSession(dependencies.database, session)
  return signToken(dependencies, user, session)
}

/** Returns a token for the same session, with current claims and a full lifetime. */
export async function renewSession(
  dependencies: SessionDependencies,
  { id: userId, sessionId }: Member,
): Promise<string> {
  const { database, clock } = dependencies
  const expiresAt = addDays(clock.now(), SESSION_LIFETIME_DAYS)
  await extendSession(database, sessionId, expiresAt)
  const user = await getUser(database, userId)
  return signToken(dependencies, user, { id: sessionId, expiresAt })
}

/**
 * Returns null for a forged, expired or revoked token. The user is read from the
 * database, so signing out and losing the editor flag take effect at once.
 */
export async function authenticateToken(
  { database, settings, clock }: SessionDependencies,
  token: string,
): Promise<Member | null> {
  const verifiedToken = await jwtVerify<SessionClaims>(
    token,
    Buffer.from(settings.SESSION_SECRET),
    { algorithms: [SIGNING_ALGORITHM], currentDate: clock.now() },
  ).catch(() => null)
  if (!verifiedToken) return null
  return (await findSessionUser(database, verifiedToken.payload.sid)) ?? null
}

/** Also stops pushes to the session's device, whose topics belong to the account. */
export async function endSession(
  { database, pushChannel }: Pick<Dependencies, 'database' | 'pushChannel'>,
  sessionId: string,
): Promise<void> {
  const deviceId = await deleteSession(database, sessionId)
  if (deviceId) await pushChannel.unregister(deviceId)
}
