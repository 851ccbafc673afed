import { eraseMemberPosts } from '#/features/discussions/moderation-service.ts'
import { lockUser } from './profile-service.ts'
import { listSessionDeviceIds } from './session-store.ts'
import { deleteUser } from './user-store.ts'
import type { Dependencies } from '#/dependencies.ts'

/** Sessions, bookmarks, votes and blocks are deleted with the user row by their foreign keys. */
export async function deleteAccount(
  { database, pushChannel }: Pick<Dependencies, 'database' | 'pushChannel'>,
  userId: string,
): Promise<void> {
  const deviceIds = await listSessionDeviceIds(database, userId)
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId)
    await eraseMemberPosts(transaction, userId)
    await deleteUser(transaction, userId)
  })
  for (const deviceId of deviceIds) await pushChannel.unregister(deviceId)
}
