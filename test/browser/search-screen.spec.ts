import { submitSearch } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import { buildFaq, publishResources } from '../support/resource-builders.ts'

const TEXT = 'Registration is needed above the threshold.'
const FAQ = buildFaq('registration', {
  title: 'Who needs registration?',
  text: TEXT,
})

test.beforeEach(async ({ page, backend }) => {
  await publishResources(backend.dependencies, [FAQ])
  await openPage(page, '/search')
})

test('a suggestion opens its resource', async ({ page }) => {
  await page.getByLabel('Search the library').fill('who needs registration')

  await page.getByText(FAQ.title, { exact: true }).click()

  await expect(page).toHaveURL(new RegExp(FAQ.path))
})

test('a corrected spelling is announced and can be declined', async ({
  page,
}) => {
  await submitSearch(page, 'registartion')
  await expect(
    page.getByText('Showing results for “registration”'),
  ).toBeVisible()

  await page.getByRole('button', { name: 'Search instead for' }).click()

  await expect(page.getByText('No results for “registartion”')).toBeVisible()
})

test('Back returns from a result to the same search', async ({ page }) => {
  await submitSearch(page, 'threshold')
  await page.getByRole('link', { name: FAQ.title }).click()
  await expect(page.getByRole('heading', { name: FAQ.title })).toBeVisible()

  await page.goBack()

  await expect(page.getByLabel('Search the library')).toHaveValue('threshold')
  await expect(page.getByRole('link', { name: FAQ.title })).toBeVisible()
})

test('a recent search is offered after a restart until it is cleared', async ({
  page,
}) => {
  await submitSearch(page, 'threshold')
  await expect(page.getByText('1 result')).toBeVisible()

  await openPage(page, '/search')
  await expect(page.getByText('threshold', { exact: true })).toBeVisible()

  await page.getByRole('button', { name: 'Clear recent searches' }).click()
  await expect(page.getByText('threshold', { exact: true })).toBeHidden()
})

test('an empty query is rejected', async ({ page }) => {
  await submitSearch(page, '  ')

  await expect(page.getByRole('alert')).toHaveText(
    'Type something to search for.',
  )
})
