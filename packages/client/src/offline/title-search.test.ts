import { expect, test } from 'vitest'
import { FIXED_RESOURCES } from '../../../../test/stand-ins/fixed-resources.ts'
import { searchTitles } from './title-search.ts'

test.each([
  ['LEGAL  reverse', ['/faqs/legal-services']],
  ['input tax cred', ['/acts/cgst/16']],
  ['u/s 16', ['/acts/cgst/16']],
  ['02/2024', ['/notifications/central-tax/2024/2']],
  ['the late fee waiver', ['/notifications/central-tax/2024/2']],
  ['section 160', []],
  ['supplies used in business', []],
  ['.*', []],
])('"%s" finds %j', (query, expectedPaths) => {
  expect(searchTitles(FIXED_RESOURCES, query).map(({ path }) => path)).toEqual(
    expectedPaths,
  )
})
