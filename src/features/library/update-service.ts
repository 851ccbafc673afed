import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { TOPICS_BY_TYPE } from '@kardhara/core/library/topics.ts'
import { enqueuePush } from '#/features/alerts/push-queue-service.ts'
import { insertUpdate } from './update-store.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { PushContent } from '@kardhara/core/ports/push-channel.ts'
import type { Database } from '#/db/database.ts'
import type { Update } from './update-store.ts'

export type { Update }

export function buildResourceUpdate(
  resource: Pick<ResourceSummary, 'id' | 'path' | 'type' | 'number' | 'title'>,
  kind: Update['kind'],
): Update {
  const { id, path, type, title } = resource
  return {
    topic: TOPICS_BY_TYPE[type],
    kind,
    resourceId: id,
    path,
    heading: formatResourceHeading(resource),
    title,
  }
}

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

/** Lists `update` and queues its push. Call it in the transaction that makes the change. */
export async function announceUpdate(
  transaction: Database,
  update: Update,
): Promise<void> {
  await insertUpdate(transaction, update)
  await enqueuePush(transaction, buildPushContent(update))
}
