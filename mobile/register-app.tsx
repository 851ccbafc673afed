import { AppClientProvider } from '@kardhara/client/app-client-provider.tsx'
import { createHttpLink } from '@kardhara/client/api/http-link.ts'
import { createAppClient } from '@kardhara/client/app-client.ts'
import { englishCatalog } from '@kardhara/client/strings/catalog.ts'
import { createI18n } from '@kardhara/client/strings/i18n.ts'
import { focusManager } from '@tanstack/react-query'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { AppState } from 'react-native'
import { AppRoutes } from './navigation/app-routes.tsx'
import type { Platform } from '@kardhara/client/platform/platform.ts'
import './global.css'

/** Starts the app on `platform`, against the server at `platform.publicUrl`. */
export function registerApp(platform: Platform): void {
  const client = createAppClient({
    i18n: createI18n(englishCatalog),
    platform,
    createLink: (session) => createHttpLink(platform.publicUrl, session),
  })

  void preventAutoHideAsync()
  AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  )
  registerRootComponent(() => (
    <AppClientProvider client={client}>
      <AppRoutes />
    </AppClientProvider>
  ))
}
