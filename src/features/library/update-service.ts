import { enqueuePush } from '#/features/alerts/push-queue-service.ts'
import { insertUpdate } from './update-store.ts'
import type { PushContent } from '@kardhara/core/ports/push-channel.ts'
import type { Database } from '#/db/database.ts'
import type { Update } from './update-store.ts'

export type { Update }

export function buildPushContent({
  topic,
  kind,
  resourceId,
  path,
  heading,
  title,
}: Update): PushContent {
  return {
    topic,
    resourceId,
    path,
    title: heading,
    body: kind === 'changed' ? `Updated: ${title}` : title,
  }
}

/** Lists `update` on the Updates screen without a push. */
export async function recordUpdate(
  transaction: Database,
  update: Update,
): Promise<void> {
  await insertUpdate(transaction, update)
}

/** Queues the push for `update` without listing it. */
export async function pushUpdate(
  transaction: Database,
  update: Update,
): Promise<void> {
  await enqueuePush(transaction, buildPushContent(update))
}

/** Lists `update` and queues its push. Call it in the transaction that makes the change. */
export async function announceUpdate(
  transaction: Database,
  update: Update,
): Promise<void> {
  await recordUpdate(transaction, update)
  await pushUpdate(transaction, update)
}
