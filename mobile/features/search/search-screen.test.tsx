import { ConnectionError } from '@kardhara/client/api/api-errors.ts'
import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'
import {
  FIXED_CASE,
  FIXED_SECTION,
} from '../../../test/stand-ins/fixed-resources.ts'

async function submitQuery(query) {
  const field = await screen.findByLabelText('Search the library')
  fireEvent.changeText(field, query)
  await fireEventAsync(field, 'submitEditing')
}

test('a type chip limits the results to that type', async () => {
  renderApp('/search')
  await submitQuery('credit')
  await screen.findByText('2 results')

  fireEvent.press(screen.getByRole('button', { name: 'Case Law' }))

  await screen.findByText('1 result')
  expect(screen.getByText(FIXED_CASE.title)).toBeVisible()
  expect(screen.queryByText(FIXED_SECTION.title)).toBeNull()
})

test.each([
  ['blank', '   ', 'Type something to search for.'],
  ['301-character', 'a'.repeat(301), 'Shorten your search to 300 characters.'],
])('a %s query is rejected without a call', async (_name, query, message) => {
  const handleSearch = jest.fn()
  renderApp('/search', { handlers: { 'search.query': handleSearch } })

  await submitQuery(query)

  expect(await screen.findByText(message)).toBeVisible()
  expect(handleSearch).not.toHaveBeenCalled()
})

test('a timeout offers Retry and keeps the query', async () => {
  renderApp('/search', {
    handlers: {
      'search.query': () => Promise.reject(new ConnectionError('timeout')),
    },
  })

  await submitQuery('credit')

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible()
  expect(screen.getByDisplayValue('credit')).toBeVisible()
})
