import { grantEditorFlag } from '#/features/account/profile-service.ts'
import { bookmarkResource } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import { confirmAction, getControl, getField } from '../support/controls.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'
import { requestCode, signIn, submitCode } from '../support/sign-in.ts'

test.use({ permissions: ['notifications'] })

test('a newcomer who taps New signs in, chooses a name and arrives at the form', async ({
  page,
  backend,
}) => {
  await openPage(page, '/discussions')
  await getControl(page, 'New discussion').click()
  await submitCode(
    page,
    await requestCode(page, backend, 'newcomer@example.org'),
  )
  await getField(page, 'Display name').fill('Newcomer')
  await getControl(page, 'Continue').click()

  await expect(getField(page, 'Title')).toBeVisible()
  await expect(page).toHaveURL('/discussions/new')
})

test('a wrong code is refused and leaves the user signed out', async ({
  page,
  backend,
}) => {
  await openPage(page, '/sign-in')
  const code = await requestCode(page, backend, 'reader@example.org')
  await submitCode(page, code === '000000' ? '000001' : '000000')

  await expect(page.getByText("That code isn't right")).toBeVisible()
  await openPage(page, '/account')
  await expect(page.getByText("You're not signed in")).toBeVisible()
})

test('a code can be sent again after the countdown', async ({
  page,
  backend,
}) => {
  await page.clock.install()
  await openPage(page, '/sign-in')
  await requestCode(page, backend, 'reader@example.org')
  await page.clock.fastForward(31_000)
  await getControl(page, 'Resend code').click()
  await expect.poll(() => backend.mailer.messages).toHaveLength(2)
})

test("signing out leaves none of the account's data on the device", async ({
  page,
  backend,
}) => {
  const [circular] = await publishResources(backend.dependencies, [
    buildCircular(1),
  ])
  const { id, caller } = await signIn(page, backend)
  await caller.alerts.changeTopics({ topics: ['acts_rules'], isEnabled: true })
  await caller.account.setReadingSettings({
    textSize: 'largest',
    typeface: 'sans',
    theme: 'dark',
  })
  await bookmarkResource(page, circular.path)
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(readStorage).toMatch(/(?=.*acts_rules)(?=.*largest)/)

  await openPage(page, '/account')
  await getControl(page, 'Sign out').click()

  await expect(page.getByText("You're signed out")).toBeVisible()
  expect(await readStorage()).not.toMatch(
    new RegExp(`session-token|acts_rules|largest|${id}`),
  )
  expect(backend.pushChannel.subscriptions.size).toBe(0)
})

test('deleting the account ends its sessions on other devices', async ({
  page,
  backend,
}) => {
  const { caller } = await signIn(page, backend, { path: '/account' })
  await confirmAction(page, /^Delete account/, 'Delete for good')

  await expect(page.getByText("You're not signed in")).toBeVisible()
  await expect(caller.account.profile()).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  })
})

test('a device notices that its account was deleted elsewhere', async ({
  page,
  backend,
}) => {
  const { caller } = await signIn(page, backend)
  await caller.account.delete()
  await openPage(page, '/account')
  await expect(page.getByText("You're not signed in")).toBeVisible()
})

test('a granted editor flag arrives without signing in again', async ({
  page,
  backend,
}) => {
  const { email } = await signIn(page, backend)
  await grantEditorFlag(backend.database, email)
  await openPage(page, '/editor/reports')
  await expect(page.getByText('No posts have been reported')).toBeVisible()
})
