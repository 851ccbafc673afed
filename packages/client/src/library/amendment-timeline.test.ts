import { expect, test } from 'vitest'
import { buildTimeline } from './amendment-timeline.ts'

const buildNote = (text, effectiveFrom, fields = {}) => ({
  text,
  effectiveFrom,
  madeOn: null,
  ...fields,
})

test('pending amendments lead, dated ones follow newest first, and undated ones close', () => {
  const stops = buildTimeline([
    buildNote('undated', null),
    buildNote('old', '2019-02-01'),
    buildNote('new', '2022-10-01'),
    buildNote('pending', null, { isNotInForce: true }),
    buildNote('also old', '2019-02-01'),
  ])
  expect(stops.map((stop) => stop.notes.map((note) => note.text))).toEqual([
    ['pending'],
    ['new'],
    ['old', 'also old'],
    ['undated'],
  ])
})

test('a retrospective amendment stands at the day it has effect from', () => {
  expect(
    buildTimeline([
      buildNote('backdated', '2017-07-01', { madeOn: '2025-03-29' }),
    ]),
  ).toMatchObject([{ date: '2017-07-01' }])
})

test('the date of an instrument is never presented as its day of effect', () => {
  const stops = buildTimeline([
    buildNote('dated', '2024-08-16'),
    buildNote('made only', null, { madeOn: '2024-08-16' }),
  ])
  expect(stops.map((stop) => stop.kind)).toEqual(['effective', 'made'])
})
