import pMap from 'p-map'
import { createAlertsError } from '@kardhara/core/alerts/alerts-errors.ts'
import {
  deleteDeadTokens,
  deleteSubscription,
  listSubscribedDeviceIds,
  listSubscriptions,
  saveSubscription,
  updateSubscriptionTopics,
} from './push-subscription-store.ts'
import type { PushToken } from '@kardhara/core/alerts/alert-inputs.ts'
import type {
  PushChannel,
  PushMessage,
  PushReceipt,
} from '@kardhara/core/ports/push-channel.ts'
import type { Dependencies } from '#/dependencies.ts'
import type {
  PushOutcome,
  PushTransport,
} from '#/integrations/push/push-transport.ts'
import type { DeadToken } from './push-subscription-store.ts'

// Several batches run at once. Together they stay under the 256 idle sockets that an
// HTTPS agent keeps, past which repeated TLS handshakes cost more than the sends.
const SEND_CONCURRENCY = 32

/** Keeps subscriptions in PostgreSQL and sends through the platforms' own transports. */
export function createPushChannel(
  {
    database,
    clock,
    logger,
  }: Pick<Dependencies, 'database' | 'clock' | 'logger'>,
  transports: Array<PushTransport>,
): PushChannel {
  const findTransport = (token: PushToken) =>
    transports.find((transport) => transport.accepts(token))

  async function sendMessage(
    token: PushToken,
    message: PushMessage,
  ): Promise<PushOutcome> {
    const transport = findTransport(token)
    if (!transport) {
      return {
        status: 'rejected',
        reason: `${token.transport}: not configured`,
      }
    }
    try {
      return await transport.send(token, message)
    } catch (error) {
      return { status: 'retry', reason: `${token.transport}: ${String(error)}` }
    }
  }

  async function publish(message: PushMessage, deviceIds: Array<string>) {
    const receipt: PushReceipt = { retryDeviceIds: [], retryAfterSeconds: 0 }
    const deadTokens: Array<DeadToken> = []
    const failureCounts: Record<string, number> = {}

    await pMap(
      await listSubscriptions(database, deviceIds, message.topic),
      async ({ deviceId, pushToken, address, updatedAt }) => {
        const outcome = await sendMessage(pushToken, message)
        if (outcome.status === 'sent') return
        if (outcome.status === 'gone') {
          deadTokens.push({ address, since: outcome.since ?? updatedAt })
          return
        }
        failureCounts[outcome.reason] = (failureCounts[outcome.reason] ?? 0) + 1
        if (outcome.status === 'retry') {
          receipt.retryDeviceIds.push(deviceId)
          receipt.retryAfterSeconds = Math.max(
            receipt.retryAfterSeconds,
            outcome.retryAfterSeconds ?? 0,
          )
        }
      },
      { concurrency: SEND_CONCURRENCY },
    )

    await deleteDeadTokens(database, deadTokens)
    if (Object.keys(failureCounts).length > 0) {
      logger.warn({ pushId: message.id, failureCounts }, 'Push sends failed')
    }
    return receipt
  }

  return {
    async register(deviceId, pushToken, topics) {
      if (!findTransport(pushToken)) {
        throw createAlertsError(
          'unsupportedToken',
          `No configured transport accepts this ${pushToken.transport} token.`,
        )
      }
      const updatedAt = clock.now()
      await saveSubscription(database, {
        deviceId,
        pushToken,
        topics,
        updatedAt,
      })
    },
    unregister: (deviceId) => deleteSubscription(database, deviceId),
    updateTopics: (deviceIds, topics) =>
      updateSubscriptionTopics(database, deviceIds, topics),
    listSubscribers: (topic) => listSubscribedDeviceIds(database, topic),
    publish,
  }
}
