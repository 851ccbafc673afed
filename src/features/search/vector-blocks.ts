import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'
import { TopScores } from './top-scores.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

export interface VectorBlock {
  type: ResourceType
  passageIds: Array<number>
  /** The vectors of `passageIds`, one after another. */
  values: Float32Array
  /** One bit for each of `values`, set where it is positive. */
  signs: Uint8Array
}

const BITS_PER_BYTE = 8
const BYTE_VALUE_COUNT = 256
const SIGN_BYTE_COUNT = EMBEDDING_DIMENSIONS / BITS_PER_BYTE
/** Vectors that are scored exactly for each neighbour asked for. */
const RESCORE_FACTOR = 15
/** Keeps recall up in a large type, where more vectors have nearly the same signs. */
const MIN_RESCORED_SHARE = 0.03

export function decodeVectorBlock(row: {
  type: ResourceType
  passageIds: Array<number>
  floats: Buffer
}): VectorBlock {
  const { buffer, byteOffset, byteLength } = row.floats
  const view = new DataView(buffer, byteOffset, byteLength)
  const values = new Float32Array(byteLength / Float32Array.BYTES_PER_ELEMENT)
  const signs = new Uint8Array(values.length / BITS_PER_BYTE)
  for (let index = 0; index < values.length; index += 1) {
    const value = view.getFloat32(index * Float32Array.BYTES_PER_ELEMENT)
    values[index] = value
    const byteIndex = Math.floor(index / BITS_PER_BYTE)
    const bit = Number(value > 0) << (index % BITS_PER_BYTE)
    signs[byteIndex] = (signs[byteIndex] ?? 0) | bit
  }
  return { type: row.type, passageIds: row.passageIds, values, signs }
}

/** For each sign byte and each value of it, holds the sum of the components of `vector` whose bits are set. */
function buildSignTable(vector: Float32Array): Float32Array {
  const table = new Float32Array(SIGN_BYTE_COUNT * BYTE_VALUE_COUNT)
  vector.forEach((component, dimension) => {
    const start = Math.floor(dimension / BITS_PER_BYTE) * BYTE_VALUE_COUNT
    const bit = 1 << (dimension % BITS_PER_BYTE)
    for (let lowerBits = 0; lowerBits < bit; lowerBits += 1)
      table[start + bit + lowerBits] =
        (table[start + lowerBits] ?? 0) + component
  })
  return table
}

/** Ranks vectors by their signs alone. A position counts the vectors of all of `blocks`. */
function listLikelyPositions(
  blocks: ReadonlyArray<VectorBlock>,
  queryVector: Float32Array,
  limit: number,
): Array<number> {
  const table = buildSignTable(queryVector)
  const top = new TopScores(limit)
  let position = 0
  for (const { signs } of blocks) {
    for (let offset = 0; offset < signs.length; offset += SIGN_BYTE_COUNT) {
      let estimate = 0
      for (let index = 0; index < SIGN_BYTE_COUNT; index += 1)
        estimate +=
          table[index * BYTE_VALUE_COUNT + (signs[offset + index] ?? 0)] ?? 0
      top.addScore(position, estimate)
      position += 1
    }
  }
  return top.listIds()
}

function computeDotProduct(
  vector: Float32Array,
  values: Float32Array,
  offset: number,
): number {
  let sum = 0
  for (let index = 0; index < vector.length; index += 1)
    sum += (vector[index] ?? 0) * (values[offset + index] ?? 0)
  return sum
}

/** Returns the ids of the `limit` passages of `blocks` nearest to `queryVector`, by binary quantisation and rescoring. */
export function scanVectorBlocks(
  blocks: ReadonlyArray<VectorBlock>,
  queryVector: Float32Array,
  limit: number,
): Array<number> {
  const vectorCount = blocks.reduce(
    (total, { passageIds }) => total + passageIds.length,
    0,
  )
  const rescoreCount = Math.max(
    limit * RESCORE_FACTOR,
    Math.ceil(vectorCount * MIN_RESCORED_SHARE),
  )
  const positions = listLikelyPositions(blocks, queryVector, rescoreCount)
  const nearest = new TopScores(limit)
  let firstPosition = 0
  for (const { passageIds, values } of blocks) {
    for (const position of positions) {
      const index = position - firstPosition
      if (index < 0 || index >= passageIds.length) continue
      nearest.addScore(
        passageIds[index] ?? 0,
        computeDotProduct(queryVector, values, index * EMBEDDING_DIMENSIONS),
      )
    }
    firstPosition += passageIds.length
  }
  return nearest.listIds()
}
