import { once } from 'node:events'
import { startJobRunner } from '#/integrations/jobs/job-runner.ts'
import { StartupError } from '#/startup-error.ts'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Backend } from '#/create-backend.ts'

const SHUTDOWN_TIMEOUT_MS = 25_000

/** Serves requests and runs jobs. On SIGTERM or SIGINT, finishes the work in hand and returns. */
export async function serveUntilSignal(
  server: Server,
  { dependencies, jobs }: Backend,
): Promise<void> {
  const { settings, logger, pool } = dependencies
  const signalReceived = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ])
  try {
    await once(server.listen(settings.PORT), 'listening')
  } catch (error) {
    throw new StartupError(
      `Cannot listen on port ${settings.PORT} (${String(error)}). Free it, or set PORT to another.`,
    )
  }
  const jobRunner = await startJobRunner(dependencies, jobs)
  logger.info(
    { url: settings.PUBLIC_URL, port: (server.address() as AddressInfo).port },
    'Kardhara is ready',
  )

  await signalReceived
  logger.info('Shutting down')
  // A job that is cut short here runs again on the next server.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref()
  await Promise.all([once(server.close(), 'close'), jobRunner.stop()])
  await pool.end()
}
