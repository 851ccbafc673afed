import { beforeEach, describe, expect, it } from 'vitest'
import { saveReading } from '#/features/importing/import-service.ts'
import { indexPendingResources } from '#/features/search/index-service.ts'
import {
  CESS_SERIES,
  buildRateRecord,
  composeAmendment,
  composeExemptions,
  composeRateTable,
  composeSchedules,
  composeSuccessor,
  getRatePath,
  importRateNotifications,
  readRateNotification,
} from '../../../test/support/goods-notifications.ts'
import { publishResources } from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { unpublishByPath } from '../../../test/support/unpublish.ts'
import { advanceCheckedDate, replayRates } from './rate-replay-service.ts'

const SCHEDULES = composeSchedules(
  [
    ['1.', '1006', 'Rice of any kind, pre-packaged and labelled'],
    ['2.', '61', 'Knitwear of sale value not exceeding Rs. 2500 per piece'],
    ['3.', '63 [other than 6305 32 00]', 'Household textiles'],
  ],
  [
    ['1.', '2710', 'Mineral oils, other than petrol and diesel'],
    ['2.', '61', 'Knitwear of sale value exceeding Rs. 2500 per piece'],
    ['3.', '8703', 'Motor cars'],
    ['4.', 'Any Chapter', 'Goods which are not specified in Schedule I'],
  ],
)
const EXEMPTIONS = composeExemptions([
  ['1.', '1006', 'Rice of any kind, other than pre-packaged and labelled'],
])
const CAR_OMISSION = composeAmendment([
  '(a) in Schedule II – 9%, S. No. 3 and the entries relating thereto shall be omitted.',
])

let backend
let rates

beforeEach(async () => {
  backend = await createTestBackend()
  rates = backend.createCaller().rates
  await importRateNotifications(backend.dependencies, [SCHEDULES, EXEMPTIONS])
})

async function lookUpRates(code, on = '2025-10-01') {
  const { entries } = await rates.lookup({ code, on })
  return entries
    .map(({ ratePct, treatment, condition }) =>
      [ratePct ?? treatment, condition].filter(Boolean).join(': '),
    )
    .sort()
}

async function publishRecord(record) {
  await publishResources(backend.dependencies, [record])
  await replayRates(backend.dependencies)
}

describe('lookup by code', () => {
  it.each([
    [
      '6109',
      [
        '18: Sale value exceeding Rs. 2500 per piece',
        '5: Sale value not exceeding Rs. 2500 per piece',
      ],
    ],
    [
      '1006.30 10',
      [
        '5: Pre-packaged and labelled',
        'exempt: Other than pre-packaged and labelled',
      ],
    ],
    ['63053200', []],
    ['6305', ['5']],
    ['27101944', ['outside']],
    ['27101971', ['18']],
    ['611', []],
  ])('answers %s with every entry that applies', async (code, expected) => {
    expect(await lookUpRates(code)).toEqual(expected)
  })

  it.each([
    ['split into new items', '2202 99 21, 2202 99 29', ['12']],
    ['moved to another subheading', '2202 10 20', []],
  ])(
    'answers a tariff item whose entry was %s',
    async (_change, codeText, expected) => {
      await importRateNotifications(backend.dependencies, [
        composeRateTable({ number: 3 }, [
          ['1.', '2202 99 20', 'Fruit drinks', '6%'],
        ]),
        composeAmendment(
          [
            `(a) against S. No. 1, for the entry in column (2), the entry “${codeText}” shall be substituted.`,
          ],
          { amends: 3 },
        ),
      ])
      expect(await lookUpRates('22029920')).toEqual(expected)
    },
  )

  it('never offers the residual entry as the answer', async () => {
    expect(await rates.lookup({ code: '9701' })).toMatchObject({
      entries: [],
      general: [{ codeScope: 'residual' }],
    })
  })

  it('gives cess its own words and notification', async () => {
    const cess = composeRateTable({ number: 1, series: CESS_SERIES }, [
      ['1.', '8703', 'Large cars', '20%'],
    ])
    await importRateNotifications(backend.dependencies, [cess])
    expect(await rates.lookup({ code: '870323' })).toMatchObject({
      entries: [{ ratePct: '18' }],
      cess: [
        {
          text: '20%',
          sourcePath: '/notifications/compensation-cess-rate/2024/1',
        },
      ],
    })
  })

  it.each([
    ['2024-01-31T18:29:59Z', 0],
    ['2024-01-31T18:30:00Z', 1],
  ])('takes today in Indian time at %s', async (timestamp, entryCount) => {
    backend.clock.setTime(timestamp)
    expect((await rates.lookup({ code: '8703' })).entries).toHaveLength(
      entryCount,
    )
  })

  it.each([
    ['2024-06-20', '2024-07-01'],
    ['2024-05-01', null],
  ])('reports a change of rate near %s', async (on, nearbyChangeOn) => {
    await importRateNotifications(backend.dependencies, [CAR_OMISSION])
    expect(await rates.lookup({ code: '8703', on })).toMatchObject({
      nearbyChangeOn,
    })
  })
})

describe('lookup by words', () => {
  it.each([
    ['loose rice', 'exempt'],
    ['packaged rice', 'taxable'],
    ['petrol', 'outside'],
  ])('leads "%s" with the %s entry', async (query, treatment) => {
    await indexPendingResources(backend.dependencies)
    expect((await rates.search({ query })).entries[0].treatment).toBe(treatment)
  })

  async function searchTable(query, rows) {
    await importRateNotifications(backend.dependencies, [
      composeRateTable({ number: 3 }, rows),
    ])
    await indexPendingResources(backend.dependencies)
    return (await rates.search({ query })).entries.map(({ ratePct }) => ratePct)
  }

  it.each([
    ['small motorcycle', '12'],
    ['big motorcycle', '40'],
  ])(
    'leads "%s" with the entry on its side of a size limit',
    async (query, ratePct) => {
      const [first] = await searchTable(query, [
        ['1.', '8711', 'Motorcycles of capacity exceeding 200 cc', '20%'],
        ['2.', '8711', 'Motorcycles of capacity not exceeding 200 cc', '6%'],
      ])
      expect(first).toBe(ratePct)
    },
  )

  it('shows the other rates of the heading, although their words do not match', async () => {
    const ratePcts = await searchTable('neem', [
      ['1.', '3808', 'Neem extract', '2.5%'],
      ['2.', '3808', 'Chemical sprays', '9%'],
    ])
    expect(ratePcts).toEqual(['5', '18'])
  })
})

describe('reliability', () => {
  it.each([
    ['2024-03-08', false],
    ['2024-03-09', true],
  ])(
    'checked up to 1 March, treats %s as last recorded: %s',
    async (on, isLastRecorded) => {
      await advanceCheckedDate(backend.database, '2024-03-01')
      expect(await rates.lookup({ code: '1006', on })).toMatchObject({
        checkedUpTo: '2024-03-01',
        isLastRecorded,
      })
    },
  )

  it('does not move the checked date past a gap in the numbering', async () => {
    await importRateNotifications(backend.dependencies, [CAR_OMISSION])
    expect((await rates.lookup({ code: '1006' })).checkedUpTo).toBe(
      '2024-01-02',
    )
  })

  it('never moves the checked date back', async () => {
    await advanceCheckedDate(backend.database, '2020-01-01')
    expect((await rates.lookup({ code: '1006' })).checkedUpTo).toBe(
      '2024-01-02',
    )
  })

  it.each([
    ['8703', '2024-07-01', [getRatePath(5)]],
    ['8703', '2024-06-30', []],
    ['1006', '2024-07-01', []],
  ])(
    'lists an unread instruction only where it may matter: %s on %s',
    async (code, on, unapplied) => {
      const amendment = composeAmendment([
        '(a) in Schedule II – 9%, S. No. 3 shall not cover taxis.',
      ])
      await importRateNotifications(backend.dependencies, [amendment])
      expect((await rates.lookup({ code, on })).unapplied).toEqual(unapplied)
    },
  )

  it('names a draft amendment as unapplied, and reveals nothing of its text', async () => {
    const draft = composeAmendment([
      '(a) in Schedule II – 9%, against S. No. 3, for the entry in column (3), the entry “Limousines” shall be substituted.',
    ])
    await importRateNotifications(backend.dependencies, [draft], {
      publish: false,
    })
    const answer = await rates.lookup({ code: '8703' })
    expect(answer.unappliedNotifications).toMatchObject([
      { path: getRatePath(5), isPublished: false },
    ])
    expect(
      JSON.stringify([answer, await rates.history({ code: '8703' })]),
    ).not.toContain('Limousines')
  })

  it('lists an amendment that is known only from the index', async () => {
    await publishRecord(
      buildRateRecord(7, {
        isReferenceOnly: true,
        links: [{ relation: 'amends', path: getRatePath(1) }],
      }),
    )
    expect(await rates.lookup({ code: '6109' })).toMatchObject({
      unapplied: [getRatePath(7)],
      isLastRecorded: true,
    })
  })

  it('mentions a listed corrigendum without counting it as unapplied', async () => {
    const path = `${getRatePath(2)}/corrigendum-2024-01-05`
    await publishRecord(
      buildRateRecord(2, {
        path,
        isReferenceOnly: true,
        links: [{ relation: 'amends', path: getRatePath(2) }],
      }),
    )
    expect(await rates.lookup({ code: '1006' })).toMatchObject({
      unapplied: [],
      listedCorrigenda: [{ path }],
    })
  })

  it('lists a published amendment as unapplied until the replay has run', async () => {
    const input = { code: '8703', on: '2024-07-01' }
    await saveReading(
      backend.dependencies,
      { name: 'amendment.pdf', bytes: Buffer.from('amendment') },
      await readRateNotification(CAR_OMISSION),
      { publish: true },
    )
    expect((await rates.lookup(input)).unapplied).toEqual([getRatePath(5)])

    await backend.runJobs()
    expect(await rates.lookup(input)).toMatchObject({
      entries: [],
      unapplied: [],
    })
  })

  it.each([
    ['2024-06-30', []],
    ['2024-07-01', [getRatePath(5)]],
  ])(
    'before the replay, lists an unpublished amendment only from its start: %s',
    async (on, unapplied) => {
      await importRateNotifications(backend.dependencies, [CAR_OMISSION])
      await unpublishByPath(backend, getRatePath(5))
      expect((await rates.lookup({ code: '8703', on })).unapplied).toEqual(
        unapplied,
      )
    },
  )

  it('restores the earlier rates when an amendment is unpublished', async () => {
    await importRateNotifications(backend.dependencies, [CAR_OMISSION])
    await unpublishByPath(backend, getRatePath(5))
    await backend.runJobs()
    expect(await lookUpRates('8703')).toEqual(['18'])
  })
})

describe('history and tables', () => {
  it('follows an entry into the table that supersedes its own', async () => {
    const successor = composeSuccessor([['1.', '8703', 'Motor cars']])
    await importRateNotifications(backend.dependencies, [successor])
    expect(await rates.history({ code: '8703' })).toMatchObject([
      {
        date: '2024-09-01',
        sources: [{ path: getRatePath(8) }],
        changes: [
          {
            before: { ratePct: '18' },
            after: { ratePct: '5' },
            changedFields: ['rate'],
          },
        ],
      },
      { date: '2024-02-01', changes: [{ before: null }] },
    ])
  })

  it.each([
    ['2024-06-30', 7],
    ['2024-07-01', 6],
  ])('shows the table as it stood on %s', async (on, totalCount) => {
    await importRateNotifications(backend.dependencies, [CAR_OMISSION])
    expect(await rates.table({ path: getRatePath(1), on })).toMatchObject({
      totalCount,
      changeDates: ['2024-02-01', '2024-07-01'],
    })
  })

  it('cites the amendment that moves an entry to another code', async () => {
    const amendment = composeAmendment([
      '(a) in Schedule II – 9%, against S. No. 3, for the entry in column (2), the entry “8702” shall be substituted.',
    ])
    await importRateNotifications(backend.dependencies, [amendment])
    const [latest] = await rates.history({ code: '8703' })
    expect(latest.sources).toMatchObject([{ path: getRatePath(5) }])
  })

  it('cites both amendments that change one entry on one day', async () => {
    const composeRewording = (number, description) =>
      composeAmendment(
        [
          `(a) in Schedule II – 9%, against S. No. 3, for the entry in column (3), the entry “${description}” shall be substituted.`,
        ],
        { number },
      )
    await importRateNotifications(backend.dependencies, [
      composeRewording(5, 'Saloon cars'),
      composeRewording(6, 'Saloon and estate cars'),
    ])
    const [latest] = await rates.history({ code: '8703' })
    expect(latest.sources).toMatchObject([
      { path: getRatePath(5) },
      { path: getRatePath(6) },
    ])
  })

  it('marks the page of an omitted entry as ended', async () => {
    await importRateNotifications(backend.dependencies, [CAR_OMISSION])
    const entry = await backend
      .createCaller()
      .library.read({ path: '/rates/central-tax-rate/2024/1/ii-3' })
    expect(entry).toMatchObject({
      type: 'rate_entry',
      title: 'Motor cars',
      displayStatus: 'ended',
    })
  })
})
