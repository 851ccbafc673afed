import { beforeEach, describe, expect, it } from 'vitest'
import {
  buildCircular,
  buildNotification,
  buildSection,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { importAsFile } from '../../../test/support/test-imports.ts'
import type { TestBackend } from '../../../test/support/test-backend.ts'
import type { ImportedResource } from './imported-resource.ts'

let backend: TestBackend
beforeEach(async () => {
  backend = await createTestBackend()
})

async function importFiles(...files: Array<Array<ImportedResource>>) {
  for (const resources of files)
    await importAsFile(backend.dependencies, resources)
}

const getResource = (path: string) =>
  backend.createCaller().library.get({ path })

function buildEdition(editionDate: string, sectionNumbers: Array<number>) {
  return sectionNumbers.map((number) =>
    buildSection(
      number,
      { text: `The wording in force on ${editionDate}.` },
      { editionDate },
    ),
  )
}

describe('editions', () => {
  const older = buildEdition('2022-09-28', [1, 2])
  const newer = buildEdition('2026-07-10', [1])

  describe.each([
    ['oldest first', [older, newer]],
    ['newest first', [newer, older]],
  ])('imported %s', (_order, files) => {
    beforeEach(() => importFiles(...files))

    it('gives readers the newest', async () => {
      expect(await getResource('/acts/cgst/1')).toMatchObject({
        body: 'The wording in force on 2026-07-10.',
        editionDate: '2026-07-10',
      })
    })

    it('keeps the older one under its own date', async () => {
      const edition = await backend
        .createCaller()
        .library.edition({ path: '/acts/cgst/2', editionDate: '2022-09-28' })
      expect(edition.blocks).toMatchObject([
        { text: 'The wording in force on 2022-09-28.' },
      ])
    })

    it('never shows older wording for a provision that the newest lacks', async () => {
      expect(await getResource('/acts/cgst/2')).toMatchObject({
        body: '',
        displayStatus: 'unverified',
      })
    })

    it('lists that provision for review', async () => {
      const { caller } = await signInEditor(backend)
      expect(
        (await caller.editorial.queue({ view: 'review' })).items,
      ).toMatchObject([{ path: '/acts/cgst/2' }])
    })
  })

  it('refuses a newest edition that is cut short, and saves none of it', async () => {
    await importFiles(buildEdition('2022-09-28', [1, 2, 3, 4]))

    const result = await importAsFile(backend.dependencies, newer)

    expect(result).toMatchObject({
      outcome: 'refused',
      reason: expect.stringContaining('lacks 3 of'),
    })
    expect((await getResource('/acts/cgst/1')).editionDate).toBe('2022-09-28')
  })

  it('leaves published provisions alone while a newer edition with a new section is a draft', async () => {
    await importFiles(older)
    await importAsFile(
      backend.dependencies,
      buildEdition('2026-07-10', [1, 2, 3]),
      { publish: false },
    )

    expect(await getResource('/acts/cgst/1')).toMatchObject({
      body: 'The wording in force on 2022-09-28.',
      displayStatus: 'in_force',
    })
  })

  it('publishes a waiting edition whole when one of its provisions is published', async () => {
    await importFiles(older)
    await importAsFile(
      backend.dependencies,
      buildEdition('2026-07-10', [1, 2, 3]),
      { publish: false },
    )
    const { caller } = await signInEditor(backend)
    const { items } = await caller.editorial.queue({
      view: 'drafts',
      query: 'Section 1',
    })

    await caller.editorial.publish({ items, push: 'none' })

    const { chapters, editionDate } = await caller.library.outline({
      path: '/acts/cgst',
    })
    expect([editionDate, chapters[0]?.provisions.length]).toEqual([
      '2026-07-10',
      3,
    ])
  })
})

describe('a second import', () => {
  const files = [
    buildEdition('2026-07-10', [1, 2]),
    buildEdition('2022-09-28', [1]),
    [buildCircular(1)],
    [buildCircular(1, { text: 'Another copy.' })],
  ]

  it('changes nothing', async () => {
    await importFiles(...files)

    for (const resources of files) {
      const { savedResources } = await importAsFile(
        backend.dependencies,
        resources,
      )
      expect(new Set(savedResources.map((saved) => saved.change))).toEqual(
        new Set(['unchanged']),
      )
    }
  })

  it('sends no push and lists no update twice', async () => {
    await backend.pushChannel.register(
      'device',
      { transport: 'fcm', address: 'device-token' },
      ['notifications_circulars'],
    )
    await importFiles([buildCircular(1)], [buildCircular(1)])
    await backend.runJobs()

    expect(backend.pushChannel.deliveries).toEqual([])
    expect((await backend.createCaller().library.updates({})).totalCount).toBe(
      1,
    )
  })

  it('publishes the drafts of the first', async () => {
    await importAsFile(backend.dependencies, [buildCircular(1)], {
      publish: false,
    })
    await importFiles([buildCircular(1)])

    expect((await getResource('/circulars/cgst/1')).status).toBe('in_force')
  })
})

describe('index rows', () => {
  const indexRow = buildNotification(7, {
    title: 'Subject line',
    blocks: [],
    isReferenceOnly: true,
    officialUrl: 'https://example.org/7',
  })
  const document = buildNotification(7, {
    title: 'Composed title',
    text: 'The full text.',
  })

  it.each([
    ['before', [[indexRow], [document]]],
    ['after', [[document], [indexRow]]],
  ])('fills in a record listed %s its file arrives', async (_order, files) => {
    await importFiles(...files)

    expect(
      await backend.createCaller().library.read({ path: document.path }),
    ).toMatchObject({
      title: 'Subject line',
      blocks: [{ text: 'The full text.' }],
      officialUrl: 'https://example.org/7',
      displayStatus: 'in_force',
    })
  })

  it('does not publish a draft by listing it', async () => {
    await importAsFile(backend.dependencies, [document], { publish: false })
    await importFiles([indexRow])

    await expect(getResource(document.path)).rejects.toMatchObject({
      code: 'NOT_FOUND',
    })
  })

  it("keeps a draft's text out of the published record", async () => {
    await importFiles([indexRow])
    await importAsFile(backend.dependencies, [document], { publish: false })

    expect((await getResource(document.path)).body).toBe('')
  })
})

it('keeps a file whose identity is in doubt as a draft', async () => {
  await importFiles([
    {
      ...buildCircular(1),
      review: { reason: 'Two numbers are given.', blocksPublishing: true },
    },
  ])
  const { caller } = await signInEditor(backend)

  expect(
    (await caller.editorial.queue({ view: 'review' })).items,
  ).toMatchObject([{ status: 'draft', reviewReason: 'Two numbers are given.' }])
})
