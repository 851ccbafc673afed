import type { PushReceiver } from '@kardhara/core/ports/push-channel.ts'

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<ReadonlyArray<string>>
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}

/** What the shared logic needs from a phone or a browser. */
export interface Platform {
  storage: KeyValueStorage
  secureStorage: SecureStorage
  network: NetworkMonitor
  push: PushReceiver
  /** The website's origin, for shared links and downloads. No trailing slash. */
  publicUrl: string
  appVersion: string
  createUuid: () => string
  copyText: (text: string) => Promise<void>
  /** Resolves to `copied` where there is no share sheet and the link went to the clipboard. */
  shareLink: (link: {
    title: string
    url: string
  }) => Promise<'shared' | 'copied'>
  shareFile: (file: {
    name: string
    mediaType: string
    text: string
  }) => Promise<void>
  showToast: (
    message: string,
    options?: { action?: { label: string; onPress: () => void } },
  ) => void
  openUrl: (url: string) => Promise<void>
}
