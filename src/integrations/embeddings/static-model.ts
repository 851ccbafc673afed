import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'

/** A static sentence-embedding model: one vector for each stem or glossary concept. */
export interface StaticModel {
  rowsByTerm: ReadonlyMap<string, number>
  /** Row-major, EMBEDDING_DIMENSIONS wide. A row's length is its term's importance. */
  weights: Float32Array
}

/** A text as the model sees it: parallel arrays of rows and their coefficients. */
export interface TermBag {
  rows: Int32Array
  coefficients: Float32Array
}

export function createTermBag(
  rowsByTerm: StaticModel['rowsByTerm'],
  terms: ReadonlyArray<string>,
): TermBag {
  const countsByRow = new Map<number, number>()
  for (const term of terms) {
    const row = rowsByTerm.get(term)
    if (row !== undefined) countsByRow.set(row, (countsByRow.get(row) ?? 0) + 1)
  }
  return {
    rows: new Int32Array([...countsByRow.keys()]),
    coefficients: new Float32Array([...countsByRow.values()].map(Math.sqrt)),
  }
}

export function getRow(matrix: Float32Array, row: number): Float32Array {
  return matrix.subarray(
    row * EMBEDDING_DIMENSIONS,
    (row + 1) * EMBEDDING_DIMENSIONS,
  )
}

/** Adds `factor` times `source` to `target`. */
export function addScaled(
  target: Float32Array,
  source: Float32Array,
  factor: number,
): void {
  for (let index = 0; index < EMBEDDING_DIMENSIONS; index += 1) {
    target[index] = (target[index] ?? 0) + factor * (source[index] ?? 0)
  }
}

export function computeDotProduct(
  left: Float32Array,
  right: Float32Array,
): number {
  let sum = 0
  for (let index = 0; index < EMBEDDING_DIMENSIONS; index += 1) {
    sum += (left[index] ?? 0) * (right[index] ?? 0)
  }
  return sum
}

/** Scales `vector` to unit length in place, and returns its former length. */
export function normalizeVector(vector: Float32Array): number {
  const norm = Math.sqrt(computeDotProduct(vector, vector))
  if (norm > 0) addScaled(vector, vector, 1 / norm - 1)
  return norm
}

export function poolTermBag(
  weights: Float32Array,
  { rows, coefficients }: TermBag,
) {
  const vector = new Float32Array(EMBEDDING_DIMENSIONS)
  rows.forEach((row, index) =>
    addScaled(vector, getRow(weights, row), coefficients[index] ?? 0),
  )
  return { vector, norm: normalizeVector(vector) }
}
