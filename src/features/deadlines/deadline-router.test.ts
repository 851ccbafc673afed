import { describe, expect, it } from 'vitest'
import {
  getErrorCodes,
  getOutcome,
} from '../../../test/support/call-outcomes.ts'
import {
  buildNotification,
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { listDeadlinesDueOn } from './deadline-service.ts'

const EXTENSION = {
  dueOn: '2027-01-25',
  appliesTo: '',
  source: 'Notification 5/2024-Central Tax',
}

async function setUp() {
  const backend = await createTestBackend()
  const editor = (await signInEditor(backend)).caller.deadlines
  const guest = backend.createCaller()
  await editor.publishStandardCalendar()
  const findReturn = async () =>
    (await guest.deadlines.list()).find(
      ({ form, period }) => form === 'GSTR-3B' && period === 'December 2026',
    )
  const listUpdateTitles = async () =>
    (await guest.library.updates({ topic: 'deadlines' })).items.map(
      ({ title }) => title,
    )
  const deadline = await findReturn()
  return {
    backend,
    editor,
    guest,
    deadline,
    seen: { id: deadline.id, revision: 1 },
    findReturn,
    listUpdateTitles,
  }
}

describe('the standard calendar', () => {
  it('stays empty until it is published', async () => {
    const backend = await createTestBackend()
    await backend.jobs['deadlines.advance'].run({})
    expect(await backend.createCaller().deadlines.list()).toEqual([])
  })

  it('adds nothing and announces nothing when published again', async () => {
    const { editor, listUpdateTitles } = await setUp()
    expect((await editor.publishStandardCalendar()).addedCount).toBe(0)
    expect(await listUpdateTitles()).toEqual([])
  })

  it('stays a year ahead', async () => {
    const { backend } = await setUp()
    backend.clock.setTime('2027-06-21T00:00:00Z')
    await backend.jobs['deadlines.advance'].run({})
    expect(
      await listDeadlinesDueOn(backend.database, '2028-06-20'),
    ).toMatchObject([{ form: 'GSTR-3B' }, { form: 'GSTR-5A' }])
  })

  it('does not bring back a removed occurrence', async () => {
    const { backend, editor, seen, findReturn } = await setUp()
    await editor.remove(seen)
    await backend.jobs['deadlines.advance'].run({})
    expect(await findReturn()).toBeUndefined()
  })

  it('links only the sources that are published', async () => {
    const { backend, findReturn } = await setUp()
    await publishResources(backend.dependencies, [buildSection(39)])
    expect((await findReturn()).sourceLinks).toEqual([
      { label: 'Section 39(1)', path: '/acts/cgst/39#1' },
      { label: 'Rule 61(1)', path: null },
    ])
  })
})

describe('extensions', () => {
  it('moves the date for everyone, and keeps the old one', async () => {
    const { editor, seen, findReturn } = await setUp()
    await editor.extend({ ...seen, extension: EXTENSION })
    expect(await findReturn()).toMatchObject({
      dueOn: '2027-01-25',
      originalDueOn: '2027-01-20',
    })
  })

  it('keeps the general date when only four districts are covered, and shows them with the notification', async () => {
    const { backend, editor, seen, findReturn } = await setUp()
    const appliesTo = 'Chennai, Tiruvallur, Chengalpattu and Kancheepuram'
    await publishResources(backend.dependencies, [buildNotification(5)])
    await editor.extend({ ...seen, extension: { ...EXTENSION, appliesTo } })
    expect(await findReturn()).toMatchObject({
      dueOn: '2027-01-20',
      extensions: [
        {
          dueOn: '2027-01-25',
          appliesTo,
          sourceLinks: [{ path: '/notifications/central-tax/2024/5' }],
        },
      ],
    })
  })

  it('announces the new date', async () => {
    const { editor, seen, listUpdateTitles } = await setUp()
    await editor.extend({ ...seen, extension: EXTENSION })
    expect(await listUpdateTitles()).toEqual([
      'Extended to 25 Jan 2027. Regular taxpayers not on QRMP',
    ])
  })

  it('refuses a date that is not later', async () => {
    const { editor, seen } = await setUp()
    const extension = { ...EXTENSION, dueOn: '2027-01-20' }
    expect(await getOutcome(editor.extend({ ...seen, extension }))).toBe(
      'deadlines.extensionNotLater',
    )
  })

  it('returns to the old date when removed', async () => {
    const { editor, seen, findReturn } = await setUp()
    const extended = await editor.extend({ ...seen, extension: EXTENSION })
    await editor.removeExtension({ ...extended, extensionIndex: 0 })
    expect((await findReturn()).dueOn).toBe('2027-01-20')
  })
})

describe('editing', () => {
  it('publishes and announces a new deadline', async () => {
    const { editor, deadline, listUpdateTitles } = await setUp()
    await editor.create({
      ...deadline,
      form: 'SPL-02',
      originalDueOn: '2027-03-31',
      appliesTo: 'Applicants for a waiver',
    })
    expect(await listUpdateTitles()).toEqual([
      'Due on 31 Mar 2027. Applicants for a waiver',
    ])
  })

  it('does not announce a change of wording', async () => {
    const { editor, deadline, seen, findReturn, listUpdateTitles } =
      await setUp()
    await editor.update({
      ...seen,
      fields: { ...deadline, note: 'Pay first.' },
    })
    expect((await findReturn()).note).toBe('Pay first.')
    expect(await listUpdateTitles()).toEqual([])
  })

  it('lets only one of two simultaneous edits through', async () => {
    const { editor, deadline, seen } = await setUp()
    const edits = ['One', 'Two'].map((note) =>
      editor.update({ ...seen, fields: { ...deadline, note } }),
    )
    expect(await getErrorCodes(edits)).toEqual(['deadlines.editConflict'])
  })

  it('records who made each change, and restores an earlier one', async () => {
    const { editor, seen, findReturn } = await setUp()
    await editor.restore({
      ...(await editor.remove(seen)),
      restoredRevision: 1,
    })
    expect(await findReturn()).toMatchObject({ revision: 3 })
    expect((await editor.getForEditor(seen)).changes).toMatchObject([
      { action: 'restored', editorName: 'Test Editor' },
      { action: 'removed', editorName: 'Test Editor' },
      { action: 'generated', editorName: null },
    ])
  })
})

describe('the calendar file', () => {
  it('holds the upcoming dates of the reader’s own case as all-day events', async () => {
    const { guest } = await setUp()
    const { text } = await guest.deadlines.exportCalendar({
      filerType: 'composition',
      state: null,
    })
    expect(text.match(/(?<=DTSTART;VALUE=DATE:)\d+/g)).toEqual([
      '20270118',
      '20270418',
      '20270630',
      '20270718',
      '20271018',
    ])
  })

  it('keeps an editor’s text from adding properties', async () => {
    const { editor, guest, deadline, seen } = await setUp()
    await editor.update({
      ...seen,
      fields: { ...deadline, note: 'Pay\r\nATTENDEE:someone' },
    })
    const { text } = await guest.deadlines.exportCalendar({
      filerType: null,
      state: null,
    })
    expect(text).not.toMatch(/^ATTENDEE/m)
  })
})
