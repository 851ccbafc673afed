import { expect, test } from 'vitest'
import { buildSearchRows, buildTreeRows } from './outline-rows.ts'

const buildProvision = (number, title, clauses = []) => ({
  path: `/acts/cgst/${number}`,
  type: 'act_section',
  number: `Section ${number}`,
  displayStatus: 'in_force',
  title,
  clauses,
})
const buildResult = (path) => ({
  path,
  anchor: null,
  snippet: '',
  snippetHighlights: [],
})
const listLabels = (rows) => rows.map((row) => row.label)

const CHAPTERS = [
  {
    label: 'Chapter V',
    provisions: [
      buildProvision(16, 'Conditions for credit', [
        { anchor: '1', label: '(1)' },
      ]),
      buildProvision(17, 'Blocked credits'),
    ],
  },
  { label: 'Chapter X', provisions: [buildProvision(49, 'Payment of tax')] },
]

test('only expanded rows show their children', () => {
  const rows = buildTreeRows(CHAPTERS, new Set(['Chapter V', '/acts/cgst/16']))
  expect(listLabels(rows)).toEqual([
    'Chapter V',
    '16',
    '(1)',
    '17',
    'Chapter X',
  ])
})

test('a chapter gives the range of its sections', () => {
  expect(buildTreeRows(CHAPTERS, new Set()).map((row) => row.range)).toEqual([
    '16–17',
    '49',
  ])
})

test('the chapter of the best result leads', () => {
  const rows = buildSearchRows(CHAPTERS, 'ledger', [
    buildResult('/acts/cgst/49'),
    buildResult('/acts/cgst/17'),
  ])
  expect(listLabels(rows)).toEqual(['Chapter X', '49', 'Chapter V', '17'])
})

test('a cited clause keeps its anchor', () => {
  expect(
    buildSearchRows(CHAPTERS, 's 16(1)', [buildResult('/acts/cgst/16#1')])[1]
      .path,
  ).toBe('/acts/cgst/16#1')
})

test('headings match by the start of each word without any result from the server', () => {
  expect(listLabels(buildSearchRows(CHAPTERS, 'block cred', []))).toEqual([
    'Chapter V',
    '17',
  ])
})
