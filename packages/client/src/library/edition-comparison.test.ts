import { expect, test } from 'vitest'
import { compareEditions } from './edition-comparison.ts'

const toBlocks = (text) =>
  text.split('\n').map((line) => ({ kind: 'paragraph', text: line }))

function listChanges(earlierText, laterText) {
  return compareEditions(toBlocks(earlierText), toBlocks(laterText))
    .paragraphs.flatMap((paragraph) => paragraph.spans)
    .filter((span) => span.kind !== 'same')
    .map((span) => `${span.kind}: ${span.text.trim()}`)
}

test.each([
  ['quotes and dashes', '“agent” means,—', '"agent" means,-'],
  ['spacing', 'under sub- section ( 2 )', 'under sub-section (2)'],
  ['a broken word', 'a regis tered person', 'a registered person'],
  ['a lost space', 'in section39 only', 'in section 39 only'],
  ['capitals', 'the Central Tax', 'the central tax'],
  ['paragraph breaks', 'shall pay:\nProvided that', 'shall pay: Provided that'],
  ['digit grouping', 'up to 10,000 rupees', 'up to 10000 rupees'],
])('%s make no difference', (_name, earlierText, laterText) => {
  expect(listChanges(earlierText, laterText)).toEqual([])
})

test('a substitution shows the former words and then the new ones', () => {
  expect(
    listChanges(
      'within thirty days of the order',
      'within two months of the order',
    ),
  ).toEqual(['removed: thirty days', 'added: two months'])
})

test('a decimal point is part of the wording', () => {
  expect(listChanges('at 2.5 per cent', 'at 25 per cent')).toEqual([
    'removed: 2.5',
    'added: 25',
  ])
})

test('an inserted clause is one change', () => {
  expect(
    listChanges(
      '(a) he holds an invoice;\n(b) he has paid.',
      '(a) he holds an invoice;\n(aa) he has been told;\n(b) he has paid.',
    ),
  ).toEqual(['added: (aa) he has been told;'])
})

test('words are counted on each side', () => {
  expect(
    compareEditions(toBlocks('pay the full amount'), toBlocks('pay half')),
  ).toMatchObject({ removedCount: 3, addedCount: 1 })
})

test('a long text that was wholly rewritten is shown as replaced', () => {
  const buildText = (prefix) =>
    Array.from({ length: 3_000 }, (_, index) => `${prefix}${index}`).join(' ')
  expect(listChanges(buildText('a'), buildText('b'))).toEqual([
    `removed: ${buildText('a')}`,
    `added: ${buildText('b')}`,
  ])
})
