import { sessions } from '#/db/schema/account.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import {
  confirmAction,
  getControl,
  getField,
  openPostMenu,
} from '../support/controls.ts'
import { postDiscussion, postReply } from '../support/discussion-builders.ts'
import { buildSection, publishResources } from '../support/resource-builders.ts'
import { completeSignIn, signIn } from '../support/sign-in.ts'
import { signInMember } from '../support/test-accounts.ts'

const POLL = { question: 'Claim it?', options: ['Claim', 'Reverse'] }

test('a first post, with a linked resource and a poll, opens as a thread', async ({
  page,
  backend,
}) => {
  await publishResources(backend.dependencies, [
    buildSection(16, { title: 'Conditions for credit' }),
  ])
  await signIn(page, backend, {
    path: '/discussions/new',
    termsAcceptedAt: null,
  })

  await getField(page, 'Title').fill('Late invoices <b>and credit</b>')
  await getField(page, 'Details').fill('Does section 16(4) bar it?')
  await getControl(page, 'Link a resource').click()
  await page
    .getByRole('searchbox', { name: 'Search the library' })
    .fill('section 16')
  await page.getByRole('button', { name: 'Conditions for credit' }).click()
  await getControl(page, 'Add poll').click()
  await getField(page, 'Poll question').fill(POLL.question)
  await getField(page, 'Option 1').fill('Claim')
  await getField(page, 'Option 2').fill('Reverse')
  await getControl(page, 'Post').click()
  await expect(
    page.getByText('Accept the terms of use before your first post.'),
  ).toBeVisible()
  await page
    .getByRole('checkbox', { name: 'I accept the terms of use' })
    .check()
  await getControl(page, 'Post').click()

  await expect(
    page.getByRole('heading', { name: 'Late invoices <b>and credit</b>' }),
  ).toBeVisible()
  await expect(page.getByRole('radio')).toContainText(POLL.options)
  await expect(
    page.getByRole('link', { name: 'Conditions for credit' }),
  ).toBeVisible()
  await getControl(page, 'section 16(4)').click()
  await expect(page).toHaveURL('/acts/cgst/16#4')
})

test('removing an incomplete poll clears its errors', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { path: '/discussions/new' })
  await getField(page, 'Title').fill('No poll after all')
  await getField(page, 'Details').fill('Only a question.')
  for (const name of [
    'Add poll',
    'Add option',
    'Post',
    'Remove option 3',
    'Remove poll',
    'Post',
  ]) {
    await getControl(page, name).click()
  }
  await expect(
    page.getByRole('heading', { name: 'No poll after all' }),
  ).toBeVisible()
})

test("a resource's page lists its discussions", async ({ page, backend }) => {
  const [section] = await publishResources(backend.dependencies, [
    buildSection(16),
  ])
  await postDiscussion(await signInMember(backend), { resourceId: section.id })
  await openPage(page, section.path)
  await page.getByRole('tab', { name: 'Discussions' }).click()
  await expect(
    page.getByRole('link', { name: 'Credit on canteen bills' }),
  ).toBeVisible()
})

test('a guest who votes signs in and returns to the poll with the vote cast', async ({
  page,
  backend,
}) => {
  const author = await signInMember(backend)
  const thread = await postDiscussion(author, { poll: POLL })
  await openPage(page, thread.path)
  await page.getByRole('radio', { name: 'Reverse' }).click()
  await completeSignIn(page, backend, author.email)

  await expect(page).toHaveURL(thread.path)
  await expect(page.getByRole('radio', { name: 'Reverse' })).toBeChecked()
})

test('a failed vote rolls back', async ({ page, backend }) => {
  const thread = await postDiscussion(await signInMember(backend), {
    poll: POLL,
  })
  await page.context().route('**/discussions.vote', (route) => route.abort())
  await signIn(page, backend, { path: thread.path })
  await page.getByRole('radio', { name: 'Reverse' }).click()

  await expect(page.getByText("Your vote didn't go through")).toBeVisible()
  await expect(page.getByText('No votes yet')).toBeVisible()
})

test('a reply whose response is lost keeps its text and posts once', async ({
  page,
  backend,
}) => {
  const thread = await postDiscussion(await signInMember(backend))
  await signIn(page, backend, { path: thread.path })
  await page
    .context()
    .route(
      '**/discussions.saveReply',
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    )

  await getField(page, 'Your reply').fill('Sent twice')
  await getControl(page, 'Reply').click()
  await expect(
    page.getByRole('alert').filter({ hasText: "You're offline" }),
  ).toBeVisible()
  await getControl(page, 'Reply').click()

  await expect(getField(page, 'Your reply')).toBeEmpty()
  await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible()
})

test('a new reply comes into view at the end of a long thread', async ({
  page,
  backend,
}) => {
  const thread = await postDiscussion(await signInMember(backend))
  for (let count = 0; count < 25; count++)
    await postReply(await signInMember(backend), thread)
  await signIn(page, backend, { path: thread.path })

  await getField(page, 'Your reply').fill('The latest word')
  await getControl(page, 'Reply').click()

  await expect(getField(page, 'Your reply')).toBeEmpty()
  await expect(page.getByText('The latest word')).toBeInViewport()
})

test('unsent text survives an expired session', async ({ page, backend }) => {
  const { email } = await signIn(page, backend, { path: '/discussions/new' })
  await getField(page, 'Title').fill('Written before expiry')
  await getField(page, 'Details').fill('A long question.')
  await backend.database.delete(sessions)

  await getControl(page, 'Post').click()
  await page.getByRole('button', { name: 'Sign in' }).click()
  await completeSignIn(page, backend, email)
  await getControl(page, 'Post').click()

  await expect(
    page.getByRole('heading', { name: 'Written before expiry' }),
  ).toBeVisible()
})

test('leaving unsent text asks first', async ({ page, backend, platform }) => {
  await signIn(page, backend, { path: '/discussions/new' })
  await getField(page, 'Title').fill('Half a thought')
  await getControl(page, platform === 'phone' ? 'Back' : 'Bookmarks').click()
  await getControl(page, 'Keep writing').click()
  await expect(getField(page, 'Title')).toHaveValue('Half a thought')
})

test('the author edits the text of a poll that has votes', async ({
  page,
  backend,
}) => {
  const author = await signInMember(backend)
  const thread = await postDiscussion(author, { poll: POLL })
  const { poll } = await author.caller.discussions.get(thread)
  await author.caller.discussions.vote({
    ...thread,
    optionId: poll.options[0].id,
  })
  await signIn(page, backend, { email: author.email, path: thread.path })

  await openPostMenu(page, 'Test Member')
  await getControl(page, 'Edit').click()
  await expect(getField(page, 'Option 1')).not.toBeEditable()
  await getField(page, 'Details').fill('Corrected wording')
  await getControl(page, 'Save changes').click()

  await expect(page.getByText('· edited')).toBeVisible()
  await expect(page.getByText('1 vote in all')).toBeVisible()
})

test('closing an edited reply asks first, and it can still be saved', async ({
  page,
  backend,
}) => {
  const thread = await postDiscussion(await signInMember(backend))
  const reader = await signInMember(backend, { displayName: 'Reader' })
  await postReply(reader, thread)
  await signIn(page, backend, {
    email: reader.email,
    displayName: 'Reader',
    path: thread.path,
  })

  await openPostMenu(page, 'Reader')
  await getControl(page, 'Edit').click()
  await page.getByRole('dialog').getByRole('textbox').fill('It is blocked.')
  for (const name of ['Close', 'Cancel', 'Save changes'])
    await getControl(page, name).click()

  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page.getByText('It is blocked.')).toBeVisible()
})

test('a deleted discussion with replies shows [removed]', async ({
  page,
  backend,
}) => {
  const author = await signInMember(backend)
  const thread = await postDiscussion(author)
  await postReply(
    await signInMember(backend, { displayName: 'Reader' }),
    thread,
  )
  await signIn(page, backend, { email: author.email, path: thread.path })

  await openPostMenu(page, 'Test Member')
  await confirmAction(page, 'Delete')

  await expect(page.getByRole('heading', { name: '[removed]' })).toBeVisible()
  await expect(page.getByText('It depends.')).toBeVisible()
})

test('the list says that it is offline', async ({ page, backend }) => {
  await postDiscussion(await signInMember(backend))
  await openPage(page, '/discussions')
  await expect(page.getByText('Credit on canteen bills')).toBeVisible()
  await page.context().setOffline(true)
  await expect(
    page.getByRole('status').filter({ hasText: "You're offline" }),
  ).toBeVisible()
})
