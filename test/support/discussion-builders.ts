import { randomUUID } from 'node:crypto'
import type {
  DiscussionInput,
  ReplyInput,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import type { TestBackend } from './test-backend.ts'

interface Poster {
  caller: ReturnType<TestBackend['createCaller']>
}

export function buildDiscussion(
  fields: Partial<DiscussionInput> = {},
): DiscussionInput {
  return {
    id: randomUUID(),
    title: 'Credit on canteen bills',
    body: 'Is it blocked?',
    resourceId: null,
    poll: null,
    acceptsTerms: false,
    ...fields,
  }
}

/** Returns the reference of the opening post, and the input for editing it. */
export async function postDiscussion(
  { caller }: Poster,
  fields?: Partial<DiscussionInput>,
) {
  const input = buildDiscussion(fields)
  await caller.discussions.save(input)
  return {
    discussionId: input.id,
    replyId: null,
    path: `/discussions/${input.id}`,
    input,
  }
}

export async function postReply(
  { caller }: Poster,
  { discussionId }: { discussionId: string },
  fields?: Partial<ReplyInput>,
) {
  const input = {
    id: randomUUID(),
    discussionId,
    body: 'It depends.',
    acceptsTerms: false,
    ...fields,
  }
  await caller.discussions.saveReply(input)
  return { discussionId, replyId: input.id, input }
}
