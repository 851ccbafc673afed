import type { Locator, Page } from '@playwright/test'

/** Finds a control that is a button on one platform and a link or menu item on the other. */
export function getControl(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  const options = { name, exact: true }
  return scope
    .getByRole('button', options)
    .or(scope.getByRole('link', options))
    .or(scope.getByRole('menuitem', options))
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true })
}

/** Presses `name`, and then the button that confirms it. */
export async function confirmAction(
  page: Page,
  name: string | RegExp,
  confirmName = name,
) {
  await getControl(page, name).click()
  await getControl(
    page.getByRole('alertdialog').or(page.getByRole('dialog')),
    confirmName,
  ).click()
}

export async function openPostMenu(page: Page, authorName: string) {
  await getControl(page, `Options for the post by ${authorName}`).click()
}
