import { expect, openPage } from './browser-test.ts'
import type { Page } from '@playwright/test'

/** Opens a main destination without reloading: a tab on the phone, or a sidebar link on the website. */
export async function openDestination(
  page: Page,
  name: 'Home' | 'Search' | 'Assistant' | 'Bookmarks',
) {
  const destination = page
    .getByRole('tab', { name, exact: true })
    .or(
      page
        .getByRole('navigation', { name: 'Main' })
        .getByRole('link', { name, exact: true }),
    )
  // On the phone, stacked screens cover the tab bar.
  while (!(await destination.isVisible()))
    await page.getByRole('button', { name: 'Back', exact: true }).click()
  await destination.click()
}

export async function submitSearch(page: Page, query: string) {
  const field = page.getByLabel('Search the library', { exact: true })
  await field.fill(query)
  await field.press('Enter')
}

export async function bookmarkResource(page: Page, path: string) {
  await openPage(page, path)
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click()
  await expect(
    page.getByRole('button', { name: 'Remove bookmark' }),
  ).toBeVisible()
}

/** Cuts the network for the page and, on the website, for its service worker once that has installed. */
export async function goOffline(page: Page, platform: 'website' | 'phone') {
  if (platform === 'website')
    await page.waitForFunction(() => navigator.serviceWorker.controller)
  await page.context().setOffline(true)
}
