/**
 * The payload of a session token. Clients use it only to decide what to draw;
 * the server reads the editor flag from the database on every call.
 */
export type SessionClaims = {
  /** The member's id. */
  sub: string
  /** The session's id. */
  sid: string
  name: string | null
  is_editor: boolean
  /** Issue and expiry times, in seconds since the Unix epoch. */
  iat: number
  exp: number
}
