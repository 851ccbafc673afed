import { beforeEach, describe, expect, it } from 'vitest'
import {
  EMPTY_AMENDMENT_NOTE,
  createEmptyResourceForm,
} from '@kardhara/core/editorial/resource-form.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import {
  buildCircular,
  buildSection,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { importAsFile } from '../../../test/support/test-imports.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { TestBackend } from '../../../test/support/test-backend.ts'

let backend: TestBackend
let caller: ReturnType<TestBackend['createCaller']>
beforeEach(async () => {
  backend = await createTestBackend()
  caller = (await signInEditor(backend)).caller
  await backend.pushChannel.register(
    'device',
    { transport: 'fcm', address: 'device-token' },
    ['notifications_circulars'],
  )
})

type EditorView = Awaited<ReturnType<typeof caller.editorial.get>>

function createCircular(number: number, { publish = true } = {}) {
  const form = {
    ...createEmptyResourceForm('circular'),
    number: `${number}/1/2027-GST`,
    title: 'Refund claims',
    body: 'First text.',
  }
  return caller.editorial.save({ form, publish })
}

function editResource(view: EditorView, changes: Partial<ResourceForm>) {
  return caller.editorial.save({
    target: view,
    form: { ...view.form, ...changes },
  })
}

async function importAndOpen(content: ResourceContent) {
  const { savedResources } = await importAsFile(backend.dependencies, [content])
  return caller.editorial.get({ id: savedResources[0]?.id ?? '' })
}

async function listPushes() {
  await backend.runJobs()
  return backend.pushChannel.deliveries.map(({ message }) => [
    message.title,
    message.body,
  ])
}

describe('creating', () => {
  it.each([
    [
      'act_section',
      { number: '74A', editionDate: '2027-01-01' },
      '/acts/cgst/74a',
    ],
    [
      'rule',
      { number: 'Rule 86B', editionDate: '2027-01-01' },
      '/rules/cgst/86b',
    ],
    [
      'notification',
      { number: '09/2025', series: 'central-tax-rate' },
      '/notifications/central-tax-rate/2025/9',
    ],
    ['circular', { number: '183/15/2022-GST' }, '/circulars/cgst/183'],
    ['hsn_sac', { number: '0406 10 00' }, '/codes/04061000'],
    ['order', { number: '1/2027' }, '/orders/1-2027'],
    [
      'case_law',
      { forum: 'AAR Goa', issuedOn: '2027-01-02' },
      '/cases/2027-01-02-a-new-item',
    ],
    ['faq', {}, '/faqs/a-new-item'],
    ['news', {}, '/news/a-new-item'],
  ] as const)(
    'gives a new %s its permanent path',
    async (type, fields, path) => {
      await caller.editorial.save({
        form: {
          ...createEmptyResourceForm(type),
          title: 'A new item',
          body: 'Text.',
          ...fields,
        },
        publish: true,
      })

      expect(await caller.library.get({ path })).toMatchObject({
        type,
        body: 'Text.',
      })
    },
  )

  it('refuses a path that is taken', async () => {
    await createCircular(1)

    await expect(createCircular(1)).rejects.toMatchObject({
      cause: { code: 'editorial.pathTaken' },
    })
  })

  it('puts a new section between its neighbours', async () => {
    await importAsFile(backend.dependencies, [
      buildSection(74),
      buildSection(75),
    ])
    await caller.editorial.save({
      form: {
        ...createEmptyResourceForm('act_section'),
        number: '74A',
        title: 'Demands',
        editionDate: '2027-01-01',
      },
      publish: true,
    })

    expect(await caller.library.read({ path: '/acts/cgst/74a' })).toMatchObject(
      { previous: { number: 'Section 74' }, next: { number: 'Section 75' } },
    )
  })

  it('anchors an amendment note on its clause', async () => {
    const view = await importAndOpen(buildSection(16))
    await editResource(view, {
      body: '(1) First.\n\n(2) Second.',
      amendmentNotes: [
        { ...EMPTY_AMENDMENT_NOTE, clauseRef: '(2)', text: 'Added.' },
      ],
    })

    expect(
      (await caller.library.read({ path: view.form.path })).amendmentNotes,
    ).toMatchObject([{ anchors: ['2'] }])
  })

  it('previews without saving or pushing', async () => {
    const form = {
      ...createEmptyResourceForm('circular'),
      number: '9/1/2027-GST',
      title: 'Refund claims',
    }

    expect(await caller.editorial.preview({ form })).toMatchObject({
      detail: { displayStatus: 'in_force' },
      push: { title: 'Circular 9/1/2027-GST' },
    })
    expect([(await caller.library.home()).isEmpty, await listPushes()]).toEqual(
      [true, []],
    )
  })
})

describe('status', () => {
  it.each(['superseded', 'amended'] as const)(
    'refuses %s without its document',
    async (status) => {
      await expect(
        editResource(await createCircular(1), { status }),
      ).rejects.toMatchObject({ code: 'BAD_REQUEST' })
    },
  )

  it('refuses a draft as the superseding document', async () => {
    const draft = await createCircular(2, { publish: false })
    const edit = editResource(await createCircular(1), {
      status: 'superseded',
      statusCauses: [{ relation: 'supersedes', path: draft.form.path }],
    })

    await expect(edit).rejects.toMatchObject({
      cause: { code: 'editorial.causeNotPublished' },
    })
  })

  it('links the superseding document', async () => {
    const successor = await createCircular(2)
    await editResource(await createCircular(1), {
      status: 'superseded',
      statusCauses: [{ relation: 'supersedes', path: successor.form.path }],
    })

    expect(
      await caller.library.get({ path: '/circulars/cgst/1' }),
    ).toMatchObject({ status: 'superseded', supersededById: successor.id })
  })

  it('returns to in force when the superseding document is unpublished', async () => {
    await createCircular(1)
    const successor = await editResource(await createCircular(2), {
      links: [{ relation: 'supersedes', path: '/circulars/cgst/1' }],
    })
    await caller.editorial.unpublish(successor)

    expect(
      (await caller.library.get({ path: '/circulars/cgst/1' })).status,
    ).toBe('in_force')
  })
})

describe('two editors', () => {
  it('lets one of two simultaneous saves through', async () => {
    const view = await createCircular(1)
    const results = await Promise.allSettled([
      editResource(view, { title: 'First' }),
      editResource(view, { title: 'Second' }),
    ])

    expect(
      results.filter((result) => result.status === 'rejected'),
    ).toMatchObject([{ reason: { code: 'CONFLICT' } }])
  })

  it('refuses a stale form that would undo a new supersession', async () => {
    const staleView = await createCircular(1)
    await editResource(await createCircular(2), {
      links: [{ relation: 'supersedes', path: staleView.form.path }],
    })

    await expect(
      editResource(staleView, { title: 'Changed' }),
    ).rejects.toMatchObject({ code: 'CONFLICT' })
  })
})

it('refuses a preview while a long write holds the library lock', async () => {
  const view = await createCircular(1)

  await runLibraryTransaction(backend.dependencies, () =>
    expect(
      caller.editorial.preview({ target: view, form: view.form }),
    ).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' }),
  )
})

describe('history', () => {
  it('records what changed and when', async () => {
    const { changes } = await editResource(await createCircular(1), {
      title: 'Changed',
    })

    expect(changes[0]).toMatchObject({
      action: 'edited',
      changedFields: ['title'],
      editorName: expect.any(String),
      createdAt: backend.clock.now().toISOString(),
    })
  })

  it('keeps a supersession that arrived after the restored change', async () => {
    const created = await createCircular(1)
    await editResource(created, { title: 'Changed' })
    await importAndOpen(
      buildCircular(2, {
        links: [{ relation: 'supersedes', path: created.form.path }],
      }),
    )

    const restored = await caller.editorial.restore({
      ...(await caller.editorial.get(created)),
      changeId: created.changes[0]?.id ?? 0,
    })

    expect(restored.form).toMatchObject({
      title: 'Refund claims',
      status: 'superseded',
    })
  })

  it('undoes a status that an editor set after the restored change', async () => {
    const created = await createCircular(1)
    const successor = await createCircular(2)
    const superseded = await editResource(created, {
      status: 'superseded',
      statusCauses: [{ relation: 'supersedes', path: successor.form.path }],
    })

    const restored = await caller.editorial.restore({
      ...superseded,
      changeId: created.changes[0]?.id ?? 0,
    })

    expect(restored.form.status).toBe('in_force')
  })

  it('restores the text as imported', async () => {
    const edited = await editResource(
      await importAndOpen(buildCircular(1, { text: 'Official text.' })),
      { body: 'A mistake.' },
    )
    const importedChange = edited.changes.find(
      (change) => change.action === 'imported',
    )

    expect(
      (
        await caller.editorial.restore({
          ...edited,
          changeId: importedChange?.id ?? 0,
        })
      ).form.body,
    ).toBe('Official text.')
  })
})

describe('a later import', () => {
  const importedLink = { relation: 'related' as const, path: '/acts/cgst/9' }
  const editorLink = { relation: 'interprets' as const, path: '/acts/cgst/16' }

  it("keeps an editor's field and links, and updates the rest", async () => {
    await editResource(
      await importAndOpen(buildCircular(1, { links: [importedLink] })),
      { title: 'Better title', links: [editorLink] },
    )

    const { form } = await importAndOpen(
      buildCircular(1, { links: [importedLink], text: 'Corrected text.' }),
    )
    expect(form).toMatchObject({
      title: 'Better title',
      links: [editorLink],
      body: 'Corrected text.',
    })
  })

  it("does not give an editor's text the date of an edition that changed the wording", async () => {
    await editResource(
      await importAndOpen(buildSection(1, { text: 'Within six months.' })),
      { body: 'Within six (6) months.' },
    )
    await importAndOpen(
      buildSection(
        1,
        { text: 'Within one year.' },
        { editionDate: '2027-01-01' },
      ),
    )

    expect(await caller.library.get({ path: '/acts/cgst/1' })).toMatchObject({
      body: 'Within six (6) months.',
      editionDate: '2026-07-10',
      displayStatus: 'unverified',
    })
  })
})

describe('push', () => {
  it('sends the type and number, then the title, on publishing', async () => {
    await createCircular(1)

    expect(await listPushes()).toEqual([
      ['Circular 1/1/2027-GST', 'Refund claims'],
    ])
  })

  it('sends "Updated" when the body changes', async () => {
    await editResource(
      await importAndOpen(buildCircular(1, { title: 'Refunds' })),
      { body: 'New text.' },
    )

    expect(await listPushes()).toEqual([
      ['Circular 1/1/2024-GST', 'Updated: Refunds'],
    ])
  })

  it('sends nothing when only the title changes', async () => {
    await editResource(await importAndOpen(buildCircular(1)), {
      title: 'Renamed',
    })

    expect(await listPushes()).toEqual([])
  })

  it.each([
    ['each', 12],
    ['summary', 1],
    ['none', 0],
  ] as const)(
    'lists each of a batch once, and in mode %s sends %i',
    async (push, pushCount) => {
      const items = await Promise.all(
        Array.from({ length: 12 }, (_value, index) =>
          createCircular(index + 1, { publish: false }),
        ),
      )
      await caller.editorial.publish({ items, push })

      expect([
        (await listPushes()).length,
        (await caller.library.updates({})).totalCount,
      ]).toEqual([pushCount, 12])
    },
  )
})
