import { formatDate } from '@kardhara/core/format/dates.ts'
import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import { StartupError, runEntryPoint } from '#/startup-error.ts'
import { runWithDatabase } from './run-command.ts'

await runEntryPoint(async () => {
  if (process.argv.length > 2)
    throw new StartupError('Usage: npm run deadlines:publish')

  await runWithDatabase(async (dependencies) => {
    const { addedCount, lastDate } = await publishStandardCalendar(dependencies)
    console.log(
      `The standard calendar is published up to ${formatDate(lastDate)}. Deadlines added: ${addedCount}.`,
    )
  })
})
