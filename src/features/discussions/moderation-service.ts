import { createDiscussionsError } from '@kardhara/core/discussions/discussions-errors.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { findUser, updateUser } from '#/features/account/profile-service.ts'
import { deleteBlock, insertBlock } from './member-store.ts'
import { eraseDiscussions, lockDiscussion } from './discussion-store.ts'
import { findPoll } from './poll-store.ts'
import {
  assertLivePost,
  assertOwnPost,
  lockActiveMember,
} from './post-guards.ts'
import { eraseReplies, findReplyForUpdate } from './reply-store.ts'
import { deleteReports, insertReport } from './report-store.ts'
import type {
  PostReference,
  ReportInput,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'

type ModerationDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'logger'
>

async function lockPost(
  transaction: Database,
  { discussionId, replyId }: PostReference,
) {
  if (!replyId)
    return lockDiscussion(transaction, discussionId, 'no key update')
  const reply = await findReplyForUpdate(transaction, replyId)
  return reply?.discussionId === discussionId ? reply : undefined
}

function erasePost(
  transaction: Database,
  { discussionId, replyId }: PostReference,
) {
  return replyId
    ? eraseReplies(transaction, 'id', replyId)
    : eraseDiscussions(transaction, 'id', discussionId)
}

async function quoteDiscussion(
  database: Database,
  { id, title, body }: { id: string; title: string; body: string },
) {
  const poll = await findPoll(database, id, null)
  const pollLines = poll
    ? [poll.question, ...poll.options.map((option) => option.label)]
    : []
  return [title, body, pollLines.join('\n')].join('\n\n').trim()
}

async function assertOtherMember(
  database: Database,
  actorId: string,
  memberId: string,
) {
  const member = await findUser(database, memberId)
  if (!member)
    throw createCommonError('notFound', `No member has the id ${memberId}.`)
  if (member.id === actorId)
    throw createDiscussionsError(
      'ownAccount',
      "memberId must not be the caller's own id.",
    )
}

export async function deleteOwnPost(
  database: Database,
  userId: string,
  reference: PostReference,
) {
  await database.transaction(async (transaction) => {
    const post = await lockPost(transaction, reference)
    if (!post || post.deleted) return
    assertOwnPost(post, userId)
    await erasePost(transaction, reference)
  })
}

export async function eraseMemberPosts(transaction: Database, userId: string) {
  await eraseDiscussions(transaction, 'authorId', userId)
  await eraseReplies(transaction, 'authorId', userId)
}

export async function reportPost(
  { database, clock }: ModerationDependencies,
  reporterId: string,
  report: ReportInput,
) {
  await database.transaction(async (transaction) => {
    await lockActiveMember(transaction, reporterId)
    const post = await lockPost(transaction, report)
    assertLivePost(post)
    await insertReport(transaction, {
      ...report,
      reporterId,
      authorId: post.authorId,
      reportedText:
        'title' in post ? await quoteDiscussion(transaction, post) : post.body,
      createdAt: clock.now(),
    })
  })
}

export async function setBlocked(
  database: Database,
  userId: string,
  { memberId, isBlocked }: { memberId: string; isBlocked: boolean },
) {
  const block = { userId, blockedId: memberId }
  if (!isBlocked) return deleteBlock(database, block)
  await assertOtherMember(database, userId, memberId)
  await insertBlock(database, block)
}

/** Removes any member's post as an editor, and closes its reports. */
export async function removePost(
  { database, logger }: ModerationDependencies,
  editorId: string,
  reference: PostReference,
) {
  await database.transaction(async (transaction) => {
    await erasePost(transaction, reference)
    await deleteReports(transaction, reference)
  })
  logger.info({ editorId, ...reference }, 'Post removed')
}

export async function setSuspended(
  { database, clock, logger }: ModerationDependencies,
  editorId: string,
  { memberId, isSuspended }: { memberId: string; isSuspended: boolean },
) {
  await assertOtherMember(database, editorId, memberId)
  await updateUser(database, memberId, {
    suspendedAt: isSuspended ? clock.now() : null,
  })
  logger.info({ editorId, memberId, isSuspended }, 'Suspension changed')
}
