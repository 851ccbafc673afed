import { countReportedPosts } from '#/features/discussions/report-store.ts'
import { listInstructionReviews } from '#/features/rates/editing/settlement-service.ts'
import { countQueue } from './editorial-store.ts'
import type { Database } from '#/db/database.ts'

/** Counts what waits for an editor in each section of the desk. */
export async function countWaitingWork(database: Database) {
  const [{ reportedAnswers, ...queueCounts }, reportedPosts, instructions] =
    await Promise.all([
      countQueue(database),
      countReportedPosts(database),
      listInstructionReviews(database),
    ])
  return {
    ...queueCounts,
    reports: reportedPosts + reportedAnswers,
    rates: instructions.filter((instruction) => instruction.reason).length,
  }
}
