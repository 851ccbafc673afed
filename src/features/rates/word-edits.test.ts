import { expect, it } from 'vitest'
import { applyWordEdit } from './word-edits.ts'

const substituteWords = (text, words, replacement, options = {}) =>
  applyWordEdit(text, { type: 'substitute', words, replacement, ...options })

it('matches words whatever their case, spacing and hyphens', () => {
  expect(
    substituteWords('Dried Bay-leaves,whole', 'bay leaves, whole', 'herbs'),
  ).toBe('Dried herbs')
})

it('does not match inside a word', () => {
  expect(() => substituteWords('Liquorice', 'rice', 'wheat')).toThrow(
    'are not in the entry',
  )
})

it('refuses words that occur twice', () => {
  expect(() =>
    substituteWords('Mats of jute; bags of jute', 'of jute', 'of coir'),
  ).toThrow('occur 2 times')
})

it('edits every occurrence when told to', () => {
  expect(
    substituteWords('Mats of jute; bags of jute', 'jute', 'coir', {
      isEverywhere: true,
    }),
  ).toBe('Mats of coir; bags of coir')
})

it('omits the brackets that the instruction quotes', () => {
  expect(
    substituteWords(
      'Nuts [other than almonds], dried',
      '[other than almonds]',
      '',
    ),
  ).toBe('Nuts, dried')
})

it('leaves no doubled comma after an omission', () => {
  expect(substituteWords('Figs, dates, plums', 'dates', '')).toBe('Figs, plums')
})
