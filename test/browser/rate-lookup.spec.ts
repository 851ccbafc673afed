import { readCodeWorkbook } from '#/features/importing/codes/code-workbook-reader.ts'
import { advanceCheckedDate } from '#/features/rates/rate-replay-service.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import { buildCase, publishResources } from '../support/resource-builders.ts'
import {
  ALL_COLUMNS,
  SPAN,
  publishRateNotification,
} from '../support/service-notifications.ts'

const PRINCIPAL_PATH = '/notifications/central-tax-rate/2017/11'

const publishAmendment = (backend, year: number, instruction: string) =>
  publishRateNotification(
    backend.dependencies,
    {
      path: `/notifications/central-tax-rate/${year}/90`,
      issuedOn: `${year}-04-01`,
      links: [{ relation: 'amends', path: PRINCIPAL_PATH }],
    },
    [
      'In the said notification,-',
      `(a) against serial number 1, ${instruction}`,
    ],
  )

const getCard = (page, rate: string) =>
  page.getByRole('article', { name: rate, exact: true })

test.beforeEach(async ({ backend }) => {
  await advanceCheckedDate(backend.database, '2022-01-01')
  const rows = [
    ['SAC', 'Description'],
    ['99', 'All services'],
    ['9964', 'Carrying passengers'],
    ['996415', 'Local boat trips'],
  ]
  await publishResources(backend.dependencies, [
    ...(readCodeWorkbook({
      format: 'workbook',
      worksheets: [{ name: 'SAC', rows }],
    }) ?? []),
    buildCase('ferry', {
      title: 'In re Harbour Ferries',
      links: [{ relation: 'related', path: '/codes/9964' }],
    }),
  ])
  await publishRateNotification(
    backend.dependencies,
    { path: PRINCIPAL_PATH, issuedOn: '2017-07-01' },
    [
      [
        ALL_COLUMNS,
        ['1', 'Heading 9964', '(i) Ferry rides.', '6', 'No credit is taken.'],
        [SPAN, SPAN, '(ii) Other rides.', '9', '-'],
      ],
    ],
  )
  await publishAmendment(
    backend,
    2020,
    'against item (i), for the entry in column (4), the entry “2.5” shall be substituted;',
  )
})

test('browsing leads from a heading to a code, with its rates and rulings', async ({
  page,
}) => {
  await openPage(page, '/codes')
  await page.getByRole('button', { name: 'Services' }).click()
  await page.getByRole('link', { name: 'Carrying passengers' }).click()
  await page.getByRole('link', { name: 'Local boat trips' }).click()

  await expect(page.getByRole('heading', { name: 'SAC 996415' })).toBeVisible()
  await expect(getCard(page, '5%')).toContainText('No credit is taken.')
  await expect(getCard(page, '18%')).toContainText('CGST 9% + SGST 9%')
  await expect(
    page.getByRole('link', { name: 'In re Harbour Ferries' }),
  ).toBeVisible()
})

test('the day before a change shows the old rate, the change and section 14', async ({
  page,
}) => {
  await openPage(page, '/rates?query=9964&on=2020-03-31')

  await expect(getCard(page, '12%')).toContainText('1 Jul 2017 to 31 Mar 2020')
  await expect(page.getByText('12% → 5%')).toBeVisible()
  await expect(
    page.getByRole('link', { name: 'Section 14, CGST Act' }),
  ).toBeVisible()
})

test('a day with no rate keeps the history visible', async ({ page }) => {
  await openPage(page, '/rates?query=9964&on=2017-06-30')

  await expect(page.getByText('No rate recorded for this date')).toBeVisible()
  await expect(page.getByText('12% → 5%')).toBeVisible()
})

test('an unapplied notification turns the answer into a last recorded rate', async ({
  page,
  backend,
}) => {
  await publishAmendment(backend, 2021, 'the rates shall be halved;')
  await openPage(page, '/rates?query=9964&on=2021-04-01')

  await expect(
    page.getByRole('heading', { name: 'Last recorded rate' }),
  ).toBeVisible()
  await expect(
    page.getByRole('note').getByRole('link', { name: '90/2021' }),
  ).toBeVisible()
})

test("a rate notification's page shows its table as it stood on a day", async ({
  page,
}) => {
  await openPage(page, PRINCIPAL_PATH)
  await page.getByText('Table as it stood on a day').click()
  await expect(page.getByText('5%', { exact: true })).toBeVisible()

  await page.getByLabel('Date', { exact: true }).fill('2019-01-01')

  await expect(page.getByText('12%', { exact: true })).toBeVisible()
})

test('a date can be typed one digit at a time', async ({ page }) => {
  await openPage(page, '/rates?query=9964')

  await page.getByLabel('Date', { exact: true }).pressSequentially('11112019')

  await expect(
    page.getByRole('heading', { name: 'Rates on 11 Nov 2019' }),
  ).toBeVisible()
})
