import { beforeEach, expect, it } from 'vitest'
import {
  deleteResources,
  saveResources,
} from '#/features/library/resource-save-service.ts'
import {
  buildFaq,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { indexPendingResources } from './index-service.ts'
import { listTermFrequencies } from './posting-blocks.ts'
import { loadSearchIndex } from './segment-service.ts'

let backend
beforeEach(async () => {
  backend = await createTestBackend()
})

const saveFaqs = (count, text) =>
  saveResources(
    backend.dependencies,
    Array.from({ length: count }, (_, index) =>
      buildFaq(`faq-${index}`, { text }),
    ),
    { publish: true },
  )

async function countPostings(term) {
  const { postingBlocks } = await loadSearchIndex(backend.database)
  const [frequency] = listTermFrequencies(postingBlocks, [term])
  return frequency?.passageCount ?? 0
}

it('indexes a saved resource through the job queue', async () => {
  await saveFaqs(1, 'Refund')
  await backend.runJobs()
  expect(await countPostings('refund')).toBe(1)
})

it('has nothing to do on a second run', async () => {
  await publishResources(backend.dependencies, [buildFaq('refund')])
  expect((await indexPendingResources(backend.dependencies)).totalCount).toBe(0)
})

it("replaces an edited resource's postings and keeps its neighbours'", async () => {
  await saveFaqs(3, 'Refund')
  await indexPendingResources(backend.dependencies)
  await publishResources(backend.dependencies, [
    buildFaq('faq-1', { text: 'Audit' }),
  ])
  expect([await countPostings('refund'), await countPostings('audit')]).toEqual(
    [2, 1],
  )
})

it('shows no former wording while an edit waits to be indexed', async () => {
  await publishResources(backend.dependencies, [
    buildFaq('faq-0', { text: 'Refund in 90 days' }),
  ])
  await saveFaqs(1, 'Refund in 60 days')
  const { results } = await backend
    .createCaller()
    .search.query({ query: 'refund' })
  expect(results).toMatchObject([{ snippet: '' }])
})

it('removes the postings of a deleted resource', async () => {
  await publishResources(backend.dependencies, [
    buildFaq('faq-0', { text: 'Refund' }),
  ])
  await deleteResources(backend.dependencies, ['/faqs/faq-0'])
  await indexPendingResources(backend.dependencies)
  expect(await countPostings('refund')).toBe(0)
})

it('embeds again under a different model', async () => {
  await publishResources(backend.dependencies, [buildFaq('refund')])
  const embedder = { ...backend.dependencies.embedder, modelId: 'retrained' }
  expect(
    (await indexPendingResources({ ...backend.dependencies, embedder }))
      .totalCount,
  ).toBe(1)
})

it('keeps existing vectors when the model is missing', async () => {
  await publishResources(backend.dependencies, [buildFaq('refund')])
  expect(
    (await indexPendingResources({ ...backend.dependencies, embedder: null }))
      .totalCount,
  ).toBe(0)
})

it('indexes each resource once when two servers run at the same time', async () => {
  await saveFaqs(30, 'Refund')
  const secondServer = await createTestBackend({ keepData: true })
  await Promise.all(
    [backend, secondServer].map(({ dependencies }) =>
      indexPendingResources(dependencies),
    ),
  )
  expect(await countPostings('refund')).toBe(30)
})

it('resumes after an interrupted run', async () => {
  await saveFaqs(1001, 'Refund')
  const interruptedRun = indexPendingResources(backend.dependencies, () => {
    throw new Error('interrupted')
  })
  await expect(interruptedRun).rejects.toThrow('interrupted')
  expect((await indexPendingResources(backend.dependencies)).totalCount).toBe(1)
  expect(await countPostings('refund')).toBe(1001)
})

it('serves an edit from an index that was already in memory', async () => {
  await publishResources(backend.dependencies, [
    buildFaq('faq-0', { text: 'Refund' }),
  ])
  await loadSearchIndex(backend.database)
  await publishResources(backend.dependencies, [
    buildFaq('faq-0', { text: 'Audit' }),
  ])
  expect([await countPostings('refund'), await countPostings('audit')]).toEqual(
    [0, 1],
  )
})

it('reads an unchanged segment only once', async () => {
  await publishResources(backend.dependencies, [buildFaq('refund')])
  const first = await loadSearchIndex(backend.database)
  const second = await loadSearchIndex(backend.database)
  expect(second.postingBlocks[0].entries).toBe(first.postingBlocks[0].entries)
})
