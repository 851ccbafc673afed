import { showToast } from '#/components/ui/toast.ts'
import { version } from '../../package.json'
import { browserPush } from './browser-push.ts'
import type {
  KeyValueStorage,
  NetworkMonitor,
  Platform,
} from '@kardhara/client/platform/platform.ts'

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
}

const emptyStorage: KeyValueStorage = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
  getAllKeys: async () => [],
}

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController()
    const reportState = () => listener(navigator.onLine)
    addEventListener('online', reportState, { signal: controller.signal })
    addEventListener('offline', reportState, { signal: controller.signal })
    reportState()
    return () => controller.abort()
  },
}

const copyText: Platform['copyText'] = async (text) =>
  navigator.clipboard.writeText(text)

const shareLink: Platform['shareLink'] = async (link) => {
  if (!('share' in navigator)) {
    await copyText(link.url)
    return 'copied'
  }
  await navigator.share(link).catch((error: Error) => {
    // Dismissing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error
  })
  return 'shared'
}

const downloadFile: Platform['shareFile'] = async ({
  name,
  mediaType,
  text,
}) => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mediaType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

export function createBrowserPlatform(publicUrl: string): Platform {
  return {
    storage: browserStorage,
    secureStorage: browserStorage,
    network,
    push: browserPush,
    publicUrl,
    appVersion: version,
    createUuid: () => crypto.randomUUID(),
    copyText,
    shareLink,
    showToast: (message, { action } = {}) =>
      showToast(
        message,
        action && { action: { label: action.label, onClick: action.onPress } },
      ),
    shareFile: downloadFile,
    openUrl: async (url) => void open(url, '_blank', 'noreferrer'),
  }
}

/** The server renders every page for a guest who has stored nothing. */
export function createServerPlatform(publicUrl: string): Platform {
  return {
    ...createBrowserPlatform(publicUrl),
    storage: emptyStorage,
    secureStorage: emptyStorage,
  }
}
