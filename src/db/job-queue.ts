import { sql } from 'drizzle-orm'
import type { Database } from './database.ts'

export interface JobOptions {
  runAt?: Date
  /** A waiting job with the same key is replaced. */
  jobKey?: string
  /** Jobs of one queue run one at a time. */
  queueName?: string
  maxAttempts?: number
}

/** Adds a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  database: Database,
  name: string,
  payload: object = {},
  options: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${name}::text,
      ${JSON.stringify(payload)}::json,
      queue_name => ${options.queueName ?? null}::text,
      run_at => ${options.runAt ?? null}::timestamptz,
      max_attempts => ${options.maxAttempts ?? null}::int,
      job_key => ${options.jobKey ?? null}::text
    )`)
}
