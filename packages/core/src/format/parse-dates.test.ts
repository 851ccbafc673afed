import { expect, it } from 'vitest'
import { findDates, parseDate } from './parse-dates.ts'

it.each([
  ['9th February,2023', '2023-02-09'],
  ['21 st March 2020', '2020-03-21'],
  ['the 1st day of October 2024', '2024-10-01'],
  ['04.06.2025', '2025-06-04'],
  ['1-2-2019', '2019-02-01'],
  ['10 . 11 . 2020', '2020-11-10'],
  ['dated28.06.2019', '2019-06-28'],
  ['07 OCT 2023', '2023-10-07'],
  ['June 28, 2017', '2017-06-28'],
  ['18.07.22', '2022-07-18'],
])('parses %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected)
})

it.each(['31.02.2020', 'Circular 183/15/2022', 'March, 2019', '8471.30.10'])(
  'finds no date in %s',
  (text) => {
    expect(findDates(text)).toEqual([])
  },
)
