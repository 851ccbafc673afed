import { expect, it } from 'vitest'
import { getResultHref, splitHighlights } from './search-results.ts'

it.each([
  ['/acts/cgst/16', null, '/acts/cgst/16'],
  ['/acts/cgst/16', '4', '/acts/cgst/16#4'],
  ['/acts/cgst/16#4', '4', '/acts/cgst/16#4'],
])('opens %s with anchor %s at %s', (path, anchor, expected) => {
  expect(getResultHref({ path, anchor })).toBe(expected)
})

it('splits text at its highlights', () => {
  expect(splitHighlights('late fee due', [{ start: 0, end: 8 }])).toEqual([
    { text: 'late fee', isHighlighted: true },
    { text: ' due', isHighlighted: false },
  ])
})
