import { QueryClient } from '@tanstack/react-query'
import { createTRPCClient } from '@trpc/client'
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query'
import { createSessionStore } from './api/session-store.ts'
import { createI18n } from './strings/i18n.ts'
import type { SessionStore } from './api/session-store.ts'
import type { ApiLink, AppRouter } from './api/trpc.ts'
import type { Platform } from './platform/platform.ts'

const STALE_TIME_MS = 15_000

export interface AppClientOptions {
  platform: Platform
  createLink: (session: SessionStore) => ApiLink
}

/** Builds what the screens of one running app share. The website's server builds one a request. */
export function createAppClient({ platform, createLink }: AppClientOptions) {
  const session = createSessionStore(platform)
  const queryClient = new QueryClient({
    defaultOptions: {
      // Connectivity reports are only a hint, and a failed call shows Retry instead of retrying unseen.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  })
  const trpcClient = createTRPCClient<AppRouter>({
    links: [createLink(session)],
  })
  const trpc = createTRPCOptionsProxy<AppRouter>({
    client: trpcClient,
    queryClient,
  })
  return {
    platform,
    session,
    queryClient,
    trpcClient,
    trpc,
    i18n: createI18n(),
  }
}

export type AppClient = ReturnType<typeof createAppClient>
