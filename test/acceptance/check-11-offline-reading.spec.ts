import {
  goOffline,
  openDestination,
  submitSearch,
} from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'

const TEXT = 'A refund is claimed in the month that follows.'
const CIRCULAR = buildCircular(1, { title: 'Refunds to exporters', text: TEXT })

test.use({ serviceWorkers: 'allow' })

test('check 11: an opened item reads offline, and the Assistant says "You\'re offline"', async ({
  page,
  backend,
  platform,
}) => {
  await publishResources(backend.dependencies, [CIRCULAR])
  await openPage(page, CIRCULAR.path)
  await expect(page.getByText(TEXT)).toBeVisible()
  // A fresh load empties memory, so the item can only come from the device's storage.
  await openPage(page, '/search')

  await goOffline(page, platform)
  await submitSearch(page, 'refunds')
  await expect(page.getByText('Offline results')).toBeVisible()
  await page.getByRole('link', { name: CIRCULAR.title }).click()

  await expect(page.getByText(TEXT)).toBeVisible()
  await expect(page.getByText('This copy was saved on')).toBeVisible()

  await openDestination(page, 'Assistant')
  await expect(
    page.getByRole('heading', { name: 'Assistant', exact: true }),
  ).toBeVisible()
  await expect(
    page.getByRole('main').getByText("You're offline", { exact: true }),
  ).toBeVisible()
})
