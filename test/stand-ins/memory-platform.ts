import type {
  KeyValueStorage,
  Platform,
} from '@kardhara/client/platform/platform.ts'

/** Storage that refuses a write once its values would exceed `capacity` characters. */
export function createMemoryStorage(capacity = Infinity) {
  const values = new Map<string, string>()
  const countCharacters = () =>
    [...values.values()].reduce((sum, value) => sum + value.length, 0)
  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (
        countCharacters() - (values.get(key)?.length ?? 0) + value.length >
        capacity
      ) {
        throw new Error(`Writing ${key} would exceed capacity ${capacity}.`)
      }
      values.set(key, value)
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  }
  return { ...storage, values, countCharacters }
}

/** A device that keeps everything in memory. Reuse it in a second app client to imitate a restart. */
export function createMemoryPlatform(
  overrides: Partial<Platform> = {},
): Platform {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: { subscribe: () => () => {} },
    push: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'denied',
      getToken: async () => null,
      addMessageHandler: () => () => {},
    },
    publicUrl: 'https://kardhara.test',
    appVersion: '1.0.0',
    createUuid: () => crypto.randomUUID(),
    copyText: async () => {},
    shareLink: async () => 'shared',
    shareFile: async () => {},
    showToast: () => {},
    openUrl: async () => {},
    ...overrides,
  }
}
