import { randomUUID } from 'node:crypto'
import { beforeEach, expect, test } from 'vitest'
import {
  buildFaq,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { signInMember } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let backend, member, resourceIds

beforeEach(async () => {
  backend = await createTestBackend()
  member = await signInMember(backend)
  const faqs = Array.from({ length: 20 }, (_, index) =>
    buildFaq(`question-${index}`),
  )
  resourceIds = (await publishResources(backend.dependencies, faqs)).map(
    ({ id }) => id,
  )
})

function buildChange(fields = {}) {
  const timestamp = '2027-01-07T06:00:00.000Z'
  return {
    resourceId: resourceIds[0],
    isRemoved: false,
    createdAt: timestamp,
    changedAt: timestamp,
    ...fields,
  }
}

const syncChanges = (...changes) => member.caller.bookmarks.sync({ changes })

test('a guest cannot sync', async () => {
  await expect(
    backend.createCaller().bookmarks.sync({ changes: [] }),
  ).rejects.toMatchObject({ code: 'UNAUTHORIZED' })
})

test("a member does not receive another member's bookmarks", async () => {
  await syncChanges(buildChange())
  const { caller } = await signInMember(backend)

  expect(await caller.bookmarks.sync({ changes: [] })).toEqual([])
})

test('a removal wins over an addition made at the same instant', async () => {
  const removal = buildChange({ isRemoved: true })
  await syncChanges(buildChange())
  await syncChanges(removal)

  expect(await syncChanges(buildChange())).toEqual([removal])
})

test('a change for an unknown resource does not block the others', async () => {
  expect(
    await syncChanges(buildChange({ resourceId: randomUUID() }), buildChange()),
  ).toEqual([buildChange()])
})

test('devices that send the same bookmarks at once, in opposite orders, store each once', async () => {
  const changes = resourceIds.map((resourceId) => buildChange({ resourceId }))

  await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      syncChanges(...(index % 2 ? changes : changes.toReversed())),
    ),
  )

  expect(await syncChanges()).toHaveLength(resourceIds.length)
})

test.each([
  ['two changes to one resource', () => [buildChange(), buildChange()]],
  [
    '501 changes',
    () =>
      Array.from({ length: 501 }, () =>
        buildChange({ resourceId: randomUUID() }),
      ),
  ],
  [
    'a timestamp in year 0',
    () => [buildChange({ changedAt: '0000-01-01T00:00:00.000Z' })],
  ],
])('a sync with %s is refused', async (_name, buildChanges) => {
  await expect(syncChanges(...buildChanges())).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  })
})
