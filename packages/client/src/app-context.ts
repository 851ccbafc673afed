import { createContext, useContext } from 'react'
import type { AppClient } from './app-client.ts'
import type { Platform } from './platform/platform.ts'

export const AppClientContext = createContext<AppClient | null>(null)

export function useAppClient(): AppClient {
  const client = useContext(AppClientContext)
  if (!client)
    throw new Error('useAppClient must be called inside <AppClientProvider>.')
  return client
}

export function usePlatform(): Platform {
  return useAppClient().platform
}

/** Defines a store or service that is created on first use, once for each app client. */
export function defineClientService<TService extends object>(
  createService: (client: AppClient) => TService,
) {
  const services = new WeakMap<AppClient, TService>()
  return function getService(client: AppClient): TService {
    const service = services.get(client) ?? createService(client)
    services.set(client, service)
    return service
  }
}
