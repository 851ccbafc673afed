import { createServer } from 'node:http'
import { createHttpApp } from '#/http/http-app.ts'
import { serveUntilSignal } from '#/http/serve-until-signal.ts'
import { createLocalBackend } from '../../dev/local-backend.ts'
import { createMemoryPushChannel } from '../../dev/stand-ins/memory-push-channel.ts'
import { blankWebsite } from '../stand-ins/blank-website.ts'
import type { PushChannel } from '@kardhara/core/ports/push-channel.ts'
import type { AddressInfo } from 'node:net'

const DELIVERED_PUSH_LIMIT = 5
const [databaseName = '', deviceId = ''] = process.argv.slice(2)
let pushCount = 0

/** Prints the first few pushes and then hangs, so that a test can kill the server midway through a batch. */
const pushChannel: PushChannel = {
  ...createMemoryPushChannel(),
  listSubscribers: async () => [deviceId],
  async publish(message) {
    pushCount += 1
    if (pushCount > DELIVERED_PUSH_LIMIT) {
      console.log('stalled')
      await new Promise(() => undefined)
    }
    console.log(`pushed ${message.path}`)
    return { retryDeviceIds: [], retryAfterSeconds: 0 }
  },
}

const backend = await createLocalBackend({
  databaseName,
  environment: { PORT: '0' },
  overrides: { pushChannel },
})
const server = createServer(createHttpApp(backend, blankWebsite))
server.once('listening', () =>
  console.log(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
)
await serveUntilSignal(server, backend)
