import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { openPath } from '@/navigation/open-path.ts'
import { renderApp } from '@/test/render-app.tsx'
import { FIXED_FAQ } from '../../../test/stand-ins/fixed-resources.ts'

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }))
}

test('Undo restores a removed bookmark', async () => {
  renderApp(FIXED_FAQ.path)
  await pressButton('Bookmark')
  await act(async () => openPath('/bookmarks'))
  await pressButton(`Remove bookmark: ${FIXED_FAQ.title}`)
  await screen.findByText('Bookmark items from any page')

  await pressButton('Undo')

  expect(await screen.findByText(FIXED_FAQ.title)).toBeVisible()
})
