import { useHome } from '@kardhara/client/home/use-home.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Wordmark } from '@/components/brand/wordmark.tsx'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { LinkButton } from '@/components/ui/link-button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { NextDeadlines } from '@/features/deadlines/next-deadlines.tsx'
import { SavedCopyNotice } from '@/features/offline/saved-copy-notice.tsx'
import { DESTINATION_ICONS } from '@/features/shell/destination-icons.ts'
import { openPath } from '@/navigation/open-path.ts'
import { HomeTiles } from './home-tiles.tsx'
import { LatestNews } from './latest-news.tsx'

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common', 'search'])
  const { state, today, tiles } = useHome({ isInView: useIsFocused() })
  return (
    <Screen
      isTab
      isRefreshable
      title={t('common:appName')}
      titleView={<Wordmark />}
      headerActions={
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="pr-2.5">
          {today}
        </Text>
      }
      contentClassName="gap-5"
    >
      <Pressable
        role="link"
        aria-label={t('openSearch')}
        onPress={() => openPath(`${DESTINATION_PATHS.search}?q=`)}
        className="min-h-13 flex-row items-center gap-2.5 rounded-control border border-line-strong bg-card px-3.5 active:bg-shell"
      >
        <Icon icon={DESTINATION_ICONS.search} color="accent" />
        <Text numberOfLines={1} className="flex-1 text-muted">
          {t('search:placeholder')}
        </Text>
      </Pressable>
      <HomeTiles tiles={tiles} />
      <SavedCopyNotice procedure="library.home" />
      {state.status === 'empty' ? (
        <EmptyState
          icon={DESTINATION_ICONS.acts}
          title={t('empty.title')}
          message={t('empty.body')}
        />
      ) : (
        <>
          <NextDeadlines />
          <LatestNews state={state} />
        </>
      )}
      <View className="items-center">
        <Text variant="caption" className="text-center text-xs">
          {t('common:notGovernment')}
        </Text>
        <LinkButton
          variant="ghost"
          size="compact"
          label={t('sources')}
          path={DESTINATION_PATHS.about}
        />
      </View>
    </Screen>
  )
}
