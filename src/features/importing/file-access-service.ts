import { addHours, startOfHour } from 'date-fns'
import { SignJWT, jwtVerify } from 'jose'
import { findSessionUser } from '#/features/account/session-store.ts'
import { buildOfficialCopyUrl } from '#/features/library/detail-service.ts'
import type { SessionDependencies } from '#/features/account/session-service.ts'

const TICKET_LIFETIME_HOURS = 2

// A key of its own keeps a ticket from passing as a session token.
function getTicketKey({ settings }: SessionDependencies) {
  return new TextEncoder().encode(`file-ticket:${settings.SESSION_SECRET}`)
}

/** A link cannot carry the bearer header, so an editor's link to a draft's file carries a ticket for that file alone. */
export async function buildEditorFileUrl(
  dependencies: SessionDependencies,
  fileId: string,
  sessionId: string,
): Promise<string> {
  const ticket = await new SignJWT({ sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(fileId)
    // Rounding keeps the address stable, so that the editor's frame does not reload on each save.
    .setExpirationTime(
      addHours(startOfHour(dependencies.clock.now()), TICKET_LIFETIME_HOURS),
    )
    .sign(getTicketKey(dependencies))
  return `${buildOfficialCopyUrl(fileId)}?ticket=${ticket}`
}

export async function isEditorTicketValid(
  dependencies: SessionDependencies,
  fileId: string,
  ticket: string,
): Promise<boolean> {
  const verified = await jwtVerify<{ sessionId: string }>(
    ticket,
    getTicketKey(dependencies),
    {
      algorithms: ['HS256'],
      subject: fileId,
      currentDate: dependencies.clock.now(),
    },
  ).catch(() => null)
  const user =
    verified &&
    (await findSessionUser(dependencies.database, verified.payload.sessionId))
  return user?.isEditor ?? false
}
