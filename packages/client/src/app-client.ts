import { systemClock } from '@kardhara/core/ports/clock.ts'
import { QueryClient } from '@tanstack/react-query'
import { createTRPCClient } from '@trpc/client'
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query'
import { createSessionStore } from './api/session-store.ts'
import { createOfflineCache } from './offline/offline-cache.ts'
import { createOfflineLink } from './offline/offline-link.ts'
import { createObservableStore } from './state/observable-store.ts'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { i18n as I18n } from 'i18next'
import type { SessionStore } from './api/session-store.ts'
import type { ApiLink, AppRouter } from './api/trpc.ts'
import type { ServedCopies } from './offline/offline-link.ts'
import type { Platform } from './platform/platform.ts'

const STALE_TIME_MS = 15_000
/** A screen does not repeat a call that its route loader just failed, which would double the timeout. */
const RECENT_FAILURE_MS = 1_000

export interface AppClientOptions {
  platform: Platform
  createLink: (session: SessionStore) => ApiLink
  i18n: I18n
  clock?: Clock
}

/** Builds what the screens of one running app share. The website's server builds one a request. */
export function createAppClient({
  platform,
  createLink,
  i18n,
  clock = systemClock,
}: AppClientOptions) {
  const session = createSessionStore(platform)
  const queryClient = new QueryClient({
    defaultOptions: {
      // Connectivity reports are only a hint, and a failed call shows Retry instead of retrying unseen.
      queries: {
        networkMode: 'always',
        retry: false,
        retryOnMount: ({ state }) =>
          Date.now() - state.errorUpdatedAt > RECENT_FAILURE_MS,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  })
  const offlineCache = createOfflineCache(platform.storage, clock)
  const servedCopies = createObservableStore<ServedCopies>({})
  const trpcClient = createTRPCClient<AppRouter>({
    links: [createOfflineLink(offlineCache, servedCopies), createLink(session)],
  })
  const trpc = createTRPCOptionsProxy<AppRouter>({
    client: trpcClient,
    queryClient,
  })
  return {
    platform,
    clock,
    session,
    offlineCache,
    servedCopies,
    queryClient,
    trpcClient,
    trpc,
    i18n,
  }
}

export type AppClient = ReturnType<typeof createAppClient>
