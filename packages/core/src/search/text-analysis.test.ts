import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { CONCEPTS } from './concepts.ts'
import { extractTerms } from './text-analysis.ts'
import { tokenizeText } from './tokenizer.ts'

describe('tokenizeText', () => {
  it.each([
    ['GSTR-3B', ['gstr3b']],
    ['gstr 3b', ['gstr3b']],
    ['FORM GST DRC - 01A', ['form', 'gst', 'drc1a']],
    ['ITC-04', ['itc4']],
    ['ITC 50%', ['itc', '50']],
    ['E-Way', ['eway']],
    ['e way', ['eway']],
    ['B2B', ['b2b']],
    ['Rs. 1,00,000', ['rs', '100000']],
    ['50k', ['50000']],
    ['fifty thousand', ['50000']],
    ['one hundred and eighty days', ['180', 'days']],
    ['forty-five', ['45']],
    ['one two', ['1', '2']],
    ['one hundred and costs', ['100', 'and', 'costs']],
    ['30th', ['30']],
    ['2.5%', ['2.5']],
    ['supplier’s', ['supplier']],
    ["didn't", ['not']],
    ['café', ['cafe']],
  ])('normalises %s', (text, expected) => {
    expect(tokenizeText(text).map(({ word }) => word)).toEqual(expected)
  })

  it('gives ordered ranges inside any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
        const offsets = tokenizeText(text).flatMap(({ start, end }) => [
          start,
          end,
        ])
        const boundaries = [0, ...offsets, text.length]
        expect(boundaries).toEqual(
          boundaries.toSorted((left, right) => left - right),
        )
      }),
      { seed: 1 },
    )
  })
})

describe('extractTerms', () => {
  it.each([
    ['ITC', '#input tax credit'],
    ['RCM', '#reverse charge'],
    ['lawyers', '#legal services'],
    ['cancel my GST number', '#cancellation of registration'],
    ['kiraya', '#rent'],
    ['raid', '#search and seizure'],
  ])('finds the concept behind %s', (text, expected) => {
    expect(extractTerms(text)).toContain(expected)
  })

  it.each([
    ['composite', 'composition'],
    ['customs', 'customer'],
    ['liquid', 'liquidation'],
    ['office', 'officer'],
  ])('keeps %s apart from %s', (left, right) => {
    expect(
      extractTerms(left).filter((term) => extractTerms(right).includes(term)),
    ).toEqual([])
  })

  it.each([
    ['utilised', 'utilized'],
    ['paid', 'payment'],
    ['registered', 'registration'],
  ])('treats %s like %s', (left, right) => {
    expect(extractTerms(left)).toEqual(extractTerms(right))
  })

  it('drops English and Hindi stop words', () => {
    expect(extractTerms('what is the kya hai')).toEqual([])
  })
})

describe('the glossary', () => {
  it('names each concept once', () => {
    expect(new Set(CONCEPTS.map(({ term }) => term)).size).toBe(CONCEPTS.length)
  })

  it('matches every phrase to its concept', () => {
    const unmatched = CONCEPTS.flatMap(({ term, synonyms, hints }) =>
      [...synonyms, ...hints].filter(
        (phrase) => !extractTerms(phrase).includes(term),
      ),
    )
    expect(unmatched).toEqual([])
  })
})
