import { describe, expect, it } from 'vitest'
import { parseCodeCell } from './code-coverage.ts'
import { parseTypedCode } from './rate-inputs.ts'

describe('parseCodeCell', () => {
  it.each([
    ['9', ['09']],
    ['0102 21 00, 0102 29', ['01022100', '010229']],
    ['7311, 7324, or 7616', ['7311', '7324', '7616']],
    ['1801 or1802', ['1801', '1802']],
    ['4803 / 4908', ['4803', '4908']],
    ['0908 to 0910', ['0908', '0909', '0910']],
    ['7324 9010', ['73249010']],
    ['2712 10 00 2712 20', ['27121000', '271220']],
  ])('reads the codes of "%s"', (text, codes) => {
    expect(parseCodeCell(text)).toEqual({
      codes,
      excludedCodes: [],
      codeScope: 'listed',
    })
  })

  it('reads exclusions between included codes', () => {
    expect(
      parseCodeCell('2516 [Except 2516 11 00, 2516 12] or 6803'),
    ).toMatchObject({
      codes: ['2516', '6803'],
      excludedCodes: ['25161100', '251612'],
    })
  })

  it.each([
    ['Any Chapter', [], []],
    ['-', [], []],
    ['29 or any other chapter', ['29'], []],
    ['Any Chapter except 72', [], ['72']],
  ])('reads "%s" as reaching every chapter', (text, codes, excludedCodes) => {
    expect(parseCodeCell(text)).toEqual({
      codes,
      excludedCodes,
      codeScope: 'any',
    })
  })

  it.each([
    '',
    '386',
    '12345',
    '10O6',
    '5402 5403',
    '5212 to 5208',
    '1006 (paddy only)',
  ])('does not guess at "%s"', (text) => {
    expect(parseCodeCell(text)).toBeUndefined()
  })
})

describe('parseTypedCode', () => {
  it.each([
    ['0406 10 00', '04061000'],
    ['0406.10', '040610'],
    ['HSN code: 0406', '0406'],
    ['rice', undefined],
    ['040610001', undefined],
  ])('reads "%s" as %s', (text, code) => {
    expect(parseTypedCode(text)).toBe(code)
  })
})
