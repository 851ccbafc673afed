import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { assistantUsage } from '#/db/schema/assistant.ts'
import {
  CANNED_QUOTATION,
  createCannedAnswerer,
} from '../../../test/stand-ins/canned-answerer.ts'
import { getOutcome } from '../../../test/support/call-outcomes.ts'
import {
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { unpublishByPath } from '../../../test/support/unpublish.ts'

const QUESTION = { question: 'Can I take credit?' }

let answerer
let backend
let assistant

beforeEach(async () => {
  answerer = createCannedAnswerer('/acts/cgst/16')
  backend = await createTestBackend({ overrides: { answerer, embedder: null } })
  assistant = backend.createCaller().assistant
  await publishResources(backend.dependencies, [buildSection(16)])
})

/** Sets today's count for both the device and its address. */
async function setQuestionCount(questionCount) {
  await assistant.ask(QUESTION)
  await backend.database.update(assistantUsage).set({ questionCount })
}

describe('assistant.ask', () => {
  it('numbers a citation that opens the clause', async () => {
    const reply = await assistant.ask(QUESTION)
    expect(reply).toMatchObject({
      text: `“${CANNED_QUOTATION}” [1]`,
      citations: [{ id: reply.citation_ids[0], path: '/acts/cgst/16#1' }],
    })
  })

  it('admits exactly the remaining questions under concurrent calls', async () => {
    await setQuestionCount(27)
    const outcomes = await Promise.all(
      Array.from({ length: 8 }, () => getOutcome(assistant.ask(QUESTION))),
    )
    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('assistant.dailyLimit'),
      'ok',
      'ok',
      'ok',
    ])
  })

  it('lifts the limit at midnight in India', async () => {
    await setQuestionCount(30)
    backend.clock.setTime('2027-01-07T18:29:59Z')
    expect((await assistant.history()).quota).toEqual({
      remainingCount: 0,
      resetsInMs: 1000,
    })
    backend.clock.advanceTime(1000)
    expect(await getOutcome(assistant.ask(QUESTION))).toBe('ok')
  })

  it("refuses a new device at its address's limit without charging the device", async () => {
    await setQuestionCount(1000)
    const neighbour = backend.createCaller().assistant
    expect(await getOutcome(neighbour.ask(QUESTION))).toBe(
      'assistant.addressLimit',
    )
    expect((await neighbour.history()).quota.remainingCount).toBe(30)
  })

  it('does not count a failure', async () => {
    vi.spyOn(answerer, 'writeAnswer').mockRejectedValueOnce(new Error('Failed'))
    await expect(assistant.ask(QUESTION)).rejects.toThrow()
    expect((await assistant.history()).quota.remainingCount).toBe(30)
  })

  it('counts a repeated requestId once', async () => {
    const input = { ...QUESTION, requestId: randomUUID() }
    await Promise.all([assistant.ask(input), assistant.ask(input)])
    expect(await assistant.history()).toMatchObject({
      exchanges: [QUESTION],
      quota: { remainingCount: 29 },
    })
  })
})

describe('assistant.history', () => {
  it("hides another device's questions", async () => {
    await assistant.ask(QUESTION)
    expect(
      (await backend.createCaller().assistant.history()).exchanges,
    ).toEqual([])
  })

  it('is cleared without resetting the count', async () => {
    await assistant.ask(QUESTION)
    await assistant.clear()
    expect(await assistant.history()).toMatchObject({
      exchanges: [],
      quota: { remainingCount: 29 },
    })
  })

  it('drops a quotation whose source was unpublished', async () => {
    await assistant.ask(QUESTION)
    await unpublishByPath(backend, '/acts/cgst/16')
    expect((await assistant.history()).exchanges).toMatchObject([
      { statements: [], citations: [] },
    ])
  })

  it('is pruned after the retention period', async () => {
    await assistant.ask(QUESTION)
    backend.clock.setTime('2027-04-09T06:30:00Z')
    await backend.jobs['assistant.prune'].run()
    expect((await assistant.history()).exchanges).toEqual([])
  })
})

describe('assistant.report', () => {
  it('reaches the editors, survives clearing, and leaves when resolved', async () => {
    const { id } = await assistant.ask(QUESTION)
    await assistant.report({ exchangeId: id, comment: 'Wrong section' })
    await assistant.clear()
    const editor = (await signInEditor(backend)).caller.assistant
    expect((await editor.listReports({})).items).toMatchObject([
      { ...QUESTION, comment: 'Wrong section' },
    ])
    await editor.resolveReport({ id })
    expect((await editor.listReports({})).totalCount).toBe(0)
  })

  it("refuses another device's answer", async () => {
    const { id } = await assistant.ask(QUESTION)
    const report = backend.createCaller().assistant.report({ exchangeId: id })
    expect(await getOutcome(report)).toBe('common.notFound')
  })
})
