import { createDiscussionsError } from '@kardhara/core/discussions/discussions-errors.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { lockUser, updateUser } from '#/features/account/profile-service.ts'
import type { Database } from '#/db/database.ts'

interface StoredPost {
  id: string
  authorId: string | null
  deleted: boolean
}

export async function lockActiveMember(transaction: Database, userId: string) {
  const user = await lockUser(transaction, userId)
  if (user.suspendedAt)
    throw createDiscussionsError(
      'suspended',
      'The member is suspended from discussions.',
    )
  return user
}

/** Checks that the member may post. `termsAcceptedAt` is set when this request accepts the terms. */
export async function lockAuthor(
  transaction: Database,
  userId: string,
  termsAcceptedAt: Date | null,
) {
  const user = await lockActiveMember(transaction, userId)
  if (!user.displayName)
    throw createDiscussionsError(
      'displayNameRequired',
      'Posting requires a display name.',
    )
  if (user.termsAcceptedAt) return
  if (!termsAcceptedAt)
    throw createDiscussionsError(
      'termsRequired',
      'acceptsTerms must be true on the first post.',
    )
  await updateUser(transaction, userId, { termsAcceptedAt })
}

export function assertLivePost<TPost extends StoredPost>(
  post: TPost | undefined,
): asserts post is TPost & { authorId: string } {
  if (!post) throw createCommonError('notFound', 'The post does not exist.')
  if (post.deleted)
    throw createDiscussionsError('removed', `Post ${post.id} has been removed.`)
}

export function assertOwnPost(post: StoredPost, userId: string) {
  assertLivePost(post)
  if (post.authorId !== userId)
    throw createDiscussionsError(
      'notAuthor',
      `Post ${post.id} belongs to another member.`,
    )
}
