import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCase,
  buildSection,
  publishResources,
} from '../support/resource-builders.ts'

test("check 8: a section's Case Law tab lists both of its linked cases", async ({
  page,
  backend,
}) => {
  const section = buildSection(16)
  const links = [{ relation: 'interprets' as const, path: section.path }]
  await publishResources(backend.dependencies, [
    section,
    buildCase('first', { title: 'First Trader v. Union of India', links }),
    buildCase('second', { title: 'Second Trader v. State', links }),
    buildCase('unlinked', { title: 'Unlinked Trader v. State' }),
  ])

  await openPage(page, section.path)
  await page.getByRole('tab', { name: 'Case Law 2' }).click()

  await expect(page.getByRole('link', { name: 'First Trader' })).toBeVisible()
  await expect(page.getByRole('link', { name: 'Second Trader' })).toBeVisible()
  await expect(page.getByRole('link', { name: 'Trader v.' })).toHaveCount(2)
})
