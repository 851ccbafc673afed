import { DEFAULT_APPEARANCE } from '@kardhara/core/shell/appearance.ts'
import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useTRPC } from '../api/trpc.ts'
import { useAppearance } from '../shell/use-appearance.ts'
import { useProfile } from './use-profile.ts'
import type { Appearance } from '@kardhara/core/shell/appearance.ts'

const isSame = (left: Appearance | null, right: Appearance | null) =>
  hashKey([left]) === hashKey([right])

/** Applies reading settings changed on another device, and uploads those changed on this one. */
export function useReadingSettingsSync(): void {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const { data: profile, dataUpdatedAt } = useProfile()
  const { appearance, isLoaded, updateAppearance } = useAppearance()
  const lastSyncedRef = useRef<Appearance | null>(null)

  const { mutate: uploadSettings } = useMutation(
    trpc.account.setReadingSettings.mutationOptions({
      scope: { id: 'reading-settings' },
      onSuccess(_reply, readingSettings) {
        lastSyncedRef.current = readingSettings
        queryClient.setQueryData(
          trpc.account.profile.queryKey(),
          (cached) => cached && { ...cached, readingSettings },
        )
      },
    }),
  )

  // `dataUpdatedAt` makes each refetch retry an upload that failed offline.
  useEffect(() => {
    if (!isLoaded) return
    const accountSettings = profile?.readingSettings ?? null
    const hasRemoteChange = !isSame(accountSettings, lastSyncedRef.current)
    lastSyncedRef.current = accountSettings

    if (accountSettings && hasRemoteChange) updateAppearance(accountSettings)
    else if (
      profile &&
      !isSame(appearance, accountSettings ?? DEFAULT_APPEARANCE)
    )
      uploadSettings(appearance)
  }, [
    profile,
    dataUpdatedAt,
    appearance,
    isLoaded,
    updateAppearance,
    uploadSettings,
  ])
}
