import { expect, it } from 'vitest'
import { GOVERNING_LAW, findGoverningLaw } from './governing-law.ts'

it('finds each listed subject by its name', () => {
  expect([...GOVERNING_LAW.keys()].map(findGoverningLaw)).toEqual([
    ...GOVERNING_LAW.values(),
  ])
})

it('finds a subject by its shorthand', () => {
  expect(findGoverningLaw('what is RCM under GST')[0]).toEqual({
    path: '/acts/cgst/9',
    anchor: '3',
  })
})

it('finds nothing for a narrower question', () => {
  expect(findGoverningLaw('RCM on lawyer fees')).toEqual([])
})
