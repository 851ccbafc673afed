import { useMemo } from 'react'
import { useAppClient } from '../app-context.ts'
import { useStoreState } from '../state/observable-store.ts'
import { decodeMember } from './member.ts'

/** `member` is null for a guest, and until `isLoaded` says that the stored token has been read. */
export function useSession() {
  const { isLoaded, token } = useStoreState(useAppClient().session.state)
  const member = useMemo(() => decodeMember(token), [token])
  return { isLoaded, member, isEditor: member?.isEditor ?? false }
}
