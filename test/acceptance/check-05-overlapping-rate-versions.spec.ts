import { saveRateVersion } from '#/features/rates/editing/version-service.ts'
import { expect, test } from '../support/browser-test.ts'
import {
  buildRateRecord,
  buildVersionFields,
} from '../support/goods-notifications.ts'
import { publishResources } from '../support/resource-builders.ts'
import { signIn } from '../support/sign-in.ts'

test('check 5: saving a rate version that overlaps another fails with an error', async ({
  page,
  backend,
}) => {
  await publishResources(backend.dependencies, [buildRateRecord(9)])
  await saveRateVersion(backend.dependencies, {
    fields: buildVersionFields({ effectiveTo: '2021-12-31' }),
  })
  const lookUpRates = async (on) => {
    const { entries } = await backend
      .createCaller()
      .rates.lookup({ code: '1006', on })
    return entries.map(({ ratePct }) => ratePct)
  }

  await signIn(page, backend, { path: '/editor/rates', isEditor: true })
  await page.getByText('New rate version').click()
  await page.getByLabel('HSN or SAC code').fill('1006')
  await page.getByLabel('Description').fill('Rice, later version')
  await page.getByLabel('Total GST (%)').fill('12')
  await page.getByLabel('First day').fill('2021-12-31')
  await page.getByLabel('Set by notification').fill('9/2024-CT(R)')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('alert')).toContainText(
    'overlaps the version of 1006 from 1 Jul 2017 to 31 Dec 2021',
  )
  expect(await lookUpRates('2022-01-01')).toEqual([])

  await page.getByLabel('First day').fill('2022-01-01')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page).toHaveURL('/editor/rates')
  await expect(page.getByText('Rice, later version')).toBeVisible()
  expect(await lookUpRates('2022-01-01')).toEqual(['12'])
})
