import { QueryClientProvider, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { TRPCProvider } from './api/trpc.ts'
import { AppClientContext } from './app-context.ts'
import { startBackgroundSync } from './offline/background-sync.ts'
import type { ReactNode } from 'react'
import type { AppClient } from './app-client.ts'

export function AppClientProvider({
  client,
  children,
}: {
  client: AppClient
  children: ReactNode
}) {
  useEffect(
    () => onlineManager.setEventListener(client.platform.network.subscribe),
    [client],
  )
  useEffect(() => startBackgroundSync(client), [client])

  return (
    <AppClientContext value={client}>
      <I18nextProvider i18n={client.i18n}>
        <QueryClientProvider client={client.queryClient}>
          <TRPCProvider
            trpcClient={client.trpcClient}
            queryClient={client.queryClient}
          >
            {children}
          </TRPCProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </AppClientContext>
  )
}
