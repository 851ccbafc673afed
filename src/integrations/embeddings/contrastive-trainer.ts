import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'
import {
  addScaled,
  computeDotProduct,
  createTermBag,
  getRow,
  normalizeVector,
  poolTermBag,
} from './static-model.ts'
import type { Random } from './seeded-random.ts'
import type { StaticModel } from './static-model.ts'

/** Two texts, as terms, whose vectors should be close. */
export interface TrainingPair {
  queryTerms: ReadonlyArray<string>
  passageTerms: ReadonlyArray<string>
  /** Pairs of one group are not used as each other's negatives. */
  group: string
}

export interface TrainingOptions {
  /** The vocabulary, with each term's initial vector length. */
  importanceByTerm: ReadonlyMap<string, number>
  sampleBatch: () => ReadonlyArray<TrainingPair>
  stepCount: number
  random: Random
  onProgress?: (step: number, loss: number) => void
}

const TEMPERATURE = 0.08
const LEARNING_RATE = 0.3

function initializeModel({
  importanceByTerm,
  random,
}: TrainingOptions): StaticModel {
  const weights = new Float32Array(
    importanceByTerm.size * EMBEDDING_DIMENSIONS,
  ).map(() => random.nextFloat() - 0.5)
  const rowsByTerm = new Map<string, number>()
  for (const [term, importance] of importanceByTerm) {
    const vector = getRow(weights, rowsByTerm.size)
    normalizeVector(vector)
    addScaled(vector, vector, importance - 1)
    rowsByTerm.set(term, rowsByTerm.size)
  }
  return { rowsByTerm, weights }
}

/** Computes the InfoNCE loss, in which each query must pick its own passage out of the batch, and its gradient for each row used. */
function computeGradients(
  { rowsByTerm, weights }: StaticModel,
  batch: ReadonlyArray<TrainingPair>,
  gradients: Float32Array,
) {
  function encodeTerms(terms: ReadonlyArray<string>) {
    const termBag = createTermBag(rowsByTerm, terms)
    const { vector, norm } = poolTermBag(weights, termBag)
    return {
      termBag,
      vector,
      norm,
      gradient: new Float32Array(EMBEDDING_DIMENSIONS),
    }
  }
  const examples = batch
    .map(({ queryTerms, passageTerms, group }) => ({
      group,
      query: encodeTerms(queryTerms),
      passage: encodeTerms(passageTerms),
    }))
    .filter(({ query, passage }) => query.norm > 0 && passage.norm > 0)

  let totalLoss = 0
  for (const example of examples) {
    const { query } = example
    const choices = examples.filter(
      (other) => other === example || other.group !== example.group,
    )
    const exponentials = choices.map(({ passage }) =>
      Math.exp(computeDotProduct(query.vector, passage.vector) / TEMPERATURE),
    )
    const sum = exponentials.reduce((total, value) => total + value, 0)
    choices.forEach((choice, index) => {
      const probability = (exponentials[index] ?? 0) / sum
      if (choice === example) totalLoss -= Math.log(probability)
      const error = probability - Number(choice === example)
      // Most negatives are far away, and skipping their gradient saves half the time.
      if (Math.abs(error) < 1e-3) return
      addScaled(query.gradient, choice.passage.vector, error)
      addScaled(choice.passage.gradient, query.vector, error)
    })
  }

  const usedRows = new Set<number>()
  for (const { termBag, vector, norm, gradient } of examples.flatMap(
    ({ query, passage }) => [query, passage],
  )) {
    // Normalisation passes back only the component orthogonal to the vector.
    addScaled(gradient, vector, -computeDotProduct(gradient, vector))
    termBag.rows.forEach((row, index) => {
      addScaled(
        getRow(gradients, row),
        gradient,
        (termBag.coefficients[index] ?? 0) / norm,
      )
      usedRows.add(row)
    })
  }
  return { usedRows, loss: totalLoss / Math.max(examples.length, 1) }
}

/** Trains from random vectors, by row-wise Adagrad with a linearly decaying rate. */
export function trainStaticModel(options: TrainingOptions): StaticModel {
  const { sampleBatch, stepCount, onProgress } = options
  const model = initializeModel(options)
  const gradients = new Float32Array(model.weights.length)
  const squaredGradientSums = new Float32Array(model.rowsByTerm.size).fill(0.1)

  for (let step = 0; step < stepCount; step += 1) {
    const { usedRows, loss } = computeGradients(model, sampleBatch(), gradients)
    const learningRate = LEARNING_RATE * (1 - step / stepCount)
    for (const row of usedRows) {
      const gradient = getRow(gradients, row)
      const squaredSum =
        (squaredGradientSums[row] ?? 0) + computeDotProduct(gradient, gradient)
      squaredGradientSums[row] = squaredSum
      addScaled(
        getRow(model.weights, row),
        gradient,
        -learningRate / Math.sqrt(squaredSum),
      )
      gradient.fill(0)
    }
    onProgress?.(step + 1, loss)
  }
  return model
}
