import {
  PUSH_BROWSER_OPTIONS,
  expect,
  openPage,
  test,
} from '../support/browser-test.ts'

// Granting an empty list denies every permission.
test.use(PUSH_BROWSER_OPTIONS)

test.use({ permissions: [] })

test('check 12: denied permission prompts to open system settings', async ({
  page,
  platform,
}) => {
  const alertMessages = []
  page.on('dialog', (dialog) => {
    alertMessages.push(dialog.message())
    void dialog.dismiss()
  })

  await openPage(page, '/settings/notifications')
  await expect(page.getByText('Notifications are turned off')).toBeVisible()
  await page.getByRole('button', { name: 'Open system settings' }).click()

  if (platform === 'phone') {
    await expect
      .poll(() => alertMessages)
      .toEqual(['A phone opens its system settings here.'])
  } else {
    await expect(page.getByRole('dialog')).toContainText(
      'set Notifications to Allow',
    )
  }
})
