import type { PushToken } from '../alerts/alert-inputs.ts'
import type { Topic } from '../library/topics.ts'

/** What a tap on a push opens. */
export interface PushTarget {
  /** Null for a deadline or a summary, which open a list. */
  resourceId: string | null
  path: string
}

export interface PushContent extends PushTarget {
  topic: Topic
  title: string
  body: string
}

export interface PushMessage extends PushContent {
  /** Devices collapse pushes with equal ids, so a redelivery is shown once. */
  id: string
  /** ISO timestamp after which the push is no longer worth delivering. */
  expiresAt: string
}

export interface PushReceipt {
  /** Devices whose transport failed temporarily. */
  retryDeviceIds: Array<string>
  /** The longest Retry-After that a transport returned, or 0. */
  retryAfterSeconds: number
}

/** The sending side of push, used by the backend. */
export interface PushChannel {
  /** Replaces the subscription of `deviceId`. */
  register: (
    deviceId: string,
    token: PushToken,
    topics: Array<Topic>,
  ) => Promise<void>
  unregister: (deviceId: string) => Promise<void>
  /** Changes the topics of those `deviceIds` that are registered. */
  updateTopics: (
    deviceIds: Array<string>,
    topics: Array<Topic>,
  ) => Promise<void>
  /** Returns the ids of the devices subscribed to `topic`. */
  listSubscribers: (topic: Topic) => Promise<Array<string>>
  publish: (
    message: PushMessage,
    deviceIds: Array<string>,
  ) => Promise<PushReceipt>
}

export type PushPermission =
  'granted' | 'denied' | 'undetermined' | 'unsupported'

export type PushHandler = (target: PushTarget) => void

/** The device side of push, used by the website and the phone app. */
export interface PushReceiver {
  getPermission: () => Promise<PushPermission>
  /** Browsers show the prompt only when this is called from a user gesture. */
  requestPermission: () => Promise<PushPermission>
  /**
   * `webPushKey` is the server's VAPID public key. A browser cannot subscribe
   * without one, and then returns null.
   */
  getToken: (webPushKey: string | null) => Promise<PushToken | null>
  /**
   * Calls `handler` for each tapped push, including one that launched the app.
   * Returns a function that removes the handler.
   */
  addMessageHandler: (handler: PushHandler) => () => void
  /** Absent in browsers, which do not let a page open their settings. */
  openSystemSettings?: () => Promise<void>
}
