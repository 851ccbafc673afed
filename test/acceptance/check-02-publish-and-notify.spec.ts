import { createEmptyResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import {
  PUSH_BROWSER_OPTIONS,
  expect,
  openPage,
  test,
} from '../support/browser-test.ts'
import { createSignedInAccount } from '../support/test-accounts.ts'

const CIRCULAR = {
  ...createEmptyResourceForm('circular'),
  number: '901/1/2026-GST',
  title: 'Refund of tax on cancelled bookings',
  body: 'A refund may be claimed once the booking is cancelled.',
  issuedOn: '2026-01-05',
}

test.use(PUSH_BROWSER_OPTIONS)

test.use({ permissions: ['notifications'] })

test('check 2: a subscribed device receives a new circular, and a tap opens it', async ({
  page,
  backend,
}) => {
  await openPage(page, '/settings/notifications')
  await page
    .getByRole('switch', { name: 'Notifications and circulars' })
    .check()
  await expect
    .poll(() => backend.pushChannel.listSubscribers('notifications_circulars'))
    .toHaveLength(1)

  const editor = await createSignedInAccount(backend.dependencies, {
    isEditor: true,
  })
  await backend
    .createCaller(editor)
    .editorial.save({ form: CIRCULAR, publish: true })

  const push = page.getByTestId('push')
  await expect(push).toHaveText(`Circular 901/1/2026-GST ${CIRCULAR.title}`)
  await push.click()
  await expect(page).toHaveURL('/circulars/cgst/901')
  await expect(page.getByText(CIRCULAR.body)).toBeVisible()
})
