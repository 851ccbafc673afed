import { z } from 'zod'

/**
 * The payload of a session token. Clients use it only to decide what to draw;
 * the server reads the editor flag from the database on every call.
 */
export const sessionClaimsSchema = z.object({
  /** The member's id. */
  sub: z.uuid(),
  /** The session's id. */
  sid: z.uuid(),
  name: z.string().nullable(),
  is_editor: z.boolean(),
})

export type SessionClaims = z.infer<typeof sessionClaimsSchema>
