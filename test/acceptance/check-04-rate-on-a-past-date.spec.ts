import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { EMPTY_VERSION_FIELDS } from '@kardhara/core/rates/rate-editor-inputs.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildNotification,
  publishResources,
} from '../support/resource-builders.ts'
import { signInEditor } from '../support/test-accounts.ts'

// This history is the specification's example. It is not the law on rice.
const VERSIONS = [
  {
    ratePct: '5',
    effectiveFrom: '2017-07-01',
    effectiveTo: '2021-12-31',
    notification: '1/2024-Central Tax',
  },
  {
    ratePct: '0',
    effectiveFrom: '2022-01-01',
    notification: '2/2024-Central Tax',
  },
]

test('check 4: code 1006 is 5% on 2021-06-01 and 0% today', async ({
  page,
  backend,
}) => {
  const today = getIndianDate(new Date())
  await publishResources(backend.dependencies, [
    buildNotification(1),
    buildNotification(2),
  ])
  const { editor } = (await signInEditor(backend)).caller.rates
  for (const version of VERSIONS) {
    await editor.saveVersion({
      fields: {
        ...EMPTY_VERSION_FIELDS,
        codeText: '1006',
        description: 'Rice',
        ...version,
      },
    })
  }
  await editor.advanceCheckedDate({ date: today })

  await openPage(page, '/rates')
  const queryField = page.getByRole('searchbox', {
    name: 'Code or description',
  })
  await queryField.fill('1006')
  await page.getByLabel('Date', { exact: true }).fill('2021-06-01')
  await queryField.press('Enter')

  await expect(
    page.getByRole('heading', { name: 'Rates on 1 Jun 2021' }),
  ).toBeVisible()
  await expect(page.getByRole('article')).toHaveAccessibleName('5%')

  await page.getByRole('button', { name: 'Back to today' }).click()

  await expect(
    page.getByRole('heading', { name: `Rates on ${formatDate(today)}` }),
  ).toBeVisible()
  await expect(page.getByRole('article')).toHaveAccessibleName('0%')
})
