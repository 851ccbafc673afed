import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { useStoreState } from '../state/observable-store.ts'
import { buildCopyKey } from './saved-copies.ts'
import type { OfflineProcedure } from './saved-copies.ts'

export interface SavedCall {
  procedure: OfflineProcedure
  input?: unknown
}

/** Returns the notice to show while a call is answered from the device, and otherwise null. */
export function useSavedCopyNotice({ procedure, input }: SavedCall) {
  const { t } = useTranslation(['bookmarks', 'common'])
  const { servedCopies, queryClient } = useAppClient()
  const copy = useStoreState(servedCopies)[buildCopyKey(procedure, input)]
  if (!copy) return null

  const subject = procedure === 'library.read' ? 'resource' : 'list'
  return {
    title: copy.isOffline
      ? t('common:offline.title')
      : t('savedCopy.serverFailed'),
    message: t(`savedCopy.${copy.isRate ? 'rate' : subject}`, {
      time: formatTimestamp(copy.savedAt),
    }),
    retry: () => void queryClient.refetchQueries({ type: 'active' }),
  }
}
