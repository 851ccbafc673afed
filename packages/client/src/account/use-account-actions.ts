import { DEFAULT_APPEARANCE } from '@kardhara/core/shell/appearance.ts'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { getPushService } from '../alerts/push-service.ts'
import { useAppClient } from '../app-context.ts'
import { getBookmarkService } from '../bookmarks/bookmark-service.ts'
import { useAppearance } from '../shell/use-appearance.ts'
import { useConfirmation } from '../state/use-confirmation.ts'
import { clearAccountStorage } from './account-storage.ts'
import { isSessionError } from './session-watcher.ts'

/** Signing out and deleting the account. Both leave none of the account's data on the device. */
export function useAccountActions() {
  const { t } = useTranslation('account')
  const client = useAppClient()
  const { session, platform, trpcClient, queryClient } = client
  const { updateAppearance } = useAppearance()
  const confirmation = useConfirmation()

  async function forgetAccount(message: string) {
    await session.setToken(null)
    queryClient.removeQueries({ type: 'inactive' })
    void queryClient.resetQueries()
    updateAppearance(DEFAULT_APPEARANCE)
    await getPushService(client).clearTopics()
    await clearAccountStorage(platform.storage)
    platform.showToast(message)
  }

  function endServerSession() {
    return trpcClient.account.signOut.mutate().catch((error: unknown) => {
      if (!isSessionError(error)) throw error
    })
  }

  function requestDiscardingSignOut(changeCount: number) {
    confirmation.request({
      title: t('unsyncedSignOut.title'),
      message: t('unsyncedSignOut.message', { count: changeCount }),
      confirmLabel: t('localSignOut.confirmLabel'),
      async run() {
        // A session that cannot be ended now expires by itself.
        await endServerSession().catch(() => undefined)
        await forgetAccount(t('signedOut'))
      },
    })
  }

  const signOutMutation = useMutation({
    async mutationFn() {
      const unsyncedCount = await getBookmarkService(client).flushChanges()
      if (unsyncedCount > 0) return requestDiscardingSignOut(unsyncedCount)
      await endServerSession()
      await forgetAccount(t('signedOut'))
    },
    onError: () =>
      confirmation.request({
        ...t('localSignOut', { returnObjects: true }),
        run: () => forgetAccount(t('signedOut')),
      }),
  })

  function requestDeletion() {
    confirmation.request({
      ...t('deletion', { returnObjects: true }),
      async run() {
        await trpcClient.account.delete.mutate()
        await forgetAccount(t('deleted'))
      },
    })
  }

  return {
    signOut: () => signOutMutation.mutate(),
    isSigningOut: signOutMutation.isPending,
    requestDeletion,
    confirmation,
  }
}
