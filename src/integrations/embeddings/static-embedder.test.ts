import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { trainStaticModel } from './contrastive-trainer.ts'
import { MODEL_FILE_NAME, writeModel } from './model-files.ts'
import { createRandom } from './seeded-random.ts'
import { loadEmbedder } from './static-embedder.ts'
import { computeDotProduct } from './static-model.ts'

const WORD_PAIRS = [
  ['truck', 'road'],
  ['bread', 'flour'],
  ['gold', 'ring'],
]

async function createModelDirectory() {
  const modelDirectory = await mkdtemp(join(tmpdir(), 'kardhara-model-'))
  onTestFinished(() => rm(modelDirectory, { recursive: true }))
  return modelDirectory
}

async function trainEmbedder(seed) {
  const modelDirectory = await createModelDirectory()
  const model = trainStaticModel({
    importanceByTerm: new Map(WORD_PAIRS.flat().map((term) => [term, 1])),
    sampleBatch: () =>
      WORD_PAIRS.map(([query, passage]) => ({
        queryTerms: [query],
        passageTerms: [passage],
        group: query,
      })),
    stepCount: 50,
    random: createRandom(seed),
  })
  await writeModel(modelDirectory, model)
  return loadEmbedder(modelDirectory)
}

function findNearest(embedder, query, texts) {
  const getSimilarity = (text) =>
    computeDotProduct(embedder.embedText(query), embedder.embedText(text))
  return texts.toSorted(
    (left, right) => getSimilarity(right) - getSimilarity(left),
  )[0]
}

it('learns to place paired words together', async () => {
  const embedder = await trainEmbedder(1)
  const passages = WORD_PAIRS.map(([, passage]) => passage)
  expect(
    WORD_PAIRS.map(([query]) => findNearest(embedder, query, passages)),
  ).toEqual(passages)
})

it('gives the same model id only for the same seed', async () => {
  const [first, second, third] = await Promise.all([1, 1, 2].map(trainEmbedder))
  expect(second.modelId).toBe(first.modelId)
  expect(third.modelId).not.toBe(first.modelId)
})

it('gives no vector for unknown words', async () => {
  expect((await trainEmbedder(1)).embedText('zebra')).toBeNull()
})

it('loads nothing from a directory without a model', async () => {
  expect(await loadEmbedder(await createModelDirectory())).toBeNull()
})

it('names a damaged model file', async () => {
  const modelDirectory = await createModelDirectory()
  await writeFile(join(modelDirectory, MODEL_FILE_NAME), 'truncated')
  await expect(loadEmbedder(modelDirectory)).rejects.toThrow(
    `${MODEL_FILE_NAME} is not a valid model`,
  )
})

// No glossary concept joins these words, so only the trained vectors can.
it.each([
  ['magistrate', 'arrest'],
  ['bench', 'tribunal'],
  ['dahi', 'buttermilk'],
])('the bundled model relates %s to %s', async (query, expected) => {
  const embedder = await loadEmbedder('models')
  expect(
    findNearest(embedder, query, [
      'arrest',
      'tribunal',
      'buttermilk',
      'refund',
      'invoice',
      'cement',
    ]),
  ).toBe(expected)
})
