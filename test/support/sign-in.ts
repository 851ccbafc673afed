import { expect, openPage } from './browser-test.ts'
import { createSignedInAccount } from './test-accounts.ts'
import type { Page } from '@playwright/test'
import type { BrowserBackend } from './browser-test.ts'
import type { AccountOptions } from './test-accounts.ts'

const BLANK_PATH = '/blank'

/** On the Sign In screen, asks for a code and returns it from the mailbox. */
export async function requestCode(
  page: Page,
  backend: BrowserBackend,
  email: string,
) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  await expect(
    page.getByRole('heading', { name: 'Check your e-mail' }),
  ).toBeVisible()
  return backend.mailer.findLatestCode(email) ?? ''
}

export async function submitCode(page: Page, code: string) {
  const field = page.getByRole('textbox', { name: 'Code', exact: true })
  await field.fill(code)
  await field.press('Enter')
}

/** On the Sign In screen, signs in and waits until the code has been accepted. */
export async function completeSignIn(
  page: Page,
  backend: BrowserBackend,
  email: string,
) {
  await submitCode(page, await requestCode(page, backend, email))
  await expect(
    page.getByRole('heading', { name: 'Check your e-mail' }),
  ).toBeHidden()
}

/**
 * Creates an account, gives `page` a session without the Sign In screen, and opens `path`.
 * The returned `caller` is a second device of the same account.
 */
export async function signIn(
  page: Page,
  backend: BrowserBackend,
  { path = '/', ...options }: AccountOptions & { path?: string } = {},
) {
  const account = await createSignedInAccount(backend.dependencies, options)
  const { token, deviceId } = await createSignedInAccount(
    backend.dependencies,
    { ...options, email: account.email },
  )
  await page.route(BLANK_PATH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  )
  await page.goto(BLANK_PATH)
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    'kardhara.session-token': token,
    'kardhara.device-id': deviceId,
  })
  await openPage(page, path)
  return { ...account, caller: backend.createCaller(account) }
}
