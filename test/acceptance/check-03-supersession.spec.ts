import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildNotification,
  publishResources,
} from '../support/resource-builders.ts'

test('check 3: a superseded notification has a banner that links to its successor', async ({
  page,
  backend,
}) => {
  const earlier = buildNotification(1, { title: 'Late fee for annual returns' })
  const later = buildNotification(2, {
    title: 'Revised late fee for annual returns',
    issuedOn: '2024-06-01',
    links: [{ relation: 'supersedes', path: earlier.path }],
  })
  await publishResources(backend.dependencies, [earlier, later])

  await openPage(page, earlier.path)
  const banner = page.getByRole('note').filter({ hasText: 'Superseded' })
  await expect(banner).toContainText('1 Jun 2024')
  await banner.getByRole('link', { name: '2/2024-Central Tax' }).click()

  await expect(page).toHaveURL(later.path)
  await expect(page.getByRole('heading', { name: later.title })).toBeVisible()
})
