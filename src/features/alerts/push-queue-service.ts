import { randomUUID } from 'node:crypto'
import { addDays, addSeconds } from 'date-fns'
import { z } from 'zod'
import { TOPICS } from '@kardhara/core/library/topics.ts'
import { splitIntoBatches } from '#/db/batches.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import { findSummariesByIds } from '#/features/library/summary-store.ts'
import type { PushContent } from '@kardhara/core/ports/push-channel.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'

export const FAN_OUT_JOB = 'alerts.fan_out'
export const DELIVERY_JOB = 'alerts.deliver'

// A crash repeats at most one batch for each running job.
const BATCH_SIZE = 250
const PUSH_LIFETIME_DAYS = 3
const FIRST_RETRY_SECONDS = 10
const MAX_RETRY_SECONDS = 3600

// At four bytes a code point, these keep every transport's payload under 3,993 bytes.
const MAX_TITLE_LENGTH = 120
const MAX_BODY_LENGTH = 400

type QueueDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'logger' | 'pushChannel'
>

const messageSchema = z.object({
  id: z.string(),
  topic: z.enum(TOPICS),
  title: z.string(),
  body: z.string(),
  resourceId: z.string().nullable(),
  path: z.string(),
  expiresAt: z.string(),
})
const fanOutSchema = messageSchema.partial({ expiresAt: true })
const deliverySchema = z.object({
  message: messageSchema,
  deviceIds: z.array(z.string()),
  retryCount: z.number(),
})

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()]
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : codePoints.join('')
}

/** Queues one push to every subscriber of `content.topic`. It is sent only if `transaction` commits. */
export async function enqueuePush(
  transaction: Database,
  content: PushContent,
  expiresAt?: Date,
): Promise<void> {
  const payload: z.infer<typeof fanOutSchema> = {
    ...content,
    id: randomUUID(),
    title: truncateText(content.title, MAX_TITLE_LENGTH),
    body: truncateText(content.body, MAX_BODY_LENGTH),
    expiresAt: expiresAt?.toISOString(),
  }
  await enqueueJob(transaction, FAN_OUT_JOB, payload)
}

/** Splits a push's audience into batches, which any copy of the server can deliver. */
export async function fanOutPush(
  { database, clock, pushChannel }: QueueDependencies,
  payload: unknown,
): Promise<void> {
  const message = {
    expiresAt: addDays(clock.now(), PUSH_LIFETIME_DAYS).toISOString(),
    ...fanOutSchema.parse(payload),
  }
  const subscriberIds = await pushChannel.listSubscribers(message.topic)

  await database.transaction(async (transaction) => {
    for (const deviceIds of splitIntoBatches(subscriberIds, BATCH_SIZE)) {
      await enqueueJob(transaction, DELIVERY_JOB, {
        message,
        deviceIds,
        retryCount: 0,
      })
    }
  })
}

/** Sends one batch, and queues the devices that failed again until the push expires. */
export async function deliverPush(
  { database, clock, logger, pushChannel }: QueueDependencies,
  payload: unknown,
): Promise<void> {
  const { message, deviceIds, retryCount } = deliverySchema.parse(payload)
  if (new Date(message.expiresAt) <= clock.now()) {
    logger.warn(
      { pushId: message.id, deviceCount: deviceIds.length },
      'Push expired before delivery',
    )
    return
  }
  // An editor may have unpublished the resource while the batch waited.
  if (message.resourceId) {
    const [resource] = await findSummariesByIds(database, [message.resourceId])
    if (!resource) return
  }

  const receipt = await pushChannel.publish(message, deviceIds)
  if (receipt.retryDeviceIds.length === 0) return

  const delaySeconds = Math.max(
    receipt.retryAfterSeconds,
    Math.min(FIRST_RETRY_SECONDS * 2 ** retryCount, MAX_RETRY_SECONDS),
  )
  await enqueueJob(
    database,
    DELIVERY_JOB,
    { message, deviceIds: receipt.retryDeviceIds, retryCount: retryCount + 1 },
    { runAt: addSeconds(clock.now(), delaySeconds) },
  )
}
