import { randomUUID } from 'node:crypto'
import { and, count, eq, sql } from 'drizzle-orm'
import { pollOptions, polls, votes } from '#/db/schema/discussions.ts'
import type { PollInput } from '@kardhara/core/discussions/discussion-inputs.ts'
import type { Poll } from '@kardhara/core/discussions/discussion.ts'
import type { Database } from '#/db/database.ts'

export async function findPoll(
  database: Database,
  discussionId: string,
  viewerId: string | null,
): Promise<Poll | null> {
  const rows = await database
    .select({
      question: polls.question,
      option: {
        id: pollOptions.id,
        label: pollOptions.label,
        voteCount: count(votes.userId),
      },
      isSelected: sql<boolean | null>`bool_or(${votes.userId} = ${viewerId})`,
    })
    .from(polls)
    .innerJoin(pollOptions, eq(pollOptions.pollId, polls.id))
    .leftJoin(votes, eq(votes.optionId, pollOptions.id))
    .where(eq(polls.discussionId, discussionId))
    .groupBy(polls.id, pollOptions.id)
    .orderBy(pollOptions.sortOrder)
  if (!rows[0]) return null
  return {
    question: rows[0].question,
    options: rows.map((row) => row.option),
    selectedOptionId: rows.find((row) => row.isSelected)?.option.id ?? null,
  }
}

/** The options get new ids, so a vote cast for the old wording is refused. */
export async function replacePoll(
  transaction: Database,
  discussionId: string,
  poll: PollInput | null,
) {
  await transaction.delete(polls).where(eq(polls.discussionId, discussionId))
  if (!poll) return
  const pollId = randomUUID()
  await transaction
    .insert(polls)
    .values({ id: pollId, discussionId, question: poll.question })
  await transaction
    .insert(pollOptions)
    .values(
      poll.options.map((label, sortOrder) => ({ pollId, label, sortOrder })),
    )
}

export async function findPollIdByOption(
  database: Database,
  discussionId: string,
  optionId: string,
) {
  const [poll] = await database
    .select({ id: polls.id })
    .from(polls)
    .innerJoin(pollOptions, eq(pollOptions.pollId, polls.id))
    .where(
      and(eq(polls.discussionId, discussionId), eq(pollOptions.id, optionId)),
    )
  return poll?.id
}

export async function upsertVote(
  database: Database,
  vote: typeof votes.$inferInsert,
) {
  await database
    .insert(votes)
    .values(vote)
    .onConflictDoUpdate({ target: [votes.pollId, votes.userId], set: vote })
}
