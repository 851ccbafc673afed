import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { parseCitationQuery } from './parse-citation-query.ts'
import { appendAnchor } from './paths.ts'

const getAddresses = (query) =>
  parseCitationQuery(query)?.candidates.map(({ path, anchor }) =>
    appendAnchor(path, anchor),
  )

describe('parseCitationQuery', () => {
  it.each([
    ['u/s 16(2)(aa)', '/acts/cgst/16#2-aa'],
    ['U/S. 129', '/acts/cgst/129'],
    ['under section 31', '/acts/cgst/31'],
    ['sec. 16 (2) (aa) CGST', '/acts/cgst/16#2-aa'],
    ['Section No. 22', '/acts/cgst/22'],
    ['sec17(5)', '/acts/cgst/17#5'],
    ['us 122', '/acts/cgst/122'],
    ['rule 42/43', '/rules/cgst/42'],
    ['s16', '/acts/cgst/16'],
    ['section 128 A', '/acts/cgst/128a'],
    ['section 10 of GST Act', '/acts/cgst/10'],
    ['section 10 of GST', '/acts/cgst/10'],
    ['GST section 10', '/acts/cgst/10'],
    ['17(5)(h)', '/acts/cgst/17#5-h'],
    ['second proviso to section 16(2)', '/acts/cgst/16#2'],
    ['sub section 4 of section 16', '/acts/cgst/16#4'],
    ['IGST Act, 2017 section 13', '/acts/igst/13'],
    ['igst 13(8)(b)', '/acts/igst/13#8-b'],
    ['IGST Act 12', '/acts/igst/12'],
    ['UTGST s.7', '/acts/utgst/7'],
    ['section 11 cess act', '/acts/compensation/11'],
    ['compensation cess section 8', '/acts/compensation/8'],
    ['schedule to the compensation cess act', '/acts/compensation/schedule'],
    ['Sch. III', '/acts/cgst/schedule-3'],
    ['Schedule-II CGST Act', '/acts/cgst/schedule-2'],
    ['third schedule', '/acts/cgst/schedule-3'],
    ['r.86B', '/rules/cgst/86b'],
    ['CGST Rule 89(4)', '/rules/cgst/89#4'],
    ['CGST Rules 2017 rule 43', '/rules/cgst/43'],
    ['rule 88 c', '/rules/cgst/88c'],
    ['Notfn 09/2025-CT(R)', '/notifications/central-tax-rate/2025/9'],
    ['NN 13/2020 CT', '/notifications/central-tax/2020/13'],
    ['Not. No. 8/2017 IT (Rate)', '/notifications/integrated-tax-rate/2017/8'],
    ['10/2017 IGST rate', '/notifications/integrated-tax-rate/2017/10'],
    [
      'notification 10 of 2025 central tax rate',
      '/notifications/central-tax-rate/2025/10',
    ],
    ['notification 56-2023 CT', '/notifications/central-tax/2023/56'],
    ['11/17 CTR', '/notifications/central-tax-rate/2017/11'],
    ['CT(R) 9/2025', '/notifications/central-tax-rate/2025/9'],
    [
      'Central Tax (Rate) Notification No. 2/2017',
      '/notifications/central-tax-rate/2017/2',
    ],
    ['CT(R) notification 2/2017', '/notifications/central-tax-rate/2017/2'],
    [
      '11/2017-Central Tax (Rate) dated 28.06.2017',
      '/notifications/central-tax-rate/2017/11',
    ],
    ['circular 170', '/circulars/cgst/170'],
    ['CBIC circular no 199', '/circulars/cgst/199'],
    ['Circular-211/5/2024', '/circulars/cgst/211'],
    ['178/10/2022-GST', '/circulars/cgst/178'],
    ['cess circular 1/1/2017', '/circulars/cess/1'],
    ['ROD 1/2017 central tax', '/orders/removal-of-difficulties/2017/1'],
    ['HSN 6109', '/codes/6109'],
    ['hsn8703', '/codes/8703'],
    ['1006 30 10', '/codes/10063010'],
    ['0406.10', '/codes/040610'],
    ['406', '/codes/0406'],
  ])('reads %s as only a citation', (query, expected) => {
    expect(getAddresses(query)?.[0]).toBe(expected)
    expect(parseCitationQuery(query)?.remainder).toBe('')
  })

  it('offers Central Tax and Central Tax (Rate) first for a bare number', () => {
    expect(getAddresses('19/2025')?.slice(0, 2)).toEqual([
      '/notifications/central-tax/2025/19',
      '/notifications/central-tax-rate/2025/19',
    ])
  })

  it('keeps the other words as the remainder', () => {
    expect(parseCitationQuery('time limit sec 16(4)')?.remainder).toBe(
      'time limit',
    )
  })

  it('has no candidates for a section of another Act', () => {
    expect(getAddresses('section 80C of the Income Tax Act')).toEqual([])
  })

  it.each([
    'GSTR-1 due date',
    "buyer's 180 days",
    'Rs 50,000 limit',
    '18',
    'R1 late fee',
  ])('finds no citation in %s', (query) => {
    expect(parseCitationQuery(query)).toBeUndefined()
  })

  it('gives only well-formed paths for arbitrary input', () => {
    const prefixes = fc.constantFrom(
      '',
      'sec ',
      'r.',
      'notfn 1/20',
      'cir ',
      'hsn ',
    )
    fc.assert(
      fc.property(
        prefixes,
        fc.string({ unit: 'binary' }),
        fc.nat(300),
        (prefix, suffix, number) => {
          for (const address of getAddresses(prefix + number + suffix) ?? []) {
            expect(address).toMatch(/^(\/[a-z0-9-]+)+(#[a-z0-9-]+)?$/)
          }
        },
      ),
      { seed: 2017, numRuns: 2000 },
    )
  })
})
