import { useBookmarkList } from '@kardhara/client/bookmarks/use-bookmark-list.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useFocusEffect } from 'expo-router'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { LinkButton } from '@/components/ui/link-button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { OfflineNotice } from '@/features/offline/offline-notice.tsx'
import { BookmarkRow } from './bookmark-row.tsx'

export function BookmarksScreen() {
  const { t } = useTranslation(['bookmarks', 'common'])
  const {
    state,
    refresh,
    typeFilter,
    syncWarning,
    unavailableNote,
    signInPath,
  } = useBookmarkList()
  useFocusEffect(refresh)

  return (
    <Screen isTab isScrollable={false} title={t('title')}>
      <PagedList
        state={state}
        onRefresh={refresh}
        getKey={(resource) => resource.id}
        // The key keeps a recycled row from inheriting the swipe offset of a removed one.
        renderItem={(resource) => (
          <BookmarkRow key={resource.id} resource={resource} />
        )}
        header={
          <>
            {syncWarning ? (
              <OfflineNotice message={syncWarning} retry={refresh} />
            ) : null}
            {typeFilter && <Chips {...typeFilter} />}
          </>
        }
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('empty.title')}
            message={t('empty.body')}
          >
            <LinkButton
              label={t('empty.action')}
              path={DESTINATION_PATHS.search}
            />
          </EmptyState>
        }
        footer={
          <>
            {unavailableNote ? <Notice message={unavailableNote} /> : null}
            {signInPath ? (
              <View className="items-center pt-2">
                <Text variant="caption" className="text-center">
                  {t('invitation')}
                </Text>
                <LinkButton
                  variant="ghost"
                  size="compact"
                  label={t('common:actions.signIn')}
                  path={signInPath}
                />
              </View>
            ) : null}
          </>
        }
      />
    </Screen>
  )
}
