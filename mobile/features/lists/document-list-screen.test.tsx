import { fireEventAsync, screen } from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'
import {
  FIXED_FAQ,
  FIXED_SUPERSEDED_NOTIFICATION,
} from '../../../test/stand-ins/fixed-resources.ts'

test('a year chosen in the sheet filters the list', async () => {
  renderApp('/notifications')
  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Year' }),
  )

  await fireEventAsync.press(screen.getByRole('radio', { name: '2023' }))

  await screen.findByText('1 notification')
  expect(screen.getByText(FIXED_SUPERSEDED_NOTIFICATION.title)).toBeVisible()
})

test('an FAQ expands to its answer', async () => {
  renderApp('/faqs')

  await fireEventAsync.press(await screen.findByText(FIXED_FAQ.title))

  expect(
    await screen.findByText(
      'The business that receives the service pays the tax.',
    ),
  ).toBeVisible()
})
