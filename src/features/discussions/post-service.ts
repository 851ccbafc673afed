import { isDeepStrictEqual } from 'node:util'
import { createDiscussionsError } from '@kardhara/core/discussions/discussions-errors.ts'
import {
  countVotes,
  extractPollInput,
} from '@kardhara/core/discussions/poll-tally.ts'
import { findSummariesByIds } from '#/features/library/summary-store.ts'
import {
  insertDiscussion,
  lockDiscussion,
  updateDiscussion,
} from './discussion-store.ts'
import {
  findPoll,
  findPollIdByOption,
  replacePoll,
  upsertVote,
} from './poll-store.ts'
import {
  assertLivePost,
  assertOwnPost,
  lockActiveMember,
  lockAuthor,
} from './post-guards.ts'
import { findReplyForUpdate, insertReply, updateReply } from './reply-store.ts'
import type {
  DiscussionInput,
  PollInput,
  ReplyInput,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'

type PostDependencies = Pick<Dependencies, 'database' | 'clock'>

async function assertPublishedResource(database: Database, resourceId: string) {
  const [resource] = await findSummariesByIds(database, [resourceId])
  if (!resource)
    throw createDiscussionsError(
      'resourceUnavailable',
      `No published resource has the id ${resourceId}.`,
    )
}

/** Returns whether the poll changed. The caller holds the discussion's lock, so no vote can arrive meanwhile. */
async function savePoll(
  transaction: Database,
  discussionId: string,
  poll: PollInput | null,
): Promise<boolean> {
  const storedPoll = await findPoll(transaction, discussionId, null)
  if (isDeepStrictEqual(poll, storedPoll && extractPollInput(storedPoll)))
    return false
  if (storedPoll && countVotes(storedPoll) > 0) {
    throw createDiscussionsError(
      'pollLocked',
      'A poll that has votes cannot be changed or removed.',
    )
  }
  await replacePoll(transaction, discussionId, poll)
  return true
}

/** Creates the discussion `input.id`, or edits it if it exists. Repeating a call changes nothing. */
export async function saveDiscussion(
  { database, clock }: PostDependencies,
  authorId: string,
  input: DiscussionInput,
): Promise<void> {
  const { id, acceptsTerms, poll, ...content } = input
  const now = clock.now()

  await database.transaction(async (transaction) => {
    await lockAuthor(transaction, authorId, acceptsTerms ? now : null)
    const stored = await lockDiscussion(transaction, id, 'no key update')
    if (stored) assertOwnPost(stored, authorId)
    if (content.resourceId)
      await assertPublishedResource(transaction, content.resourceId)

    if (!stored) {
      await insertDiscussion(transaction, {
        id,
        authorId,
        createdAt: now,
        ...content,
      })
      await replacePoll(transaction, id, poll)
      return
    }
    const isPollChanged = await savePoll(transaction, id, poll)
    if (
      isPollChanged ||
      !isDeepStrictEqual(stored, { ...stored, ...content })
    ) {
      await updateDiscussion(transaction, id, { ...content, editedAt: now })
    }
  })
}

/** Creates the reply `input.id`, or edits it if it exists. Repeating a call changes nothing. */
export async function saveReply(
  { database, clock }: PostDependencies,
  authorId: string,
  input: ReplyInput,
): Promise<void> {
  const { id, acceptsTerms, discussionId, body } = input
  const now = clock.now()

  await database.transaction(async (transaction) => {
    await lockAuthor(transaction, authorId, acceptsTerms ? now : null)
    const stored = await findReplyForUpdate(transaction, id)
    if (stored) {
      assertOwnPost(stored, authorId)
      if (stored.body !== body)
        await updateReply(transaction, id, { body, editedAt: now })
      return
    }
    assertLivePost(await lockDiscussion(transaction, discussionId, 'share'))
    await insertReply(transaction, {
      id,
      discussionId,
      authorId,
      body,
      createdAt: now,
    })
  })
}

/** Records the member's one vote, replacing an earlier one, and returns the new tally. */
export async function castVote(
  { database, clock }: PostDependencies,
  userId: string,
  { discussionId, optionId }: { discussionId: string; optionId: string },
) {
  await database.transaction(async (transaction) => {
    await lockActiveMember(transaction, userId)
    assertLivePost(await lockDiscussion(transaction, discussionId, 'share'))
    const pollId = await findPollIdByOption(transaction, discussionId, optionId)
    if (!pollId)
      throw createDiscussionsError(
        'pollChanged',
        `Option ${optionId} is not in this discussion's poll.`,
      )
    await upsertVote(transaction, {
      pollId,
      userId,
      optionId,
      createdAt: clock.now(),
    })
  })
  return findPoll(database, discussionId, userId)
}
