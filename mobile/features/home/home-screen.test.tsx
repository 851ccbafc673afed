import { fireEvent, screen } from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'
import { FIXED_NEWS } from '../../../test/stand-ins/fixed-resources.ts'

test('an empty library says that nothing is published', async () => {
  renderApp('/', { resources: [] })

  expect(await screen.findByText('No content published yet')).toBeVisible()
})

test('a news row opens its text', async () => {
  renderApp('/')

  fireEvent.press(await screen.findByText(FIXED_NEWS.title))

  expect(await screen.findByText('The Council met in New Delhi.')).toBeVisible()
})
