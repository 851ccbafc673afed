import { useEffect } from 'react'
import { useAppClient } from '../app-context.ts'
import { isTokenOutdated, renewToken, watchSession } from './session-watcher.ts'
import { useProfile } from './use-profile.ts'
import { useReadingSettingsSync } from './use-reading-settings-sync.ts'
import { useSession } from './use-session.ts'

/** Keeps this device in step with the account. Mount it once, at the root. */
export function useAccountSync(): void {
  const client = useAppClient()
  const { member } = useSession()
  const { data: profile, dataUpdatedAt } = useProfile()
  const needsRenewal =
    member && profile
      ? isTokenOutdated(member, profile, client.clock.now())
      : false

  useEffect(() => watchSession(client), [client])
  useEffect(() => {
    if (needsRenewal) void renewToken(client)
  }, [client, needsRenewal, dataUpdatedAt])
  useReadingSettingsSync()
}
