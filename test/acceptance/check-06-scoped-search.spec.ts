import { submitSearch } from '../support/app-navigation.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  buildCase,
  buildCircular,
  buildFaq,
  buildSection,
  publishResources,
} from '../support/resource-builders.ts'

test('check 6: the Case Law filter leaves only case law', async ({
  page,
  backend,
}) => {
  const text = 'The exporter is entitled to a refund with interest.'
  await publishResources(backend.dependencies, [
    buildSection(54, { title: 'Refund of tax', text }),
    buildCircular(125, { title: 'Electronic refund process', text }),
    buildFaq('refund', { title: 'Who can claim a refund?', text }),
    buildCase('first', { title: 'First Exporter v. Union of India', text }),
    buildCase('second', { title: 'Second Exporter v. State', text }),
  ])
  const results = page
    .getByRole('region', { name: 'Results' })
    .getByRole('link')

  await openPage(page, '/search')
  await submitSearch(page, 'refund')
  await expect(results).toHaveCount(5)

  await page
    .getByRole('group', { name: 'Type' })
    .getByRole('button', { name: 'Case Law' })
    .click()

  await expect(results).toHaveText([/Exporter v\./, /Exporter v\./])
})
