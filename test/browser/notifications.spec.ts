import {
  PUSH_BROWSER_OPTIONS,
  expect,
  openPage,
  test,
} from '../support/browser-test.ts'
import { signIn } from '../support/sign-in.ts'
import { signInMember } from '../support/test-accounts.ts'

const SETTINGS_PATH = '/settings/notifications'

const getSwitch = (page, name) =>
  page.getByRole('switch', { name, exact: true })

test.use(PUSH_BROWSER_OPTIONS)

test.use({ permissions: ['notifications'] })

test("a guest's topics merge with the account's at sign-in", async ({
  page,
  backend,
}) => {
  const { email, caller } = await signInMember(backend)
  await caller.alerts.changeTopics({ topics: ['deadlines'], isEnabled: true })
  await openPage(page, SETTINGS_PATH)
  await getSwitch(page, 'Rates').check()
  await page.waitForFunction(() => localStorage.getItem('kardhara.push-topics'))

  await signIn(page, backend, { email, path: SETTINGS_PATH })

  await expect(getSwitch(page, 'Deadlines')).toBeChecked()
  expect((await caller.account.profile()).topics).toEqual([
    'rates',
    'deadlines',
  ])
  await expect
    .poll(() => backend.pushChannel.listSubscribers('deadlines'))
    .toHaveLength(1)
})

test('a failed save reverts the switch and says so', async ({ page }) => {
  await page.context().route('**/alerts.register', (route) => route.abort())
  await openPage(page, SETTINGS_PATH)
  await getSwitch(page, 'News').click()

  await expect(page.getByText("That change wasn't saved")).toBeVisible()
  await expect(getSwitch(page, 'News')).not.toBeChecked()
})

test('the service worker shows a redelivered push once', async ({
  page,
  platform,
  baseURL,
}) => {
  test.skip(platform === 'phone', 'Only the website has a service worker.')
  const devTools = await page.context().newCDPSession(page)
  const registrations = []
  devTools.on('ServiceWorker.workerRegistrationUpdated', (event) =>
    registrations.push(...event.registrations),
  )
  await devTools.send('ServiceWorker.enable')
  await openPage(page, SETTINGS_PATH)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  const { registrationId } = registrations.find(({ scopeURL }) =>
    scopeURL.startsWith(baseURL),
  )
  const listNotifications = () =>
    page.evaluate(async () => {
      const notifications = await (
        await navigator.serviceWorker.ready
      ).getNotifications()
      return notifications.map(({ body, data }) => ({ body, path: data.path }))
    })

  for (const body of ['First delivery', 'Second delivery']) {
    const data = JSON.stringify({
      id: 'push-1',
      title: 'News',
      body,
      resourceId: null,
      path: '/news',
    })
    await devTools.send('ServiceWorker.deliverPushMessage', {
      origin: baseURL,
      registrationId,
      data,
    })
    await expect.poll(listNotifications).toEqual([{ body, path: '/news' }])
  }
})
