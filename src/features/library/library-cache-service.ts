import { LRUCache } from 'lru-cache'
import { prepareLibraryVersionQuery } from './version-store.ts'
import type { Database } from '#/db/database.ts'

const MAX_CACHED_CHARACTERS = 16_000_000

/** Caches reads in memory. Each read checks the library's version first, so no copy of the server serves stale law. */
export function createLibraryCache(database: Database) {
  const getLibraryVersion = prepareLibraryVersionQuery(database)
  const cache = new LRUCache<string, object>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (value, key) => JSON.stringify(value).length + key.length,
  })

  return async function readCached<TValue extends object>(
    keyParts: Array<unknown>,
    load: () => Promise<TValue>,
  ): Promise<TValue> {
    const key = JSON.stringify([await getLibraryVersion(), ...keyParts])
    const cachedValue = cache.get(key) as TValue | undefined
    if (cachedValue) return cachedValue
    const value = await load()
    cache.set(key, value)
    return value
  }
}
