import { describe, expect, it } from 'vitest'
import { readCodeWorkbook } from './code-workbook-reader.ts'

const HEADER = ['HSN_CD', 'HSN_Description']
const NUT_ROWS = [
  ['08', 'EDIBLE FRUIT'],
  ['0801', 'TROPICAL NUTS, FRESH OR DRIED.'],
  ['080111', 'DESICCATED :'],
  ['08011190', 'OTHER'],
]

const readRows = (rows) =>
  readCodeWorkbook({
    format: 'workbook',
    worksheets: [{ name: 'Sheet1', rows }],
  })

const findCode = (rows, code) =>
  readRows([HEADER, ...rows]).find((resource) => resource.number === code)

describe('readCodeWorkbook', () => {
  it('places a code under its nearest ancestor', () => {
    expect(findCode(NUT_ROWS, '08011190')).toMatchObject({
      path: '/codes/08011190',
      series: 'hsn',
      parentPath: '/codes/080111',
      contextHeadings: [
        'Edible fruit',
        'Tropical nuts, fresh or dried',
        'Desiccated',
      ],
    })
  })

  it('titles "Other" with the description that it qualifies', () => {
    expect(findCode(NUT_ROWS, '08011190').title).toBe(
      'Tropical nuts, fresh or dried — Desiccated — Other',
    )
  })

  it.each([
    'TROPICAL NUTS,FRESH OR DRIED - KERNELS IN BRINE',
    'EDIBLE FRUIT~Tropical nuts~Kernels in brine:',
  ])('removes the repeated ancestors from "%s"', (description) => {
    expect(
      findCode([...NUT_ROWS, ['08019000', description]], '08019000').title,
    ).toBe('Kernels in brine')
  })

  it('restores the leading zero of a five-digit level', () => {
    expect(
      findCode([...NUT_ROWS, ['8011', 'Coconuts']], '080111').parentPath,
    ).toBe('/codes/08011')
  })

  it('keeps a subdivided heading that would also fit with a leading zero', () => {
    const rows = [...NUT_ROWS, ['8011', 'Tin foil'], ['80110000', 'Tin foil']]
    expect(findCode(rows, '80110000').parentPath).toBe('/codes/8011')
  })

  it.each([
    ['1111', 'Portal test'],
    ['0803', 'OMITTED'],
    ['0804', '-'],
  ])('skips the row %s "%s"', (code, description) => {
    expect(findCode([...NUT_ROWS, [code, description]], code)).toBeUndefined()
  })

  it('reads chapter 99 as services', () => {
    expect(findCode([[9963, 'Lodging and meals']], '9963').series).toBe('sac')
  })

  it.each([
    ['a title row', [['Codes for the year'], [], HEADER, ...NUT_ROWS]],
    [
      'empty rows and a footnote',
      [HEADER, [null, null], ...NUT_ROWS, ['Saved on 1 May']],
    ],
    ['other header spellings', [[' hsn code ', 'DESCRIPTION'], ...NUT_ROWS]],
    [
      'codes as numbers',
      [HEADER, ...NUT_ROWS.map(([code, text]) => [Number(code), text])],
    ],
    [
      'swapped columns',
      [HEADER, ...NUT_ROWS].map((cells) => cells.toReversed()),
    ],
    ['reversed rows', [HEADER, ...NUT_ROWS.toReversed()]],
    [
      'a repeated code with a space',
      [HEADER, ...NUT_ROWS, ['0801 11', 'Desiccated']],
    ],
  ])('gives the same result with %s', (_variant, rows) => {
    expect(readRows(rows)).toEqual(readRows([HEADER, ...NUT_ROWS]))
  })

  it('gives the same result for a sheet saved as CSV', () => {
    const text = [HEADER, ...NUT_ROWS]
      .map(([code, words]) => `${code};"${words}"`)
      .join('\r\n')
    expect(readCodeWorkbook({ format: 'text', text })).toEqual(
      readRows([HEADER, ...NUT_ROWS]),
    )
  })

  it('refuses a code stored as a fraction, naming the row', () => {
    expect(() => readRows([HEADER, [801.1, 'Coconuts']])).toThrow(
      'row 2: "801.1"',
    )
  })

  it('refuses a sheet with no description column', () => {
    expect(() => readRows([['HSN_CD'], ['0801']])).toThrow(
      'no description column',
    )
  })

  it('refuses a sheet whose descriptions are all empty', () => {
    expect(() => readRows([HEADER, ['080111', null]])).toThrow(
      'no row with both',
    )
  })

  it('keeps a description in another script', () => {
    expect(findCode([['1006', 'चावल']], '1006').title).toBe('चावल')
  })

  it('returns undefined for a workbook of another kind', () => {
    expect(
      readRows([
        ['Code', 'Description'],
        ['12', 'Stationery'],
      ]),
    ).toBeUndefined()
  })
})
