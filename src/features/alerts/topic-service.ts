import { applyTopicChange } from '@kardhara/core/alerts/topic-changes.ts'
import { lockUser, updateUser } from '#/features/account/profile-service.ts'
import { listSessionDeviceIds } from '#/features/account/session-service.ts'
import type { TopicChange } from '@kardhara/core/alerts/alert-inputs.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { Dependencies } from '#/dependencies.ts'

/** Returns the member's topics, which now also apply to devices whose app is closed. */
export async function changeMemberTopics(
  { database, pushChannel }: Pick<Dependencies, 'database' | 'pushChannel'>,
  userId: string,
  change: TopicChange,
): Promise<Array<Topic>> {
  const topics = await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId)
    const changedTopics = applyTopicChange(user.topics, change)
    await updateUser(transaction, userId, { topics: changedTopics })
    return changedTopics
  })
  await pushChannel.updateTopics(
    await listSessionDeviceIds(database, userId),
    topics,
  )
  return topics
}
