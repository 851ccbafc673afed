import { expect, it, vi } from 'vitest'
import { findStoredByPaths } from '#/features/library/content-store.ts'
import { findRateState } from '#/features/rates/rate-store.ts'
import {
  buildCircularText,
  createTextPdf,
} from '../../../test/support/document-samples.ts'
import { startPortalServer } from '../../../test/support/portal-server.ts'
import {
  buildResource,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

// Each imported file starts a reader process.
vi.setConfig({ testTimeout: 120_000 })

const HOUR_MS = 3_600_000
const CIRCULAR_PATH = '/circulars/cgst/301'

const HELD_NOTIFICATION = {
  id: 1,
  kind: 'notification',
  number: '01/2026-Central Tax',
  subject: 'Seeks to waive a fee',
  category: 'Central Tax',
  issuedOn: '2026-01-10',
}
const CIRCULAR = {
  id: 2,
  kind: 'circular',
  number: '301/04/2026-GST',
  subject: 'Clarification on kites',
  category: 'Circulars CGST',
  issuedOn: '2026-04-09',
}

async function setUp(...documents) {
  const portal = await startPortalServer([HELD_NOTIFICATION, ...documents])
  const environment = {
    CBIC_PORTAL_URL: portal.url,
    CBIC_REQUEST_DELAY_MS: '0',
  }
  const backend = await createTestBackend({ environment })
  await publishResources(backend.dependencies, [
    buildResource({
      path: '/notifications/central-tax/2026/1',
      type: 'notification',
      issuedOn: '2026-01-10',
    }),
  ])
  const editor = await signInEditor(backend)
  const poll = () => backend.jobs['watcher.poll'].run({})
  async function pollAfter(hourCount) {
    backend.clock.advanceTime(hourCount * HOUR_MS)
    await poll()
  }
  const findStored = async (path) =>
    (await findStoredByPaths(backend.database, [path])).get(path)
  return {
    portal,
    backend,
    editor,
    watcher: editor.caller.watcher,
    poll,
    pollAfter,
    findStored,
  }
}

it('is off until the portal has an address', async () => {
  const backend = await createTestBackend()
  const { caller } = await signInEditor(backend)
  await backend.jobs['watcher.poll'].run({})
  expect(await caller.watcher.status()).toMatchObject({
    isEnabled: false,
    lastSuccessAt: null,
    failure: null,
  })
})

it('imports a late upload as a draft and tells the editors once', async () => {
  const { portal, backend, editor, poll, pollAfter, findStored } = await setUp()
  await poll()
  portal.documents.push({
    ...CIRCULAR,
    pdf: await createTextPdf(buildCircularText()),
  })
  await pollAfter(1)
  await pollAfter(1)

  expect(await findStored(CIRCULAR_PATH)).toMatchObject({
    publishedAt: null,
    content: {
      title: 'Clarification on the supply of kites',
      officialUrl: expect.stringContaining('/view-pdf/2/'),
    },
  })
  expect(backend.mailer.messages).toMatchObject([
    { to: editor.email, text: expect.stringContaining('301/04/2026-GST') },
  ])
})

it('downloads no document that the library holds', async () => {
  const { portal, poll, watcher } = await setUp()
  await poll()
  expect(
    portal.requestPaths.filter((path) => path.startsWith('/content')),
  ).toEqual([])
  expect(await watcher.status()).toMatchObject({
    lastSuccessAt: '2027-01-07T06:30:00.000Z',
    failure: null,
  })
})

it('polls once when two servers try together', async () => {
  const { portal, poll } = await setUp()
  await Promise.all([poll(), poll()])
  expect(
    portal.requestPaths.filter((path) => path.includes('authenticate')),
  ).toHaveLength(1)
})

it.each([
  ['answered 500', (_request, response) => response.sendStatus(500)],
  ['socket hang up', (request) => request.socket.destroy()],
  ['changed shape', (_request, response) => response.json({ content: [] })],
  [
    'changed shape',
    (_request, response) => response.json([{ id: 9, title: 'Renamed fields' }]),
  ],
  ['listed nothing', (_request, response) => response.json([])],
])('reports a failure that says "%s"', async (reason, listingFault) => {
  const { portal, poll, watcher } = await setUp()
  portal.listingFault = listingFault
  await poll()
  expect(await watcher.status()).toMatchObject({
    lastSuccessAt: null,
    failure: { reason: expect.stringContaining(reason) },
  })
})

it('doubles its wait after each failure, and clears the failure on success', async () => {
  const { portal, poll, pollAfter, watcher } = await setUp()
  portal.listingFault = (_request, response) => response.sendStatus(500)
  await poll()
  await pollAfter(1)
  portal.listingFault = undefined

  await pollAfter(1)
  expect((await watcher.status()).failure).not.toBeNull()
  await pollAfter(1)
  expect((await watcher.status()).failure).toBeNull()
})

it('tries a missing file five times, then hands it to the editors', async () => {
  const { pollAfter, watcher } = await setUp(CIRCULAR)
  for (let attempt = 1; attempt < 5; attempt++) await pollAfter(1)
  expect(await watcher.status()).toMatchObject({
    pendingCount: 1,
    failedItems: [],
  })
  await pollAfter(1)
  expect(await watcher.status()).toMatchObject({
    pendingCount: 0,
    failedItems: [{ reason: expect.stringContaining('404') }],
  })
})

it('lists a refused file with its cause', async () => {
  const { poll, watcher } = await setUp({
    ...CIRCULAR,
    pdf: await createTextPdf('404 Not Found'),
  })
  await poll()
  expect((await watcher.status()).failedItems).toMatchObject([
    {
      number: '301/04/2026-GST',
      reason: expect.stringContaining('error page'),
    },
  ])
})

it('reaches earlier years only in a back-fill', async () => {
  const { backend, poll, watcher } = await setUp({
    ...CIRCULAR,
    number: '290/01/2025-GST',
    issuedOn: '2025-02-01',
    pdf: null,
  })
  await poll()
  expect((await watcher.status()).failedItems).toEqual([])

  await watcher.requestPoll({ backfillYear: 2025 })
  await backend.runJobs()
  expect(await watcher.status()).toMatchObject({
    backfillYear: null,
    failedItems: [{ number: '290/01/2025-GST' }],
  })
})

it('marks the rates as checked up to today', async () => {
  const { backend, poll } = await setUp()
  await poll()
  expect((await findRateState(backend.database)).checkedUpTo).toBe('2027-01-07')
})

it('marks the rates as checked only up to the eve of an unpublished rate notification', async () => {
  const { backend, poll } = await setUp({
    ...HELD_NOTIFICATION,
    id: 3,
    category: 'Central Tax (Rate)',
    issuedOn: '2026-10-15',
  })
  await poll()
  expect((await findRateState(backend.database)).checkedUpTo).toBe('2026-10-14')
})
