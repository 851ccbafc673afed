import { expect, test } from 'vitest'
import { discussionInput } from './discussion-inputs.ts'

const { title, body, poll } = discussionInput.shape

test.each([
  ['4 letters', 'a'.repeat(4), false],
  ['5 letters', 'a'.repeat(5), true],
  ['120 letters', 'a'.repeat(120), true],
  ['121 letters', 'a'.repeat(121), false],
  ['4 letters padded with spaces', '  abcd  ', false],
  ['4 Hindi syllables', 'क्षि'.repeat(4), false],
  ['120 Hindi syllables', 'क्षि'.repeat(120), true],
  ['120 family emoji', '👨‍👩‍👧‍👦'.repeat(120), true],
  ['121 flags', '🇮🇳'.repeat(121), false],
  ['only invisible characters', '\u200b'.repeat(10), false],
  ['thousands of combining marks', `title${'\u0301'.repeat(5000)}`, false],
])('validates a title of %s', (_name, text, expected) => {
  expect(title.safeParse(text).success).toBe(expected)
})

test.each([
  [0, false],
  [1, true],
  [5000, true],
  [5001, false],
])('validates a body of %i emoji', (count, expected) => {
  expect(body.safeParse('👍🏽'.repeat(count)).success).toBe(expected)
})

test('normalizes line endings and drops control characters', () => {
  expect(body.parse(' one\r\ntwo\u0007\u202e\tthree ')).toBe('one\ntwo\tthree')
})

test.each([
  [['A'], false],
  [['A', 'B'], true],
  [[...'ABCDEF'], true],
  [[...'ABCDEFG'], false],
  [['A', ' '], false],
  [['Yes', ' yes'], false],
])('validates the poll options %j', (options, expected) => {
  expect(poll.safeParse({ question: 'Which?', options }).success).toBe(expected)
})
