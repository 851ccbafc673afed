import { bookmarkResource, openDestination } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCircular,
  buildFaq,
  publishResources,
} from '../support/resource-builders.ts'
import { signIn } from '../support/sign-in.ts'
import type { Page } from '@playwright/test'

const CIRCULAR = buildCircular(1, { title: 'Kept circular' })
const FAQ = buildFaq('kept', { title: 'Kept question' })

const getRows = (page: Page) => page.getByRole('link', { name: 'Kept' })

test.beforeEach(async ({ page, backend }) => {
  await publishResources(backend.dependencies, [CIRCULAR, FAQ])
  await bookmarkResource(page, CIRCULAR.path)
  await bookmarkResource(page, FAQ.path)
  await openDestination(page, 'Bookmarks')
})

test('the type filter narrows the list', async ({ page }) => {
  await page.getByRole('button', { name: 'FAQs' }).click()

  await expect(getRows(page)).toHaveText([/question/])
})

test('Undo puts a removed bookmark back in its place', async ({ page }) => {
  await page
    .getByRole('button', { name: `Remove bookmark: ${CIRCULAR.title}` })
    .click()
  await expect(getRows(page)).toHaveCount(1)

  await page.getByRole('button', { name: 'Undo' }).click()

  await expect(getRows(page)).toHaveText([/question/, /circular/])
})

test('a swipe removes a bookmark', async ({ page, platform }) => {
  test.skip(platform === 'website', 'The website has buttons only.')
  await getRows(page)
    .first()
    .hover({ position: { x: 280, y: 30 } })
  const { y } = await getRows(page).first().boundingBox()

  await page.mouse.down()
  await page.mouse.move(40, y + 30, { steps: 12 })
  await page.mouse.up()

  await expect(getRows(page)).toHaveText([/circular/])
})

test("signing out leaves none of the account's bookmarks on the device", async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { path: '/account' })

  await page.getByRole('button', { name: 'Sign out', exact: true }).click()

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Kept')
  await openPage(page, '/bookmarks')
  await expect(page.getByText('Bookmark items from any page')).toBeVisible()
})
