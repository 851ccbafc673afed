import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useProfile } from '../account/use-profile.ts'
import { useAppClient } from '../app-context.ts'
import { getPushService } from './push-service.ts'

/** Keeps this device registered, and opens tapped pushes. Mount it once, with a stable `openPath`. */
export function usePushSync(openPath: (path: string) => void): void {
  const client = useAppClient()
  const { syncDevice } = getPushService(client)
  const accountTopics = useProfile().data?.topics

  useEffect(() => void syncDevice(), [syncDevice, accountTopics])
  // Permission can change in the system settings while the app is in the background.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => void (isFocused && syncDevice())),
    [syncDevice],
  )
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => void (isOnline && syncDevice())),
    [syncDevice],
  )

  useEffect(
    () =>
      client.platform.push.addMessageHandler(({ path }) => {
        // The push announces a change, so a cached copy of its target is stale.
        void client.queryClient.invalidateQueries()
        openPath(path)
      }),
    [client, openPath],
  )
}
