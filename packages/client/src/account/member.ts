import { jwtDecode } from 'jwt-decode'
import type { SessionClaims } from '@kardhara/core/account/session-claims.ts'

export interface Member {
  id: string
  /** Null until a newcomer has chosen one. */
  displayName: string | null
  isEditor: boolean
  tokenIssuedAtMs: number
}

/** Returns null for a guest, and for a stored token that is damaged. */
export function decodeMember(token: string | null): Member | null {
  if (!token) return null
  try {
    const claims = jwtDecode<SessionClaims>(token)
    return {
      id: claims.sub,
      displayName: claims.name,
      isEditor: claims.is_editor,
      tokenIssuedAtMs: claims.iat * 1000,
    }
  } catch {
    return null
  }
}
