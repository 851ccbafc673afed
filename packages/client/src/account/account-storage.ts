import type { KeyValueStorage } from '../platform/platform.ts'

/** Keys with this prefix are removed at sign-out. An expired session keeps them for the same member's return. */
export const ACCOUNT_KEY_PREFIX = 'kardhara.account.'

const OWNER_KEY = `${ACCOUNT_KEY_PREFIX}owner`

export async function clearAccountStorage(storage: KeyValueStorage) {
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(ACCOUNT_KEY_PREFIX)) await storage.removeItem(key)
  }
}

/** Removes what another member's expired session left behind. */
export async function claimAccountStorage(
  storage: KeyValueStorage,
  memberId: string,
) {
  if ((await storage.getItem(OWNER_KEY)) === memberId) return
  await clearAccountStorage(storage)
  await storage.setItem(OWNER_KEY, memberId)
}
