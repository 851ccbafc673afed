import { expect, it } from 'vitest'
import { splitIntoPassages } from './passages.ts'

const SENTENCE =
  'The registered person shall furnish the return within the time allowed. '

it('starts a passage at each top-level clause', () => {
  const passages = splitIntoPassages([
    { kind: 'clause', label: '(1)', anchor: '1', text: SENTENCE.repeat(2) },
    { kind: 'clause', label: '(a)', anchor: '1-a', depth: 1, text: SENTENCE },
    { kind: 'clause', label: '(2)', anchor: '2', text: SENTENCE },
  ])
  expect(passages).toMatchObject([
    { blockStart: 0, blockEnd: 2, anchor: null },
    { blockStart: 2, blockEnd: 3, anchor: '2' },
  ])
})

it('carries a heading into the later passages under it', () => {
  const passages = splitIntoPassages([
    { kind: 'heading', text: 'Popcorn' },
    { kind: 'paragraph', text: SENTENCE.repeat(20) },
  ])
  expect(passages.at(-1)?.heading).toBe('Popcorn')
})

it('splits a long block between sentences and loses no text', () => {
  const text = SENTENCE.repeat(40).trim()
  const texts = splitIntoPassages([{ kind: 'paragraph', text }]).map(
    (passage) => passage.text,
  )
  expect(texts.length).toBeGreaterThan(3)
  expect(texts.filter((piece) => !piece.endsWith('.'))).toEqual([])
  expect(texts.join(' ')).toBe(text)
})

it('never splits a surrogate pair', () => {
  const passages = splitIntoPassages([
    { kind: 'paragraph', text: `x${'😀'.repeat(1000)}` },
  ])
  expect(passages.filter(({ text }) => /\p{Surrogate}/u.test(text))).toEqual([])
})

it('gives a resource without text one passage, for its title', () => {
  expect(splitIntoPassages([])).toMatchObject([{ text: '' }])
})
