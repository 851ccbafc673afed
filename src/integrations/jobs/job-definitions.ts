export interface JobDefinition {
  /** Jobs run at least once, so this must be safe to repeat. Throwing retries with back-off. */
  run: (payload: unknown) => Promise<unknown>
  /** A five-field cron expression in UTC. One server runs each occurrence. */
  schedule?: string
}

/** Keyed by job name, such as "search.index". */
export type JobDefinitions = Record<string, JobDefinition>
