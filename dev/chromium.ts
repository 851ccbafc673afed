import which from 'which'
import { StartupError } from '#/startup-error.ts'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Playwright's launch options for the installed Chromium, confined to this machine. */
export function getChromiumOptions({ needsNotifications = false } = {}) {
  // The headless shell opens a page in under half the time, but always denies notifications.
  const executableNames = needsNotifications
    ? BROWSER_NAMES
    : ['chromium-headless-shell', ...BROWSER_NAMES]
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean)
  if (!executablePath)
    throw new StartupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    )
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  }
}
