import { createTRPCUntypedClient, localLink } from '@trpc/client'
import { ConnectionError } from '@kardhara/client/api/api-errors.ts'
import { createAppClient } from '@kardhara/client/app-client.ts'
import { getBookmarkService } from '@kardhara/client/bookmarks/bookmark-service.ts'
import { englishCatalog } from '@kardhara/client/strings/catalog.ts'
import { createI18n } from '@kardhara/client/strings/i18n.ts'
import { createHandlerLink } from '../stand-ins/handler-link.ts'
import { createMemoryPlatform } from '../stand-ins/memory-platform.ts'
import { createTestClock } from './test-clock.ts'
import type { SessionStore } from '@kardhara/client/api/session-store.ts'
import type { Backend } from '#/create-backend.ts'

interface TestConnection {
  /** With `repliesLost`, the server handles each call and the device then times out. */
  state: 'online' | 'offline' | 'repliesLost'
  /** Runs after the server has handled a call and before the device gets the reply. */
  beforeReply?: () => Promise<unknown>
}

/** The real app client on `backend`, over a connection that a test can break. Reuse `platform` to restart the app. */
export function createTestDevice(
  backend: Backend,
  platform = createMemoryPlatform(),
) {
  const connection: TestConnection = { state: 'online' }
  const clock = createTestClock()

  function createLink(session: SessionStore) {
    const createContext = async () =>
      backend.createContext({
        deviceId: await session.getDeviceId(),
        token: (await session.getToken()) ?? undefined,
        clientAddress: '127.0.0.1',
      })
    const server = createTRPCUntypedClient({
      links: [localLink({ router: backend.router, createContext })],
    })
    return createHandlerLink(async ({ type, path, input }) => {
      const { state } = connection
      if (state === 'offline') throw new ConnectionError('offline')
      const data = await (type === 'query'
        ? server.query(path, input)
        : server.mutation(path, input))
      if (state === 'repliesLost') throw new ConnectionError('timeout')
      await connection.beforeReply?.()
      return data
    })
  }

  const client = createAppClient({
    platform,
    clock,
    createLink,
    i18n: createI18n(englishCatalog),
  })
  return {
    client,
    platform,
    clock,
    connection,
    bookmarks: getBookmarkService(client),
  }
}
