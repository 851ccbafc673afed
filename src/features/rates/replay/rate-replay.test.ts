import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import {
  composeAmendment,
  composeCorrigendum,
  composeRateTable,
  composeSuccessor,
  getRatePath,
  readRateNotification,
  replayNotifications,
} from '../../../../test/support/goods-notifications.ts'
import { replayInstruments } from './rate-replay.ts'

const PRINCIPAL = composeRateTable({ number: 1 }, [
  ['1.', '6904', 'Bricks of clay', '3%'],
  ['2.', '6905', 'Tiles of clay', '3%'],
])

const composeRateChange = (printedRate, heading = {}, prefix = '') =>
  composeAmendment(
    [
      `(a) ${prefix}against S. No. 1, for the entry in column (4), the entry “${printedRate}” shall be substituted.`,
    ],
    heading,
  )

async function listBrickPeriods(...amendments) {
  const { versions } = await replayNotifications(PRINCIPAL, ...amendments)
  return versions
    .filter(({ codes }) => codes.includes('6904'))
    .map(({ ratePct, effectiveFrom, effectiveTo, sourcePath }) => [
      ratePct,
      effectiveFrom,
      effectiveTo,
      sourcePath,
    ])
}

describe('dates', () => {
  it('ends a version on the day before the next starts, and cites the source of each', async () => {
    expect(await listBrickPeriods(composeRateChange('6%'))).toEqual([
      ['6', '2024-02-01', '2024-06-30', getRatePath(1)],
      ['12', '2024-07-01', null, getRatePath(5)],
    ])
  })

  it('starts an amendment without a commencement clause on its day of issue', async () => {
    expect(
      (
        await listBrickPeriods(composeRateChange('6%', { startsOn: null }))
      )[1][1],
    ).toBe('2024-06-20')
  })

  it('ends an entry on the expiry date in its own words', async () => {
    const { versions } = await replayNotifications(
      composeRateTable({ number: 3 }, [
        [
          '1.',
          '8703',
          'Leased cars. Note:- Nothing contained in this entry shall apply on or after 1st day of July, 2025',
          '3%',
        ],
      ]),
    )
    expect(versions).toMatchObject([{ effectiveTo: '2025-06-30' }])
  })

  it('back-dates a clause that has its own start', async () => {
    const amendment = composeRateChange(
      '6%',
      {},
      'with effect from the 1st day of April, 2024, ',
    )
    expect((await listBrickPeriods(amendment))[1][1]).toBe('2024-04-01')
  })

  it('does not apply an amendment whose start is yet to be notified', async () => {
    const { versions, unapplied } = await replayNotifications(
      PRINCIPAL,
      composeRateChange('6%', { startsOn: 'day to be notified' }),
    )
    expect(versions).toHaveLength(2)
    expect(unapplied).toMatchObject([{ reason: 'unread' }])
  })

  it('ends a superseded table when its successor starts', async () => {
    const successor = composeSuccessor([['1.', '6904', 'Bricks']])
    expect(await listBrickPeriods(successor)).toEqual([
      ['6', '2024-02-01', '2024-08-31', getRatePath(1)],
      ['5', '2024-09-01', null, getRatePath(8)],
    ])
  })
})

describe('corrigenda', () => {
  it('corrects the one entry that has the words, from the start', async () => {
    const corrigendum = composeCorrigendum(1, [
      '(i) at page 4, in line 9, for “6905”, read “6907”.',
    ])
    const { versions } = await replayNotifications(PRINCIPAL, corrigendum)
    expect(versions).toMatchObject([
      { codes: ['6904'] },
      { codes: ['6907'], effectiveFrom: '2024-02-01' },
    ])
  })

  it('does not choose between entries that share the words', async () => {
    const corrigendum = composeCorrigendum(1, [
      '(i) at page 4, in line 9, for “clay”, read “ash”.',
    ])
    expect(
      (await replayNotifications(PRINCIPAL, corrigendum)).unapplied,
    ).toMatchObject([{ reason: 'mismatch' }])
  })

  it('puts the entries of a corrected amendment in doubt', async () => {
    const corrigendum = composeCorrigendum(5, [
      '(i) at page 2, in line 3, for “6%”, read “9%”.',
    ])
    const { unapplied } = await replayNotifications(
      PRINCIPAL,
      composeRateChange('6%'),
      corrigendum,
    )
    expect(unapplied).toMatchObject([
      { effectiveFrom: '2024-07-01', scope: { codes: ['6904'] } },
    ])
  })
})

it('reports an earlier amendment that the closing note names and the library lacks', async () => {
  const note =
    'Note: The principal notification was published on the 2nd January, 2024 and last amended by notification No. 4/2024-Central Tax (Rate).'
  const { unapplied } = await replayNotifications(PRINCIPAL, [
    ...composeRateChange('6%'),
    note,
  ])
  expect(unapplied).toMatchObject([
    { sourcePath: getRatePath(4), reason: 'not_held' },
  ])
})

describe('chains of amendments', async () => {
  const [principal] = (await readRateNotification(PRINCIPAL)).rateInstruments
  const [template] = (await readRateNotification(composeRateChange('77%')))
    .rateInstruments
  const getDate = (offset) => shiftDate('2024-02-01', offset)
  const replayPublished = (published) =>
    replayInstruments({
      published,
      drafts: [],
      unreadNotifications: [],
      settlements: [],
    })

  /** Amendment `index` is issued after those before it, and sets a total rate of 20 + 2 × `index`. */
  const buildAmendment = (startOffset, index) => ({
    ...JSON.parse(JSON.stringify(template).replaceAll('77%', `${10 + index}%`)),
    path: getRatePath(8 + index),
    issuedOn: getDate(Math.floor(index / 3)),
    effectiveFrom: getDate(startOffset),
  })
  const startOffsets = fc.array(fc.integer({ min: -3, max: 35 }), {
    maxLength: 8,
  })

  it('skips an amendment that is superseded before it starts', async () => {
    const successor = {
      ...buildAmendment(10, 1),
      instructions: [],
      supersededPaths: [getRatePath(8)],
    }
    expect(
      await replayPublished([principal, buildAmendment(10, 0), successor]),
    ).toEqual(await replayPublished([principal]))
  })

  it('gives each day exactly one version: that of the latest issued amendment that has started', async () => {
    const dates = Array.from({ length: 38 }, (_, offset) => getDate(offset))
    await fc.assert(
      fc.asyncProperty(startOffsets, async (offsets) => {
        const { versions } = await replayPublished([
          principal,
          ...offsets.map(buildAmendment),
        ])
        dates.forEach((date, dayOffset) => {
          const index = offsets.findLastIndex((offset) => offset <= dayOffset)
          const applicable = versions.filter(
            (version) => version.serial === '1' && isInEffect(version, date),
          )
          expect(applicable.map(({ ratePct }) => ratePct)).toEqual([
            index === -1 ? '6' : String(20 + 2 * index),
          ])
        })
      }),
      { seed: 20170701, numRuns: 60 },
    )
  })

  it('does not depend on the order of import', async () => {
    const orderings = startOffsets.chain((offsets) => {
      const instruments = [principal, ...offsets.map(buildAmendment)]
      return fc.tuple(
        fc.constant(instruments),
        fc.shuffledSubarray(instruments, { minLength: instruments.length }),
      )
    })
    await fc.assert(
      fc.asyncProperty(orderings, async ([ordered, shuffled]) => {
        expect(await replayPublished(shuffled)).toEqual(
          await replayPublished(ordered),
        )
      }),
      { seed: 20250922, numRuns: 40 },
    )
  })
})
