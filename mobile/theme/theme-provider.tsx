import { useAppearance } from '@kardhara/client/shell/use-appearance.ts'
import { COLORS } from '@kardhara/tokens/colors.ts'
import { useFonts } from 'expo-font'
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useLayoutEffect } from 'react'
import { useColorScheme } from 'react-native'
import { applyTheme } from './apply-theme'
import { FONTS } from './fonts.ts'
import { ColorSchemeContext } from './use-colors.ts'
import type { ColorScheme } from '@kardhara/tokens/colors.ts'
import type { Theme } from 'expo-router'
import type { ReactNode } from 'react'

function buildNavigationTheme(scheme: ColorScheme): Theme {
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme
  const { accent, canvas, shell, ink, line } = COLORS[scheme]
  return {
    ...theme,
    colors: {
      ...theme.colors,
      primary: accent,
      background: canvas,
      card: shell,
      text: ink,
      border: line,
    },
  }
}

/** Keeps the splash screen up until the fonts and the saved theme have loaded. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const {
    appearance: { theme },
    isLoaded,
  } = useAppearance()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? systemScheme : theme
  const isReady = isLoaded && (areFontsLoaded || fontError !== null)

  useLayoutEffect(() => applyTheme(scheme, theme === 'system'), [scheme, theme])
  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <ColorSchemeContext value={scheme}>
      <NavigationThemeProvider value={buildNavigationTheme(scheme)}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  )
}
