import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { renderApp } from '@/test/render-app.tsx'
import { FIXED_NEWS } from '../../../test/stand-ins/fixed-resources.ts'

test('an empty library says that nothing is published', async () => {
  renderApp('/', { resources: [] })

  expect(await screen.findByText('No content published yet')).toBeVisible()
})

test.each([
  [1, '25%'],
  [1.3, '33.33%'],
  [2, '50%'],
])(
  'at text scale %s a tile takes %s of a small phone',
  async (fontScale, width) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } })

    renderApp('/')

    expect(
      await screen.findByRole('link', { name: 'Notifications' }),
    ).toHaveStyle({ width })
  },
)

test('a news row opens its text', async () => {
  renderApp('/')

  fireEvent.press(await screen.findByText(FIXED_NEWS.title))

  expect(await screen.findByText('The Council met in New Delhi.')).toBeVisible()
})
