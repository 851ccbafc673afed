import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { findCitationSpans } from '../citations/citation-spans.ts'
import { getIndianDate, shiftDate } from '../format/dates.ts'
import { deadlineFieldsSchema } from './deadline-inputs.ts'
import { matchesProfile, splitByDueDate } from './deadline.ts'
import { generateStandardDeadlines } from './standard-calendar.ts'
import { STANDARD_RULES } from './standard-rules.ts'

const year = generateStandardDeadlines('2027-01-07', '2028-01-06')
const listOf = (key) =>
  year.filter(({ occurrenceKey }) => occurrenceKey.startsWith(`${key}:`))

it.each([
  ['gstr-1-monthly', '2027-01-11', 'December 2026', 12],
  ['gstr-1-quarterly', '2027-01-13', 'October to December 2026', 4],
  ['iff', '2027-02-13', 'January 2027', 8],
  ['gstr-3b-monthly', '2027-01-20', 'December 2026', 12],
  ['gstr-3b-group-1', '2027-01-22', 'October to December 2026', 4],
  ['gstr-3b-group-2', '2027-01-24', 'October to December 2026', 4],
  ['pmt-06', '2027-02-25', 'January 2027', 8],
  ['cmp-08', '2027-01-18', 'October to December 2026', 4],
  ['gstr-4', '2027-06-30', 'FY 2026-27', 1],
  ['gstr-5', '2027-01-13', 'December 2026', 12],
  ['gstr-5a', '2027-01-20', 'December 2026', 12],
  ['gstr-6', '2027-01-13', 'December 2026', 12],
  ['gstr-7', '2027-01-10', 'December 2026', 12],
  ['gstr-8', '2027-01-10', 'December 2026', 12],
  ['gstr-9', '2027-12-31', 'FY 2026-27', 1],
  ['gstr-9c', '2027-12-31', 'FY 2026-27', 1],
  ['itc-04-half-yearly', '2027-04-25', 'October 2026 to March 2027', 2],
  ['itc-04-yearly', '2027-04-25', 'FY 2026-27', 1],
  ['input-tax-credit', '2027-11-30', 'FY 2026-27', 1],
  ['corrections', '2027-11-30', 'FY 2026-27', 1],
  ['qrmp-option', '2027-01-31', 'January to March 2027', 4],
  ['cmp-02', '2027-03-31', 'FY 2027-28', 1],
  ['lut', '2027-03-31', 'FY 2027-28', 1],
])(
  'next has %s on %s, for %s, and %i in a year',
  (key, originalDueOn, period, yearlyCount) => {
    expect(listOf(key)[0]).toMatchObject({ originalDueOn, period })
    expect(listOf(key)).toHaveLength(yearlyCount)
  },
)

it('ends the option for the April quarter on the 30th', () => {
  expect(listOf('qrmp-option')[1].originalDueOn).toBe('2027-04-30')
})

it('generates only deadlines that the editor’s form accepts', () => {
  expect(
    year.filter(
      (deadline) => !deadlineFieldsSchema.safeParse(deadline).success,
    ),
  ).toEqual([])
})

it('cites only sources that the citation grammar resolves', () => {
  const labels = STANDARD_RULES.flatMap(({ source }) => source.split('; '))
  expect(
    labels.filter(
      (label) =>
        findCitationSpans(label, { statutePath: '/acts/cgst' }).length !== 1,
    ),
  ).toEqual([])
})

it.each([
  ['Kerala', '2027-01-22'],
  ['Assam', '2027-01-24'],
])('shows a QRMP filer in %s one quarterly return, on %s', (state, dueOn) => {
  const returns = generateStandardDeadlines('2027-01-01', '2027-01-31').filter(
    (deadline) =>
      deadline.form === 'GSTR-3B' &&
      matchesProfile(deadline, { filerType: 'qrmp', state }),
  )
  expect(returns.map(({ originalDueOn }) => originalDueOn)).toEqual([dueOn])
})

describe('date boundaries', () => {
  const options = { seed: 2017, numRuns: 40 }
  const anyDate = fc
    .integer({ min: 0, max: 4000 })
    .map((dayCount) => shiftDate('2026-01-01', dayCount))

  it('loses and repeats nothing where two ranges meet', () => {
    const listKeys = (start, end) =>
      generateStandardDeadlines(start, end).map(
        ({ occurrenceKey }) => occurrenceKey,
      )
    fc.assert(
      fc.property(anyDate, (boundary) => {
        const [start, end] = [shiftDate(boundary, -40), shiftDate(boundary, 40)]
        const joinedKeys = [
          ...listKeys(start, boundary),
          ...listKeys(shiftDate(boundary, 1), end),
        ]
        expect(joinedKeys.sort()).toEqual(listKeys(start, end).sort())
      }),
      options,
    )
  })

  it('keeps a deadline upcoming until midnight in India', () => {
    fc.assert(
      fc.property(anyDate, (dueOn) => {
        const countUpcoming = (time) =>
          splitByDueDate(
            [{ dueOn }],
            getIndianDate(new Date(`${dueOn}T${time}Z`)),
          ).upcoming.length
        expect([countUpcoming('18:29:59'), countUpcoming('18:30:00')]).toEqual([
          1, 0,
        ])
      }),
      options,
    )
  })
})
