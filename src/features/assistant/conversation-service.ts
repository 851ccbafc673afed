import { createEvidenceGatherer } from './evidence-service.ts'
import {
  findExchange,
  insertExchange,
  listExchanges,
} from './exchange-store.ts'
import { loadExchangeBuilder } from './exchange-views.ts'
import { resolveFollowUp } from './follow-ups.ts'
import { getQuota, reserveQuestion } from './quota-service.ts'
import type { AskInput } from '@kardhara/core/assistant/assistant-inputs.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ExchangeRow } from './exchange-store.ts'
import type { Asker } from './quota-service.ts'

const HISTORY_LENGTH = 60
/** After this long, a question starts a new conversation. */
const FOLLOW_UP_WINDOW_MS = 60 * 60_000

export function createConversationService(dependencies: Dependencies) {
  const { database, clock, answerer } = dependencies
  const gatherEvidence = createEvidenceGatherer(dependencies)

  async function findPreviousQuestion(deviceId: string) {
    const [previous] = await listExchanges(database, deviceId, 1)
    const age = clock.now().getTime() - (previous?.createdAt.getTime() ?? 0)
    return age <= FOLLOW_UP_WINDOW_MS ? previous?.standaloneQuestion : undefined
  }

  async function createExchange(deviceId: string, input: AskInput) {
    const standaloneQuestion = resolveFollowUp(
      input.question,
      await findPreviousQuestion(deviceId),
    )
    const statements = await answerer.writeAnswer(
      await gatherEvidence(standaloneQuestion),
    )
    return insertExchange(database, {
      ...input,
      deviceId,
      standaloneQuestion,
      statements,
      createdAt: clock.now(),
    })
  }

  async function findOrCreateExchange(
    asker: Asker,
    input: AskInput,
  ): Promise<ExchangeRow> {
    const existing =
      input.requestId &&
      (await findExchange(
        database,
        asker.deviceId,
        'requestId',
        input.requestId,
      ))
    if (existing) return existing

    const releaseQuestion = await reserveQuestion(dependencies, asker)
    let created: ExchangeRow | undefined
    try {
      created = await createExchange(asker.deviceId, input)
    } finally {
      if (!created) await releaseQuestion()
    }
    // No row means that a concurrent call with the same `requestId` inserted first.
    return created ?? findOrCreateExchange(asker, input)
  }

  return {
    async askQuestion(asker: Asker, input: AskInput) {
      const row = await findOrCreateExchange(asker, input)
      const buildExchange = await loadExchangeBuilder(database, [row])
      const exchange = buildExchange(row)
      return {
        ...exchange,
        citation_ids: exchange.citations.map(({ id }) => id),
        quota: await getQuota(dependencies, asker.deviceId),
      }
    },

    /** Returns the device's latest exchanges, oldest first. */
    async getConversation(deviceId: string) {
      const rows = await listExchanges(database, deviceId, HISTORY_LENGTH)
      const buildExchange = await loadExchangeBuilder(database, rows)
      return {
        exchanges: rows.map(buildExchange).reverse(),
        quota: await getQuota(dependencies, deviceId),
      }
    },
  }
}
