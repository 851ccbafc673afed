import { parseArgs } from 'node:util'
import { emailSchema } from '@kardhara/core/account/account-inputs.ts'
import {
  grantEditorFlag,
  revokeEditorFlag,
} from '#/features/account/profile-service.ts'
import { StartupError, runEntryPoint } from '#/startup-error.ts'
import { runWithDatabase } from './run-command.ts'

const USAGE = 'Usage: npm run editor:grant -- EMAIL [--revoke]'

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean' } },
    strict: false,
  })
  const { revoke, ...unknownOptions } = values
  if (positionals.length !== 1 || Object.keys(unknownOptions).length > 0) {
    throw new StartupError(USAGE)
  }
  const email = emailSchema.safeParse(positionals[0]).data
  if (!email) {
    throw new StartupError(
      `"${positionals[0]}" is not an e-mail address.\n${USAGE}`,
    )
  }
  return { email, shouldRevoke: revoke !== undefined }
}

await runEntryPoint(async () => {
  const { email, shouldRevoke } = parseCommandLine()

  await runWithDatabase(async ({ database }) => {
    if (!shouldRevoke) {
      await grantEditorFlag(database, email)
      console.log(`${email} is an editor.`)
    } else if (await revokeEditorFlag(database, email)) {
      console.log(`${email} is no longer an editor.`)
    } else {
      throw new StartupError(`No account has the address ${email}.`)
    }
  })
})
