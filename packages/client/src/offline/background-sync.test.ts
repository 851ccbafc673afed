import { QueryObserver } from '@tanstack/react-query'
import { beforeEach, expect, onTestFinished, test } from 'vitest'
import {
  buildCase,
  buildFaq,
  buildResource,
  publishResources,
} from '../../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../../test/support/test-backend.ts'
import { createTestDevice } from '../../../../test/support/test-device.ts'
import { unpublishByPath } from '../../../../test/support/unpublish.ts'
import { refreshDeviceData } from './background-sync.ts'
import { saveViewedQueries } from './viewed-queries.ts'

const FAQ = buildFaq('refunds', { text: 'First wording.' })
const RULING = buildCase('ruling')
const RATE_ENTRY = buildResource({ path: '/rates/rice', type: 'rate_entry' })

let backend, device

beforeEach(async () => {
  backend = await createTestBackend()
  await publishResources(backend.dependencies, [FAQ, RULING, RATE_ENTRY])
  device = createTestDevice(backend)
  onTestFinished(saveViewedQueries(device.client))
})

/** Loads a query as a mounted screen does. */
async function viewQuery(options) {
  const observer = new QueryObserver(device.client.queryClient, options)
  const unsubscribe = observer.subscribe(() => {})
  const { data } = await observer.refetch({ throwOnError: true })
  unsubscribe()
  await device.client.offlineCache.listEntries()
  return data
}

const viewResource = ({ path }) =>
  viewQuery(device.client.trpc.library.read.queryOptions({ path }))

function restartOffline() {
  const restarted = createTestDevice(backend, device.platform)
  restarted.connection.state = 'offline'
  return restarted.client.trpcClient
}

const readOffline = ({ path }) => restartOffline().library.read.query({ path })

test('an opened resource reads offline after a restart', async () => {
  const resource = await viewResource(FAQ)

  expect(await readOffline(FAQ)).toEqual(resource)
})

test('a link that was only preloaded is not saved', async () => {
  const { queryClient, trpc, offlineCache } = device.client
  await queryClient.prefetchQuery(
    trpc.library.read.queryOptions({ path: FAQ.path }),
  )

  expect(await offlineCache.listEntries()).toEqual([])
})

test('reading a saved copy does not advance its saved time', async () => {
  const { offlineCache } = device.client
  const data = await viewResource(FAQ)
  const [entry] = await offlineCache.listEntries()
  await offlineCache.saveCopy({
    ...entry,
    data,
    savedAt: '2026-01-01T00:00:00.000Z',
  })
  device.connection.state = 'offline'

  await viewResource(FAQ)

  expect(await offlineCache.listEntries()).toMatchObject([
    { savedAt: '2026-01-01T00:00:00.000Z' },
  ])
})

test('a timeout is answered from the saved copy, and marked as such', async () => {
  await viewResource(FAQ)
  device.connection.state = 'repliesLost'

  await viewResource(FAQ)

  expect(Object.values(device.client.servedCopies.getState())).toMatchObject([
    { isOffline: false },
  ])
})

test('a saved rate entry is not shown as in force', async () => {
  expect(await viewResource(RATE_ENTRY)).toMatchObject({
    displayStatus: 'in_force',
  })

  expect(await readOffline(RATE_ENTRY)).toMatchObject({
    displayStatus: 'unverified',
  })
})

test('a rate lookup is never answered from the device', async () => {
  await viewQuery(
    device.client.trpc.rates.lookup.queryOptions({ code: '1006' }),
  )

  await expect(
    restartOffline().rates.lookup.query({ code: '1006' }),
  ).rejects.toThrow('offline')
})

test('a refresh renews a changed text', async () => {
  await viewResource(FAQ)
  backend.clock.advanceTime(1_000)
  await publishResources(backend.dependencies, [
    buildFaq('refunds', { text: 'Second wording.' }),
  ])

  await refreshDeviceData(device.client)

  expect((await readOffline(FAQ)).blocks).toMatchObject([
    { text: 'Second wording.' },
  ])
})

test('a refresh drops an unpublished resource', async () => {
  await viewResource(FAQ)
  await unpublishByPath(backend, FAQ.path)

  await refreshDeviceData(device.client)

  await expect(readOffline(FAQ)).rejects.toThrow('offline')
})

test('opening an unpublished resource deletes its copy', async () => {
  await viewResource(FAQ)
  await unpublishByPath(backend, FAQ.path)

  await expect(viewResource(FAQ)).rejects.toMatchObject({
    data: { appCode: 'common.notFound' },
  })

  await expect(readOffline(FAQ)).rejects.toThrow('offline')
})

test('a refresh downloads a bookmarked text that this device never opened', async () => {
  await device.bookmarks.setBookmarked(
    await backend.createCaller().library.read({ path: FAQ.path }),
    true,
  )

  await refreshDeviceData(device.client)

  expect(await readOffline(FAQ)).toMatchObject({ title: FAQ.title })
})

test('a bookmarked ruling that is reversed says so in the list and offline', async () => {
  await device.bookmarks.setBookmarked(await viewResource(RULING), true)
  const appealedFrom = [
    {
      path: RULING.path,
      forum: 'Delhi High Court',
      number: null,
      decidedOn: null,
      outcome: 'reversed',
    },
  ]
  await publishResources(backend.dependencies, [
    buildCase('appeal', { issuedOn: '2025-01-15' }, { appealedFrom }),
  ])

  await refreshDeviceData(device.client)

  expect(device.bookmarks.listResources()).toMatchObject([
    { displayStatus: 'reversed' },
  ])
  expect(await readOffline(RULING)).toMatchObject({ displayStatus: 'reversed' })
})
