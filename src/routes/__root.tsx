import {
  HeadContent,
  Scripts,
  createRootRouteWithContext,
} from '@tanstack/react-router'
import { usePlatform } from '@kardhara/client/app-context.ts'
import { AccountEffects } from '#/features/account/components/account-effects.tsx'
import { ServiceWorkerRegistration } from '#/features/offline/components/service-worker-registration.tsx'
import { AppShell } from '#/features/shell/components/app-shell.tsx'
import { AppearanceSync } from '#/features/shell/components/appearance-sync.tsx'
import { isReaderRoute } from '#/features/shell/components/reader-route.ts'
import { loadAllStrings } from '#/platform/website-strings.ts'
import stylesheetUrl from '#/styles/main.css?url'
import type { QueryParams } from '#/components/data/query-params.ts'
import type { AppClient } from '@kardhara/client/app-client.ts'
import type { ReactNode } from 'react'

export const Route = createRootRouteWithContext<AppClient>()({
  validateSearch: (search: QueryParams) => search,
  beforeLoad: async ({ matches }) => {
    if (!isReaderRoute(matches)) await loadAllStrings()
  },
  loader: ({ context: { queryClient, trpc } }) =>
    queryClient.prefetchQuery(trpc.shell.info.queryOptions()),
  shouldReload: false,
  head: () => ({
    meta: [
      { charSet: 'utf-8' },
      { name: 'viewport', content: 'width=device-width, initial-scale=1' },
    ],
    links: [
      { rel: 'stylesheet', href: stylesheetUrl },
      { rel: 'icon', href: '/favicon.svg', type: 'image/svg+xml' },
      { rel: 'apple-touch-icon', href: '/apple-touch-icon.png' },
      { rel: 'manifest', href: '/manifest.webmanifest' },
    ],
  }),
  shellComponent: RootDocument,
})

function RootDocument({ children }: { children: ReactNode }) {
  return (
    // AppearanceSync's inline script adds attributes before hydration.
    <html
      lang="en-IN"
      data-public-url={usePlatform().publicUrl}
      suppressHydrationWarning
    >
      <head>
        <HeadContent />
      </head>
      <body>
        <AppearanceSync />
        <AccountEffects />
        <AppShell>{children}</AppShell>
        <ServiceWorkerRegistration />
        <Scripts />
      </body>
    </html>
  )
}
