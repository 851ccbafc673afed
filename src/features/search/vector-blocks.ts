import { TopScores } from './top-scores.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

export interface VectorBlock {
  type: ResourceType
  passageIds: Array<number>
  /** The vectors of `passageIds`, one after another. */
  values: Float32Array
}

export function decodeVectorBlock(row: {
  type: ResourceType
  passageIds: Array<number>
  floats: Buffer
}): VectorBlock {
  const { buffer, byteOffset, byteLength } = row.floats
  const view = new DataView(buffer, byteOffset, byteLength)
  const values = new Float32Array(byteLength / Float32Array.BYTES_PER_ELEMENT)
  for (let index = 0; index < values.length; index += 1)
    values[index] = view.getFloat32(index * Float32Array.BYTES_PER_ELEMENT)
  return { type: row.type, passageIds: row.passageIds, values }
}

/** Takes four dimensions a step, which is faster than one. The length of `vector` is a multiple of four. */
function computeDotProduct(
  vector: Float32Array,
  values: Float32Array,
  offset: number,
): number {
  let sum = 0
  for (let index = 0; index < vector.length; index += 4) {
    sum +=
      (vector[index] ?? 0) * (values[offset + index] ?? 0) +
      (vector[index + 1] ?? 0) * (values[offset + index + 1] ?? 0) +
      (vector[index + 2] ?? 0) * (values[offset + index + 2] ?? 0) +
      (vector[index + 3] ?? 0) * (values[offset + index + 3] ?? 0)
  }
  return sum
}

/** Returns the ids of the `limit` passages of `blocks` that are nearest to `queryVector`, by exact scan. */
export function scanVectorBlocks(
  blocks: ReadonlyArray<VectorBlock>,
  queryVector: Float32Array,
  limit: number,
): Array<number> {
  const nearest = new TopScores(limit)
  for (const { passageIds, values } of blocks) {
    let offset = 0
    for (const passageId of passageIds) {
      nearest.addScore(
        passageId,
        computeDotProduct(queryVector, values, offset),
      )
      offset += queryVector.length
    }
  }
  return nearest.listIds()
}
