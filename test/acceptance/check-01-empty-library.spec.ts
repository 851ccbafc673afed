import { expect, openPage, test } from '../support/browser-test.ts'

test('check 1: an empty library shows "No content published yet" and no errors', async ({
  page,
}) => {
  const errors: Array<string> = []
  page.on('pageerror', (error) => errors.push(error.message))
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text())
  })

  await openPage(page, '/')

  await expect(page.getByText('No content published yet')).toBeVisible()
  await expect(
    page
      .getByRole('navigation', { name: 'Browse the library' })
      .getByRole('link'),
  ).toHaveCount(12)
  await expect(page.getByRole('alert')).toHaveCount(0)
  expect(errors).toEqual([])
})
