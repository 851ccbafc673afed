import { bookmarkResource, openDestination } from '../support/app-navigation.ts'
import { expect, test } from '../support/browser-test.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'
import { completeSignIn } from '../support/sign-in.ts'
import { createSignedInAccount } from '../support/test-accounts.ts'

const GUEST_ONLY = buildCircular(1, { title: 'Kept by the guest' })
const SHARED = buildCircular(2, { title: 'Kept by both' })
const ACCOUNT_ONLY = buildCircular(3, { title: 'Kept by the account' })

test("check 9: a guest's bookmarks survive sign-in, with no duplicate", async ({
  page,
  backend,
}) => {
  await publishResources(backend.dependencies, [
    GUEST_ONLY,
    SHARED,
    ACCOUNT_ONLY,
  ])
  const account = await createSignedInAccount(backend.dependencies)
  const otherDevice = backend.createCaller(account)
  for (const { path } of [SHARED, ACCOUNT_ONLY]) {
    const { id } = await otherDevice.library.get({ path })
    const now = new Date().toISOString()
    await otherDevice.bookmarks.sync({
      changes: [
        { resourceId: id, isRemoved: false, createdAt: now, changedAt: now },
      ],
    })
  }
  await bookmarkResource(page, GUEST_ONLY.path)
  await bookmarkResource(page, SHARED.path)
  await openDestination(page, 'Bookmarks')

  await page.getByRole('main').getByRole('link', { name: 'Sign in' }).click()
  await completeSignIn(page, backend, account.email)

  const rows = page.getByRole('link', { name: 'Kept by' })
  await expect(rows).toContainText([
    SHARED.title,
    GUEST_ONLY.title,
    ACCOUNT_ONLY.title,
  ])
  await expect(rows).toHaveCount(3)
  expect(await otherDevice.bookmarks.sync({ changes: [] })).toHaveLength(3)
})
