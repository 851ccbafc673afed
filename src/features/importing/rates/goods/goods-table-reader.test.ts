import { describe, expect, it } from 'vitest'
import {
  CESS_SERIES,
  composeExemptions,
  composeRateTable,
  composeSchedules,
  readRateNotification,
  replayNotifications,
} from '../../../../../test/support/goods-notifications.ts'

const SOAP = [['1.', '3401', 'Soap']]

async function readFirstEntry(description) {
  const { versions } = await replayNotifications(
    composeSchedules([['1.', '1006', description]], SOAP),
  )
  return versions[0]
}

describe('rates', () => {
  it('doubles the central rate of each schedule', async () => {
    const { versions } = await replayNotifications(
      composeSchedules([['1.', '1006', 'Rice']], SOAP),
    )
    expect(versions).toMatchObject([
      {
        schedule: 'I',
        serial: '1',
        ratePct: '5',
        effectiveFrom: '2024-02-01',
        effectiveTo: null,
      },
      { schedule: 'II', serial: '1', ratePct: '18' },
    ])
  })

  it('keeps three decimals exactly', async () => {
    const { versions } = await replayNotifications(
      composeRateTable({ number: 3 }, [['1.', '7102', 'Stones', '0.125 %']]),
    )
    expect(versions).toMatchObject([{ ratePct: '0.25' }])
  })

  it('reads an exemption as exempt, not as 0%', async () => {
    const { versions } = await replayNotifications(composeExemptions(SOAP))
    expect(versions).toMatchObject([{ treatment: 'exempt', ratePct: null }])
  })

  it.each([
    ['12%', '12%'],
    ['NIL', 'Nil'],
    ['4% + Rs.900 per thousand', '4% + Rs.900 per thousand'],
    ['NIL 15%', '(a) Nil; (b) 15%'],
  ])(
    'keeps the cess "%s" in its own words, undoubled',
    async (printedRate, rateText) => {
      const rows = [
        ['1.', '8703', 'Vehicles: (a) small (b) large', printedRate],
      ]
      const { versions } = await replayNotifications(
        composeRateTable({ number: 1, series: CESS_SERIES }, rows),
      )
      expect(versions).toMatchObject([{ levy: 'cess', rateText }])
    },
  )

  it.each([
    '2. This notification shall remain in force up to and inclusive of the 30th June, 2024.',
    '2. Provided that nothing contained in this notification shall apply on or after 1st July, 2024.',
  ])('ends a table that says "%s"', async (paragraph) => {
    const table = composeRateTable(
      { number: 3, startsOn: null },
      [['1.', '9019', 'Masks', 'Nil']],
      [paragraph],
    )
    expect((await replayNotifications(table)).versions).toMatchObject([
      { effectiveFrom: '2024-01-02', effectiveTo: '2024-06-30' },
    ])
  })

  it('ignores an Integrated Tax table, which would repeat every entry', async () => {
    const { versions } = await replayNotifications(
      composeSchedules(SOAP, SOAP, { series: 'Integrated Tax (Rate)' }),
    )
    expect(versions).toEqual([])
  })
})

describe('conditions', () => {
  it.each([
    ['Millet, pre-packaged and labelled', 'Pre-packaged and labelled'],
    [
      'Millet, other than pre-packaged and labelled',
      'Other than pre-packaged and labelled',
    ],
    [
      'Hats of sale value not exceeding Rs. 700 per piece',
      'Sale value not exceeding Rs. 700 per piece',
    ],
    ['Tofu, whether or not pre-packaged and labelled', null],
    ['Syrup; candy, pre-packaged and labelled', null],
    ['Snacks [other than crisps, pre-packaged and labelled]', null],
  ])('reads the condition of "%s"', async (description, condition) => {
    expect(await readFirstEntry(description)).toMatchObject({ condition })
  })

  it('attaches only the definitions that an entry uses', async () => {
    const { notes } = await readFirstEntry('Millet, pre-packaged and labelled')
    expect(notes).toEqual([
      {
        label: 'Pre-packaged and labelled',
        text: expect.stringContaining('sealed pack'),
      },
    ])
  })
})

describe('review', () => {
  it.each([
    [
      'a gap in the serials',
      [
        ['1.', '1001', 'Wheat'],
        ['3.', '1006', 'Rice'],
      ],
      /gap in the serials/,
    ],
    ['an unread code', [['1.', '10O6', 'Rice']], /code "10O6"/],
    [
      'a row without a serial',
      [
        ['1.', '1001', 'Wheat'],
        ['', '1006', 'Rice'],
      ],
      /no serial number/,
    ],
    ['an empty schedule', [], /No rows were found for Schedule I\b/],
  ])('keeps a table with %s from being published', async (_, rows, reason) => {
    const { resources } = await readRateNotification(
      composeSchedules(rows, SOAP),
    )
    expect(resources[0].review).toEqual({
      reason: expect.stringMatching(reason),
      blocksPublishing: true,
    })
  })
})
