import { expect, openPage, test } from '../support/browser-test.ts'
import { confirmAction, getControl, openPostMenu } from '../support/controls.ts'
import { postDiscussion } from '../support/discussion-builders.ts'
import { signIn } from '../support/sign-in.ts'
import { signInEditor, signInMember } from '../support/test-accounts.ts'

let thread

test.beforeEach(async ({ backend }) => {
  thread = await postDiscussion(
    await signInMember(backend, { displayName: 'Advertiser' }),
  )
})

test("a member's report reaches the editors", async ({ page, backend }) => {
  await signIn(page, backend, { path: thread.path })
  await openPostMenu(page, 'Advertiser')
  for (const name of ['Report', 'Abusive or hateful', 'Send report'])
    await getControl(page, name).click()

  await expect(
    page.getByText('Thank you. An editor will review it.'),
  ).toBeVisible()
  const { items } = await (
    await signInEditor(backend)
  ).caller.discussions.reportedPosts({})
  expect(items).toMatchObject([{ reasons: ['abuse'] }])
})

test('a blocked member is hidden until unblocked in Account', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { path: '/discussions' })
  await page.getByRole('link', { name: 'Credit on canteen bills' }).click()
  await openPostMenu(page, 'Advertiser')
  await confirmAction(page, 'Block member')
  await expect(page.getByText('No discussions yet')).toBeVisible()

  await openPage(page, '/account')
  await getControl(page, 'Unblock').click()
  await expect(page.getByText("You haven't blocked anyone.")).toBeVisible()
})

test('an editor suspends the author and removes a reported post', async ({
  page,
  backend,
}) => {
  const { caller } = await signInMember(backend)
  await caller.discussions.report({ ...thread, reason: 'spam' })
  await signIn(page, backend, { isEditor: true, path: '/editor/reports' })

  await confirmAction(page, 'Suspend member')
  await confirmAction(page, 'Remove post')

  await expect(page.getByText('No posts have been reported')).toBeVisible()
  await expect(getControl(page, 'Reinstate')).toBeVisible()
  expect((await caller.discussions.list({})).items).toEqual([])
})
