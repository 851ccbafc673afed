import { expect, it } from 'vitest'
import { compareEditions } from './compare-editions.ts'
import { parseBody } from './parse-body.ts'

const compare = (older, newer) =>
  compareEditions(parseBody(older, 'rule'), parseBody(newer, 'rule'))

it('marks the words that were replaced', () => {
  expect(
    compare('(1) Within thirty days.', '(1) Within sixty days.')[0]?.parts,
  ).toEqual([
    { text: 'Within ', change: 'same' },
    { text: 'thirty ', change: 'removed' },
    { text: 'sixty ', change: 'added' },
    { text: 'days.', change: 'same' },
  ])
})

it('ignores quotation marks, hyphens, spacing and case', () => {
  const [block] = compare(
    '(1) "Goods" in sub-section (2) ,-',
    '( 1 ) “goods” in subsection (2),—',
  )
  expect(block?.status).toBe('same')
})

it('ignores a paragraph break', () => {
  const blocks = compare('(a) one, shall pay.', '(a) one,\n\nshall pay.')
  expect(blocks.map((block) => block.status)).toEqual(['same', 'same'])
})

it('reports whole clauses as added and removed', () => {
  const blocks = compare(
    '(1) Kept.\n\n(2) Old words.\n\n(3) Also kept.',
    '(1) Kept.\n\n(3) Also kept.\n\n(4) New text.',
  )
  expect(blocks.map(({ label, status }) => `${label} ${status}`)).toEqual([
    '(1) same',
    '(2) removed',
    '(3) same',
    '(4) added',
  ])
})
