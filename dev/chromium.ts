import which from 'which'
import { StartupError } from '#/startup-error.ts'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Playwright's launch options for the installed Chromium, confined to this machine. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    )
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
