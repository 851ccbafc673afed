import { expect, test } from 'vitest'
import { buildSignInPath, parseReturnPath } from './sign-in-path.ts'

test('a return path keeps its query and anchor', () => {
  const returnPath = '/acts/cgst/16?tab=discussions#2-aa'
  const { searchParams } = new URL(
    buildSignInPath(returnPath),
    'https://kardhara.test',
  )
  expect(parseReturnPath(searchParams.get('next'))).toBe(returnPath)
})

test.each([
  undefined,
  'https://other.invalid',
  '//other.invalid',
  '/\\other.invalid',
  '/\t/other.invalid',
  '/.//other.invalid',
  'javascript:void(0)',
  '/sign-in',
])('the return path %j gives Home', (next) => {
  expect(parseReturnPath(next)).toBe('/')
})
