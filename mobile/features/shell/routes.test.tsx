import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { openPath } from '@/navigation/open-path.ts'
import { renderApp } from '@/test/render-app.tsx'
import { FIXED_SECTION } from '../../../test/stand-ins/fixed-resources.ts'

async function renderLoadedApp(path) {
  const app = renderApp(path)
  await screen.findAllByRole('heading')
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
  )
  return app
}

test.each(Object.values(DESTINATION_PATHS))(
  '%s has a screen that renders natively',
  async (path) => {
    const app = await renderLoadedApp(path)

    expect(app.getSegments()).not.toContain('[...path]')
  },
)

test('openPath hands a clause anchor to the screen', async () => {
  const app = await renderLoadedApp('/more')

  await act(async () => openPath(`${FIXED_SECTION.path}#2-aa`))

  expect(app.getSearchParams()).toMatchObject({ '#': '2-aa' })
})

test('openPath returns to the existing tabs from a stacked screen', async () => {
  const app = await renderLoadedApp('/about')

  await act(async () => openPath('/search?q=credit'))

  expect(app.getPathnameWithParams()).toBe('/search?q=credit')
  expect(router.canDismiss()).toBe(false)
})
