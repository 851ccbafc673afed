import { EventEmitter, once } from 'node:events'
import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker'
import { recordHeartbeat, unlockAbandonedJobs } from './heartbeat-store.ts'
import type { TaskList, WorkerEvents } from 'graphile-worker'
import type { Logger } from 'pino'
import type { Dependencies } from '#/dependencies.ts'
import type { JobDefinitions } from './job-definitions.ts'

const JOB_CONCURRENCY = 6
const HEARTBEAT_INTERVAL_MS = 3_000
const HEARTBEAT_TIMEOUT_SECONDS = 20
const MISSED_SCHEDULE_WINDOW_MS = 24 * 60 * 60 * 1000

function createTaskList(jobs: JobDefinitions, logger: Logger): TaskList {
  const taskList: TaskList = {}
  for (const [name, job] of Object.entries(jobs)) {
    taskList[name] = async (payload) => {
      try {
        await job.run(payload)
      } catch (error) {
        logger.error({ err: error, job: name }, 'Job failed')
        throw error
      }
    }
  }
  return taskList
}

function createCronItems(jobs: JobDefinitions) {
  return parseCronItems(
    Object.entries(jobs).flatMap(([name, { schedule }]) => {
      if (!schedule) return []
      // The key collapses the occurrences missed during downtime into one job.
      const options = {
        backfillPeriod: MISSED_SCHEDULE_WINDOW_MS,
        jobKey: `schedule:${name}`,
      }
      return [{ task: name, match: schedule, options }]
    }),
  )
}

/** `onFailure` is called once, when the pool first fails to fetch a job or to record a result. */
export async function startWorkerPool(
  {
    database,
    pool,
    logger,
  }: Pick<Dependencies, 'database' | 'pool' | 'logger'>,
  jobs: JobDefinitions,
  onFailure: () => void,
) {
  async function sendHeartbeat(workerPoolId: string) {
    try {
      await recordHeartbeat(database, workerPoolId)
      await unlockAbandonedJobs(database, HEARTBEAT_TIMEOUT_SECONDS)
    } catch (error) {
      logger.warn({ err: error }, 'Job heartbeat failed')
    }
  }

  let heartbeatTimer: NodeJS.Timeout | undefined
  const events: WorkerEvents = new EventEmitter()
  void Promise.race([
    once(events, 'pool:fatalError'),
    once(events, 'worker:getJob:error'),
  ]).then(onFailure)
  events.on('pool:create', ({ workerPool }) => {
    void sendHeartbeat(workerPool.id)
    heartbeatTimer = setInterval(
      () => void sendHeartbeat(workerPool.id),
      HEARTBEAT_INTERVAL_MS,
    )
  })

  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    events,
    taskList: createTaskList(jobs, logger),
    parsedCronItems: createCronItems(jobs),
    // Its messages quote failed statements with their parameters, so failures are logged above instead.
    logger: new WorkerLogger(() => () => undefined),
  })

  return {
    async stop() {
      // A runner that has failed has stopped by itself, and rejects a second stop.
      await runner.stop().catch(() => runner.promise)
      clearInterval(heartbeatTimer)
    },
  }
}
