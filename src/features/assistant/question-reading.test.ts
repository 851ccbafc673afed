import { expect, it } from 'vitest'
import { findFigures } from './answering/figures.ts'
import { shortenQuotation } from './answering/shortening.ts'
import { readPartyWords } from './case-question.ts'
import { resolveFollowUp } from './follow-ups.ts'
import { readRateQuestion } from './rate-question.ts'

it.each([
  ['GST on cement on 03-04-2024?', { subject: 'cement', on: '2024-04-03' }],
  ['Tax on ghee on 2025-11-02', { subject: 'ghee', on: '2025-11-02' }],
  [
    'Was soap taxed before 22 September 2025?',
    { subject: 'soap', on: '2025-09-21' },
  ],
  ['GST on ceiling fans', { subject: 'ceiling fans' }],
  ['I run a bakery, what GST should I charge?', { subject: 'bakery' }],
  ['GST on tea and sugar', { products: ['tea', 'sugar'] }],
  ['Rate for 8415 10 10', { code: '84151010' }],
])('reads the rate question "%s"', (question, expected) => {
  expect(readRateQuestion(question)).toMatchObject(expected)
})

it.each([
  'What is the rate of interest on late payment?',
  'What is the composition rate?',
])('leaves "%s" to the law', (question) => {
  expect(readRateQuestion(question)).toBeUndefined()
})

it.each([
  [
    'and for services?',
    'When is an invoice for goods due?',
    'When is an invoice for due for services?',
  ],
  [
    'what about paneer?',
    'GST on ghee on 1 May 2024',
    'GST on paneer on 2024-05-01',
  ],
  ['and in 2023?', 'GST on ghee', 'GST on ghee in 2023'],
  ['What is a debit note?', 'GST on ghee', 'What is a debit note?'],
])('resolves the follow-up "%s"', (question, previousQuestion, expected) => {
  expect(resolveFollowUp(question, previousQuestion)).toBe(expected)
})

it.each([
  'Composite supply vs Mixed supply',
  'CGST vs IGST',
  'Can I appeal against the ruling of the AAR?',
  'What is the penalty in a fraud case?',
])('finds no party in "%s"', (question) => {
  expect(readPartyWords(question)).toEqual([])
})

it('gives one key to a figure in words and in digits', () => {
  const [inWords, inDigits] = findFigures(
    'one hundred and eighty days, or 180 days',
  )
  expect(inWords.key).toBe(inDigits.key)
})

it('keeps the negation and the figure when it shortens a quotation', () => {
  const text =
    'No appeal shall lie, in such form and manner as may be prescribed, either directly or through a centre, after three months from the order.'
  expect(
    shortenQuotation(text, 70, { words: [], expectedKinds: ['duration'] }),
  ).toBe('No appeal shall lie, … after three months from the order.')
})
