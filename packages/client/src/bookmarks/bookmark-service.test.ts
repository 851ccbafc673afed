import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'
import {
  buildFaq,
  publishResources,
} from '../../../../test/support/resource-builders.ts'
import { signInMember } from '../../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../../test/support/test-backend.ts'
import { createTestDevice } from '../../../../test/support/test-device.ts'
import { unpublishByPath } from '../../../../test/support/unpublish.ts'
import { clearAccountStorage } from '../account/account-storage.ts'
import { refreshDeviceData } from '../offline/background-sync.ts'

const DAY_MS = 86_400_000
const FAQS = ['a', 'b', 'c'].map((slug) => buildFaq(slug))

let backend, faqs

beforeEach(async () => {
  backend = await createTestBackend()
  await publishResources(backend.dependencies, FAQS)
  faqs = await Promise.all(
    FAQS.map(({ path }) => backend.createCaller().library.read({ path })),
  )
})

function listPaths(device) {
  return device.bookmarks
    .listResources()
    .map(({ path }) => path)
    .sort()
}

async function signIn(device, email = 'member@example.org') {
  await device.client.session.setToken(
    (await signInMember(backend, { email })).token,
  )
  await refreshDeviceData(device.client)
  return device
}

async function createMemberDevices(email) {
  return [
    await signIn(createTestDevice(backend), email),
    await signIn(createTestDevice(backend), email),
  ]
}

async function reconnectDevices(devices) {
  for (const device of [...devices, ...devices]) {
    device.connection.state = 'online'
    await device.bookmarks.syncBookmarks()
  }
}

describe('a guest', () => {
  test('keeps bookmarks across an offline restart', async () => {
    const device = createTestDevice(backend)
    await device.bookmarks.setBookmarked(faqs[0], true)

    const restarted = createTestDevice(backend, device.platform)
    restarted.connection.state = 'offline'
    await restarted.bookmarks.refreshBookmarks()

    expect(listPaths(restarted)).toEqual(['/faqs/a'])
  })

  test('loses nothing when storage fails to read', async () => {
    const device = createTestDevice(backend)
    await device.bookmarks.setBookmarked(faqs[0], true)
    const { storage } = device.platform
    const { getItem } = storage

    storage.getItem = () => Promise.reject(new Error('Read failed.'))
    await expect(device.bookmarks.setBookmarked(faqs[1], true)).rejects.toThrow(
      'Read failed.',
    )
    storage.getItem = getItem

    await device.bookmarks.refreshBookmarks()
    expect(listPaths(device)).toEqual(['/faqs/a'])
  })

  test("merges with the account's bookmarks at sign-in, without duplicates", async () => {
    const [other] = await createMemberDevices()
    const guest = createTestDevice(backend)
    for (const faq of [faqs[0], faqs[1]])
      await other.bookmarks.setBookmarked(faq, true)
    for (const faq of [faqs[1], faqs[2]])
      await guest.bookmarks.setBookmarked(faq, true)
    await other.bookmarks.syncBookmarks()

    await signIn(guest)

    expect(listPaths(guest)).toEqual(['/faqs/a', '/faqs/b', '/faqs/c'])
  })

  test('keeps at sign-in a bookmark that the account once removed', async () => {
    const guest = createTestDevice(backend)
    await guest.bookmarks.setBookmarked(faqs[0], true)
    const [other] = await createMemberDevices()
    other.clock.advanceTime(DAY_MS)
    await other.bookmarks.setBookmarked(faqs[0], false)
    await other.bookmarks.syncBookmarks()

    guest.clock.advanceTime(2 * DAY_MS)
    await signIn(guest)

    expect(listPaths(guest)).toEqual(['/faqs/a'])
  })
})

describe('a member', () => {
  test('can remove a bookmark from a device whose clock is a year behind', async () => {
    const devices = await createMemberDevices()
    devices[1].clock.advanceTime(-365 * DAY_MS)
    await devices[0].bookmarks.setBookmarked(faqs[0], true)
    await reconnectDevices(devices)

    await devices[1].bookmarks.setBookmarked(faqs[0], false)
    await reconnectDevices(devices)

    expect(devices.map(listPaths)).toEqual([[], []])
  })

  test('keeps a removal made while the addition is being acknowledged', async () => {
    const devices = await createMemberDevices()
    const { bookmarks, connection } = devices[0]
    connection.beforeReply = () => {
      connection.beforeReply = undefined
      return bookmarks.setBookmarked(faqs[0], false)
    }

    await bookmarks.setBookmarked(faqs[0], true)
    await reconnectDevices(devices)

    expect(devices.map(listPaths)).toEqual([[], []])
  })

  test('leaves no trace of their bookmarks after signing out during a sync', async () => {
    const [{ client, platform, bookmarks, connection }] =
      await createMemberDevices()
    await bookmarks.setBookmarked(faqs[0], true)
    await refreshDeviceData(client)
    connection.beforeReply = async () => {
      connection.beforeReply = undefined
      await client.session.setToken(null)
      await clearAccountStorage(platform.storage)
    }

    await bookmarks.syncBookmarks()
    await refreshDeviceData(client)

    expect([...platform.storage.values].join()).not.toContain(faqs[0].id)
  })

  test('has an unpublished item hidden until it is published again', async () => {
    const [device] = await createMemberDevices()
    await device.bookmarks.setBookmarked(faqs[0], true)

    const publishAgain = await unpublishByPath(backend, faqs[0].path)
    await device.bookmarks.syncBookmarks()
    expect(listPaths(device)).toEqual([])

    await publishAgain()
    await device.bookmarks.syncBookmarks()
    expect(listPaths(device)).toEqual(['/faqs/a'])
  })
})

describe('any order of additions, removals, syncs and restarts on two devices', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom('add', 'add', 'remove', 'sync', 'restart'),
      deviceIndex: fc.nat(1),
      faqIndex: fc.nat(FAQS.length - 1),
      connectionState: fc.constantFrom('online', 'offline', 'repliesLost'),
    }),
    { maxLength: 20, size: 'max' },
  )
  const parameters = { seed: 2017, numRuns: 25 }

  async function runSteps(steps, clockSkewMs) {
    const devices = await createMemberDevices(
      `${crypto.randomUUID()}@example.org`,
    )
    for (const [
      stepIndex,
      { action, deviceIndex, faqIndex, connectionState },
    ] of steps.entries()) {
      if (action === 'restart')
        devices[deviceIndex] = createTestDevice(
          backend,
          devices[deviceIndex].platform,
        )
      const { bookmarks, clock, connection } = devices[deviceIndex]
      clock.setTime(
        new Date(
          Date.UTC(2027, 0, 7, 6, stepIndex) + deviceIndex * clockSkewMs,
        ).toISOString(),
      )
      connection.state = connectionState
      if (action === 'add' || action === 'remove')
        await bookmarks.setBookmarked(faqs[faqIndex], action === 'add')
      await bookmarks.syncBookmarks()
    }
    await reconnectDevices(devices)
    return devices.map(listPaths)
  }

  test('ends with the last change to each item on both', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const changes = steps.filter(
          ({ action }) => action === 'add' || action === 'remove',
        )
        const expectedPaths = FAQS.filter(
          (_, index) =>
            changes.findLast(({ faqIndex }) => faqIndex === index)?.action ===
            'add',
        ).map(({ path }) => path)

        expect(await runSteps(steps, 0)).toEqual([expectedPaths, expectedPaths])
      }),
      parameters,
    )
  })

  test('converges when their clocks disagree', async () => {
    await fc.assert(
      fc.asyncProperty(
        stepsArbitrary,
        fc.integer({ min: -20, max: 20 }),
        async (steps, skewMinutes) => {
          const [firstPaths, secondPaths] = await runSteps(
            steps,
            skewMinutes * 60_000,
          )

          expect(firstPaths).toEqual(secondPaths)
        },
      ),
      parameters,
    )
  })
})

test.each([
  ['online', 0],
  ['offline', 1],
])(
  'flushing an offline change while %s leaves %i unsynced',
  async (state, expectedCount) => {
    const device = await signIn(createTestDevice(backend))
    device.connection.state = 'offline'
    await device.bookmarks.setBookmarked(faqs[0], true)
    await device.bookmarks.syncBookmarks()

    device.connection.state = state

    expect(await device.bookmarks.flushChanges()).toBe(expectedCount)
  },
)
