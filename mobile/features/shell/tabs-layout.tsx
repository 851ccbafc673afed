import { BottomTabBar, Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { DESTINATION_ICONS } from './destination-icons.ts'

const TAB_BAR_HEIGHT = 56

const TAB_NAMES = ['home', 'search', 'assistant', 'bookmarks', 'more'] as const

export function TabsLayout() {
  const { t } = useTranslation('shell')
  const insets = useSafeAreaInsets()
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => (
        <View role="navigation" aria-label={t('nav.label')}>
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            className={`-mx-1 web:max-w-none font-medium text-xs ${focused ? 'text-accent' : 'text-muted'}`}
          >
            {children}
          </Text>
        ),
      }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name === 'home' ? 'index' : name}
          options={{
            title: t(`nav.${name}`),
            tabBarAccessibilityLabel: t(`nav.${name}`),
            tabBarIcon: ({ focused }) => (
              <View
                className={`h-7 w-13 items-center justify-center rounded-sheet ${focused ? 'bg-accent' : ''}`}
              >
                <Icon
                  icon={DESTINATION_ICONS[name]}
                  color={focused ? 'inverse' : 'muted'}
                />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
