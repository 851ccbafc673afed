import AxeBuilder from '@axe-core/playwright'
import { expect, openPage, test } from '../support/browser-test.ts'
import { publishResources } from '../support/resource-builders.ts'
import {
  AMENDING_NOTIFICATION,
  LOWER_CASE,
  READER_LIBRARY,
  SECTION,
} from './reader-library.ts'

const SCRIPT_LIMIT_BYTES = 200_000
const READER_PATHS = [
  SECTION.path,
  AMENDING_NOTIFICATION.path,
  LOWER_CASE.path,
  '/acts/cgst',
  `/history${SECTION.path}`,
  '/unknown',
]

test.skip(
  ({ platform }) => platform !== 'website',
  'These features exist only on the website.',
)

test.beforeEach(({ backend }) =>
  publishResources(backend.dependencies, READER_LIBRARY),
)

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('a section shows its text and its notes', async ({ page }) => {
    await page.goto(SECTION.path)
    await expect(page.getByText('Condition number 60 ')).toBeVisible()

    await page.getByLabel('Amendment note 1').click()

    await expect(page.getByText('with effect from 1 Jan 2022')).toBeInViewport()
  })

  test('a section has a title and a canonical address', async ({
    page,
    backend,
  }) => {
    await page.goto('/Acts/CGST/16?tab=circular')

    await expect(page).toHaveTitle(
      'Section 16, CGST Act: Conditions for taking credit | Kardhara',
    )
    await expect(page.locator('head link[rel=canonical]')).toHaveAttribute(
      'href',
      backend.url + SECTION.path,
    )
  })
})

test('an unknown address answers 404', async ({ request }) => {
  expect((await request.get('/acts/cgst/999')).status()).toBe(404)
})

test('a section loads under 200 kB of compressed script', async ({ page }) => {
  await openPage(page, SECTION.path)
  await expect(page.getByRole('tabpanel')).toContainText(
    AMENDING_NOTIFICATION.title,
  )

  const byteCounts = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter((entry) => entry.name.endsWith('.js'))
      .map((entry) => entry.toJSON().encodedBodySize),
  )
  const totalBytes = byteCounts.reduce((total, byteCount) => total + byteCount)
  expect(totalBytes).toBeGreaterThan(0)
  expect(totalBytes).toBeLessThan(SCRIPT_LIMIT_BYTES)
})

test('a screen reached from the reader has its strings', async ({ page }) => {
  await openPage(page, SECTION.path)
  await page.getByRole('link', { name: 'Deadlines' }).click()

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Deadlines')
})

test('the palette opens a typed citation at its clause', async ({ page }) => {
  await openPage(page, '/about')
  await page.keyboard.press('Control+k')
  await page.getByRole('combobox').fill('s 16(40)')
  await expect(page.getByRole('option', { selected: true })).toContainText(
    SECTION.title,
  )

  await page.keyboard.press('Enter')

  await expect(page).toHaveURL(`${SECTION.path}#40`)
  await expect(page.getByText('Condition number 40 ')).toBeInViewport()
})

test('a chosen theme applies before any script has loaded', async ({
  page,
}) => {
  await openPage(page, SECTION.path)
  await page
    .getByRole('button', { name: 'Switch between light and dark' })
    .click()

  await page.route('**/assets/*.js', (route) => route.abort())
  await page.reload()

  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(18, 17, 16)',
  )
})

test('the arrow keys walk the tree of an Act', async ({ page }) => {
  await openPage(page, '/acts/cgst')
  await page.getByRole('button', { name: 'Input tax credit' }).focus()

  for (const key of [
    'ArrowLeft',
    'ArrowDown',
    'ArrowRight',
    'ArrowDown',
    'Enter',
  ])
    await page.keyboard.press(key)

  await expect(page).toHaveURL('/acts/cgst/49')
})

test('on a narrow window the drawer leads to every destination', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 })
  await openPage(page, SECTION.path)
  await page.getByRole('button', { name: 'Open menu' }).click()
  await page.getByRole('dialog').getByRole('link', { name: 'About' }).click()

  await expect(page).toHaveURL('/about')
  await expect(page.getByRole('dialog')).toBeHidden()
})

for (const [width, colorScheme] of [
  [360, 'dark'],
  [1440, 'light'],
] as const) {
  test(`the reading pages pass axe and fit ${width} px in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 900 })
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' })

    for (const path of READER_PATHS) {
      await openPage(page, path)
      await expect(page.getByLabel('Loading')).toHaveCount(0)
      const { violations } = await new AxeBuilder({ page }).analyze()
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
          path,
        )
        .toEqual([])
      expect
        .soft(
          await page.evaluate(() => document.documentElement.scrollWidth),
          path,
        )
        .toBeLessThanOrEqual(width)
    }
  })
}
