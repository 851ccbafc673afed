import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import {
  getErrorCodes,
  getOutcome,
} from '../../../../test/support/call-outcomes.ts'
import {
  buildRateRecord,
  buildVersionFields,
  composeAmendment,
  composeSchedules,
  getRatePath,
  importRateNotifications,
} from '../../../../test/support/goods-notifications.ts'
import { publishResources } from '../../../../test/support/resource-builders.ts'
import {
  signInEditor,
  signInMember,
} from '../../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../../test/support/test-backend.ts'
import { insertVersions, listEditorVersions } from '../rate-store.ts'

const SCHEDULES = composeSchedules(
  [['1.', '1006', 'Rice']],
  [['1.', '8703', 'Motor cars']],
)

let backend
let editor
let reader

beforeEach(async () => {
  backend = await createTestBackend()
  editor = (await signInEditor(backend)).caller.rates.editor
  reader = backend.createCaller()
  await publishResources(backend.dependencies, [buildRateRecord(9)])
})

const saveVersion = (fields, id?) =>
  editor.saveVersion({ id, fields: buildVersionFields(fields) })

describe('versions', () => {
  it('is closed to members', async () => {
    const { caller } = await signInMember(backend)
    expect(
      await getOutcome(
        caller.rates.editor.saveVersion({ fields: buildVersionFields() }),
      ),
    ).toBe('common.editorsOnly')
  })

  it('shows a saved version, with its cess, to readers at once', async () => {
    await saveVersion({ ratePct: '0.250 %', cessPct: '12' })
    expect(await reader.rates.lookup({ code: '1006' })).toMatchObject({
      entries: [{ ratePct: '0.25', sourcePath: getRatePath(9) }],
      cess: [{ text: '12%' }],
    })
  })

  it('announces the change under the rates topic', async () => {
    await saveVersion({})
    expect(
      (await reader.library.updates({ topic: 'rates' })).items,
    ).toMatchObject([{ path: '/rates/code/1006' }])
  })

  it('names the clashing period of an overlap', async () => {
    await saveVersion({ effectiveTo: '2021-12-31' })
    await expect(saveVersion({ effectiveFrom: '2021-12-31' })).rejects.toThrow(
      'from 2017-07-01 to 2021-12-31',
    )
  })

  it.each([
    [{ serial: '1' }, { serial: '2' }, 'ok'],
    [{ serial: '1' }, { serial: '1' }, 'rateEditor.overlapOpenEnded'],
    [{ serial: '1' }, {}, 'rateEditor.overlapOpenEnded'],
    [{}, { codeText: '1007' }, 'ok'],
  ])(
    'after %j, saving %j for the same days gives %s',
    async (first, second, outcome) => {
      await saveVersion(first)
      expect(await getOutcome(saveVersion(second))).toBe(outcome)
    },
  )

  it('lets only one of two simultaneous writers through', async () => {
    expect(
      await getErrorCodes([saveVersion({ serial: '1' }), saveVersion({})]),
    ).toEqual(['rateEditor.overlapOpenEnded'])
  })

  it('has a database constraint against overlaps', async () => {
    await saveVersion({ effectiveTo: '2021-12-31' })
    const [stored] = await listEditorVersions(backend.database)
    const overlapping = {
      ...stored,
      id: undefined,
      effectiveFrom: '2021-12-31',
    }
    await expect(
      insertVersions(backend.database, [overlapping]),
    ).rejects.toMatchObject({
      cause: { constraint: 'rate_versions_no_overlap' },
    })
  })

  it('accepts a second period exactly when it shares no day with the first', async () => {
    const period = fc
      .tuple(fc.nat(6), fc.option(fc.nat(3)))
      .map(([start, length]) => ({ start, end: start + (length ?? Infinity) }))
    const toDate = (offset) =>
      offset === Infinity ? '' : shiftDate('2024-02-26', offset)
    let runCount = 0
    await fc.assert(
      fc.asyncProperty(period, period, async (first, second) => {
        const codeText = String(1000 + runCount++)
        const savePeriod = ({ start, end }) =>
          saveVersion({
            codeText,
            effectiveFrom: toDate(start),
            effectiveTo: toDate(end),
          })
        await savePeriod(first)
        const isDisjoint =
          Math.max(first.start, second.start) > Math.min(first.end, second.end)
        expect((await getOutcome(savePeriod(second))) === 'ok').toBe(isDisjoint)
      }),
      { seed: 1006, numRuns: 25 },
    )
  })

  it('refuses a save from a form that another editor has overtaken', async () => {
    const { id } = await saveVersion({})
    await saveVersion({ ratePct: '12' }, id)
    expect(await getOutcome(saveVersion({ ratePct: '18' }, id))).toBe(
      'rateEditor.versionChanged',
    )
  })

  it('refuses a notification that is not published', async () => {
    expect(await getOutcome(saveVersion({ notification: '44/2024' }))).toBe(
      'rateEditor.unknownNotification',
    )
  })

  it('removes a deleted version and its page', async () => {
    await editor.deleteVersion(await saveVersion({}))
    expect((await reader.rates.lookup({ code: '1006' })).entries).toEqual([])
    expect(
      await getOutcome(reader.library.get({ path: '/rates/code/1006' })),
    ).toBe('common.notFound')
  })

  it.each([
    ['2024-01-31', '12'],
    ['2024-02-01', '5'],
  ])(
    'keeps a version through a replay, until a notification covers its code: %s',
    async (on, ratePct) => {
      await saveVersion({ ratePct: '12' })
      await importRateNotifications(backend.dependencies, [SCHEDULES])
      expect(
        (await reader.rates.lookup({ code: '1006', on })).entries,
      ).toMatchObject([{ ratePct }])
    },
  )
})

describe('unapplied instructions', () => {
  const key = {
    sourcePath: getRatePath(5),
    targetPath: getRatePath(1),
    clause: '(a)',
  }
  const restatement = {
    action: 'set',
    schedule: 'II',
    serial: '1',
    item: '',
    codeText: '8703',
    description: 'Motor cars, not taxis',
    printedRate: '',
    condition: '',
  }

  async function settleWith(...restatements) {
    await editor.settleInstruction({
      key,
      fields: { effectiveFrom: '2024-07-01', restatements },
    })
    await backend.runJobs()
  }

  beforeEach(async () => {
    const amendment = composeAmendment([
      '(a) in Schedule II – 9%, S. No. 1 shall not cover taxis.',
    ])
    await importRateNotifications(backend.dependencies, [SCHEDULES, amendment])
  })

  it('offers the instruction with the entries that it names', async () => {
    expect(await editor.getInstruction(key)).toMatchObject({
      reason: 'unread',
      text: expect.stringContaining('shall not cover taxis'),
      namedEntries: [{ serial: '1', cells: { description: 'Motor cars' } }],
    })
  })

  it('applies a restatement under the name of the amending notification', async () => {
    await settleWith(restatement)
    expect(await reader.rates.lookup({ code: '8703' })).toMatchObject({
      entries: [
        {
          description: 'Motor cars, not taxis',
          ratePct: '18',
          effectiveFrom: '2024-07-01',
          sourcePath: getRatePath(5),
        },
      ],
      unapplied: [],
    })
  })

  it('applies later amendments on top of a restatement', async () => {
    await settleWith(restatement)
    const heading = { number: 6, issuedOn: '1st August, 2024', startsOn: null }
    const later = composeAmendment(
      [
        '(a) in Schedule II – 9%, against S. No. 1, for the word “taxis”, the word “vans” shall be substituted.',
      ],
      heading,
    )
    await importRateNotifications(backend.dependencies, [later])
    expect((await reader.rates.lookup({ code: '8703' })).entries).toMatchObject(
      [{ description: 'Motor cars, not vans' }],
    )
  })

  it('refuses a restatement that does not fit the table, and keeps the instruction waiting', async () => {
    expect(
      await getOutcome(
        settleWith({ ...restatement, action: 'omit', serial: '7' }),
      ),
    ).toBe('rateEditor.restatementMismatch')
    expect((await editor.overview()).instructions).toMatchObject([
      { key, reason: 'unread' },
    ])
  })

  it('warns readers again once a settlement is reopened', async () => {
    await settleWith()
    await editor.reopenInstruction(key)
    await backend.runJobs()
    expect((await reader.rates.lookup({ code: '8703' })).unapplied).toEqual([
      getRatePath(5),
    ])
  })
})

it('previews each entry before and after a draft, and what would stay unapplied', async () => {
  const draft = composeAmendment([
    '(a) in Schedule I – 2.5%, against S. No. 1, for the entry in column (3), the entry “Paddy” shall be substituted;',
    '(b) in Schedule II – 9%, S. No. 40 and the entries relating thereto shall be omitted.',
  ])
  await importRateNotifications(backend.dependencies, [SCHEDULES])
  await importRateNotifications(backend.dependencies, [draft], {
    publish: false,
  })
  expect(await editor.previewChanges({ path: getRatePath(5) })).toMatchObject({
    items: [
      {
        effectiveFrom: '2024-07-01',
        before: { description: 'Rice' },
        after: { description: 'Paddy' },
      },
    ],
    unapplied: [
      {
        key: { clause: '(b)' },
        cause: 'There is no S. No. 40 of Schedule II.',
      },
    ],
  })
})
