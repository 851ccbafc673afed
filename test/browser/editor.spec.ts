import { expect, test } from '../support/browser-test.ts'
import {
  buildCircular,
  publishResources,
} from '../support/resource-builders.ts'
import { signIn } from '../support/sign-in.ts'
import { buildCircularText } from '../support/test-imports.ts'
import type { Page } from '@playwright/test'

const NEW_CIRCULAR_PATH = '/editor/resources/new?type=circular'

const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true })
const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true })

async function confirmMainAction(page: Page, platform: string, name: string) {
  if (platform === 'phone')
    await page.getByRole('tab', { name: '4 Review' }).click()
  await getButton(page, name).click()
  await page
    .locator('[role=dialog], [role=alertdialog]')
    .getByRole('button', { name, exact: true })
    .click()
}

test('a member is told that the desk is for editors only', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { path: '/editor' })

  await expect(page.getByText('Editors only')).toBeVisible()
})

test('an editor writes and publishes a circular', async ({
  page,
  backend,
  platform,
}) => {
  const { caller } = await signIn(page, backend, {
    isEditor: true,
    path: NEW_CIRCULAR_PATH,
  })
  await getField(page, 'Title').fill('Keeping paper invoices')
  await getField(page, 'Number').fill('300/01/2027-GST')
  await page.getByRole('tab', { name: 'Text' }).click()
  await getField(page, 'Body').fill('Invoices are kept with the other records.')

  await confirmMainAction(page, platform, 'Publish')

  await expect(page).toHaveURL(/resources\/[0-9a-f-]{36}/)
  expect((await caller.library.get({ path: '/circulars/cgst/300' })).body).toBe(
    'Invoices are kept with the other records.',
  )
})

test('an unreadable number is pointed out beside its field', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { isEditor: true, path: NEW_CIRCULAR_PATH })
  await getField(page, 'Title').fill('Keeping paper invoices')
  await getButton(page, 'Save draft').click()

  await expect(
    page.getByText('Enter the number as in the example.'),
  ).toBeVisible()
})

test('unsaved text survives a session that ends before saving', async ({
  page,
  backend,
}) => {
  const { email } = await signIn(page, backend, {
    isEditor: true,
    path: NEW_CIRCULAR_PATH,
  })
  await getField(page, 'Title').fill('A long afternoon of typing')
  await getField(page, 'Number').fill('300/01/2027-GST')
  await backend.dependencies.pool.query(
    'delete from sessions; delete from rate_limits',
  )
  await getButton(page, 'Save draft').click()
  await expect(page.getByText('Editors only')).toBeVisible()

  await signIn(page, backend, {
    email,
    isEditor: true,
    path: NEW_CIRCULAR_PATH,
  })

  await expect(getField(page, 'Title')).toHaveValue(
    'A long afternoon of typing',
  )
})

test("two editors' changes to different fields are both kept", async ({
  page,
  backend,
  platform,
}) => {
  const [{ id } = { id: '' }] = await publishResources(backend.dependencies, [
    buildCircular(1),
  ])
  const { caller } = await signIn(page, backend, {
    isEditor: true,
    path: `/editor/resources/${id}`,
  })
  await getField(page, 'Title').fill('My title')
  const view = await caller.editorial.get({ id })
  await caller.editorial.save({
    target: view,
    form: { ...view.form, body: 'Their body.' },
  })

  await confirmMainAction(page, platform, 'Publish changes')
  await getButton(page, 'Keep my changes').click()
  await confirmMainAction(page, platform, 'Publish changes')

  await expect
    .poll(() => caller.library.get({ path: view.form.path }))
    .toMatchObject({ title: 'My title', body: 'Their body.' })
})

test('an editor uploads a file, accepts what was read and publishes the draft', async ({
  page,
  backend,
}) => {
  const { caller } = await signIn(page, backend, {
    isEditor: true,
    path: '/editor/uploads',
  })
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Choose files').click()
  await (
    await fileChooser
  ).setFiles({
    name: 'scan.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(buildCircularText(301)),
  })

  await getButton(page, 'Import as drafts').click()
  await expect(getButton(page, 'Publish without notifying')).toBeVisible()
  await page.getByText(/^Drafts/).click()
  await page.getByRole('checkbox', { name: /paper invoices/ }).click()
  await getButton(page, 'Publish 1 selected').click()
  await getButton(page, 'Publish').click()

  await expect(page.getByText('No drafts')).toBeVisible()
  expect(
    (await caller.library.get({ path: '/circulars/cgst/301' })).issuedOn,
  ).toBe('2026-03-05')
})
