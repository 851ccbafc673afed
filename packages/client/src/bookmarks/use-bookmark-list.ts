import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '../account/sign-in-path.ts'
import { useSession } from '../account/use-session.ts'
import { isOfflineError } from '../api/api-errors.ts'
import { useAppClient } from '../app-context.ts'
import { refreshDeviceData } from '../offline/background-sync.ts'
import { markRateUnverified } from '../offline/saved-copies.ts'
import { DESTINATION_PATHS } from '../shell/destinations.ts'
import { useStoreState } from '../state/observable-store.ts'
import { useScreenState } from '../state/screen-state.ts'
import { getBookmarkService } from './bookmark-service.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

/** The Bookmarks screen. It calls `refresh` whenever it comes into view. */
export function useBookmarkList() {
  const { t } = useTranslation(['bookmarks', 'common'])
  const client = useAppClient()
  const { isLoaded, member } = useSession()
  const service = getBookmarkService(client)
  const bookmarks = useStoreState(service.activeBookmarks)
  const sync = useStoreState(service.syncState)
  const [chosenType, setType] = useState<ResourceType>()
  const refresh = useCallback(() => void refreshDeviceData(client), [client])

  const storedResources = (bookmarks ?? []).flatMap(
    (bookmark) => bookmark.resource ?? [],
  )
  const resources =
    sync.status === 'synced'
      ? storedResources
      : storedResources.map(markRateUnverified)
  const typeOptions = RESOURCE_TYPES.map((value) => ({
    value,
    label: t(`common:typePlural.${value}`),
    count: resources.filter((resource) => resource.type === value).length,
  })).filter((option) => option.count > 0)
  // Removing the last bookmark of the chosen type returns to All.
  const type = typeOptions.find((option) => option.value === chosenType)?.value

  const state = useScreenState(
    {
      data: bookmarks
        ? resources.filter((resource) => !type || resource.type === type)
        : undefined,
      error: !bookmarks && sync.status === 'failed' ? sync.error : null,
      isFetching: false,
      refetch: refresh,
    },
    (items) => items.length === 0,
  )
  const unavailableCount =
    sync.status === 'synced' ? (bookmarks?.length ?? 0) - resources.length : 0

  return {
    state,
    refresh,
    typeFilter:
      resources.length > 0
        ? {
            label: t('typeFilter'),
            options: [
              {
                value: undefined,
                label: t('common:all'),
                count: resources.length,
              },
              ...typeOptions,
            ],
            value: type,
            onChange: (value: ResourceType | undefined) => setType(value),
          }
        : null,
    syncWarning:
      sync.status === 'failed'
        ? t(isOfflineError(sync.error) ? 'offline' : 'syncFailed')
        : null,
    unavailableNote:
      unavailableCount > 0
        ? t('unavailable', { count: unavailableCount })
        : null,
    signInPath:
      isLoaded && !member ? buildSignInPath(DESTINATION_PATHS.bookmarks) : null,
  }
}
