import { submitSearch } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import { LEGAL_SERVICES_FAQ, OTHER_FAQS } from '../support/faq-library.ts'
import { publishResources } from '../support/resource-builders.ts'

test('check 7: a question finds an FAQ that shares none of its words', async ({
  page,
  backend,
}) => {
  expect(backend.dependencies.embedder).not.toBeNull()
  expect(OTHER_FAQS.length).toBeGreaterThanOrEqual(50)
  await publishResources(backend.dependencies, [
    ...OTHER_FAQS,
    LEGAL_SERVICES_FAQ,
  ])
  const results = page
    .getByRole('region', { name: 'Results' })
    .getByRole('link')

  await openPage(page, '/search')
  await submitSearch(page, 'who pays tax on lawyer fees')

  await expect(results.first()).toBeVisible()
  const topResults = (await results.allTextContents()).slice(0, 5)
  expect(topResults).toContainEqual(
    expect.stringContaining(LEGAL_SERVICES_FAQ.title),
  )
})
