import { parseStoredJson, parseStoredList } from '../state/stored-json.ts'
import { createTaskQueue } from '../state/task-queue.ts'
import { CACHE_LIMITS, selectRetainedEntries } from './cache-index.ts'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { KeyValueStorage } from '../platform/platform.ts'
import type { IndexEntry } from './cache-index.ts'

const KEY_PREFIX = 'kardhara.offline.'
/** Increment the version when a cached reply changes shape. The old entries are then deleted as orphans. */
const INDEX_KEY = `${KEY_PREFIX}index-v1`

export interface SavedCopy extends Pick<
  IndexEntry,
  'key' | 'savedAt' | 'resource'
> {
  data: unknown
}

const getStorageKey = ({ key }: { key: string }) => KEY_PREFIX + key

/** A size-bounded store of API replies that survives a restart. */
export function createOfflineCache(
  storage: KeyValueStorage,
  clock: Clock,
  limits = CACHE_LIMITS,
) {
  const enqueueTask = createTaskQueue()
  let bookmarkedIds: ReadonlySet<string> = new Set()

  // Read on every operation, because another browser tab may have changed it.
  async function readIndex() {
    return parseStoredList<IndexEntry>(
      await storage.getItem(INDEX_KEY).catch(() => null),
      (entry) =>
        typeof entry.key === 'string' && typeof entry.byteCount === 'number',
    )
  }

  /** Deletes whatever `entries` does not list, and then stores the index. */
  async function writeIndex(entries: Array<IndexEntry>) {
    const liveKeys = new Set([INDEX_KEY, ...entries.map(getStorageKey)])
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX) && !liveKeys.has(key))
        await storage.removeItem(key)
    }
    await storage.setItem(INDEX_KEY, JSON.stringify(entries))
  }

  function updateIndex(
    update: (entries: Array<IndexEntry>) => Array<IndexEntry>,
  ): Promise<void> {
    // The cache is an optimisation, so storage that refuses a write must not fail the caller.
    return enqueueTask(async () => writeIndex(update(await readIndex()))).catch(
      () => undefined,
    )
  }

  /** Resolves to false when the copy does not fit. A prefetched copy counts as never read. */
  function saveCopy(
    { data, ...copy }: SavedCopy,
    { isPrefetch = false } = {},
  ): Promise<boolean> {
    return enqueueTask(async () => {
      const text = JSON.stringify(data)
      const entry: IndexEntry = {
        ...copy,
        readAtMs: isPrefetch ? 0 : clock.now().getTime(),
        byteCount: new TextEncoder().encode(text).length,
        isBookmarked:
          copy.resource !== null && bookmarkedIds.has(copy.resource.id),
      }
      const otherEntries = (await readIndex()).filter(
        ({ key }) => key !== copy.key,
      )
      const entries =
        entry.byteCount > limits.maxEntryBytes
          ? []
          : selectRetainedEntries([...otherEntries, entry], limits)

      while (entries.includes(entry)) {
        try {
          await writeIndex(entries)
          await storage.setItem(getStorageKey(entry), text)
          return true
        } catch {
          // The device has less room than `limits` allow.
          entries.pop()
        }
      }
      const storedKeys = new Set(await storage.getAllKeys())
      await writeIndex(
        otherEntries.filter((other) => storedKeys.has(getStorageKey(other))),
      )
      return false
    }).catch(() => false)
  }

  /** Returns the copy and marks it as read. A damaged copy is deleted. */
  async function readCopy(key: string): Promise<SavedCopy | undefined> {
    const entry = (await enqueueTask(readIndex)).find(
      (candidate) => candidate.key === key,
    )
    if (!entry) return undefined
    const data = parseStoredJson(
      await storage.getItem(getStorageKey(entry)).catch(() => null),
    )
    if (typeof data !== 'object' || data === null) {
      await removeCopies((candidate) => candidate.key === key)
      return undefined
    }
    const readAtMs = clock.now().getTime()
    await updateIndex((entries) =>
      entries.map((other) =>
        other.key === key ? { ...other, readAtMs } : other,
      ),
    )
    return { ...entry, data }
  }

  function removeCopies(isMatch: (entry: IndexEntry) => boolean) {
    return updateIndex((entries) => entries.filter((entry) => !isMatch(entry)))
  }

  function setBookmarkedIds(ids: ReadonlySet<string>) {
    bookmarkedIds = ids
    return updateIndex((entries) =>
      entries.map((entry) => ({
        ...entry,
        isBookmarked: entry.resource !== null && ids.has(entry.resource.id),
      })),
    )
  }

  /** Writes a value that matters more than the cache, evicting copies until storage accepts it. */
  function writeWithEviction(key: string, text: string): Promise<void> {
    return enqueueTask(async () => {
      for (;;) {
        try {
          return await storage.setItem(key, text)
        } catch (error) {
          const hasCopies = (await storage.getAllKeys()).some(
            (other) => other.startsWith(KEY_PREFIX) && other !== INDEX_KEY,
          )
          if (!hasCopies) throw error
          await writeIndex(
            selectRetainedEntries(await readIndex(), limits).slice(0, -1),
          )
        }
      }
    })
  }

  return {
    saveCopy,
    readCopy,
    removeCopies,
    setBookmarkedIds,
    writeWithEviction,
    listEntries: () => enqueueTask(readIndex),
  }
}

export type OfflineCache = ReturnType<typeof createOfflineCache>
