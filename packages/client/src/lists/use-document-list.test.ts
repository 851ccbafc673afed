import { listInput } from '@kardhara/core/library/library-inputs.ts'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseDocumentListInput } from './use-document-list.ts'

test('the address gives the filters and the page', () => {
  const params = {
    q: ' late\tfee ',
    year: '2024',
    status: 'amended',
    series: 'central-tax',
    page: '3',
  }

  expect(parseDocumentListInput('notification', params)).toEqual({
    type: 'notification',
    query: 'late fee',
    year: 2024,
    status: 'amended',
    series: 'central-tax',
    page: 3,
  })
})

test('any mistyped address gives input that the server accepts', () => {
  const value = fc.oneof(
    fc.string({ maxLength: 400, size: 'max' }),
    fc.integer().map(String),
  )
  fc.assert(
    fc.property(
      fc.record({
        q: value,
        year: value,
        status: value,
        series: value,
        page: value,
      }),
      (params) => {
        expect(
          listInput.safeParse(parseDocumentListInput('circular', params)).error,
        ).toBeUndefined()
      },
    ),
    { seed: 2017 },
  )
})
