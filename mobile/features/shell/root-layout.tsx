import { Stack } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ToastHost } from '@/components/ui/toast.tsx'
import { AccountEffects } from '@/features/account/account-effects.tsx'
import { ThemeProvider } from '@/theme/theme-provider.tsx'

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <Stack screenOptions={{ headerShown: false }} />
        <AccountEffects />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
