import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createMemoryStorage } from '../../../../test/stand-ins/memory-platform.ts'
import { createTestClock } from '../../../../test/support/test-clock.ts'
import { CACHE_LIMITS } from './cache-index.ts'
import { createOfflineCache } from './offline-cache.ts'

const TEXT = 'x'.repeat(10_000)
const THREE_TEXT_LIMITS = {
  maxTotalBytes: 31_000,
  maxEntryBytes: 20_000,
  maxEntryCount: 10,
}

function createTestCache({
  limits = THREE_TEXT_LIMITS,
  storage = createMemoryStorage(),
} = {}) {
  const clock = createTestClock()
  const cache = createOfflineCache(storage, clock, limits)
  return {
    ...cache,
    storage,
    saveText(key, text = TEXT, options) {
      clock.advanceTime(1)
      return cache.saveCopy(
        {
          key,
          savedAt: clock.now().toISOString(),
          resource: { id: key },
          data: { text },
        },
        options,
      )
    },
    async readText(key) {
      clock.advanceTime(1)
      return (await cache.readCopy(key))?.data.text
    },
    listKeys: async () =>
      (await cache.listEntries()).map(({ key }) => key).sort(),
  }
}

async function createFullCache(options) {
  const cache = createTestCache(options)
  for (const key of ['a', 'b', 'c']) await cache.saveText(key)
  return cache
}

test('the least recently read copy is evicted first', async () => {
  const cache = await createFullCache()
  await cache.readText('a')

  await cache.saveText('d')

  expect(await cache.listKeys()).toEqual(['a', 'c', 'd'])
})

test('a bookmarked copy is evicted last', async () => {
  const cache = await createFullCache()
  await cache.setBookmarkedIds(new Set(['a']))

  for (const key of ['d', 'e', 'f']) await cache.saveText(key)

  expect(await cache.listKeys()).toEqual(['a', 'e', 'f'])
})

test('a prefetched bookmark does not evict another bookmark', async () => {
  const cache = await createFullCache()
  await cache.setBookmarkedIds(new Set(['a', 'b', 'c', 'd']))

  expect(await cache.saveText('d', TEXT, { isPrefetch: true })).toBe(false)
  expect(await cache.listKeys()).toEqual(['a', 'b', 'c'])
})

test('a copy over the entry limit in UTF-8 bytes is refused and evicts nothing', async () => {
  const cache = await createFullCache()

  expect(await cache.saveText('d', '₹'.repeat(7_000))).toBe(false)
  expect(await cache.listKeys()).toEqual(['a', 'b', 'c'])
})

test('a judgment of 150 dense pages is readable after a restart', async () => {
  const judgment = 'x'.repeat(150 * 5_000)
  const cache = createTestCache({ limits: CACHE_LIMITS })
  await cache.saveText('judgment', judgment)

  expect(
    await createTestCache({ storage: cache.storage }).readText('judgment'),
  ).toBe(judgment)
})

test('a device with less room than the limit evicts until the copy fits', async () => {
  const cache = await createFullCache({ storage: createMemoryStorage(25_000) })

  expect(await cache.listKeys()).toEqual(['b', 'c'])
})

test('copies make way for a bookmark when storage is full', async () => {
  const cache = await createFullCache({ storage: createMemoryStorage(31_000) })

  await cache.writeWithEviction('bookmarks', TEXT)

  expect(await cache.storage.getItem('bookmarks')).toBe(TEXT)
  expect(await cache.listKeys()).toEqual(['b', 'c'])
})

test('a bookmark that cannot fit at all fails visibly', async () => {
  const cache = createTestCache({ storage: createMemoryStorage(100) })

  await expect(cache.writeWithEviction('bookmarks', TEXT)).rejects.toThrow(
    'capacity',
  )
})

test('a truncated copy is dropped and the others stay', async () => {
  const cache = await createFullCache()
  await cache.storage.setItem('kardhara.offline.a', '{"text":"xx')

  expect(await cache.readText('a')).toBeUndefined()
  expect(await cache.listKeys()).toEqual(['b', 'c'])
})

test.each(['[{"key":', 'null', '[null, 7]'])(
  'a damaged index (%s) frees its copies for a bookmark',
  async (damagedText) => {
    const cache = await createFullCache({
      storage: createMemoryStorage(31_000),
    })
    await cache.storage.setItem('kardhara.offline.index-v1', damagedText)

    await cache.writeWithEviction('bookmarks', TEXT)

    expect(await cache.storage.getItem('bookmarks')).toBe(TEXT)
  },
)

test('any sequence of saves stays within the limit and keeps the latest text of each listed key', async () => {
  const savesArbitrary = fc.array(
    fc.record({ key: fc.constantFrom(...'abcdef'), length: fc.nat(24_000) }),
    { maxLength: 30 },
  )
  await fc.assert(
    fc.asyncProperty(
      savesArbitrary,
      fc.integer({ min: 5_000, max: 60_000 }),
      async (saves, capacity) => {
        const cache = createTestCache({
          storage: createMemoryStorage(capacity),
        })
        await Promise.all(
          saves.map(({ key, length }) =>
            cache.saveText(key, 'x'.repeat(length)),
          ),
        )

        const indexLength =
          cache.storage.values.get('kardhara.offline.index-v1')?.length ?? 0
        expect(
          cache.storage.countCharacters() - indexLength,
        ).toBeLessThanOrEqual(THREE_TEXT_LIMITS.maxTotalBytes)
        for (const key of await cache.listKeys()) {
          expect(await cache.readText(key)).toHaveLength(
            saves.findLast((save) => save.key === key).length,
          )
        }
      },
    ),
    { seed: 2017, numRuns: 300 },
  )
})
