import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import { goOffline, submitSearch } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'
import { unpublishByPath } from '../support/unpublish.ts'

const TEXT = 'A refund is claimed in the month that follows.'
const OPENED = buildCircular(1, { title: 'Refunds to exporters', text: TEXT })
const UNOPENED = buildCircular(2, { title: 'Refunds to embassies' })

test.use({ serviceWorkers: 'allow' })

test.beforeEach(async ({ page, backend }) => {
  await publishResources(backend.dependencies, [OPENED, UNOPENED])
  await openPage(page, OPENED.path)
  await expect(page.getByText(TEXT)).toBeVisible()
})

test('the website reloads an opened item with no network', async ({
  page,
  platform,
}) => {
  test.skip(
    platform === 'phone',
    'The phone app is installed, not loaded from the network.',
  )
  await goOffline(page, platform)

  await page.reload()

  await expect(page.getByText(TEXT)).toBeVisible()
  await expect(page.getByText('This copy was saved on')).toBeVisible()
  expect(await page.pageErrors()).toEqual([])
})

test('repeating a search offline gives the offline results', async ({
  page,
  platform,
}) => {
  await openPage(page, '/search?q=refunds')
  await expect(page.getByText('2 results')).toBeVisible()
  await goOffline(page, platform)

  await submitSearch(page, 'refunds')

  await expect(page.getByText('Offline results')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Refunds to' })).toHaveText([
    /exporters/,
  ])
})

test('a list shows the opened items offline, and all of them on reconnecting', async ({
  page,
  platform,
}) => {
  await openPage(page, '/')
  await goOffline(page, platform)

  await page.getByRole('main').getByRole('link', { name: 'Circulars' }).click()
  await expect(page.getByRole('link', { name: 'Refunds to' })).toHaveText([
    /exporters/,
  ])

  await page.context().setOffline(false)
  await expect(page.getByRole('link', { name: 'Refunds to' })).toHaveCount(2)
})

test('an item that was unpublished leaves the screen on reconnecting', async ({
  page,
  backend,
  platform,
}) => {
  await openPage(page, '/')
  await goOffline(page, platform)
  await page.getByRole('main').getByRole('link', { name: 'Circulars' }).click()
  await page.getByRole('link', { name: OPENED.title }).click()
  await expect(page.getByText(TEXT)).toBeVisible()

  await unpublishByPath(backend, OPENED.path)
  await page.context().setOffline(false)

  await expect(page.getByText("This item isn't available")).toBeVisible()
})

test('deadlines show offline with their saved time', async ({
  page,
  backend,
  platform,
}) => {
  await publishStandardCalendar(backend.dependencies)
  await openPage(page, '/')
  await expect(
    page.getByRole('link', { name: /GSTR|PMT|CMP|IFF/ }).first(),
  ).toBeVisible()
  await page.route('**/api/**', (route) => route.abort())

  await openPage(page, platform === 'phone' ? '/more' : '/about')
  await page.getByRole('link', { name: 'Deadlines' }).click()

  await expect(page.getByText('Saved on')).toBeVisible()
  await expect(page.getByText('GSTR-3B').first()).toBeVisible()
})
