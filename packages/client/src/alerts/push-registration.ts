import { ConnectionError, getErrorCode } from '../api/api-errors.ts'
import { REQUEST_TIMEOUT_MS } from '../api/http-link.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { AppClient } from '../app-client.ts'

const REGISTERED_KEY = 'kardhara.push-registered'

/** `unavailable` means that the server has no transport for this kind of device. */
export type RegistrationStatus = 'current' | 'unavailable'

function applyTimeout<TResult>(promise: Promise<TResult>): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ConnectionError('timeout')),
      REQUEST_TIMEOUT_MS,
    )
    promise.finally(() => clearTimeout(timer)).then(resolve, reject)
  })
}

/** Returns a function that makes the server's subscription for this device match `topics`. */
export function createPushRegistrar({
  platform: { push, storage },
  trpc,
  trpcClient,
  queryClient,
}: AppClient) {
  // Not persisted: registering once each launch revives a token that a transport reported dead.
  let lastRegistration: string | undefined

  async function unregisterDevice() {
    lastRegistration = undefined
    if (!(await storage.getItem(REGISTERED_KEY))) return
    await trpcClient.alerts.unregister.mutate()
    await storage.removeItem(REGISTERED_KEY)
  }

  async function registerDevice(
    topics: Array<Topic>,
  ): Promise<RegistrationStatus> {
    const webPushKey = await queryClient.ensureQueryData(
      trpc.alerts.webPushKey.queryOptions(),
    )
    // A device that cannot reach its push service waits for a token indefinitely.
    const token = await applyTimeout(push.getToken(webPushKey))
    if (!token) return 'unavailable'
    const registration = JSON.stringify({ token, topics })
    if (registration === lastRegistration) return 'current'

    // Written first, because a call that times out may still have registered the device.
    await storage.setItem(REGISTERED_KEY, 'true')
    lastRegistration = undefined
    try {
      await trpcClient.alerts.register.mutate({ token, topics })
    } catch (error) {
      if (getErrorCode(error) === 'alerts.unsupportedToken')
        return 'unavailable'
      throw error
    }
    lastRegistration = registration
    return 'current'
  }

  return async function updateRegistration(
    topics: Array<Topic>,
  ): Promise<RegistrationStatus> {
    if (topics.length > 0 && (await push.getPermission()) === 'granted')
      return registerDevice(topics)
    await unregisterDevice()
    return 'current'
  }
}
