import { createHash } from 'node:crypto'
import { createAssistantError } from '@kardhara/core/assistant/assistant-errors.ts'
import {
  QUESTIONS_PER_ADDRESS_PER_DAY,
  QUESTIONS_PER_DEVICE_PER_DAY,
} from '@kardhara/core/assistant/assistant-limits.ts'
import {
  getIndianDate,
  getIndianMidnight,
  shiftDate,
} from '@kardhara/core/format/dates.ts'
import { decrementUsage, getUsage, incrementUsage } from './usage-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { UsageKey } from './usage-store.ts'

type QuotaDependencies = Pick<Dependencies, 'database' | 'clock'>

export interface Asker {
  deviceId: string
  clientAddress: string
}

function buildUsageKey(now: Date, subject: string): UsageKey {
  return {
    day: getIndianDate(now),
    subjectHash: createHash('sha256').update(subject).digest('base64url'),
  }
}

export async function getQuota(
  { database, clock }: QuotaDependencies,
  deviceId: string,
) {
  const now = clock.now()
  const key = buildUsageKey(now, deviceId)
  const midnight = getIndianMidnight(shiftDate(key.day, 1))
  return {
    remainingCount:
      QUESTIONS_PER_DEVICE_PER_DAY - (await getUsage(database, key)),
    /** A duration, because a device's own clock may be wrong. */
    resetsInMs: midnight.getTime() - now.getTime(),
  }
}

/** Counts a question against today's limits, or throws. Returns a function that uncounts it. */
export async function reserveQuestion(
  { database, clock }: QuotaDependencies,
  { deviceId, clientAddress }: Asker,
): Promise<() => Promise<void>> {
  const now = clock.now()
  const deviceKey = buildUsageKey(now, deviceId)
  const addressKey = buildUsageKey(now, clientAddress)

  await database.transaction(async (transaction) => {
    if (
      !(await incrementUsage(
        transaction,
        deviceKey,
        QUESTIONS_PER_DEVICE_PER_DAY,
      ))
    ) {
      throw createAssistantError(
        'dailyLimit',
        `The limit is ${QUESTIONS_PER_DEVICE_PER_DAY} questions a day for a device. It resets at midnight in India.`,
        { limit: QUESTIONS_PER_DEVICE_PER_DAY },
      )
    }
    if (
      !(await incrementUsage(
        transaction,
        addressKey,
        QUESTIONS_PER_ADDRESS_PER_DAY,
      ))
    ) {
      throw createAssistantError(
        'addressLimit',
        `The limit is ${QUESTIONS_PER_ADDRESS_PER_DAY} questions a day for a client address. It resets at midnight in India.`,
      )
    }
  })

  return async () => {
    await decrementUsage(database, deviceKey)
    await decrementUsage(database, addressKey)
  }
}
