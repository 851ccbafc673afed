import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useTranslation } from 'react-i18next'
import { RefreshControl } from 'react-native'
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
} from 'react-native-css/components'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePullToRefresh } from '@/components/data/use-pull-to-refresh.ts'
import { cn } from '@/components/ui/class-names.ts'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { goBack } from '@/navigation/open-path.ts'
import { SiteNotice } from './site-notice.tsx'
import type { ReactNode } from 'react'

interface ScreenProps {
  title: string
  /** Replaces the title text, as the wordmark does on Home. */
  titleView?: ReactNode
  /** A tab has a large title and no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean
  headerActions?: ReactNode
  /** False when the body is a list that scrolls by itself. The body then has no gutters. */
  isScrollable?: boolean
  isRefreshable?: boolean
  contentClassName?: string
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode
  floatingButton?: ReactNode
  children: ReactNode
}

export function Screen({
  title,
  titleView,
  isTab = false,
  headerActions,
  isScrollable = true,
  isRefreshable = false,
  contentClassName,
  footer,
  floatingButton,
  children,
}: ScreenProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const refreshProps = usePullToRefresh()
  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        className="w-full max-w-190 flex-1 self-center"
      >
        <SiteNotice />
        <View
          className={cn(
            'min-h-14 flex-row items-center pr-1.5',
            isTab ? 'pt-2 pl-4' : 'pl-1.5',
          )}
        >
          {!isTab && (
            <IconButton
              icon={ArrowLeft}
              label={t('actions.back')}
              className="mr-1"
              onPress={goBack}
            />
          )}
          <View className="flex-1">
            {titleView ?? (
              <Text
                variant={isTab ? 'title' : 'heading'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            )}
          </View>
          {headerActions}
        </View>
        <View className="flex-1">
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={
                isRefreshable ? <RefreshControl {...refreshProps} /> : undefined
              }
              contentContainerClassName={cn(
                'gap-4 px-4 pt-2',
                floatingButton ? 'pb-24' : 'pb-8',
                contentClassName,
              )}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floatingButton ? (
            <View className="absolute right-4 bottom-4">{floatingButton}</View>
          ) : null}
        </View>
        {footer ? (
          <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}
