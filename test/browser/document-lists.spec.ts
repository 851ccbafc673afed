import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCase,
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'

const CIRCULARS = Array.from({ length: 21 }, (_, index) =>
  buildCircular(index + 1, { title: `Refund topic ${index + 1}` }),
)
const OLDEST = buildCircular(99, { title: 'Vouchers', issuedOn: '2019-03-07' })

test('the rows after the first twenty can be reached', async ({
  page,
  backend,
}) => {
  await publishResources(backend.dependencies, [...CIRCULARS, OLDEST])
  await openPage(page, '/circulars')
  await expect(page.getByText('22 circulars')).toBeVisible()

  await page.getByRole('button', { name: /^(Next|Show more)$/ }).click()

  await expect(page.getByRole('link', { name: OLDEST.title })).toBeVisible()
})

test('typing searches inside the list, and Clear filters restores it', async ({
  page,
  backend,
}) => {
  await publishResources(backend.dependencies, [...CIRCULARS, OLDEST])
  await openPage(page, '/circulars')
  const field = page.getByRole('searchbox', { name: 'Search circulars' })

  await field.pressSequentially('vouchers', { delay: 120 })
  await expect(page.getByText('1 circular', { exact: true })).toBeVisible()
  await expect(field).toHaveValue('vouchers')

  await field.fill('qqqqzzzz')
  await expect(page.getByText('Nothing matches')).toBeVisible()
  await page.getByRole('button', { name: 'Clear filters' }).click()
  await expect(page.getByText('22 circulars')).toBeVisible()
  await expect(field).toHaveValue('')
})

test('a category narrows the case law', async ({ page, backend }) => {
  await publishResources(backend.dependencies, [
    buildCase('writ', { title: 'Alpha Traders v. Union of India' }),
    buildCase(
      'ruling',
      { title: 'In re Beta Traders' },
      { category: 'advance_ruling' },
    ),
  ])
  await openPage(page, '/cases')

  await page.getByRole('button', { name: 'Advance ruling' }).click()

  await expect(page.getByRole('link', { name: 'Traders' })).toHaveText([/Beta/])
})
