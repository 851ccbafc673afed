import type { PushToken } from '@kardhara/core/alerts/alert-inputs.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type {
  PushChannel,
  PushMessage,
} from '@kardhara/core/ports/push-channel.ts'

export interface MemoryPushChannel extends PushChannel {
  subscriptions: Map<string, { token: PushToken; topics: Array<Topic> }>
  /** Every push published so far, oldest first. */
  deliveries: Array<{ deviceId: string; message: PushMessage }>
  /** Passes `handler` the pushes that the holder of the token `address` has not received yet. */
  deliverPending: (
    address: string,
    handler: (message: PushMessage) => void,
  ) => void
}

export function createMemoryPushChannel(): MemoryPushChannel {
  const subscriptions: MemoryPushChannel['subscriptions'] = new Map()
  const deliveries: MemoryPushChannel['deliveries'] = []
  const pendingDeliveries = new Set<(typeof deliveries)[number]>()

  const filterSubscribers = (deviceIds: Array<string>, topic: Topic) =>
    deviceIds.filter((deviceId) =>
      subscriptions.get(deviceId)?.topics.includes(topic),
    )

  return {
    subscriptions,
    deliveries,
    async register(deviceId, token, topics) {
      subscriptions.set(deviceId, { token, topics })
    },
    async unregister(deviceId) {
      subscriptions.delete(deviceId)
    },
    async updateTopics(deviceIds, topics) {
      for (const deviceId of deviceIds) {
        const subscription = subscriptions.get(deviceId)
        if (subscription) subscription.topics = topics
      }
    },
    listSubscribers: async (topic) =>
      filterSubscribers([...subscriptions.keys()], topic),
    async publish(message, deviceIds) {
      for (const deviceId of filterSubscribers(deviceIds, message.topic)) {
        const delivery = { deviceId, message }
        deliveries.push(delivery)
        pendingDeliveries.add(delivery)
      }
      return { retryDeviceIds: [], retryAfterSeconds: 0 }
    },
    deliverPending(address, handler) {
      for (const delivery of pendingDeliveries) {
        if (subscriptions.get(delivery.deviceId)?.token.address !== address)
          continue
        pendingDeliveries.delete(delivery)
        handler(delivery.message)
      }
    },
  }
}
