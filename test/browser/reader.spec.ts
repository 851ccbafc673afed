import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'
import {
  AMENDING_NOTIFICATION,
  CITED_SECTION,
  EARLIER_EDITION,
  HIGHER_CASE,
  LOWER_CASE,
  READER_LIBRARY,
  SECTION,
} from './reader-library.ts'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test.beforeEach(async ({ backend }) => {
  await publishResources(backend.dependencies, READER_LIBRARY)
  await publishResources(backend.dependencies, [EARLIER_EDITION])
})

test('a link to a clause opens at that clause', async ({ page }) => {
  await openPage(page, `${SECTION.path}#40`)

  await expect(page.getByText('Condition number 40 ')).toBeInViewport()
  await expect(page.getByText('Section 16 › (40)')).toBeVisible()
})

test('an amendment marker opens a note that leads to its source', async ({
  page,
}) => {
  await openPage(page, SECTION.path)
  await page.getByLabel('Amendment note 1').click()

  const note = page.getByRole('note').or(page.getByRole('dialog'))
  await expect(note).toContainText('with effect from 1 Jan 2022')
  await expect(note).toContainText('thirty days')
  await note.getByRole('link', { name: 'Notification 7/2024' }).click()
  await expect(page).toHaveURL(AMENDING_NOTIFICATION.path)
})

test('a citation previews the cited clause', async ({ page }) => {
  await openPage(page, SECTION.path)
  await page
    .getByRole('link', { name: 'sub-section (2) of section 49' })
    .click()

  await expect(page.getByRole('dialog')).toContainText(
    'Credit goes to the credit ledger.',
  )
  await expect(page.getByRole('dialog')).not.toContainText('cash ledger')
})

test('Back from a citation returns to the reading position', async ({
  page,
}) => {
  await openPage(page, `${SECTION.path}#44`)
  await expect(page.getByText('Section 16 › (44)')).toBeVisible()
  await page
    .getByText('Condition number 47 ')
    .evaluate((element) => element.scrollIntoView())
  await expect(page.getByText('Section 16 › (44)')).toBeHidden()
  const citation = page.getByRole('link', { name: 'section 49', exact: true })
  const getCitationTop = async () => (await citation.boundingBox())?.y ?? NaN
  const expectedTop = await getCitationTop()

  await citation.click()
  await page.getByRole('link', { name: 'Open' }).click()
  await expect(
    page.getByRole('heading', { name: CITED_SECTION.title }),
  ).toBeVisible()
  await page.goBack()

  await expect.poll(getCitationTop).toBeCloseTo(expectedTop, -1)
})

test('a clause number copies its citation', async ({ page }) => {
  await openPage(page, SECTION.path)
  await page.getByRole('link', { name: '(2)', exact: true }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Copy citation' })
    .click()

  await expect(page.getByText('Citation copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Section 16(2) of the Central Goods and Services Tax Act, 2017',
  )
})

test('find counts its matches and scrolls to each', async ({ page }) => {
  await openPage(page, SECTION.path)
  await page.getByRole('button', { name: 'Find in this text' }).click()
  await page.getByRole('textbox', { name: 'Find in this text' }).fill('refund')
  await expect(page.getByText('1 of 2')).toBeVisible()

  await page.getByRole('button', { name: 'Next match' }).click()

  await expect(page.getByText('is claimed under')).toBeInViewport()
})

test('a related tab pages past twenty items', async ({ page, backend }) => {
  const links = [{ relation: 'interprets' as const, path: SECTION.path }]
  const circulars = Array.from({ length: 21 }, (_, index) =>
    buildCircular(index + 1, {
      title: `Clarification of ${2020 - index}`,
      issuedOn: `${2020 - index}-01-01`,
      links,
    }),
  )
  await publishResources(backend.dependencies, circulars)

  await openPage(page, SECTION.path)
  await page.getByRole('tab', { name: 'Circulars 21' }).click()
  await page.getByRole('button', { name: 'Show more' }).click()

  await expect(
    page.getByRole('link', { name: 'Clarification of 2000' }),
  ).toContainText('Interpreted in')
})

test('the appeal tree leads to the decision below, which says it was reversed', async ({
  page,
}) => {
  await openPage(page, HIGHER_CASE.path)
  await expect(
    page.getByText('4/2022 · 1 Mar 2022 · Known only by citation'),
  ).toBeVisible()

  await page.getByRole('link', { name: /^Delhi High Court/ }).click()

  await expect(page).toHaveURL(LOWER_CASE.path)
  await expect(
    page.getByRole('note').filter({ hasText: 'Reversed on appeal' }),
  ).toBeVisible()
})

test('the browser expands a chapter and a section down to a sub-section', async ({
  page,
}) => {
  await openPage(page, '/acts')
  await page.getByRole('button', { name: 'Payments' }).click()
  await page.getByRole('button', { name: 'Parts of 49' }).click()
  await page
    .getByRole('link', { name: 'Credit goes to the credit ledger' })
    .click()

  await expect(page).toHaveURL(`${CITED_SECTION.path}#2`)
})

test('a search inside an Act keeps the chapter heading of each match', async ({
  page,
}) => {
  await openPage(page, '/acts/cgst')
  await page
    .getByRole('searchbox', { name: 'Search the CGST Act' })
    .fill('deposits')

  await expect(
    page.getByRole('link', { name: CITED_SECTION.title }),
  ).toContainText('cash ledger')
  await expect(page.getByText('Payments', { exact: true })).toBeVisible()
})

test('History compares two editions word by word', async ({ page }) => {
  await openPage(page, SECTION.path)
  await page.getByRole('link', { name: 'History' }).click()
  await page.getByRole('tab', { name: 'Compare' }).click()

  await expect(page.getByText('1 word added')).toBeVisible()
  await expect(page.getByText('thirty', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  )
})

test('an earlier edition says that it is not the current text', async ({
  page,
}) => {
  await openPage(
    page,
    `/history${SECTION.path}?view=editions&edition=2021-01-01`,
  )

  await expect(page.getByText('lapses after thirty days')).toBeVisible()
  await expect(page.getByText('This is not the current text')).toBeVisible()
})

test('an unknown address says that the item is not available', async ({
  page,
}) => {
  await openPage(page, '/acts/unknown')

  await expect(page.getByText("This item isn't available")).toBeVisible()
})
