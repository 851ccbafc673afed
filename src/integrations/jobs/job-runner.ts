import { setTimeout } from 'node:timers/promises'
import { startWorkerPool } from './worker-pool.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from './job-definitions.ts'

const RESTART_DELAY_MS = 1_000

/**
 * Runs jobs until stopped. A database outage can leave a graphile-worker pool shut down, or with a failed
 * task lookup cached for good, so the pool is replaced. The old pool's heartbeat then lapses, which unlocks its jobs.
 */
export async function startJobRunner(
  dependencies: Pick<Dependencies, 'database' | 'pool' | 'logger'>,
  jobs: JobDefinitions,
) {
  let isStopped = false
  const replacements: Array<Promise<unknown>> = []

  async function startReplacementPool() {
    while (!isStopped) {
      try {
        workerPool = await startWorkerPool(
          dependencies,
          jobs,
          replaceWorkerPool,
        )
        return
      } catch (error) {
        dependencies.logger.warn(
          { err: error },
          'Job workers could not restart',
        )
        await setTimeout(RESTART_DELAY_MS)
      }
    }
  }

  function replaceWorkerPool() {
    replacements.push(Promise.all([workerPool?.stop(), startReplacementPool()]))
  }

  let workerPool: Awaited<ReturnType<typeof startWorkerPool>> | undefined
  workerPool = await startWorkerPool(dependencies, jobs, replaceWorkerPool)

  return {
    async stop() {
      isStopped = true
      await Promise.all(replacements)
      await workerPool?.stop()
    },
  }
}
