import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { findSummariesByIds } from '#/features/library/summary-store.ts'
import {
  findVisibleDiscussion,
  listVisibleDiscussions,
} from './discussion-store.ts'
import { findPoll } from './poll-store.ts'
import { linkPostCitations } from './post-links.ts'
import { listVisibleReplies } from './reply-store.ts'
import type {
  DiscussionDetail,
  DiscussionSummary,
  Post,
} from '@kardhara/core/discussions/discussion.ts'
import type { Page } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'
import type { DiscussionRow } from './discussion-store.ts'

function buildSummary({
  discussion,
  author,
  pollId,
  replyCount,
}: DiscussionRow): DiscussionSummary {
  return {
    id: discussion.id,
    title: discussion.title,
    author,
    isRemoved: discussion.deleted,
    createdAt: discussion.createdAt.toISOString(),
    replyCount,
    hasPoll: pollId !== null,
  }
}

export async function listDiscussions(
  database: Database,
  filter: { resourceId?: string; page: number },
  viewerId: string | null,
): Promise<Page<DiscussionSummary>> {
  const page = await listVisibleDiscussions(database, filter, viewerId)
  return { ...page, items: page.items.map(buildSummary) }
}

export async function readDiscussion(
  database: Database,
  discussionId: string,
  viewerId: string | null,
): Promise<DiscussionDetail> {
  const row = await findVisibleDiscussion(database, discussionId, viewerId)
  if (!row)
    throw createCommonError(
      'notFound',
      `No discussion has the id ${discussionId}.`,
    )

  const { author } = row
  const { body, createdAt, editedAt, resourceId } = row.discussion
  const [post = null] = author
    ? await linkPostCitations(database, [
        { discussionId, replyId: null, author, body, createdAt, editedAt },
      ])
    : []
  const [resource = null] = resourceId
    ? await findSummariesByIds(database, [resourceId])
    : []
  const poll = await findPoll(database, discussionId, viewerId)
  return { ...buildSummary(row), post, resource, poll }
}

export async function listReplies(
  database: Database,
  filter: { discussionId: string; page: number },
  viewerId: string | null,
): Promise<Page<Post>> {
  const page = await listVisibleReplies(database, filter, viewerId)
  return { ...page, items: await linkPostCitations(database, page.items) }
}
